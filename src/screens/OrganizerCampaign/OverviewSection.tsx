import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverviewQuery } from '../../api/overview';
import type { Campaign } from '../../api/types';
import { ListGroup, ListRow, QueryState, SkeletonList } from '../../components';
import { StatGrid } from '../../components/statistics/StatGrid';
import { useFormat } from '../../libs/format';
import { Breakdowns } from './overview/Breakdowns';
import { HourlyCard } from './overview/HourlyCard';

export function OverviewSection({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation('matchday');
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const { id: campaignId, timeZone } = campaign;
  const query = useOverviewQuery(campaignId);
  const overview = query.data;

  return (
    <>
      <QueryState
        query={query}
        skeleton={<SkeletonList count={2} itemHeight={168} />}
      >
        {loaded => (
          <>
            <StatGrid overview={loaded} />
            <HourlyCard
              counts={loaded.completionsByHour}
              timeZone={timeZone}
              hasEnded={campaign.status === 'ended'}
            />
          </>
        )}
      </QueryState>
      <ListGroup>
        <ListRow
          icon="qr-code-outline"
          title={t('poster.title')}
          onPress={() => navigation.navigate('Poster', { campaignId })}
        />
        <ListRow
          icon="document-text-outline"
          title={t('report.title')}
          onPress={() => navigation.navigate('SponsorReport', { campaignId })}
        />
        <ListRow
          icon="flag-outline"
          title={t('flags.title')}
          value={overview && formatNumber(overview.flaggedPlayerCount)}
          onPress={() => navigation.navigate('FlaggedPlayers', { campaignId })}
        />
      </ListGroup>
      {overview && <Breakdowns campaignId={campaignId} overview={overview} />}
    </>
  );
}
