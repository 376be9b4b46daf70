import { buildReward } from '../../../__tests__/fixtures';
import { selectNextPrize } from './selectNextPrize';

const REWARDS = [300, 40, 100].map(cost => buildReward({ cost }));

it.each([
  ['the cheapest prize out of reach', 70, 100],
  ['a prize that the award has just made affordable', 110, 100],
  ['the best prize when all are affordable', 500, 300],
])('selects %s', (_name, coinBalance, expectedCost) => {
  expect(selectNextPrize(REWARDS, coinBalance, 20)?.cost).toBe(expectedCost);
});
