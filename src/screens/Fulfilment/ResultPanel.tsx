import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner, Card, PrizeSummary } from '../../components';
import { spacing } from '../../libs/theme';
import type { DeskResult } from './deskResult';
import { ResultCard } from './ResultCard';

interface ResultPanelProps {
  result: DeskResult;
  /** The campaign that the desk was opened from. */
  campaignId?: string;
}

/** Notices come first, so that a small screen never hides them. */
export function ResultPanel({ result, campaignId }: ResultPanelProps) {
  const { t } = useTranslation('matchday');
  const { status, redemption, laterScan } = result;
  const isHandedOver = status === 'handedOver';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {redemption?.desk?.isPlayerFlagged && (
        <Banner
          tone="accent"
          icon="flag"
          title={t('desk.flagged.title')}
          message={t('desk.flagged.message')}
        />
      )}
      {redemption && campaignId && redemption.campaignId !== campaignId && (
        <Banner
          tone="accent"
          message={t('desk.otherCampaign', { name: redemption.campaignName })}
        />
      )}
      {laterScan && (
        <Banner tone="danger" message={t(`desk.laterScan.${laterScan}`)} />
      )}
      <ResultCard result={result} />
      {redemption && !isHandedOver && (
        <Card>
          <PrizeSummary
            prize={redemption}
            subtitle={redemption.desk?.playerName || redemption.campaignName}
          />
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
});
