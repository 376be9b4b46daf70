import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  EmptyState,
  IconButton,
  Text,
  Touchable,
  useToast,
} from '../../../components';
import {
  fixedColors,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../../libs/theme';
import type { CameraViewHandle } from '../../../services/camera.service';
import type { LocalFile } from '../../../services/files.service';
import { useServices } from '../../../services/ServicesContext';
import { useIsAppActive } from '../../../services/useIsAppActive';
import type { DropContent } from '../dropSession';
import { MomentOverlay, PICTURE_ASPECT_RATIO } from './MomentOverlay';

const SHUTTER_SIZE = 76;
/** The safe areas, the header, the hint and the controls. */
const SURROUNDING_HEIGHT = 320;

interface MomentCameraProps {
  drop: DropContent;
  onCapture(photo: LocalFile): void;
  onUsePostcard(): void;
}

export function MomentCamera({
  drop,
  onCapture,
  onUsePostcard,
}: MomentCameraProps) {
  const { t } = useTranslation(['drop', 'common']);
  const { colors } = useTheme();
  const { haptics, views } = useServices();
  const { showToast } = useToast();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const maxWidth =
    (useWindowDimensions().height - SURROUNDING_HEIGHT) * PICTURE_ASPECT_RATIO;
  const cameraRef = useRef<CameraViewHandle>(null);
  const [facing, setFacing] = useState<'front' | 'back'>('back');
  const [status, setStatus] = useState<
    'starting' | 'ready' | 'capturing' | 'failed'
  >('starting');

  function capturePhoto() {
    setStatus('capturing');
    haptics.triggerFeedback('impact');
    cameraRef.current?.capturePhoto().then(onCapture, () => {
      setStatus('ready');
      showToast(t('moment.captureFailed'), 'danger');
    });
  }

  function restartCamera() {
    setFacing('back');
    setStatus('starting');
  }

  if (status === 'failed') {
    return (
      <EmptyState
        illustration="camera"
        title={t('moment.noCameraTitle')}
        message={t('moment.noCameraMessage')}
        action={{ label: t('moment.usePostcard'), onPress: onUsePostcard }}
        secondaryAction={{ label: t('common:retry'), onPress: restartCamera }}
      />
    );
  }

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.viewfinder, { maxWidth }]}>
          <views.CameraView
            ref={cameraRef}
            facing={facing}
            isActive={isFocused && isAppActive}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
          <MomentOverlay drop={drop} />
        </View>
        <Text variant="subhead" color="textSecondary" align="center">
          {t('moment.hint', { count: drop.coins })}
        </Text>
      </ScrollView>
      <View style={styles.controls}>
        <Touchable
          aria-label={t('moment.capture')}
          disabled={status !== 'ready'}
          onPress={capturePhoto}
          style={[styles.shutter, { borderColor: colors.text }]}
        >
          <View
            style={[
              styles.shutterFace,
              {
                backgroundColor:
                  status === 'ready' ? colors.accent : colors.border,
              },
            ]}
          />
        </Touchable>
        <IconButton
          icon="camera-reverse"
          label={t('moment.switchCamera')}
          variant="filled"
          disabled={status === 'capturing'}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
  },
  viewfinder: {
    width: '100%',
    alignSelf: 'center',
    aspectRatio: PICTURE_ASPECT_RATIO,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: fixedColors.black,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.lg,
    // Balances the switch button, so that the shutter is centered.
    paddingLeft: sizes.touchTarget + spacing.xxl,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.full,
  },
  shutterFace: { flex: 1, borderRadius: radii.full },
});
