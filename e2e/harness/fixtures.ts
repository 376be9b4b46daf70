import { test as baseTest, expect, type Page } from '@playwright/test';
import type { i18n } from 'i18next';
import path from 'node:path';
import { createI18n } from '../../src/libs/i18n/createI18n';
import type { Language } from '../../src/libs/i18n/languages';
import { expectNoAccessibilityViolations } from './accessibility';
import type { Schemas } from './api';
import { PROJECT_DIRECTORY } from './environment';
import { Hunt } from './Hunt';
import { Phone } from './Phone';

const DEVICE_LOCALES = { en: 'en-US', pt: 'pt-BR' };
/** Reanimated's animations are not CSS animations, so Playwright cannot wait for them. */
const ANIMATION_DURATION_MS = 600;

export interface AppearanceOptions {
  /** Sets the device's locale and the language of signed-in users. */
  language: Language;
  /** The theme of signed-in users. */
  theme: Schemas['Theme'];
  /** Shows each captured screen at a 200% font scale. */
  hasLargeFont: boolean;
  /** Runs an axe scan on each screen that a `@main` test captures. */
  isScanEnabled: boolean;
}

interface Fixtures {
  /** Fails the test if a page throws an uncaught error. */
  createPhoneOnPage(page: Page): Phone;
  /** The phone that shows `page`. */
  phone: Phone;
  /** The campaign map and the drop screens of `phone`. */
  hunt: Hunt;
  /** Creates a further phone with its own page and storage. */
  createPhone(): Promise<Phone>;
  /** The app's translations: `i18n.t('retry')`, `i18n.t('title', {ns: 'prizes'})`. */
  i18n: i18n;
  /** Saves `e2e/screenshots/<project>/<name>.png`. */
  captureScreen(name: string, page?: Page): Promise<void>;
}

export function getScreenshotPath(name: string) {
  const { project } = baseTest.info();
  return path.join(
    PROJECT_DIRECTORY,
    'e2e/screenshots',
    project.name,
    `${name}.png`,
  );
}

export const test = baseTest.extend<AppearanceOptions & Fixtures>({
  language: ['en', { option: true }],
  theme: ['dark', { option: true }],
  hasLargeFont: [false, { option: true }],
  isScanEnabled: [false, { option: true }],

  locale: ({ language }, provide) => provide(DEVICE_LOCALES[language]),

  i18n: ({ language }, provide) =>
    provide(createI18n(language, DEVICE_LOCALES[language])),

  createPhoneOnPage: async ({ language, theme }, provide) => {
    const pageErrors: Error[] = [];
    await provide(page => {
      page.on('pageerror', error => pageErrors.push(error));
      return new Phone(page, { locale: language, theme });
    });
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  phone: ({ page, createPhoneOnPage }, provide) =>
    provide(createPhoneOnPage(page)),

  hunt: ({ phone, i18n }, provide) => provide(new Hunt(phone, i18n)),

  createPhone: async ({ browser, createPhoneOnPage }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await browser.newPage();
      pages.push(page);
      return createPhoneOnPage(page);
    });
    await Promise.all(pages.map(page => page.close()));
  },

  captureScreen: (
    { page: defaultPage, hasLargeFont, isScanEnabled },
    provide,
    { tags },
  ) =>
    provide(async (name, page = defaultPage) => {
      if (hasLargeFont) {
        await page.evaluate(() =>
          window.preview.device.update({ hasLargeFont: true }),
        );
      }
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: getScreenshotPath(name),
      });
      if (isScanEnabled && tags.includes('@main')) {
        await expectNoAccessibilityViolations(page, name);
      }
    }),
});
