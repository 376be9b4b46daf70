import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { runReactNative } from '../reactNativeCli';
import { validateBundle } from './validate';

const HERMES_PLATFORM_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_PLATFORM_DIRECTORY}/hermesc`;

function buildBundle(platform: string): void {
  const outputDirectory = `build/bundles/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  // The native builds also leave minification to Hermes.
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  );
  execFileSync(
    HERMES_COMPILER,
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {
      stdio: 'inherit',
    },
  );

  const byteCount = statSync(bytecodePath).size;
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`,
  );
  validateBundle({ byteCount, sources });
}

buildBundle('android');
buildBundle('ios');
