import {
  Viro3DSceneNavigator,
  ViroCamera,
  ViroScene,
  ViroSkyBox,
} from '@reactvision/react-viro';
import { useState, type ComponentProps } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { fixedColors } from '../../libs/theme';
import type { ModelViewerProps } from '../../services/ar.service';
import { useExclusiveSession } from '../useExclusiveSession';
import { createScene } from './createScene';
import { SceneLighting } from './SceneLighting';
import { SceneModel } from './SceneModel';

const FIELD_OF_VIEW_DEGREES = 60;

/** At this distance, a model of size 1 fits the width of a portrait screen. */
const MODEL_DISTANCE = 2.4;

const DRAG_THRESHOLD_POINTS = 8;
const DEGREES_PER_POINT = 0.6;

function TurntableScene({
  yawDegrees,
  ...modelProps
}: Omit<ModelViewerProps, 'style'> & { yawDegrees: number }) {
  return (
    <ViroScene>
      <ViroCamera active fieldOfView={FIELD_OF_VIEW_DEGREES} />
      {/* The native view is opaque, and black without a background. */}
      <ViroSkyBox color={fixedColors.charcoal} />
      <SceneLighting />
      <SceneModel
        {...modelProps}
        placement={{ position: [0, 0, -MODEL_DISTANCE], yawDegrees }}
        size={1}
      />
    </ViroScene>
  );
}

const { ScenePropsContext, initialScene } = createScene(TurntableScene);

// The library types `scene` as an instance, but renders it as a component.
const navigatorScene = initialScene as unknown as ComponentProps<
  typeof Viro3DSceneNavigator
>['initialScene'];

function createDragResponder(onYawChange: (yawDegrees: number) => void) {
  let startYawDegrees = 0;
  return PanResponder.create({
    onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
      Math.abs(dx) > Math.max(DRAG_THRESHOLD_POINTS, Math.abs(dy)),
    onPanResponderMove: (_event, { dx }) =>
      onYawChange(startYawDegrees + dx * DEGREES_PER_POINT),
    onPanResponderEnd(_event, { dx }) {
      startYawDegrees += dx * DEGREES_PER_POINT;
    },
  });
}

export function ModelViewer({ style, ...modelProps }: ModelViewerProps) {
  const hasSession = useExclusiveSession(true);
  const [yawDegrees, setYawDegrees] = useState(0);
  const [dragResponder] = useState(() => createDragResponder(setYawDegrees));

  return (
    <View style={[styles.container, style]} {...dragResponder.panHandlers}>
      {hasSession ? (
        <ScenePropsContext value={{ ...modelProps, yawDegrees }}>
          <Viro3DSceneNavigator initialScene={navigatorScene} />
        </ScenePropsContext>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
