import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Reward } from '../api/types';
import { getRemainingStock } from '../libs/rules/rewardAvailability';
import { spacing } from '../libs/theme';
import { useServerTime } from '../stores/useServerTime';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** How much of a reward's stock remains, for its organizer. */
export function StockMeter({ reward }: { reward: Reward }) {
  const { t } = useTranslation('organizer');
  const isExpired = useServerTime() >= Date.parse(reward.expiresAt);
  const { stock, claimed } = reward;
  const remaining = getRemainingStock(reward);

  if (reward.isSymbolic) {
    return (
      <Text variant="footnote" color="textSecondary">
        {t('stock.symbolic')}
      </Text>
    );
  }
  return (
    <View style={styles.meter}>
      <ProgressBar
        value={remaining}
        max={Math.max(stock, 1)}
        label={t('stock.label')}
        height={6}
      />
      <Text
        variant="footnote"
        color={isExpired || remaining === 0 ? 'danger' : 'textSecondary'}
        tabular
      >
        {isExpired
          ? t('stock.expired', { claimed })
          : t('stock.remaining', { remaining, stock, claimed })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
});
