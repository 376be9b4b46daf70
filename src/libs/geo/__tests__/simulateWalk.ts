import { offsetPosition } from '../../../../dev/offsetPosition';
import type { LocationFix } from '../../../services/location.service';
import type { Coordinates } from '../coordinates';

const OUTLIER_RATE = 0.02;
const OUTLIER_FACTOR = 8;
const INACCURATE_RATE = 0.02;
const DRIFT_CORRELATION = 0.9;

/** Park and Miller's generator: the same numbers in (0, 1) for the same seed. */
function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7919 + 1) % modulus;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/**
 * Converts true positions, one a second, to fixes. The error has a slow drift
 * and a jitter, which together put about two thirds of the fixes within
 * `accuracyM`. Some fixes are far outliers, and some report poor accuracy.
 */
export function addGpsNoise(
  route: readonly Coordinates[],
  accuracyM: number,
  seed: number,
): LocationFix[] {
  const random = createRandom(seed);
  const componentDeviationM = accuracyM / 1.5 / Math.SQRT2;
  const drawErrorM = () =>
    componentDeviationM *
    Math.sqrt(-2 * Math.log(random())) *
    Math.cos(2 * Math.PI * random());
  const advanceDrift = (driftM: number) =>
    DRIFT_CORRELATION * driftM +
    Math.sqrt(1 - DRIFT_CORRELATION ** 2) * drawErrorM();
  let northDriftM = 0;
  let eastDriftM = 0;

  return route.map((position, index) => {
    northDriftM = advanceDrift(northDriftM);
    eastDriftM = advanceDrift(eastDriftM);
    const jitterFactor = random() < OUTLIER_RATE ? OUTLIER_FACTOR : 1;
    return {
      ...offsetPosition(position, {
        northM: northDriftM + drawErrorM() * jitterFactor,
        eastM: eastDriftM + drawErrorM() * jitterFactor,
      }),
      accuracyM: random() < INACCURATE_RATE ? 80 : accuracyM,
      timestamp: index * 1000,
      mocked: false,
    };
  });
}
