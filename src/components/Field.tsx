import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../libs/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint and is announced to screen readers. */
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

interface FieldLayoutProps extends Partial<FieldProps> {
  /** Shown at the right of the label. */
  valueText?: string;
  children: ReactNode;
}

/** Lays out a form control with its label above and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  valueText,
  containerStyle,
  children,
}: FieldLayoutProps) {
  useAnnouncement(error);

  return (
    <View style={[styles.field, containerStyle]}>
      {label ? (
        <View style={styles.row}>
          <Text
            variant="footnoteStrong"
            color="textSecondary"
            style={styles.text}
          >
            {label}
          </Text>
          {valueText ? (
            <Text variant="subheadStrong" tabular>
              {valueText}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
      {error ? (
        <View role="alert" style={styles.row}>
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="footnote" color="danger" style={styles.text}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="footnote" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
});
