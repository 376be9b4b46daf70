import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDropsQuery } from '../../api/drops';
import { hasErrorCode } from '../../api/errors';
import { useMembershipQuery } from '../../api/memberships';
import { useRewardsQuery } from '../../api/rewards';
import {
  EmptyState,
  Header,
  QueryState,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../components';
import { radii } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/types';
import { usePreferences } from '../../stores/StoresContext';
import { HuntView } from './HuntView';
import { SafetyNotice } from './SafetyNotice';

function MapSkeleton() {
  return (
    <>
      <Skeleton radius={radii.card} style={styles.mapSkeleton} />
      <SkeletonList count={1} />
    </>
  );
}

export function CampaignMapScreen({
  route,
  navigation,
}: ScreenProps<'CampaignMap'>) {
  const { campaignId } = route.params;
  const { t } = useTranslation(['map', 'common']);
  const membershipQuery = useMembershipQuery(campaignId);
  const dropsQuery = useDropsQuery(campaignId);
  // Loaded ahead, so that a drop's result can show the next prize at once.
  useRewardsQuery(campaignId);
  const hasSeenSafetyNotice = usePreferences(
    state => state.hasSeenSafetyNotice,
  );
  const markSafetyNoticeSeen = usePreferences(
    state => state.markSafetyNoticeSeen,
  );
  const membership = membershipQuery.data;
  const refetch = () =>
    Promise.all([membershipQuery.refetch(), dropsQuery.refetch()]);

  if (!hasSeenSafetyNotice) {
    return <SafetyNotice onAccept={markSafetyNoticeSeen} />;
  }
  if (membership && dropsQuery.data) {
    return (
      <HuntView
        key={campaignId}
        membership={membership}
        drops={dropsQuery.data}
        isOutdated={dropsQuery.isError}
        onRefresh={refetch}
        onOpenPrizes={() =>
          navigation.popTo('Tabs', {
            screen: 'Prizes',
            params: { campaignId, section: 'rewards' },
          })
        }
        onInvite={() => navigation.navigate('Invite', { campaignId })}
      />
    );
  }

  const isUnavailable =
    hasErrorCode(dropsQuery.error, 'not_a_member', 'not_found') ||
    (membership === null && !membershipQuery.isFetching);

  return (
    <Screen
      header={
        <Header title={membership?.campaign.name} onBack={navigation.goBack} />
      }
    >
      {isUnavailable ? (
        <EmptyState
          illustration="hunts"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{
            label: t('unavailable.scan'),
            icon: 'qr-code',
            onPress: () => navigation.replace('ScanQr'),
          }}
        />
      ) : (
        <QueryState<unknown>
          query={membership ? dropsQuery : membershipQuery}
          skeleton={<MapSkeleton />}
        >
          {() => <MapSkeleton />}
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapSkeleton: { flexGrow: 1 },
});
