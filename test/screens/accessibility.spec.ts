import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from '../e2e/fixtures';
import { SCREEN_STATES } from './catalog';
import {
  COLOR_SCHEMES,
  openScreenState,
  waitForStableScreen,
} from './screenState';

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for cross-origin frames, and the preview has none.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious accessibility violation`, async ({
    app,
    page,
  }) => {
    await openScreenState(app, page, state);

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStableScreen(page);

      expect.soft(await findSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
