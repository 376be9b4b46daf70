import type { Page } from '@playwright/test';
import { getTimeInDays } from './campaigns';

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

/** Makes the completion of `dropId` arrive as if queued two days ago, which the server refuses. */
export async function backdateCompletion(page: Page, dropId: string) {
  await page.route(`**/drops/${dropId}/complete`, route =>
    route.continue({
      postData: {
        ...route.request().postDataJSON(),
        source: 'queued',
        completedAt: getTimeInDays(-2),
      },
    }),
  );
}
