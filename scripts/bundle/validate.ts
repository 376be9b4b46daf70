import { resolve, sep } from 'node:path';

const MAX_BYTE_COUNT = 7_000_000;

interface Bundle {
  byteCount: number;
  /** The `sources` of the bundle's source map. */
  sources: string[];
}

export function validateBundle({ byteCount, sources }: Bundle): void {
  const devDirectory = resolve('dev') + sep;
  const devSources = sources.filter(source =>
    resolve(source).startsWith(devDirectory),
  );
  if (devSources.length > 0) {
    throw new Error(
      `The release bundle contains modules from dev/: ${devSources.join(', ')}`,
    );
  }
  if (byteCount > MAX_BYTE_COUNT) {
    throw new Error(
      `The bytecode has ${byteCount} bytes; the limit is ${MAX_BYTE_COUNT}`,
    );
  }
}
