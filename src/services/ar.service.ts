import type { StyleProp, ViewStyle } from 'react-native';

export type Vector3 = readonly [x: number, y: number, z: number];

export type BundledModelName = 'coin' | 'gem' | 'trophy';

export type ModelSource =
  | { type: 'bundled'; name: BundledModelName }
  | {
      type: 'file';
      /** A URI from `files.downloadModel` or `files.findCachedModel`. */
      uri: string;
      boundingBoxSize: Vector3;
      boundingBoxCenter: Vector3;
    };

export interface ModelViewerProps {
  /** Scaled, centered and lit automatically. Must not change while mounted. */
  model: ModelSource;
  /** Turns the model slowly around its vertical axis. */
  isSpinning?: boolean;
  /** Hides the model and keeps the scene, for a result drawn over it. */
  isModelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
  /** The model has loaded and is placed in the scene. */
  onModelLoad?(): void;
  /** The model could not be loaded. */
  onModelError?(error: Error): void;
  /** Taps can be missed or repeated, so always offer a button as well. */
  onModelPress?(): void;
}

/**
 * - `initializing`: ask the user to move the phone slowly.
 * - `tracking`: the model is being placed. This state is final.
 * - `failed`: tracking never started; switch to `views.ModelViewer`.
 */
export type ArTrackingState = 'initializing' | 'tracking' | 'failed';

/**
 * Needs the camera permission. Mount it once per visit, never change its `key`,
 * and draw results over it instead of pushing a screen.
 */
export interface ArSceneProps extends ModelViewerProps {
  /** Length of the model's longest side in the world, in meters. */
  modelSizeM: number;
  onTrackingStateChange?(state: ArTrackingState): void;
  /** Whether the loaded model is within the camera's view. Initially false. */
  onModelVisibilityChange?(isVisible: boolean): void;
}

export interface ArService {
  /** Never rejects. When false, use `views.ModelViewer`. */
  checkSupport(): Promise<boolean>;
}
