import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Reward } from '../../api/types';
import {
  Badge,
  Button,
  Card,
  CoinAmount,
  ProgressBar,
  RemoteImage,
  Text,
} from '../../components';
import { useFormat } from '../../libs/format';
import {
  getRemainingStock,
  type RewardAvailability,
} from '../../libs/rules/rewardAvailability';
import { applyOpacity, fixedColors, spacing } from '../../libs/theme';

interface RewardCardProps {
  reward: Reward;
  availability: RewardAvailability;
  coinBalance: number;
  onClaim(): void;
}

export function RewardCard({
  reward,
  availability,
  coinBalance,
  onClaim,
}: RewardCardProps) {
  const { t } = useTranslation('prizes');
  const { formatPercent } = useFormat();
  const { title } = reward;
  const progress = Math.min(coinBalance / reward.cost, 1);
  const action = t(`action.${availability}`);
  const isGone = availability === 'outOfStock' || availability === 'expired';

  return (
    <Card padded={false} style={styles.card}>
      <RemoteImage uri={reward.imageUrl} seed={reward.id} style={styles.image}>
        {isGone && <View style={styles.scrim} />}
        {availability !== 'expired' && (
          <Badge
            tone="overlay"
            label={
              reward.isSymbolic
                ? t('symbolic')
                : t('remainingStock', { count: getRemainingStock(reward) })
            }
            style={styles.badge}
          />
        )}
      </RemoteImage>
      <View style={styles.body}>
        <Text variant="subheadStrong" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        <View style={styles.figures}>
          <CoinAmount amount={reward.cost} size="small" />
          <Text variant="footnote" color="textSecondary" tabular aria-hidden>
            {formatPercent(progress)}
          </Text>
        </View>
        <ProgressBar value={progress} label={t('progress', { title })} />
        <Button
          compact
          label={action}
          aria-label={t('actionLabel', { action, title })}
          disabled={availability !== 'affordable'}
          onPress={onClaim}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  image: { height: 116 },
  scrim: {
    ...StyleSheet.absoluteFill,
    backgroundColor: applyOpacity(fixedColors.grey, 0.7),
  },
  badge: { margin: spacing.sm },
  body: { flexGrow: 1, gap: 6, padding: spacing.md },
  title: { flexGrow: 1 },
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: { marginTop: spacing.xs, paddingHorizontal: spacing.sm },
});
