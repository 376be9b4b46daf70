import { expect, type Page } from '@playwright/test';
import type { i18n as I18n } from 'i18next';
import type { Schemas } from './api';
import { createCampaign, type TestCampaign } from './campaigns';
import { getButton } from './locators';
import type { Phone } from './Phone';
import { createMember } from './players';

type LaunchOptions = Parameters<Phone['launchApp']>[0];

/** The campaign map and the drop screens on one phone. */
export class Hunt {
  private readonly page: Page;

  constructor(
    private readonly phone: Phone,
    private readonly i18n: I18n,
  ) {
    this.page = phone.page;
  }

  /** Creates a campaign and a member, and opens the member's map. */
  async start(
    options: Parameters<typeof createCampaign>[0] = {},
    launchOptions: LaunchOptions = {},
  ) {
    const campaign = await createCampaign(options);
    const user = await createMember(campaign);
    await this.launch(campaign, { user, ...launchOptions });
    return { campaign, user, drop: campaign.drops[0]! };
  }

  async launch(campaign: Pick<TestCampaign, 'name'>, options: LaunchOptions) {
    await this.phone.launchApp(options);
    await this.openMap(campaign);
  }

  /** From Discover. */
  openMap({ name }: Pick<TestCampaign, 'name'>) {
    return this.page.getByRole('button', { name }).click();
  }

  getButton(name: string) {
    return getButton(this.page, name);
  }

  /** A pin on the map, or a row of the list. */
  getPin(title: string) {
    return this.page.getByRole('button', { name: new RegExp(`^${title}, `) });
  }

  getPlayButton() {
    return this.getButton(this.i18n.t('map:play'));
  }

  /** The coin counter of the map, while it shows `count`. */
  getBalance(count: number) {
    const coins = this.i18n.t('coins', { count });
    return this.getButton(this.i18n.t('map:balance', { coins }));
  }

  /** The headline of a result that pays `count`. */
  getAward(count: number) {
    const name = this.i18n.t('drop:result.coins', { count });
    return this.page.getByRole('heading', { name });
  }

  async play({ title }: Pick<Schemas['Drop'], 'title'>) {
    await this.getPin(title).click();
    await this.getPlayButton().click();
  }

  async collect(drop: Pick<Schemas['Drop'], 'title' | 'coins'>) {
    await this.play(drop);
    await this.getButton(this.i18n.t('drop:collect')).click();
    await expect(this.getAward(drop.coins)).toBeVisible();
  }

  returnToMap() {
    return this.getButton(this.i18n.t('drop:backToMap')).click();
  }

  /** Taps the heart or star at the one-based position `value`. */
  rate(value: number) {
    return this.page
      .getByRole('slider')
      .locator('img')
      .nth(value - 1)
      .locator('..')
      .click();
  }
}
