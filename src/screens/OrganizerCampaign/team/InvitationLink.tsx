import { useTranslation } from 'react-i18next';
import type { Campaign } from '../../../api/types';
import { useErrorMessages } from '../../../api/useErrorMessages';
import { Button, useToast } from '../../../components';
import { LinkCard } from '../../../components/LinkCard';
import { useServices } from '../../../services/ServicesContext';

interface InvitationLinkProps {
  campaign: Campaign;
  url: string;
}

export function InvitationLink({ campaign, url }: InvitationLinkProps) {
  const { t } = useTranslation('matchday');
  const { share } = useServices();
  const { showToast } = useToast();
  const { getErrorMessage } = useErrorMessages();

  function shareLink() {
    share
      .shareText(t('team.shareMessage', { name: campaign.name, url }))
      .catch(error => showToast(getErrorMessage(error), 'danger'));
  }

  return (
    <>
      <LinkCard
        url={url}
        qrLabel={t('team.qrLabel')}
        hint={t('team.linkHint')}
      />
      <Button
        label={t('team.sendLink')}
        icon="share-outline"
        onPress={shareLink}
      />
    </>
  );
}
