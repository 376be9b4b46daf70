import type { Page } from '@playwright/test';

/** Lets the next request that matches `urlPattern` reach the server, and discards its response. */
export async function discardNextResponse(page: Page, urlPattern: string) {
  await page.route(
    urlPattern,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
