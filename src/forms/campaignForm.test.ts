import * as v from 'valibot';
import { buildCampaign, buildUser } from '../__tests__/fixtures';
import {
  createCampaignSchema,
  getCampaignValues,
  getNewCampaignValues,
  suggestSlug,
  type CampaignValues,
} from './campaignForm';
import { collectErrors, rules } from './__tests__/parseForm';

const NOW = Date.parse('2030-06-01T12:20:00Z');
const schema = createCampaignSchema(rules, NOW);
const values = getCampaignValues(buildCampaign(), 'en-US');

it('converts the values to the request body', () => {
  const body = v.parse(schema, { ...values, name: ' Derby ', radiusKm: '0,5' });

  expect(body).toMatchObject({
    name: 'Derby',
    radiusKm: 0.5,
    centerLat: 38.7137,
    centerLng: -9.1379,
  });
});

it.each<[keyof CampaignValues, unknown, string]>([
  ['name', '   ', 'This is required'],
  ['name', 'a'.repeat(81), 'Use at most 80 characters'],
  ['description', 'a'.repeat(1001), 'Use at most 1,000 characters'],
  ['slug', 'ab', 'Use at least 3 characters'],
  ['slug', 'a'.repeat(41), 'Use at most 40 characters'],
  ['slug', 'Derby day', 'Use only lowercase letters, digits and dashes'],
  ['center', null, 'Choose a position'],
  ['radiusKm', '0,04', 'Enter a number from 0.05 to 500'],
  ['radiusKm', 'far', 'Enter a number'],
  ['radiusKm', '1,500', expect.stringContaining('thousands or decimals')],
  ['endsAt', '2030-06-01T12:00:00Z', 'Choose a date in the future'],
])('rejects an invalid %s (case %#)', (field, value, expected) => {
  expect(collectErrors(schema, { ...values, [field]: value })).toEqual({
    [field]: expected,
  });
});

it('counts an emoji as one character', () => {
  expect(collectErrors(schema, { ...values, name: '🏆'.repeat(80) })).toEqual(
    {},
  );
});

it('checks the order of the dates while later steps are still empty', () => {
  const errors = collectErrors(schema, {
    ...values,
    startsAt: values.endsAt,
    center: null,
    slug: '',
  });

  expect(errors.endsAt).toBe('The end must be after the start');
});

it('accepts the unchanged end of a campaign that has ended', () => {
  const ended = buildCampaign({ endsAt: '2021-01-01T00:00:00Z' });

  const errors = collectErrors(
    createCampaignSchema(rules, NOW, ended),
    getCampaignValues(ended, 'en-US'),
  );

  expect(errors).toEqual({});
});

it('starts a new campaign at the current hour, for a week', () => {
  expect(getNewCampaignValues(buildUser(), 'UTC', NOW)).toMatchObject({
    startsAt: '2030-06-01T12:00:00.000Z',
    endsAt: '2030-06-08T12:00:00.000Z',
  });
});

it.each([
  ['Caçada São João 2030!', 'cacada-sao-joao-2030'],
  [`${'a'.repeat(39)} derby`, 'a'.repeat(39)],
  ['🏆', ''],
])('suggests for %j the slug %j', (name, expected) => {
  expect(suggestSlug(name)).toBe(expected);
});
