import type { Locator } from '@playwright/test';
import { createCampaign, createMember, expect, test } from '../harness';

const DARK_BACKGROUND = 'rgb(26, 26, 26)';
const LIGHT_BACKGROUND = 'rgb(255, 255, 255)';

/** The color of the nearest opaque view behind `locator`. */
function getBackground(locator: Locator) {
  return locator.evaluate(element => {
    for (let view: Element | null = element; view; view = view.parentElement) {
      const { backgroundColor } = getComputedStyle(view);
      if (backgroundColor.startsWith('rgb(')) {
        return backgroundColor;
      }
    }
    return null;
  });
}

test('check 11: Light mode switches every screen to the light theme and persists after a restart', async ({
  page,
  phone,
}) => {
  const campaign = await createCampaign();
  await phone.launchApp({ user: await createMember(campaign) });
  const lightMode = page.getByRole('switch', { name: 'Light mode' });
  const getHeading = (name: string) =>
    page.getByRole('heading', { name, exact: true });

  async function expectLightScreens() {
    for (const name of ['Account', 'Prizes', 'Discover']) {
      await page.getByRole('tab', { name, exact: true }).first().click();
      expect(await getBackground(getHeading(name))).toBe(LIGHT_BACKGROUND);
    }
    await page.getByRole('button', { name: 'Scan QR' }).click();
    expect(await getBackground(getHeading('Scan QR'))).toBe(LIGHT_BACKGROUND);
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: campaign.name }).click();
    const mapBackButton = page.getByRole('button', { name: 'Back' });
    expect(await getBackground(mapBackButton)).toBe(LIGHT_BACKGROUND);
  }

  await page.getByRole('tab', { name: 'Account' }).click();
  expect(await getBackground(getHeading('Account'))).toBe(DARK_BACKGROUND);

  await lightMode.click();

  await expect(lightMode).toBeChecked();
  await expectLightScreens();
  await phone.restartApp();
  await expectLightScreens();
});
