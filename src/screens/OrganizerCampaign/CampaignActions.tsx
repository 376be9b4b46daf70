import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCampaignActionMutation,
  useDeleteCampaignMutation,
} from '../../api/organizerCampaigns';
import type { Campaign } from '../../api/types';
import { ActionDialog, ListGroup, ListRow, useToast } from '../../components';

type Action = 'duplicate' | 'end' | 'delete';

const ACTIONS_BY_STATUS: Record<Campaign['status'], Action[]> = {
  draft: ['duplicate', 'delete'],
  live: ['duplicate', 'end'],
  ended: ['duplicate'],
};

const ACTION_ICONS = {
  duplicate: 'copy-outline',
  end: 'stop-circle-outline',
  delete: 'trash-outline',
} as const;

export function CampaignActions({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation('organizer');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const actionMutation = useCampaignActionMutation(campaign.id);
  const deleteMutation = useDeleteCampaignMutation(campaign.id);
  const [selectedAction, setSelectedAction] = useState<Action>();

  async function runAction(action: Action) {
    if (action === 'delete') {
      await deleteMutation.mutateAsync();
      navigation.goBack();
    } else if (action === 'duplicate') {
      const { id: campaignId } = await actionMutation.mutateAsync(action);
      navigation.dispatch(
        StackActions.replace('OrganizerCampaign', { campaignId }),
      );
    } else {
      await actionMutation.mutateAsync(action);
    }
    showToast(t(`${action}.done`), 'success');
  }

  return (
    <>
      <ListGroup>
        {ACTIONS_BY_STATUS[campaign.status].map(action => (
          <ListRow
            key={action}
            title={t(`${action}.label`)}
            icon={ACTION_ICONS[action]}
            destructive={action !== 'duplicate'}
            onPress={() => setSelectedAction(action)}
          />
        ))}
      </ListGroup>
      {selectedAction && (
        <ActionDialog
          title={t(`${selectedAction}.title`)}
          message={t(`${selectedAction}.message`)}
          confirmLabel={t(`${selectedAction}.confirm`)}
          destructive={selectedAction !== 'duplicate'}
          action={() => runAction(selectedAction)}
          onClose={() => setSelectedAction(undefined)}
        />
      )}
    </>
  );
}
