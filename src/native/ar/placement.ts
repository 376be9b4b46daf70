import type { Vector3 } from '../../services/ar.service';

/** Viro's props take mutable tuples. Y points up, and the camera starts facing -Z. */
export type Point = [x: number, y: number, z: number];

export interface CameraPose {
  position: Point;
  /** Unit vector of the viewing direction. */
  forward: Point;
}

export interface Placement {
  position: Point;
  /** Rotation about the Y axis that turns the model's +Z side to the camera. */
  yawDegrees: number;
}

const MIN_DISTANCE_M = 1;
const DISTANCE_TO_SIZE_RATIO = 2.2;
const DROP_BELOW_CAMERA_M = 0.2;

/** Between the horizontal and vertical half-angles of a phone held upright. */
const HALF_FIELD_OF_VIEW_RADIANS = (25 * Math.PI) / 180;

/** Scales a model to `size` along its longest side and centers it on the origin. */
export function computeModelTransform(
  boundingBoxSize: Vector3,
  boundingBoxCenter: Vector3,
  size: number,
): { scale: Point; position: Point } {
  const longestSide = Math.max(...boundingBoxSize);
  const factor = longestSide > 0 ? size / longestSide : size;
  const [x, y, z] = boundingBoxCenter;
  return {
    scale: [factor, factor, factor],
    position: [-x * factor, -y * factor, -z * factor],
  };
}

/** Uses only the camera's heading, so a phone aimed at the ground buries nothing. */
export function computePlacement(pose: CameraPose, sizeM: number): Placement {
  const [x, y, z] = pose.position;
  const heading = Math.atan2(pose.forward[0], -pose.forward[2]);
  const distanceM = Math.max(MIN_DISTANCE_M, sizeM * DISTANCE_TO_SIZE_RATIO);
  return {
    position: [
      x + Math.sin(heading) * distanceM,
      y - DROP_BELOW_CAMERA_M,
      z - Math.cos(heading) * distanceM,
    ],
    yawDegrees: (-heading * 180) / Math.PI,
  };
}

/** Whether any part of a model of `sizeM`, centered at `target`, is in view. */
export function isInView(
  { position, forward }: CameraPose,
  target: Point,
  sizeM: number,
): boolean {
  const x = target[0] - position[0];
  const y = target[1] - position[1];
  const z = target[2] - position[2];
  const distanceM = Math.hypot(x, y, z);
  const radiusM = sizeM / 2;
  if (distanceM <= radiusM) {
    return true;
  }
  const cosine = (x * forward[0] + y * forward[1] + z * forward[2]) / distanceM;
  const angularRadius = Math.asin(radiusM / distanceM);
  return cosine >= Math.cos(HALF_FIELD_OF_VIEW_RADIANS + angularRadius);
}
