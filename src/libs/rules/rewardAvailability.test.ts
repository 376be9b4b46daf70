import {
  buildCampaign,
  buildRedemption,
  buildReward,
} from '../../__tests__/fixtures';
import {
  getClaimDeadline,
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

test.each([
  ['the last expiry', ['2027-06-22', '2027-06-23'], '2027-06-23'],
  ['the close, if a reward outlasts it', ['2027-07-30'], '2027-06-28'],
  ['the close, if no reward is on offer', ['2027-06-01'], '2027-06-28'],
])('the claim deadline is %s', (_, expiries, expected) => {
  const campaign = buildCampaign({ prizesCloseAt: '2027-06-28' });
  const rewards = expiries.map(expiresAt => buildReward({ expiresAt }));
  expect(getClaimDeadline(campaign, rewards, context.now)).toBe(
    Date.parse(expected),
  );
});
