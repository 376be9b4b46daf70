import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  Button,
  CameraPermissionGate,
  Card,
  Screen,
} from '../../../components';
import { spacing } from '../../../libs/theme';
import type { ModelSource } from '../../../services/ar.service';
import { DropHeader } from '../DropHeader';
import type { DropSession } from '../dropSession';
import { ModelScene } from './ModelScene';
import { ShowcaseCountdown } from './ShowcaseCountdown';
import { StageHint } from './StageHint';
import { useModelScene, type SceneState } from './useModelScene';

/** On a shorter screen, controls over the scene would cover the model. */
const MIN_OVERLAY_HEIGHT = 720;

interface ModelStageProps {
  session: DropSession;
  model: ModelSource;
  isArSupported: boolean;
}

function StageControls({
  session,
  scene,
}: {
  session: DropSession;
  scene: SceneState;
}) {
  const { t } = useTranslation(['drop', 'common']);
  const insets = useSafeAreaInsets();
  const isCollectible = session.drop.kind === 'collectible';
  const { errorMessage } = session;
  const isOverlay = useWindowDimensions().height >= MIN_OVERLAY_HEIGHT;

  return (
    <Card
      floating
      style={[
        styles.controls,
        isOverlay && styles.overlay,
        { marginBottom: insets.bottom + spacing.md },
      ]}
    >
      <StageHint
        kind={isCollectible ? 'collectible' : 'showcase'}
        scene={scene}
      />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      {!isCollectible && (
        <ShowcaseCountdown
          isModelVisible={scene.isModelVisible}
          onFinish={() => session.submit()}
        />
      )}
      {(isCollectible || errorMessage) && (
        <Button
          label={isCollectible ? t('collect') : t('common:retry')}
          icon={isCollectible ? 'sparkles' : 'refresh'}
          loading={session.isSubmitting}
          onPress={session.submit}
        />
      )}
      {scene.mode === 'ar' && (
        <Button
          label={t('playWithoutAr')}
          variant="text"
          compact
          onPress={scene.leaveAr}
          style={styles.leaveAr}
        />
      )}
    </Card>
  );
}

export function ModelStage({ session, model, isArSupported }: ModelStageProps) {
  const { t } = useTranslation('drop');
  const scene = useModelScene(isArSupported);

  const stage = (
    <View style={styles.fill}>
      <ModelScene session={session} model={model} scene={scene} />
      <StageControls session={session} scene={scene} />
    </View>
  );

  return (
    <Screen
      header={<DropHeader session={session} />}
      scroll={false}
      padded={false}
      edges={['top']}
    >
      {scene.mode === 'ar' ? (
        <CameraPermissionGate
          message={t('cameraMessage')}
          secondaryAction={{
            label: t('playWithoutAr'),
            onPress: scene.leaveAr,
          }}
        >
          {stage}
        </CameraPermissionGate>
      ) : (
        stage
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    gap: spacing.md,
    marginTop: -spacing.xl,
    marginHorizontal: spacing.lg,
  },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  leaveAr: { marginVertical: -spacing.sm },
});
