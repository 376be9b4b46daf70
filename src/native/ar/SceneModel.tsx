import {
  Viro3DObject,
  ViroAnimations,
  ViroNode,
} from '@reactvision/react-viro';
import { useMemo } from 'react';
import type { ImageSourcePropType } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type {
  BundledModelName,
  ModelSource,
  ModelViewerProps,
} from '../../services/ar.service';
import { computeModelTransform, type Placement } from './placement';

/** Each is centered on the origin and measures 1 along its longest side. */
const BUNDLED_MODELS: Record<BundledModelName, ImageSourcePropType> = {
  coin: require('../../../assets/models/coin.glb'),
  gem: require('../../../assets/models/gem.glb'),
  trophy: require('../../../assets/models/trophy.glb'),
};

// Viro interpolates along the shortest arc, so one step stays below 180 degrees.
ViroAnimations.registerAnimations({
  spin: { properties: { rotateY: '+=90' }, duration: 1500 },
});

interface SceneModelProps extends Omit<ModelViewerProps, 'style'> {
  placement: Placement;
  size: number;
}

function getModelTransform(model: ModelSource, size: number) {
  return model.type === 'file'
    ? computeModelTransform(
        model.boundingBoxSize,
        model.boundingBoxCenter,
        size,
      )
    : computeModelTransform([1, 1, 1], [0, 0, 0], size);
}

export function SceneModel({
  model,
  placement,
  size,
  isSpinning = false,
  isModelHidden = false,
  onModelLoad,
  onModelError,
  onModelPress,
}: SceneModelProps) {
  const isMotionReduced = useReducedMotion();
  const shouldSpin = isSpinning && !isMotionReduced;
  const animation = useMemo(
    () => ({ name: 'spin', loop: true, run: shouldSpin }),
    [shouldSpin],
  );

  return (
    <ViroNode
      position={placement.position}
      rotation={[0, placement.yawDegrees, 0]}
      visible={!isModelHidden}
    >
      <ViroNode animation={animation}>
        <Viro3DObject
          type="GLB"
          source={
            model.type === 'file'
              ? { uri: model.uri }
              : BUNDLED_MODELS[model.name]
          }
          {...getModelTransform(model, size)}
          onClick={() => onModelPress?.()}
          onLoadEnd={({ nativeEvent }) => {
            // A failed load can also end; a successful one may omit the flag.
            if (nativeEvent.success !== false) {
              onModelLoad?.();
            }
          }}
          onError={({ nativeEvent }) =>
            onModelError?.(
              new Error(`Model failed to load: ${nativeEvent.error}`),
            )
          }
        />
      </ViroNode>
    </ViroNode>
  );
}
