import { expect, type Page } from '@playwright/test';
import { readData, type TestUser } from './api';
import type { TestCampaign } from './campaigns';
import { getButton, getTextbox } from './locators';

export async function chooseMyPosition(page: Page) {
  await getButton(page, 'Use my position').click();
  await expect(page.getByText(/^Position: /)).toBeVisible();
}

/** Goes from the console to the second step of a new campaign. */
export async function fillCampaignBasics(page: Page, name: string) {
  await getButton(page, 'New campaign').click();
  await getTextbox(page, 'Campaign name').fill(name);
  await getTextbox(page, 'Organizer name').fill('Tejo FC');
  await getButton(page, 'Next').click();
}

/** Goes from the console to the last step of a new campaign around the phone's position. */
export async function fillCampaignSteps(page: Page, name: string) {
  await fillCampaignBasics(page, name);
  await chooseMyPosition(page);
  await getButton(page, 'Next').click();
  await page.getByText('When does it run?').waitFor();
  await getButton(page, 'Next').click();
}

/** `localTime` is in the campaign's time zone, such as `2099-06-14T18:00`. */
export async function pickDate(page: Page, label: string, localTime: string) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.getByRole('dialog').getByLabel(label).fill(localTime);
  await getButton(page, 'Done').click();
}

export async function saveDrop(page: Page) {
  await getButton(page, 'Save drop').click();
  await expect(getButton(page, 'Add drop')).toBeVisible();
}

export async function fetchOrganizerCampaigns({ client }: TestUser) {
  return (await readData(client.GET('/organizer/campaigns'))).items;
}

export async function fetchOrganizerDrops({ id, organizer }: TestCampaign) {
  const { items } = await readData(
    organizer.client.GET('/organizer/campaigns/{id}/drops', {
      params: { path: { id } },
    }),
  );
  return items;
}
