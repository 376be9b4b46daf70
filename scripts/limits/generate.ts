/** Writes the limits that the API contract states to `src/api/limits.gen.ts`. */
import { readFileSync, writeFileSync } from 'node:fs';
import { parse } from 'yaml';

const CONTRACT_PATH = 'server/api/openapi.yaml';
const OUTPUT_PATH = 'src/api/limits.gen.ts';
const LIMIT_KEYWORDS = new Set([
  'minimum',
  'maximum',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'pattern',
]);

interface Schema {
  properties?: Record<string, Schema>;
}

/** Returns the limits of each schema that has any. An object's are nested by property. */
function collectLimits(schemas: Record<string, Schema>): object {
  const entries = Object.entries(schemas).map(
    ([name, schema]): [string, object] => [
      name,
      schema.properties
        ? collectLimits(schema.properties)
        : Object.fromEntries(
            Object.entries(schema).filter(([key]) => LIMIT_KEYWORDS.has(key)),
          ),
    ],
  );
  return Object.fromEntries(
    entries.filter(([, limits]) => Object.keys(limits).length > 0),
  );
}

const contract = parse(readFileSync(CONTRACT_PATH, 'utf8'));
const limits = collectLimits(contract.components.schemas);

writeFileSync(
  OUTPUT_PATH,
  `// Generated from ${CONTRACT_PATH} by \`npm run generate\`. Do not edit.

export const limits = ${JSON.stringify(limits, null, 2)} as const;
`,
);
