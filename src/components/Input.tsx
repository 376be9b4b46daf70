import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { spacing, typography, useTheme } from '../libs/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` without a frame, on which the text and search fields are built. */
export function Input({ style, ...props }: InputProps) {
  const { name, colors } = useTheme();
  return (
    <TextInput
      keyboardAppearance={name}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.input,
        {
          color: props.editable === false ? colors.textSecondary : colors.text,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A line height shifts the text of a single-line input off center on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
