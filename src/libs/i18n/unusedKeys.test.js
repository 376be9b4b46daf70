import { readdirSync, readFileSync } from 'node:fs';
import { en } from './en';
import { collectKeys, PLURAL_SUFFIX } from './__tests__/resourceKeys';

const TEST_OR_RESOURCE_PATH = /\.test\.|__tests__|i18n\/(en|pt)\//;
const KEY_LITERAL = /['"`](?:\w+:)?((?:[\w.]|\$\{[^}]+\})+)['"`]/g;
const PLACEHOLDER = /\$\{[^}]+\}/g;

const sources = readdirSync('src', { recursive: true })
  .filter(path => /\.tsx?$/.test(path) && !TEST_OR_RESOURCE_PATH.test(path))
  .map(path => readFileSync(`src/${path}`, 'utf8'));

/** Matches the keys that `source` can name. A placeholder in a template literal matches within one segment. */
function buildKeyPatterns(source) {
  return [...source.matchAll(KEY_LITERAL)]
    .map(([, literal]) => literal)
    .filter(literal => /\w/.test(literal.replace(PLACEHOLDER, '')))
    .map(literal => literal.replace(PLACEHOLDER, '\\w+').replaceAll('.', '\\.'))
    .map(pattern => new RegExp(`^${pattern}$`));
}

/** A file that does not call `useTranslation` may receive `t` of any namespace. */
function canUseNamespace(source, namespace) {
  return (
    namespace === 'common' ||
    !source.includes('useTranslation(') ||
    new RegExp(`['\`]${namespace}[':]`).test(source)
  );
}

it.each(Object.keys(en))('uses every key of the %s namespace', namespace => {
  const keyPatterns = sources
    .filter(source => canUseNamespace(source, namespace))
    .flatMap(buildKeyPatterns);

  const unusedKeys = collectKeys(en[namespace])
    .map(key => key.replace(PLURAL_SUFFIX, ''))
    .filter(key => !keyPatterns.some(pattern => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
