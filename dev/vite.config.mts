import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const IMAGE_REQUIRE_PATTERN = /require\((['"])[^'"]+\.(png|jpg|glb)\1\)/g;

/** Metro's `require('x.png')` is the asset; Vite's is a module that exports it. */
const unwrapRequiredAssets = {
  name: 'unwrap-required-assets',
  transform: {
    filter: { code: IMAGE_REQUIRE_PATTERN },
    handler: code => code.replace(IMAGE_REQUIRE_PATTERN, '$&.default'),
  },
} satisfies Plugin;

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: '../node_modules/.vite',
  assetsInclude: ['**/*.glb'],
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  optimizeDeps: { rolldownOptions: { plugins: [unwrapRequiredAssets] } },
  server: { host: '127.0.0.1', strictPort: true },
  preview: { host: '127.0.0.1', strictPort: true },
  build: {
    // A phone bundles its fonts and images, so they must load while offline.
    assetsInlineLimit: Infinity,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { plugins: [unwrapRequiredAssets] },
  },
  clearScreen: false,
});
