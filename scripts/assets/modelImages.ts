import { execFileSync } from 'node:child_process';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { writePng } from './artwork';
import { MODELS } from './modelParts';

const IMAGE_SIZE_PX = 768;

/** Renders each GLB file in Chromium, for the views that have no 3D renderer. */
export async function writeModelImages(): Promise<void> {
  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ??
      execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  });
  try {
    const page = await browser.newPage({
      viewport: { width: 1600, height: 1600 },
    });
    await page.route('**/*', route =>
      route.fulfill({ path: `.${new URL(route.request().url()).pathname}` }),
    );
    for (const name of Object.keys(MODELS)) {
      await page.goto(
        `http://localhost/scripts/assets/model-viewer.html?name=${name}`,
      );
      const screenshot = await page
        .locator('canvas')
        .screenshot({ omitBackground: true });
      await writePng(
        `assets/models/${name}.png`,
        sharp(screenshot).resize(IMAGE_SIZE_PX),
      );
    }
  } finally {
    await browser.close();
  }
}
