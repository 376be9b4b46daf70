import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Scans `page` with axe. A serious or critical finding fails the test once it has run to its end. */
export async function expectNoAccessibilityViolations(
  page: Page,
  screenName: string,
) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to merge results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
  expect.soft(findings, `axe findings on ${screenName}`).toEqual([]);
}
