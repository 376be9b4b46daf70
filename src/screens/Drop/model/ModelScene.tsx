import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components';
import type { ModelSource } from '../../../services/ar.service';
import { useServices } from '../../../services/ServicesContext';
import type { DropSession } from '../dropSession';
import { SkylineBackdrop } from '../SkylineBackdrop';
import { ModelPicture } from './ModelPicture';
import type { SceneState } from './useModelScene';

const COLLECTIBLE_SIZE_M = 0.4;
const SHOWCASE_SIZE_M = 1;

interface ModelSceneProps {
  session: DropSession;
  model: ModelSource;
  scene: SceneState;
}

export function ModelScene({ session, model, scene }: ModelSceneProps) {
  const { ArScene, ModelViewer } = useServices().views;
  const isFocused = useIsFocused();
  const isCollectible = session.drop.kind === 'collectible';
  const onModelPress = isCollectible ? () => session.submit() : undefined;
  const modelProps = {
    model,
    isModelHidden: session.outcome !== null,
    onModelLoad: scene.handleModelLoad,
    onModelError: scene.handleModelError,
    onModelPress,
  };

  if (scene.mode === 'ar') {
    // A link or a notification can push a screen, under which the camera must stop.
    return isFocused ? (
      <ArScene
        {...modelProps}
        isSpinning={isCollectible}
        modelSizeM={isCollectible ? COLLECTIBLE_SIZE_M : SHOWCASE_SIZE_M}
        onTrackingStateChange={scene.handleTrackingStateChange}
        onModelVisibilityChange={scene.handleVisibilityChange}
      />
    ) : null;
  }
  return (
    <View style={styles.fill}>
      <SkylineBackdrop />
      {scene.mode === 'viewer' ? (
        <ModelViewer {...modelProps} isSpinning />
      ) : (
        <Touchable
          aria-hidden
          focusable={false}
          disabled={!isCollectible}
          onPress={onModelPress}
          style={styles.picture}
        >
          <ModelPicture drop={session.drop} size={220} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  picture: { margin: 'auto' },
});
