import * as v from 'valibot';
import type { User } from '../api/types';
import type { FieldRules } from './fieldRules';

export function createApplicationSchema(rules: FieldRules) {
  return v.object({
    organizationName: rules.title,
    organizerType: rules.organizerType,
  });
}

export type ApplicationValues = v.InferInput<
  ReturnType<typeof createApplicationSchema>
>;

/** Repeats the user's latest application, if there is one. */
export function getApplicationValues(user: User): ApplicationValues {
  const { organizationName = '', organizerType = 'brand' } =
    user.organizerApplication ?? {};
  return { organizationName, organizerType };
}
