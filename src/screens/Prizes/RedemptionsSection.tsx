import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRedemptionsQuery } from '../../api/redemptions';
import type { Redemption } from '../../api/types';
import {
  Card,
  EmptyState,
  PrizeSummary,
  QueryState,
  RedemptionOutcome,
  ScreenList,
  SkeletonList,
} from '../../components';
import { getRedemptionStatus } from '../../libs/rules/rewardAvailability';
import { spacing } from '../../libs/theme';
import { useServerTime } from '../../stores/useServerTime';

function RedemptionCard({
  redemption,
  now,
}: {
  redemption: Redemption;
  now: number;
}) {
  const navigation = useNavigation();
  const status = getRedemptionStatus(redemption, now);
  return (
    <Card
      onPress={() =>
        navigation.navigate('Ticket', { redemptionId: redemption.id })
      }
      style={styles.card}
    >
      <PrizeSummary
        prize={redemption}
        subtitle={redemption.campaignName}
        status={status}
      />
      <RedemptionOutcome redemption={redemption} status={status} />
    </Card>
  );
}

export function RedemptionsSection({ onSeeRewards }: { onSeeRewards(): void }) {
  const { t } = useTranslation('prizes');
  const query = useRedemptionsQuery();
  const now = useServerTime();

  return (
    <QueryState
      query={query}
      inset
      skeleton={<SkeletonList itemHeight={128} />}
    >
      {redemptions => (
        <ScreenList
          data={redemptions}
          extraData={now}
          onRefresh={query.refetch}
          renderItem={({ item }) => (
            <RedemptionCard redemption={item} now={now} />
          )}
          ListEmptyComponent={
            <EmptyState
              illustration="tickets"
              title={t('noRedemptionsTitle')}
              message={t('noRedemptionsMessage')}
              action={{ label: t('seeRewards'), onPress: onSeeRewards }}
            />
          }
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
