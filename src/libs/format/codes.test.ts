import { formatCode, normalizeCode } from './codes';

it.each([
  ['7KQ4M2XD', '7KQ4 M2XD'],
  ['7KQ4', '7KQ4'],
])('groups %s as %s', (code, expected) => {
  expect(formatCode(code)).toBe(expected);
});

it('ignores case, spaces and dashes', () => {
  expect(normalizeCode(' 7kq4-m2 xd\n')).toBe('7KQ4M2XD');
});

it('reads O as 0, and I and L as 1', () => {
  expect(normalizeCode('oOiIlL')).toBe('001111');
});
