import { StyleSheet, View } from 'react-native';
import { spacing } from '../../libs/theme';
import { Card } from '../Card';
import { Text } from '../Text';

/** A labelled figure that shares a row equally with its siblings. */
export function StatCard({ label, value }: { label: string; value: string }) {
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        style={styles.content}
      >
        <Text variant="footnote" color="textSecondary">
          {label}
        </Text>
        <Text variant="title" tabular numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: spacing.md },
  content: { flexGrow: 1, justifyContent: 'space-between' },
});
