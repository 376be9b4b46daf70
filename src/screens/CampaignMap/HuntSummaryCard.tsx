import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Illustration, Text } from '../../components';
import { useFormat } from '../../libs/format';
import { getCampaignPhase } from '../../libs/rules/campaignPhase';
import { spacing } from '../../libs/theme';
import type { Hunt } from './useHunt';

interface HuntSummaryCardProps {
  hunt: Hunt;
  floating: boolean;
  onOpenPrizes(): void;
}

export function isHuntOver({ obstacle, foundCount, drops }: Hunt): boolean {
  return obstacle === 'ended' || foundCount === drops.length;
}

/** Takes the place of the next drop when there is none left to play. */
export function HuntSummaryCard({
  hunt,
  floating,
  onOpenPrizes,
}: HuntSummaryCardProps) {
  const { t } = useTranslation('map');
  const { formatDate } = useFormat();
  const { campaign, drops, foundCount } = hunt;
  const phase = getCampaignPhase(campaign, hunt.now);
  const liveState = drops.length === 0 ? 'empty' : 'allFound';
  const state = phase === 'ended' || phase === 'closed' ? phase : liveState;
  const values = {
    found: foundCount,
    total: drops.length,
    date: formatDate(campaign.prizesCloseAt, campaign.timeZone),
  };

  return (
    <Card floating={floating} style={styles.card}>
      <View style={styles.row}>
        <Illustration
          name={state === 'empty' ? 'hunts' : 'prizes'}
          width={88}
        />
        <View style={styles.labels}>
          <Text role="heading" variant="heading">
            {t(`summary.${state}.title`)}
          </Text>
          <Text variant="subhead" color="textSecondary">
            {t(`summary.${state}.message`, values)}
          </Text>
        </View>
      </View>
      {state !== 'closed' && (
        <Button label={t('seePrizes')} icon="gift" onPress={onOpenPrizes} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
});
