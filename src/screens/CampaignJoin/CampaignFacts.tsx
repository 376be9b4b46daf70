import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Campaign } from '../../api/types';
import { Card, Coin, InfoRow } from '../../components';
import { useFormat } from '../../libs/format';
import { getCampaignArea } from '../../libs/geo/campaignArea';
import { spacing, useTheme } from '../../libs/theme';
import { useServices } from '../../services/ServicesContext';

function AreaPreview({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation('join');
  const { name, colors } = useTheme();
  const { MapView } = useServices().views;
  const area = getCampaignArea(campaign);
  return (
    <View style={styles.preview}>
      <MapView
        initialArea={area}
        circles={[{ ...area, id: campaign.id, color: colors.accent }]}
        colorScheme={name}
        isInteractive={false}
        accessibilityLabel={t('areaMap')}
      />
    </View>
  );
}

/** The dates, the area and the coins on offer. The demo has no fixed dates or area. */
export function CampaignFacts({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation('join');
  const { formatDateRange, formatDistance } = useFormat();
  const { hasMapsKey } = useServices().config;
  const { isDemo, areaName, startsAt, endsAt, timeZone } = campaign;
  const distance = formatDistance(getCampaignArea(campaign).radiusM);
  const areaText = areaName
    ? t('namedArea', { name: areaName, distance })
    : t('area', { distance });

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.facts}>
        <InfoRow
          icon="calendar-outline"
          text={
            isDemo
              ? t('demoDates')
              : formatDateRange(startsAt, endsAt, timeZone)
          }
        />
        <InfoRow
          icon="location-outline"
          text={isDemo ? t('demoArea') : areaText}
        />
        <InfoRow
          leading={<Coin size={20} />}
          text={t('totalCoins', { count: campaign.totalCoins })}
        />
      </View>
      {hasMapsKey && !isDemo && <AreaPreview campaign={campaign} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  facts: { flex: 1, gap: 10, padding: spacing.lg, paddingRight: spacing.sm },
  preview: { width: '32%' },
});
