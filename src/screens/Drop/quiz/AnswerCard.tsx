import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components';
import { spacing } from '../../../libs/theme';

/** The surface of a rating or a slider. */
export function AnswerCard({ children }: { children: ReactNode }) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    maxHeight: 350,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
  },
});
