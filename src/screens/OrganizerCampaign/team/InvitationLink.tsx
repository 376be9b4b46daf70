import { useTranslation } from 'react-i18next';
import type { Campaign } from '../../../api/types';
import { Button, LinkCard, useErrorToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

interface InvitationLinkProps {
  campaign: Campaign;
  url: string;
}

export function InvitationLink({ campaign, url }: InvitationLinkProps) {
  const { t } = useTranslation('matchday');
  const { share } = useServices();
  const showErrorToast = useErrorToast();

  function shareLink() {
    share
      .shareText(t('team.shareMessage', { name: campaign.name, url }))
      .catch(showErrorToast);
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
