import { ViroARSceneNavigator } from '@reactvision/react-viro';
import { StyleSheet, View } from 'react-native';
import type { ArSceneProps } from '../../services/ar.service';
import { useExclusiveSession } from '../useExclusiveSession';
import { createScene } from './createScene';
import { TrackedScene } from './TrackedScene';

const { ScenePropsContext, initialScene } = createScene(TrackedScene);

export function ArScene({ style, ...sceneProps }: ArSceneProps) {
  const hasSession = useExclusiveSession(true);

  // The navigator discards its own `style`, so a parent view sizes it.
  return (
    <View style={[styles.container, style]}>
      {hasSession ? (
        <ScenePropsContext value={sceneProps}>
          <ViroARSceneNavigator
            initialScene={initialScene}
            autofocus
            // The default is ReactVision's hosted anchor service.
            provider="none"
          />
        </ScenePropsContext>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
