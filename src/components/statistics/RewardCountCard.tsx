import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';

import { useFormat } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { BarRow } from './BarRow';

/** The claims and fulfilments of one reward, as shares of its stock. */
export function RewardCountCard({
  reward,
}: {
  reward: Schemas['RewardCount'];
}) {
  const { t } = useTranslation('matchday');
  const { formatNumber } = useFormat();
  const { title, stock, claimCount, fulfilmentCount } = reward;

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="footnote" color="textSecondary">
          {t('overview.stock', { stock: formatNumber(stock) })}
        </Text>
      </View>
      <BarRow
        label={t('overview.claimed')}
        value={formatNumber(claimCount)}
        fraction={stock > 0 ? claimCount / stock : 0}
      />
      <BarRow
        label={t('overview.handedOver')}
        value={formatNumber(fulfilmentCount)}
        fraction={stock > 0 ? fulfilmentCount / stock : 0}
        color="success"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titles: { gap: 2 },
});
