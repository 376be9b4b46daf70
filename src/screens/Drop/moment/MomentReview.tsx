import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Referral } from '../../../api/types';
import { Banner, Button, Screen, useCopyText } from '../../../components';
import { radii, spacing, useTheme } from '../../../libs/theme';
import type { LocalFile } from '../../../services/files.service';
import { useServices } from '../../../services/ServicesContext';
import { DropHeader } from '../DropHeader';
import type { DropSession } from '../dropSession';
import { MomentPhoto, type MomentPicture } from './MomentPhoto';
import { useMomentActions } from './useMomentActions';

export interface MomentInvitation {
  /** Undefined until it has loaded. */
  referral: Referral | undefined;
  /** Present while loading the referral has failed. */
  onRetryReferral?(): void;
  onShared(photo: LocalFile): void;
}

interface MomentReviewProps extends MomentInvitation {
  session: DropSession;
  picture: MomentPicture;
  onRetake(): void;
}

export function MomentReview({
  session,
  picture,
  referral,
  onRetryReferral,
  ...props
}: MomentReviewProps) {
  const { t } = useTranslation(['drop', 'common']);
  const { colors } = useTheme();
  const { permissions } = useServices();
  const copyText = useCopyText();
  const [isPictureLoaded, setIsPictureLoaded] = useState(
    picture === 'postcard',
  );
  const { photoRef, runningAction, isLibraryBlocked, sharePhoto, savePhoto } =
    useMomentActions(props.onShared);

  const footer = (
    <>
      {onRetryReferral && (
        <Banner
          tone="danger"
          message={t('moment.invitationFailed')}
          action={{ label: t('common:retry'), onPress: onRetryReferral }}
        />
      )}
      {session.errorMessage ? (
        <Banner
          tone="danger"
          title={t('moment.completionFailed')}
          message={session.errorMessage}
          action={{ label: t('common:retry'), onPress: session.submit }}
        />
      ) : null}
      {isLibraryBlocked && (
        <Banner
          icon="images"
          message={t('moment.libraryBlocked')}
          action={{
            label: t('common:openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      )}
      <Button
        label={t('common:share')}
        icon="share-social"
        disabled={!isPictureLoaded || !referral}
        loading={runningAction === 'share' || session.isSubmitting}
        onPress={() => referral && sharePhoto(referral.url)}
      />
    </>
  );

  return (
    <Screen
      header={<DropHeader session={session} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <View style={[styles.frame, { borderColor: colors.border }]}>
        <MomentPhoto
          ref={photoRef}
          drop={session.drop}
          picture={picture}
          referral={referral}
          onPictureLoad={() => setIsPictureLoaded(true)}
        />
      </View>
      <View style={styles.secondaryActions}>
        <Button
          label={t('moment.retake')}
          icon="refresh"
          variant="text"
          compact
          onPress={props.onRetake}
        />
        <Button
          label={t('common:save')}
          icon="download"
          variant="text"
          compact
          disabled={!isPictureLoaded}
          loading={runningAction === 'save'}
          onPress={savePhoto}
        />
        {referral && (
          <Button
            label={t('moment.copyLink')}
            icon="link"
            variant="text"
            compact
            onPress={() => copyText(referral.url, t('moment.linkCopied'))}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.sm, paddingBottom: 0 },
  frame: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
});
