import type { DeviceUpdate } from '../../dev/fakes/deviceState';
import type { TestUser } from './api';
import type { TestCampaign } from './campaigns';
import { test } from './fixtures';
import { getButton, selectTab } from './locators';

interface OrganizerFixtures {
  /** Launches the app as `user`, on the Organizer tab. */
  openConsole(user: TestUser, device?: DeviceUpdate): Promise<void>;
  /** Launches the app as the campaign's organizer, on a section of the campaign. */
  openCampaign(
    campaign: TestCampaign,
    section?: 'drops' | 'rewards' | 'team',
    device?: DeviceUpdate,
  ): Promise<void>;
  /** Launches the app on the editor of a new drop. */
  openNewDrop(campaign: TestCampaign, device?: DeviceUpdate): Promise<void>;
}

export const organizerTest = test.extend<OrganizerFixtures>({
  openConsole: ({ page, phone, i18n }, provide) =>
    provide(async (user, device) => {
      await phone.launchApp({ user, device });
      await selectTab(page, i18n.t('account:tabs.Organizer'));
    }),

  openCampaign: ({ page, i18n, openConsole }, provide) =>
    provide(async (campaign, section, device) => {
      await openConsole(campaign.organizer, device);
      await page.getByRole('button', { name: campaign.name }).click();
      if (section) {
        await selectTab(page, i18n.t(`organizer:section.${section}`));
      }
    }),

  openNewDrop: ({ page, i18n, openCampaign }, provide) =>
    provide(async (campaign, device) => {
      await openCampaign(campaign, 'drops', device);
      await getButton(page, i18n.t('organizer:drops.add')).click();
    }),
});
