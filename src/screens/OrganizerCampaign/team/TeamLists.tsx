import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useRevokeStaffMutation,
  type RevocationTarget,
} from '../../../api/team';
import type { Campaign, Schemas } from '../../../api/types';
import {
  ActionDialog,
  Avatar,
  IconButton,
  ListGroup,
  ListRow,
  SectionTitle,
} from '../../../components';
import { useFormat } from '../../../libs/format';
import { spacing } from '../../../libs/theme';

type Revocation = RevocationTarget & { name: string };

interface TeamListsProps {
  campaign: Campaign;
  team: Schemas['Team'];
}

/** The members and open invitations, which the server limits to 100 together. */
export function TeamLists({ campaign, team }: TeamListsProps) {
  const { t } = useTranslation('matchday');
  const { formatDateTime } = useFormat();
  const { mutateAsync } = useRevokeStaffMutation(campaign.id);
  const [revocation, setRevocation] = useState<Revocation>();

  function renderRevokeButton(target: Revocation) {
    return (
      <IconButton
        icon="remove-circle-outline"
        color="danger"
        label={t('team.revokeLabel', { name: target.name })}
        onPress={() => setRevocation(target)}
        style={styles.revokeButton}
      />
    );
  }

  function renderMember({
    userId,
    displayName,
    email,
    fulfilmentCount,
  }: Schemas['StaffMember']) {
    const name = displayName || email;
    const details = [
      displayName && email,
      t('team.fulfilments', { count: fulfilmentCount }),
    ];
    return (
      <ListRow
        key={userId}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={details.filter(Boolean).join('\n')}
        trailing={renderRevokeButton({ type: 'member', id: userId, name })}
      />
    );
  }

  function renderInvitation({
    id,
    createdAt,
    expiresAt,
  }: Schemas['StaffInvitation']) {
    const name = t('team.invitationName', {
      dateTime: formatDateTime(createdAt),
    });
    return (
      <ListRow
        key={id}
        icon="link-outline"
        title={name}
        subtitle={t('team.expiry', { dateTime: formatDateTime(expiresAt) })}
        trailing={renderRevokeButton({ type: 'invitation', id, name })}
      />
    );
  }

  return (
    <>
      {team.members.length > 0 && (
        <>
          <SectionTitle title={t('team.members')} />
          <ListGroup>{team.members.map(renderMember)}</ListGroup>
        </>
      )}
      {team.invitations.length > 0 && (
        <>
          <SectionTitle title={t('team.invitations')} />
          <ListGroup>{team.invitations.map(renderInvitation)}</ListGroup>
        </>
      )}
      {revocation && (
        <ActionDialog
          title={t(`team.revoke.${revocation.type}.title`, {
            name: revocation.name,
          })}
          message={t(`team.revoke.${revocation.type}.message`)}
          confirmLabel={t('team.revoke.confirm')}
          destructive
          action={() => mutateAsync(revocation)}
          onClose={() => setRevocation(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  revokeButton: { marginRight: -spacing.sm },
});
