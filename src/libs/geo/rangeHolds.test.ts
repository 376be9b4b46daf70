import { offsetPosition } from '../../../dev/offsetPosition';
import type { LocationFix } from '../../services/location.service';
import { isFixFresh, isFixInRange } from './range';
import { INITIAL_RANGE_STATE, updateRangeState } from './rangeHolds';
import { buildFix, TARGET } from './__tests__/fixes';
import { addGpsNoise } from './__tests__/simulateWalk';

/** Returns, for each fix, the fix that a completion would send, if Play is enabled. */
function replayFixes(fixes: LocationFix[]) {
  let state = INITIAL_RANGE_STATE;
  return fixes.map(fix => {
    state = updateRangeState(state, [TARGET], fix, fix.timestamp);
    return state.holds.get(TARGET.id)?.fix;
  });
}

/** One character a fix: 1 while Play is enabled. */
function tracePlay(fixes: LocationFix[]) {
  return replayFixes(fixes)
    .map(fix => (fix ? '1' : '0'))
    .join('');
}

function buildFixes(distancesM: number[]) {
  return distancesM.map((distanceM, index) =>
    buildFix(distanceM, { timestamp: index * 1000 }),
  );
}

it.each([
  ['enables Play on the first fix in range', [45, 39], '01'],
  ['ignores one outlier out of range', [10, 300, 10], '111'],
  ['ignores one outlier into range', [300, 10, 300], '000'],
  ['accepts a jump into range once it is confirmed', [300, 10, 10], '001'],
  [
    'disables Play after five fixes clearly outside',
    [10, 90, 90, 90, 90, 90],
    '111110',
  ],
])('%s', (_name, distancesM, expected) => {
  expect(tracePlay(buildFixes(distancesM))).toBe(expected);
});

it('never enables Play on inaccurate fixes', () => {
  const fixes = buildFixes([0, 0]).map(fix => ({ ...fix, accuracyM: 51 }));

  expect(tracePlay(fixes)).toBe('00');
});

it('disables Play when the last fix in range is older than 30 seconds', () => {
  expect(tracePlay(buildFixes([39, ...Array(31).fill(45)]))).toBe(
    `${'1'.repeat(31)}0`,
  );
});

it('ends the hold of a target that was moved away', () => {
  const fix = buildFix(0);
  const state = updateRangeState(INITIAL_RANGE_STATE, [TARGET], fix, 0);
  const movedTarget = { ...TARGET, ...offsetPosition(TARGET, { eastM: 50 }) };

  expect(updateRangeState(state, [movedTarget], fix, 0).holds.size).toBe(0);
});

describe.each([5, 10, 20])('a noisy walk with %d m accuracy', accuracyM => {
  // The player approaches, waits two minutes at the edge of the range, and walks through it.
  const offsetsM = [
    ...Array.from({ length: 90 }, (_, index) => -150 + index * 1.2),
    ...Array(120).fill(-44),
    ...Array.from({ length: 170 }, (_, index) => -44 + index * 1.2),
  ];
  const route = offsetsM.map(eastM =>
    offsetPosition(TARGET, { eastM, northM: 5 }),
  );
  const walks = Array.from({ length: 30 }, (_, seed) =>
    addGpsNoise(route, accuracyM, seed + 1),
  );

  it('never switches Play on or off for less than five seconds', () => {
    const flickers = walks
      .map(tracePlay)
      .filter(trace => /01{1,4}0|10{1,4}1/.test(trace));

    expect(flickers).toEqual([]);
  });

  it('has Play enabled when the player passes the drop', () => {
    const index = offsetsM.findIndex(offsetM => offsetM >= 0);

    expect(walks.map(fixes => tracePlay(fixes)[index])).not.toContain('0');
  });

  it('offers only fresh fixes that the server accepts', () => {
    const invalidFixes = walks.flatMap(fixes =>
      replayFixes(fixes).filter(
        (fix, index) =>
          fix && !(isFixInRange(fix, TARGET) && isFixFresh(fix, index * 1000)),
      ),
    );

    expect(invalidFixes).toEqual([]);
  });
});
