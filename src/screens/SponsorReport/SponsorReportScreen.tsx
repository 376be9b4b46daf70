import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrganizerCampaignQuery } from '../../api/organizerCampaigns';
import { useOverviewQuery } from '../../api/overview';
import type { Schemas } from '../../api/types';
import {
  Header,
  InfoRow,
  LanguagePicker,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  SectionTitle,
  SegmentedControl,
  ShareDocumentButton,
} from '../../components';
import { StatGrid } from '../../components/statistics/StatGrid';
import { useFormat } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/types';

const FORMATS = ['pdf', 'csv'] as const;
const COIN_TOTALS = [
  'earnedFromDrops',
  'earnedFromReferrals',
  'spent',
  'refunded',
  'balance',
] as const;

export function SponsorReportScreen({
  route,
  navigation,
}: ScreenProps<'SponsorReport'>) {
  const { campaignId } = route.params;
  const { t } = useTranslation('matchday');
  const { formatNumber } = useFormat();
  const { data: campaign } = useOrganizerCampaignQuery(campaignId);
  const query = useOverviewQuery(campaignId);
  const [format, setFormat] = useState<Schemas['ReportFormat']>('pdf');
  const [locale, setLocale] = useState(useLocale().language);

  const footer = campaign && (
    <>
      <View style={styles.options}>
        <SegmentedControl
          label={t('report.format')}
          options={FORMATS.map(value => ({
            value,
            label: value.toUpperCase(),
          }))}
          value={format}
          onChange={setFormat}
          style={styles.option}
        />
        <View style={styles.option}>
          <LanguagePicker value={locale} onChange={setLocale} />
        </View>
      </View>
      <ShareDocumentButton
        campaign={campaign}
        document={{ type: 'report', format, locale }}
        label={t('report.share')}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header title={t('report.headerTitle')} onBack={navigation.goBack} />
      }
      footer={footer}
      onRefresh={query.refetch}
    >
      <InfoRow icon="shield-checkmark-outline" text={t('report.contents')} />
      <QueryState query={query}>
        {overview => (
          <>
            <StatGrid overview={overview} />
            <SectionTitle title={t('report.coins.title')} />
            <ListGroup>
              {COIN_TOTALS.map(name => (
                <ListRow
                  key={name}
                  title={t(`report.coins.${name}`)}
                  value={formatNumber(overview.coins[name])}
                />
              ))}
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1 },
});
