import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMembershipsQuery } from '../../api/memberships';
import { useRefetchRewards } from '../../api/rewards';
import type { Membership } from '../../api/types';
import { EmptyState, QueryState, ScreenList } from '../../components';
import { getCampaignPhase } from '../../libs/rules/campaignPhase';
import { sortMemberships } from '../../libs/rules/membershipOrder';
import { spacing } from '../../libs/theme';
import { useServerTime } from '../../stores/useServerTime';
import { CampaignRewards } from './CampaignRewards';
import { RewardGridSkeleton } from './RewardGrid';

interface RewardsSectionProps {
  /** The campaign from whose map the player came. */
  firstCampaignId?: string;
  onFindHunt(): void;
}

export function RewardsSection({
  firstCampaignId,
  onFindHunt,
}: RewardsSectionProps) {
  const { t } = useTranslation('prizes');
  const query = useMembershipsQuery();
  const refetchRewards = useRefetchRewards();
  const now = useServerTime();

  function selectOpenMemberships(memberships: Membership[]) {
    const open = sortMemberships(memberships, now).filter(
      ({ campaign }) => getCampaignPhase(campaign, now) !== 'closed',
    );
    return [
      ...open.filter(({ campaignId }) => campaignId === firstCampaignId),
      ...open.filter(({ campaignId }) => campaignId !== firstCampaignId),
    ];
  }

  function refresh(memberships: Membership[]) {
    return Promise.all([
      query.refetch(),
      ...memberships.map(({ campaignId }) => refetchRewards(campaignId)),
    ]);
  }

  return (
    <QueryState query={query} inset skeleton={<RewardGridSkeleton />}>
      {memberships => (
        <ScreenList
          data={selectOpenMemberships(memberships)}
          initialNumToRender={2}
          onRefresh={() => refresh(memberships)}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <CampaignRewards membership={item} now={now} />
          )}
          ListEmptyComponent={
            <EmptyState
              illustration="prizes"
              title={t('noCampaignsTitle')}
              message={t('noCampaignsMessage')}
              action={{ label: t('findHunt'), onPress: onFindHunt }}
            />
          }
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xxl },
});
