import {
  ViroARScene,
  ViroTrackingStateConstants,
} from '@reactvision/react-viro';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ArSceneProps } from '../../services/ar.service';
import { useIsAppActive } from '../../services/useIsAppActive';
import {
  computePlacement,
  isInView,
  type CameraPose,
  type Placement,
} from './placement';
import { SceneLighting } from './SceneLighting';
import { SceneModel } from './SceneModel';

/** A declined ARCore installation emits no event, so only a timeout reveals it. */
const TRACKING_TIMEOUT_MS = 15_000;

const INITIAL_POSE: CameraPose = { position: [0, 0, 0], forward: [0, 0, -1] };

/** Places the model in front of the camera once tracking has started. */
export function TrackedScene({
  modelSizeM,
  onTrackingStateChange,
  onModelVisibilityChange,
  onModelLoad,
  ...modelProps
}: Omit<ArSceneProps, 'style'>) {
  const isAppActive = useIsAppActive();
  const poseRef = useRef(INITIAL_POSE);
  const [placement, setPlacement] = useState<Placement | null>(null);
  const [isModelLoaded, setIsModelLoaded] = useState(false);
  const [isPlacementInView, setIsPlacementInView] = useState(false);

  const reportTrackingState = useEffectEvent<
    NonNullable<typeof onTrackingStateChange>
  >(state => onTrackingStateChange?.(state));
  useEffect(() => {
    reportTrackingState(placement ? 'tracking' : 'initializing');
  }, [placement]);
  useEffect(() => {
    if (placement || !isAppActive) {
      return;
    }
    const timer = setTimeout(
      () => reportTrackingState('failed'),
      TRACKING_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [placement, isAppActive]);

  const isModelVisible = isModelLoaded && isPlacementInView;
  const reportVisibility = useEffectEvent((isVisible: boolean) =>
    onModelVisibilityChange?.(isVisible),
  );
  useEffect(() => {
    if (isModelVisible) {
      reportVisibility(true);
      return () => reportVisibility(false);
    }
  }, [isModelVisible]);

  // Some phones alternate rapidly between states, so the first normal one is final.
  function handleTrackingUpdate(state: ViroTrackingStateConstants) {
    if (state !== ViroTrackingStateConstants.TRACKING_NORMAL || placement) {
      return;
    }
    const pose = poseRef.current;
    const firstPlacement = computePlacement(pose, modelSizeM);
    setPlacement(current => current ?? firstPlacement);
    setIsPlacementInView(isInView(pose, firstPlacement.position, modelSizeM));
  }

  function handlePoseUpdate(pose: CameraPose) {
    poseRef.current = pose;
    if (placement) {
      setIsPlacementInView(isInView(pose, placement.position, modelSizeM));
    }
  }

  return (
    <ViroARScene
      onTrackingUpdated={handleTrackingUpdate}
      onCameraTransformUpdate={handlePoseUpdate}
    >
      <SceneLighting />
      {/* Keep this last: iOS can crash when a child appears between siblings. */}
      {placement ? (
        <SceneModel
          {...modelProps}
          placement={placement}
          size={modelSizeM}
          onModelLoad={() => {
            setIsModelLoaded(true);
            onModelLoad?.();
          }}
        />
      ) : null}
    </ViroARScene>
  );
}
