import * as v from 'valibot';
import { createI18n } from '../../libs/i18n';
import { createFieldRules } from '../fieldRules';

export const rules = createFieldRules(
  createI18n('en', 'en-US').getFixedT(null, ['editors', 'errors']),
);

/** The first message of each invalid field, by its dotted path, as the form shows them. */
export function collectErrors(schema: v.GenericSchema, values: unknown) {
  const { issues = [] } = v.safeParse(schema, values);
  return Object.fromEntries(
    issues.reverse().map(issue => [v.getDotPath(issue), issue.message]),
  );
}
