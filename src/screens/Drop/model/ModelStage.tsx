import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Button, Card, Screen } from '../../../components';
import { CameraPermissionGate } from '../../../components/CameraPermissionGate';
import { spacing } from '../../../libs/theme';
import type { ModelSource } from '../../../services/ar.service';
import { DropHeader } from '../DropHeader';
import type { DropSession } from '../dropSession';
import { ModelScene } from './ModelScene';
import { ShowcaseCountdown } from './ShowcaseCountdown';
import { StageHint } from './StageHint';
import { useModelScene, type SceneState } from './useModelScene';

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

  return (
    <Card
      floating
      style={[styles.controls, { bottom: insets.bottom + spacing.md }]}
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
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.md,
  },
  leaveAr: { marginVertical: -spacing.sm },
});
