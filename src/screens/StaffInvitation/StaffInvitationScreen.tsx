import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../api/errors';
import {
  useAcceptStaffInvitationMutation,
  useStaffInvitationQuery,
} from '../../api/team';
import { useErrorMessages } from '../../api/useErrorMessages';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Header,
  InfoRow,
  QueryState,
  Screen,
} from '../../components';
import { spacing } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../stores/StoresContext';

/** An invitation admits one account, so the invitee sees which one before accepting. */
export function StaffInvitationScreen({
  route,
  navigation,
}: ScreenProps<'StaffInvitation'>) {
  const { t } = useTranslation(['matchday', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const { email } = useCurrentUser();
  const { token } = route.params;
  const query = useStaffInvitationQuery(token);
  const {
    mutate,
    isPending,
    error,
    data: campaign,
  } = useAcceptStaffInvitationMutation(token);
  const header = <Header title={t('desk.title')} onClose={navigation.goBack} />;

  if (campaign) {
    const openDesk = () =>
      navigation.replace('Fulfilment', { campaignId: campaign.id });
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('invitation.openDesk')}
            icon="scan"
            onPress={openDesk}
          />
        }
      >
        <EmptyState
          illustration="success"
          title={t('invitation.acceptedTitle')}
          message={t('invitation.acceptedMessage', { name: campaign.name })}
        />
      </Screen>
    );
  }
  if (
    hasErrorCode(query.error ?? error, 'staff_invitation_expired', 'not_found')
  ) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          illustration="tickets"
          title={t('invitation.invalidTitle')}
          message={t('invitation.invalidMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        query.data && (
          <>
            {error && <Banner tone="danger" message={getErrorMessage(error)} />}
            <Button
              label={t('invitation.accept')}
              loading={isPending}
              onPress={() => mutate()}
            />
          </>
        )
      }
    >
      <QueryState query={query}>
        {({ campaignName, organizerName }) => (
          <EmptyState
            illustration="team"
            title={t('invitation.title')}
            message={t('invitation.message', { campaignName, organizerName })}
          >
            <Card style={styles.facts}>
              <InfoRow icon="scan-outline" text={t('invitation.task')} />
              <InfoRow icon="eye-outline" text={t('invitation.visibility')} />
              <InfoRow
                icon="person-outline"
                text={t('invitation.account', { email })}
              />
            </Card>
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: {
    alignSelf: 'stretch',
    gap: spacing.lg,
    marginHorizontal: -spacing.md,
  },
});
