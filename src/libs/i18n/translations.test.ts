import { en } from './en';
import { pt } from './pt';
import {
  collectKeys,
  flattenEntries,
  PLURAL_SUFFIX,
} from './__tests__/resourceKeys';

/** Maps each key, without its plural suffix, to the sorted set of placeholders and tags in its forms. */
function collectPlaceholders(resources: object): Record<string, string[]> {
  const placeholders: Record<string, string[]> = {};
  for (const [key, text] of flattenEntries(resources)) {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    const matches = text.match(/\{\{.+?\}\}|<\/?\w+>/g) ?? [];
    placeholders[baseKey] = [
      ...new Set([...(placeholders[baseKey] ?? []), ...matches]),
    ].sort();
  }
  return placeholders;
}

it('has the same keys in both languages', () => {
  expect(Object.keys(collectPlaceholders(pt)).sort()).toEqual(
    Object.keys(collectPlaceholders(en)).sort(),
  );
});

it('has the same placeholders in both languages', () => {
  expect(collectPlaceholders(pt)).toEqual(collectPlaceholders(en));
});

// Portuguese needs `zero` because CLDR puts 0 in its singular category.
describe.each([
  ['en', en, ['one', 'other']],
  ['pt', pt, ['zero', 'one', 'many', 'other']],
])('%s', (_language, resources, pluralForms) => {
  it('has every plural form of each counted key', () => {
    const countedKeys = [...collectKeys(en), ...collectKeys(pt)].filter(key =>
      PLURAL_SUFFIX.test(key),
    );
    const expectedKeys = new Set(
      countedKeys.flatMap(key =>
        pluralForms.map(form => key.replace(PLURAL_SUFFIX, `_${form}`)),
      ),
    );
    const actualKeys = new Set(collectKeys(resources));

    expect([...expectedKeys].filter(key => !actualKeys.has(key))).toEqual([]);
  });

  it('has no empty text', () => {
    expect(
      flattenEntries(resources).filter(([, text]) => !text.trim()),
    ).toEqual([]);
  });
});
