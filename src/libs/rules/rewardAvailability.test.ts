import { buildRedemption, buildReward } from '../../testing/fixtures';
import {
  getRedemptionStatus,
  getRewardAvailability,
} from './rewardAvailability';

const EXPIRY = '2027-06-21T22:00:00Z';
const context = {
  coinBalance: 100,
  redemptions: [],
  now: Date.parse(EXPIRY),
};

test.each([
  ['affordable', { cost: 100 }],
  ['tooFewCoins', { cost: 101 }],
  ['outOfStock', { stock: 3, claimed: 3 }],
  ['expired', { expiresAt: EXPIRY }],
  ['symbolic', { isSymbolic: true, stock: 0 }],
])('a reward is %s with %j and 100 coins', (expected, overrides) => {
  expect(getRewardAvailability(buildReward(overrides), context)).toBe(expected);
});

test.each([
  ['pending', 'limitReached'],
  ['fulfilled', 'limitReached'],
  ['expired', 'affordable'],
] as const)(
  'a %s redemption leaves a limited reward %s',
  (status, expected) => {
    const reward = buildReward({ perPlayerLimit: 1 });
    const redemptions = [buildRedemption({ status })];
    expect(getRewardAvailability(reward, { ...context, redemptions })).toBe(
      expected,
    );
  },
);

test.each([
  ['pending', 'expired'],
  ['fulfilled', 'fulfilled'],
] as const)('a %s redemption reads as %s at its expiry', (status, expected) => {
  const redemption = buildRedemption({ status, expiresAt: EXPIRY });
  expect(getRedemptionStatus(redemption, context.now)).toBe(expected);
});
