import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreMomentPhoto } from '../../../api/momentPhotos';
import { useReferralQuery } from '../../../api/referrals';
import { CameraPermissionGate, Screen } from '../../../components';
import { CODE_LENGTH } from '../../../libs/format';
import { useServices } from '../../../services/ServicesContext';
import { DropHeader } from '../DropHeader';
import type { DropSession } from '../dropSession';
import { MomentCamera } from './MomentCamera';
import type { MomentPicture } from './MomentPhoto';
import { MomentReview, type MomentInvitation } from './MomentReview';

interface MomentDropProps {
  session: DropSession;
}

function MomentSteps({
  session,
  ...invitation
}: MomentDropProps & MomentInvitation) {
  const { t } = useTranslation('drop');
  const [picture, setPicture] = useState<MomentPicture | null>(null);
  const choosePostcard = () => setPicture('postcard');

  if (picture) {
    return (
      <MomentReview
        {...invitation}
        session={session}
        picture={picture}
        onRetake={() => setPicture(null)}
      />
    );
  }
  return (
    <Screen
      header={<DropHeader session={session} />}
      scroll={false}
      padded={false}
    >
      <CameraPermissionGate
        message={t('moment.cameraMessage')}
        secondaryAction={{
          label: t('moment.usePostcard'),
          onPress: choosePostcard,
        }}
      >
        <MomentCamera
          drop={session.drop}
          onCapture={setPicture}
          onUsePostcard={choosePostcard}
        />
      </CameraPermissionGate>
    </Screen>
  );
}

function CampaignMoment({
  session,
  campaignId,
}: MomentDropProps & { campaignId: string }) {
  const { data: referral, isError, refetch } = useReferralQuery(campaignId);
  const storePhoto = useStoreMomentPhoto(campaignId);

  return (
    <MomentSteps
      session={session}
      referral={referral}
      onRetryReferral={isError && !referral ? () => void refetch() : undefined}
      onShared={photo => {
        session.submit();
        // The friend already has the photo and the payout needs only the token,
        // so a failed upload costs the player nothing. The API client reports it.
        storePhoto(photo).catch(() => {});
      }}
    />
  );
}

/** An organizer has no invitation, so a preview shows a blank one. */
function PreviewMoment({ session }: MomentDropProps) {
  const { publicUrl } = useServices().config;
  return (
    <MomentSteps
      session={session}
      referral={{ url: publicUrl, token: 'X'.repeat(CODE_LENGTH) }}
      onShared={() => session.submit()}
    />
  );
}

/** Sharing the photo completes the drop. */
export function MomentDrop({ session }: MomentDropProps) {
  return session.campaignId === null ? (
    <PreviewMoment session={session} />
  ) : (
    <CampaignMoment session={session} campaignId={session.campaignId} />
  );
}
