import type { Locator } from '@playwright/test';
import type { DeskStatus } from '../../src/screens/Fulfilment/deskResult';
import type { TestCampaign } from './campaigns';
import { getButton } from './locators';
import { organizerTest } from './organizerTest';
import type { Phone } from './Phone';

interface MatchDayFixtures {
  /** Launches the app as the campaign's organizer, on the prize desk. */
  openDesk(campaign: TestCampaign): Promise<void>;
  /** The heading of a result at the prize desk. */
  getDeskResult(status: DeskStatus): Locator;
  /** Launches the app as the campaign's organizer, on the drop import. */
  openImport(campaign: TestCampaign): Promise<void>;
  pickImportFile(file: Parameters<Phone['pickFile']>[0]): Promise<void>;
}

export const matchDayTest = organizerTest.extend<MatchDayFixtures>({
  openDesk: ({ page, i18n, openCampaign }, provide) =>
    provide(async campaign => {
      await openCampaign(campaign);
      await getButton(page, i18n.t('organizer:scanPrizeCode')).click();
    }),

  getDeskResult: ({ page, i18n }, provide) =>
    provide(status =>
      page.getByRole('heading', {
        name: i18n.t(`matchday:desk.${status}.title`),
      }),
    ),

  openImport: ({ page, i18n, openCampaign }, provide) =>
    provide(async campaign => {
      await openCampaign(campaign, 'drops');
      await getButton(page, i18n.t('matchday:dropImport.open')).click();
    }),

  pickImportFile: ({ page, phone, i18n }, provide) =>
    provide(file =>
      phone.pickFile(file, () =>
        getButton(page, i18n.t('matchday:dropImport.pick')).click(),
      ),
    ),
});
