import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../libs/theme';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The heading of a section, with an optional action or figure at its right. */
export function SectionTitle({ title, right, style }: SectionTitleProps) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
