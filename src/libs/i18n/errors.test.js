import { readFileSync } from 'node:fs';
import { errors as en } from './en/errors';
import { errors as pt } from './pt/errors';

const contract = readFileSync('server/api/openapi.yaml', 'utf8');

function readEnumValues(schemaName) {
  const [, list] = contract.match(
    new RegExp(`\\n {4}${schemaName}:\\n.*\\n +enum:\\n((?: +- \\w+\\n)+)`),
  );
  return list.match(/\w+/g).sort();
}

describe.each(Object.entries({ en, pt }))('%s', (_language, messages) => {
  test.each([
    ['ErrorCode', messages.code],
    ['FieldErrorCode', messages.field],
  ])('has a message for each %s of the contract', (schemaName, actual) => {
    expect(Object.keys(actual).sort()).toEqual(readEnumValues(schemaName));
  });
});
