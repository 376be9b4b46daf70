import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCampaignActionMutation } from '../../api/organizerCampaigns';
import type { Campaign } from '../../api/types';
import { ActionDialog, Button, useToast } from '../../components';
import { getPublishRequirements } from '../../libs/rules/publishRequirements';
import { useServerTime } from '../../stores/useServerTime';

export function PublishButton({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation('organizer');
  const { showToast } = useToast();
  const { mutateAsync } = useCampaignActionMutation(campaign.id);
  const { isPublishable } = getPublishRequirements(campaign, useServerTime());
  const [isConfirming, setIsConfirming] = useState(false);

  async function publishCampaign() {
    await mutateAsync('publish');
    showToast(t('publish.done'), 'success');
  }

  return (
    <>
      <Button
        label={t('publish.label')}
        icon="rocket-outline"
        disabled={!isPublishable}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          title={t('publish.title')}
          message={t('publish.message', { slug: campaign.slug })}
          confirmLabel={t('publish.confirm')}
          action={publishCampaign}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
