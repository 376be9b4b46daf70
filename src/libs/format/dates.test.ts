import { createDateFormatters } from './dates';

const JUNE_12 = '2027-06-12T09:00:00Z';
const JUNE_14 = '2027-06-14T22:00:00Z';

const britishFormat = createDateFormatters({
  language: 'en',
  deviceLocale: 'en-GB',
});

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-06-01T00:00:00Z') }));
afterAll(() => jest.useRealTimers());

it.each([
  ['en', 'en-US', 'June 14, 11:00 PM'],
  ['en', 'pt-BR', '14 June, 23:00'],
  ['en', 'ja-JP', 'June 14, 23:00'],
  ['pt', 'pt-PT', '14 de junho, 23:00'],
  ['pt', 'en-US', '14 de junho, 11:00 PM'],
] as const)(
  'writes %s words with %s conventions',
  (language, deviceLocale, expected) => {
    const actual = createDateFormatters({
      language,
      deviceLocale,
    }).formatDateTime(JUNE_14, 'Europe/Lisbon');

    expect(actual.replace(/\s/g, ' ')).toBe(expected);
  },
);

it('takes the calendar day from the given time zone', () => {
  expect(britishFormat.formatDate(JUNE_14, 'Asia/Tokyo')).toBe('15 June');
});

it('writes midnight as 00:00', () => {
  expect(britishFormat.formatTime('2027-06-14T00:00:00Z', 'UTC')).toBe('00:00');
});

it.each([
  [JUNE_12, JUNE_12, '12 June'],
  [JUNE_12, JUNE_14, '12–14 June'],
  [JUNE_12, '2027-07-02T09:00:00Z', '12 June – 2 July'],
  [JUNE_12, '2028-06-14T09:00:00Z', '12 June – 14 June 2028'],
  ['2028-06-02T09:00:00Z', '2028-06-04T09:00:00Z', '2–4 June 2028'],
])('formats the range from %s to %s as %s', (start, end, expected) => {
  expect(britishFormat.formatDateRange(start, end, 'UTC')).toBe(expected);
});
