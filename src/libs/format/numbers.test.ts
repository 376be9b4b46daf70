import { createNumberFormatters } from './numbers';

const format = createNumberFormatters('en-US');

it.each([
  [24.4, '24\u00a0m'],
  [999.6, '1\u00a0km'],
  [1240, '1.2\u00a0km'],
  [7_950_400, '7,950\u00a0km'],
])('formats %d meters as %s', (meters, expected) => {
  expect(format.formatDistance(meters)).toBe(expected);
});

it.each([
  [1, '1\u00a0KB'],
  [300 * 2 ** 10, '300\u00a0KB'],
  [2 ** 20 - 1, '1\u00a0MB'],
  [30 * 2 ** 20, '30\u00a0MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(format.formatBytes(byteCount)).toBe(expected);
});

it.each([
  [0.29, '29%'],
  [0.999, '99%'],
  [1, '100%'],
])('formats the fraction %d as %s', (fraction, expected) => {
  expect(format.formatPercent(fraction)).toBe(expected);
});

it('uses the decimal separator of the device region', () => {
  expect(createNumberFormatters('pt-BR').formatDistance(1240)).toBe(
    '1,2\u00a0km',
  );
});
