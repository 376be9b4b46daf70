import { defineConfig } from '@playwright/test';
import { baseConfig } from '../harness/baseConfig';
import type { AppearanceOptions } from '../harness/fixtures';

export default defineConfig<AppearanceOptions>({
  ...baseConfig,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    {
      name: 'dark-en',
      use: { theme: 'dark', language: 'en', isScanEnabled: true },
    },
    { name: 'light-pt', use: { theme: 'light', language: 'pt' } },
    {
      name: 'narrow',
      grep: /@main/,
      use: {
        theme: 'dark',
        language: 'pt',
        viewport: { width: 320, height: 640 },
      },
    },
    {
      name: 'large-font',
      grep: /@main/,
      use: { theme: 'light', language: 'pt', hasLargeFont: true },
    },
  ],
});
