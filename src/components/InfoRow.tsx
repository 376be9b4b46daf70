import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface InfoRowProps {
  text: string;
  icon?: IconName;
  /** A 20 pt element shown instead of an icon. */
  leading?: ReactNode;
}

/** One fact, as an icon and a line of text. */
export function InfoRow({ text, icon, leading }: InfoRowProps) {
  return (
    <View style={styles.row}>
      {icon ? <Icon name={icon} size={20} color="textSecondary" /> : leading}
      <Text variant="subhead" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
