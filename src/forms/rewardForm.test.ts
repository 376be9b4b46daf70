import * as v from 'valibot';
import { buildCampaign, buildReward } from '../__tests__/fixtures';
import {
  createRewardSchema,
  getRewardValues,
  type RewardValues,
} from './rewardForm';
import { collectErrors, rules } from './__tests__/parseForm';

const NOW = Date.parse('2030-06-01T12:00:00Z');
const campaign = buildCampaign();
const reward = buildReward({ stock: 10, claimed: 4, perPlayerLimit: 0 });
const schema = createRewardSchema(rules, NOW, reward);
const values = getRewardValues(campaign, reward);

it.each<[keyof RewardValues, string, string]>([
  ['imageUrl', '', 'Add a picture'],
  ['cost', '', 'This is required'],
  ['cost', '0', 'Enter a number from 1 to 1,000,000'],
  ['stock', '3', 'Must cover the 4 already claimed'],
  ['expiresAt', '2030-05-31T12:00:00Z', 'Choose a date in the future'],
  ['perPlayerLimit', '1001', 'Enter a number from 0 to 1,000'],
])('rejects the %s %j', (field, value, expected) => {
  expect(collectErrors(schema, { ...values, [field]: value })).toEqual({
    [field]: expected,
  });
});

it('accepts a stock equal to the claimed units', () => {
  expect(v.parse(schema, { ...values, stock: '4' }).stock).toBe(4);
});

it('sends an empty per-player limit as zero', () => {
  expect(values.perPlayerLimit).toBe('');
  expect(v.parse(schema, values).perPlayerLimit).toBe(0);
});

it('lets a new reward expire when prizes close', () => {
  const prizesCloseAt = '2030-07-01T00:00:00Z';

  expect(getRewardValues({ ...campaign, prizesCloseAt }).expiresAt).toBe(
    prizesCloseAt,
  );
});
