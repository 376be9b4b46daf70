// Gradle, CocoaPods and Xcode run this file with plain Node, from the project root:
//   node cli.js VARIANT            prints the build settings of .env.VARIANT as NAME=value lines
//   node cli.js VARIANT --release  also fails unless both URLs use HTTPS
import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import {
  deriveBuildSettings,
  parseVariables,
  validateReleaseUrls,
} from './settings.js';

const { positionals, values: options } = parseArgs({
  allowPositionals: true,
  options: { release: { type: 'boolean' } },
});
const envFile = `.env.${positionals[0]}`;

try {
  const variables = parseVariables(
    existsSync(envFile) ? readFileSync(envFile, 'utf8') : '',
  );
  if (options.release) {
    validateReleaseUrls(variables);
  }
  const { version } = JSON.parse(readFileSync('app.json', 'utf8'));
  const settings = { APP_VERSION: version, ...deriveBuildSettings(variables) };
  for (const [name, value] of Object.entries(settings)) {
    console.log(`${name}=${value}`);
  }
} catch (error) {
  console.error(
    `error: ${envFile}: ${error instanceof Error ? error.message : error}`,
  );
  process.exitCode = 1;
}
