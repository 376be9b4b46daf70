import { useState } from 'react';
import type { ArTrackingState } from '../../../services/ar.service';
import { useServices } from '../../../services/ServicesContext';

/**
 * Each mode is the fallback of the one before, and pays the same coins.
 * - `viewer`: the 3D model without the camera.
 * - `picture`: a still, for a model that the device cannot render.
 */
type SceneMode = 'ar' | 'viewer' | 'picture';

/** Tracks how the model is shown, and whether the player can see it. */
export function useModelScene(isArSupported: boolean) {
  const { crashReports } = useServices();
  const [mode, setMode] = useState<SceneMode>(isArSupported ? 'ar' : 'viewer');
  const [loadedMode, setLoadedMode] = useState<SceneMode | null>(null);
  const [isInCameraView, setIsInCameraView] = useState(false);
  const isModelPlaced = mode === 'picture' || loadedMode === mode;
  const leaveAr = () => setMode('viewer');

  return {
    mode,
    isModelPlaced,
    isModelVisible: isModelPlaced && (mode !== 'ar' || isInCameraView),
    leaveAr,
    handleModelLoad: () => setLoadedMode(mode),
    handleModelError(error: Error) {
      crashReports.recordError(error);
      setMode('picture');
    },
    handleTrackingStateChange(state: ArTrackingState) {
      if (state === 'failed') {
        leaveAr();
      }
    },
    handleVisibilityChange: setIsInCameraView,
  };
}

export type SceneState = ReturnType<typeof useModelScene>;
