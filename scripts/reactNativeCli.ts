import { execFileSync } from 'node:child_process';

/** Runs a React Native CLI command and returns its standard output. */
export function runReactNative(...commandArguments: string[]): string {
  return execFileSync(
    'npx',
    ['--no', '--', 'react-native', ...commandArguments],
    {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}
