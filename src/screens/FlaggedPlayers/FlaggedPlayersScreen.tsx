import { useTranslation } from 'react-i18next';
import { usePlayerFlagsQuery } from '../../api/playerFlags';
import { EmptyState, Header, PagedList, Screen, Text } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { FlagCard } from './FlagCard';

export function FlaggedPlayersScreen({
  route,
  navigation,
}: ScreenProps<'FlaggedPlayers'>) {
  const { campaignId } = route.params;
  const { t } = useTranslation('matchday');
  const query = usePlayerFlagsQuery(campaignId);

  return (
    <Screen
      scroll={false}
      padded={false}
      header={<Header title={t('flags.title')} onBack={navigation.goBack} />}
    >
      <PagedList
        query={query}
        itemHeight={240}
        header={
          query.data?.length ? (
            <Text variant="subhead" color="textSecondary">
              {t('flags.explanation')}
            </Text>
          ) : undefined
        }
        emptyState={
          <EmptyState
            illustration="success"
            title={t('flags.emptyTitle')}
            message={t('flags.emptyMessage')}
          />
        }
        renderItem={flag => <FlagCard campaignId={campaignId} flag={flag} />}
      />
    </Screen>
  );
}
