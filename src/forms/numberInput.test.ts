import fc from 'fast-check';
import { formatDecimalInput, parseDecimal, parseInteger } from './numberInput';

describe('parseDecimal', () => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' 0,050 ', 0.05],
    [',5', 0.5],
    ['2,', 2],
    ['1,2345', 1.2345],
    ['\u22123,5', -3.5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['1,500', '1.500', '250,000'])('refuses to guess at %j', text => {
    expect(parseDecimal(text)).toBe('ambiguous');
  });

  it.each(['', '-', '.', '1,2,3', '1e3', '0x10', '1 5', '2 km', 'Infinity'])(
    'rejects %j',
    text => {
      expect(parseDecimal(text)).toBe('invalid');
    },
  );
});

describe('parseInteger', () => {
  it.each([
    ['20', 20],
    ['-5', -5],
    ['20,0', 20],
    ['1,500', 1500],
    ['1.000.000', 1_000_000],
    ['1\u00a0000', 1000],
  ])('reads %j as %d', (text, expected) => {
    expect(parseInteger(text)).toBe(expected);
  });

  it.each(['1,5', '0.500', '1,000.500', '10 20', 'ten'])('rejects %j', text => {
    expect(parseInteger(text)).toBe('invalid');
  });
});

describe('formatDecimalInput', () => {
  it('uses the decimal separator of the region', () => {
    expect(formatDecimalInput(1.5, 'pt-BR')).toBe('1,5');
  });

  it('writes every radius so that it reads back unchanged', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 50, max: 500_000 }),
        fc.constantFrom('en-US', 'pt-BR'),
        (meters, locale) =>
          parseDecimal(formatDecimalInput(meters / 1000, locale)) ===
          meters / 1000,
      ),
      { seed: 1 },
    );
  });
});
