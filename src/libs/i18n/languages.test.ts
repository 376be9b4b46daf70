import { resolveLanguage } from './languages';

it.each([
  ['pt', 'pt'],
  ['pt-BR', 'pt'],
  ['pt_PT', 'pt'],
  ['en-PT', 'en'],
  ['es-ES', 'en'],
  ['ptu-ID', 'en'],
])('resolves %s to %s', (localeTag, expected) => {
  expect(resolveLanguage(localeTag)).toBe(expected);
});
