import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { Referral } from '../../../api/types';
import { QrCode, Text } from '../../../components';
import { Skyline } from '../../../components/artwork/Skyline';
import { formatCode } from '../../../libs/format';
import { fixedColors, spacing, ThemeProvider } from '../../../libs/theme';
import type { LocalFile } from '../../../services/files.service';
import type { DropContent } from '../dropSession';
import { MomentOverlay, PICTURE_ASPECT_RATIO } from './MomentOverlay';

/** A postcard is drawn artwork, for a player without a camera. */
export type MomentPicture = LocalFile | 'postcard';

interface MomentPhotoProps {
  ref: Ref<View>;
  drop: DropContent;
  picture: MomentPicture;
  referral: Referral | undefined;
  onPictureLoad(): void;
}

/** The view that becomes the shared file. It carries the invitation, because share targets drop text. */
export function MomentPhoto({
  ref,
  drop,
  picture,
  referral,
  onPictureLoad,
}: MomentPhotoProps) {
  const { t } = useTranslation('drop');

  return (
    <View ref={ref} collapsable={false} style={styles.photo}>
      <View
        accessible
        role="img"
        aria-label={t('moment.photoLabel')}
        style={styles.picture}
      >
        {picture === 'postcard' ? (
          <Skyline seed={drop.title} />
        ) : (
          <Image
            source={{ uri: picture.uri }}
            fadeDuration={0}
            onLoad={onPictureLoad}
            style={StyleSheet.absoluteFill}
          />
        )}
        <MomentOverlay drop={drop} />
      </View>
      {referral && (
        <ThemeProvider name="light">
          <View style={styles.invitation}>
            <View style={styles.labels}>
              <Text variant="subheadStrong" allowFontScaling={false}>
                {t('moment.invitationTitle')}
              </Text>
              <Text
                variant="footnote"
                color="textSecondary"
                allowFontScaling={false}
              >
                {t('moment.invitationHint')}
              </Text>
              <Text
                variant="heading"
                color="accentText"
                tabular
                allowFontScaling={false}
              >
                {formatCode(referral.token)}
              </Text>
            </View>
            <QrCode
              value={referral.url}
              label={t('moment.qrLabel')}
              size={84}
            />
          </View>
        </ThemeProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: fixedColors.white },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO, overflow: 'hidden' },
  invitation: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
  },
  labels: { flex: 1, gap: 2, paddingVertical: spacing.sm },
});
