import { createI18n } from './createI18n';

it.each([
  [0, '0 moedas'],
  [1, '1 moeda'],
  [1500, '1.500 moedas'],
  [1_000_000, '1.000.000 de moedas'],
])('pluralizes %d in Portuguese', (count, expected) => {
  expect(createI18n('pt', 'pt-BR').t('coins', { count })).toBe(expected);
});

it('groups digits by the device region, not the language', () => {
  expect(createI18n('en', 'pt-BR').t('coins', { count: 1500 })).toBe(
    '1.500 coins',
  );
});

it('leaves interpolated text unescaped', () => {
  expect(
    createI18n('en', 'en-US').t('step', { current: 'A&B', total: 2 }),
  ).toBe('Step A&B of 2');
});
