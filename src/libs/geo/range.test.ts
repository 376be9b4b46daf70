import { isFixFresh, isFixInRange } from './range';
import { buildFix, TARGET } from './__tests__/fixes';

it.each([
  { distanceM: 39.9, accuracyM: 50, expected: true },
  { distanceM: 40.1, accuracyM: 50, expected: false },
  { distanceM: 0, accuracyM: 50.1, expected: false },
])(
  'at $distanceM m with $accuracyM m accuracy, a 40 m range gives $expected',
  ({ distanceM, accuracyM, expected }) => {
    expect(isFixInRange(buildFix(distanceM, { accuracyM }), TARGET)).toBe(
      expected,
    );
  },
);

it.each([
  [30_000, true],
  [30_001, false],
])('at an age of %d ms, freshness is %s', (ageMs, expected) => {
  expect(isFixFresh(buildFix(0), ageMs)).toBe(expected);
});
