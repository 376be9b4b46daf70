import type { Page } from '@playwright/test';
import { readData, type Schemas, type TestUser } from './api';
import type { TestCampaign } from './campaigns';
import { selectTab } from './locators';
import type { Phone } from './Phone';
import { claimReward, createMember } from './players';

export function openPrizes(page: Page) {
  return page.getByRole('tab', { name: 'Prizes' }).click();
}

export function fulfilRedemption(
  user: TestUser,
  { code }: Schemas['Redemption'],
) {
  return readData(
    user.client.POST('/redemptions/{code}/fulfil', {
      params: { path: { code } },
    }),
  );
}

/** Creates a player who holds a pending code for `reward`, by default the first. */
export async function createWinner(
  campaign: TestCampaign,
  reward = campaign.rewards[0]!,
) {
  const user = await createMember(campaign, { coins: reward.cost });
  const { redemption } = await claimReward(user, reward);
  return { user, redemption, code: redemption.code };
}

export async function launchMyRedemptions(phone: Phone, user: TestUser) {
  await phone.launchApp({ user });
  await openPrizes(phone.page);
  await selectTab(phone.page, 'My redemptions');
}
