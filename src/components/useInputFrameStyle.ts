import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../libs/theme';

/** Returns the outlined box that text and picker fields share. */
export function useInputFrameStyle(hasError: boolean, isFocused = false) {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.accentText : colors.inputBorder;
  const borderColor = hasError ? colors.danger : validColor;
  return [
    styles.frame,
    { borderColor },
    isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
  ];
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.input,
  },
});
