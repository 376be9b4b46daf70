import type { Page } from '@playwright/test';
import { readData, type Schemas, type TestUser } from './api';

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
