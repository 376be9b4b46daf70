import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRedemptionsQuery } from '../../api/redemptions';
import type { Redemption } from '../../api/types';
import {
  Button,
  EmptyState,
  Header,
  InfoRow,
  QueryState,
  RedemptionOutcome,
  Screen,
  Skeleton,
} from '../../components';
import { getRedemptionStatus } from '../../libs/rules/rewardAvailability';
import { radii, spacing } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/types';
import { useServerTime } from '../../stores/useServerTime';
import { TicketCard } from './TicketCard';

function Ticket({ redemption }: { redemption: Redemption }) {
  const { t } = useTranslation('prizes');
  const status = getRedemptionStatus(redemption, useServerTime());
  const isPending = status === 'pending';
  return (
    <>
      <TicketCard redemption={redemption} status={status} />
      <View style={styles.facts}>
        {isPending && redemption.pickupInstructions ? (
          <InfoRow
            icon="storefront-outline"
            text={redemption.pickupInstructions}
          />
        ) : null}
        <RedemptionOutcome redemption={redemption} status={status} />
        {isPending && (
          <InfoRow
            icon="cloud-offline-outline"
            text={t('ticket.worksOffline')}
          />
        )}
      </View>
    </>
  );
}

export function TicketScreen({ route, navigation }: ScreenProps<'Ticket'>) {
  const { t } = useTranslation(['prizes', 'common']);
  const query = useRedemptionsQuery();
  const redemption = query.data?.find(
    ({ id }) => id === route.params.redemptionId,
  );

  return (
    <Screen
      header={<Header title={t('ticket.title')} onClose={navigation.goBack} />}
      footer={
        <Button
          label={t('common:done')}
          variant="secondary"
          onPress={navigation.goBack}
        />
      }
      onRefresh={query.refetch}
    >
      {redemption ? (
        <Ticket redemption={redemption} />
      ) : (
        <QueryState
          query={query}
          skeleton={<Skeleton height={440} radius={radii.card} />}
        >
          {() => (
            <EmptyState
              illustration="tickets"
              title={t('ticket.notFoundTitle')}
              message={t('ticket.notFoundMessage')}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
});
