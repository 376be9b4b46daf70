import { StyleSheet } from 'react-native';
import { CODE_LENGTH, formatCode, normalizeCode } from '../libs/format';
import { typography } from '../libs/theme';
import { TextField, type TextFieldProps } from './TextField';

interface CodeFieldProps extends TextFieldProps {
  value: string;
  /** Receives the normalized code, without separators. */
  onChangeText: (code: string) => void;
  /** Called when an edit yields a new code of full length. */
  onComplete?: (code: string) => void;
}

/** A large field for an 8-character code, typed or pasted in any case and with any separators. */
export function CodeField({
  value,
  onChangeText,
  onComplete,
  ...props
}: CodeFieldProps) {
  function handleChangeText(text: string) {
    const code = normalizeCode(text).slice(0, CODE_LENGTH);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      spellCheck={false}
      placeholder="•••• ••••"
      maxFontSizeMultiplier={1.2}
      {...props}
      value={formatCode(value)}
      onChangeText={handleChangeText}
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
    fontVariant: ['tabular-nums'],
    letterSpacing: 4,
    textAlign: 'center',
  },
});
