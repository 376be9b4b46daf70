import { createI18n } from '../i18n';
import { createWordFormatters } from './words';

const format = createWordFormatters(createI18n('en', 'en-US').t);

it.each([
  [0, '1 min'],
  [59.9, '59 min'],
  [60, '1 hour'],
  [71 * 60, '2 days'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(format.formatDuration(minutes * 60_000)).toBe(expected);
});

it.each([
  [22, 'north'],
  [23, 'north-east'],
  [350, 'north'],
  [-90, 'west'],
])('names the bearing %d %s', (bearingDegrees, expected) => {
  expect(format.formatDirection(bearingDegrees)).toBe(expected);
});
