import { useTranslation } from 'react-i18next';
import { useCreateStaffInvitationMutation, useTeamQuery } from '../../api/team';
import type { Campaign } from '../../api/types';
import {
  Button,
  EmptyState,
  QueryState,
  Text,
  useErrorToast,
  type ButtonProps,
} from '../../components';
import { InvitationLink } from './team/InvitationLink';
import { TeamLists } from './team/TeamLists';

export function TeamSection({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation('matchday');
  const showErrorToast = useErrorToast();
  const query = useTeamQuery(campaign.id);
  const {
    mutate,
    isPending,
    data: link,
  } = useCreateStaffInvitationMutation(campaign.id);
  // The link disappears once it is accepted or revoked, so nobody scans a used one.
  const isLinkOpen = query.data?.invitations.some(({ id }) => id === link?.id);

  const inviteAction: ButtonProps = {
    label: t('team.invite'),
    icon: 'person-add-outline',
    loading: isPending,
    onPress: () =>
      mutate(undefined, {
        onError: showErrorToast,
      }),
  };

  return (
    <QueryState query={query}>
      {team =>
        team.members.length + team.invitations.length === 0 ? (
          <EmptyState
            illustration="team"
            title={t('team.emptyTitle')}
            message={t('team.explanation')}
            action={inviteAction}
          />
        ) : (
          <>
            {link && isLinkOpen ? (
              <>
                <InvitationLink campaign={campaign} url={link.url} />
                <Button
                  {...inviteAction}
                  label={t('team.inviteAnother')}
                  variant="secondary"
                />
              </>
            ) : (
              <>
                <Text variant="subhead" color="textSecondary">
                  {t('team.explanation')}
                </Text>
                <Button {...inviteAction} />
              </>
            )}
            <TeamLists campaign={campaign} team={team} />
          </>
        )
      }
    </QueryState>
  );
}
