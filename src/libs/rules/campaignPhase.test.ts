import { buildCampaign } from '../../__tests__/fixtures';
import { getCampaignPhase } from './campaignPhase';

const campaign = buildCampaign({
  startsAt: '2027-06-12T10:00:00Z',
  endsAt: '2027-06-14T22:00:00Z',
  prizesCloseAt: '2027-06-21T22:00:00Z',
});

test.each([
  ['2027-06-12T09:59:59Z', 'upcoming'],
  ['2027-06-12T10:00:00Z', 'live'],
  ['2027-06-14T22:00:00Z', 'ended'],
  ['2027-06-21T22:00:00Z', 'closed'],
])('at %s a campaign cached as live is %s', (time, expected) => {
  expect(getCampaignPhase(campaign, Date.parse(time))).toBe(expected);
});

test('a campaign that its organizer ended early is ended before endsAt', () => {
  const now = Date.parse('2027-06-13T00:00:00Z');
  expect(getCampaignPhase({ ...campaign, status: 'ended' }, now)).toBe('ended');
});

test('a draft stays a draft after its dates', () => {
  const now = Date.parse('2028-01-01T00:00:00Z');
  expect(getCampaignPhase({ ...campaign, status: 'draft' }, now)).toBe('draft');
});
