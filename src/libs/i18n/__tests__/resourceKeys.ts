export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

export function flattenEntries(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenEntries(value, `${prefix}${key}.`),
  );
}

export function collectKeys(resources: object): string[] {
  return flattenEntries(resources).map(([key]) => key);
}
