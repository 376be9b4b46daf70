import {
  computeBearingDegrees,
  computeDistanceM,
  sortByDistance,
} from './distance';
import { vectors } from './__tests__/distance-vectors.json';

const ORIGIN = { lat: 0, lng: 0 };

it.each(vectors)('measures $name', ({ from, to, distanceM, toleranceM }) => {
  expect(Math.abs(computeDistanceM(from, to) - distanceM)).toBeLessThanOrEqual(
    toleranceM,
  );
});

it.each([
  [{ lat: 1, lng: 0 }, 0],
  [{ lat: 0, lng: 1 }, 90],
  [{ lat: -1, lng: 0 }, 180],
  [{ lat: 0, lng: -1 }, 270],
])('gives the bearing to %j as %d degrees', (target, expected) => {
  expect(computeBearingDegrees(ORIGIN, target)).toBeCloseTo(expected);
});

it('takes the short way across the antimeridian', () => {
  expect(
    computeBearingDegrees({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 }),
  ).toBeCloseTo(90);
});

it('sorts the nearest point first', () => {
  const near = { lat: 0, lng: -1 };
  const far = { lat: 2, lng: 0 };

  expect(sortByDistance([far, near], ORIGIN)).toEqual([near, far]);
});
