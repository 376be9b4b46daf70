import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Redemption } from '../api/types';
import { radii, spacing } from '../libs/theme';
import { Badge } from './Badge';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

const STATUS_TONES = {
  pending: 'accent',
  fulfilled: 'success',
  expired: 'neutral',
} as const;

interface PrizeSummaryProps {
  /** A reward or a redemption. */
  prize: { title: string; imageUrl: string };
  subtitle: string;
  status?: Redemption['status'];
}

/** A prize's picture and title, with the status of its redemption. */
export function PrizeSummary({ prize, subtitle, status }: PrizeSummaryProps) {
  const { t } = useTranslation('prizes');
  return (
    <View style={styles.row}>
      <RemoteImage
        uri={prize.imageUrl}
        seed={prize.title}
        style={styles.image}
      />
      <View style={styles.details}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {prize.title}
          </Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        {status && (
          <Badge
            label={t(`status.${status}`)}
            tone={STATUS_TONES[status]}
            style={styles.badge}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 64, height: 64, borderRadius: radii.input },
  // The badge moves below the titles when they need its width.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  titles: { flexGrow: 1, flexBasis: 130 },
  badge: { alignSelf: 'center' },
});
