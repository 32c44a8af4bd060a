import { test } from '../e2e/fixtures';
import { SCREEN_STATES } from './catalog';
import {
  COLOR_SCHEMES,
  openScreenState,
  waitForStableScreen,
} from './screenState';

const VIEWPORTS = {
  // A wide window draws the 390×844 phone frame, with its safe areas.
  '390x844': { width: 1000, height: 900 },
  '320x568': { width: 320, height: 568 },
  '820x1180': { width: 820, height: 1180 },
};

for (const state of SCREEN_STATES) {
  test(state.name, async ({ app, page }) => {
    await openScreenState(app, page, state);

    for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForStableScreen(page);
        await page.screenshot({
          path: `screenshots/${sizeName}-${colorScheme}/${state.name}.png`,
          clip: await page.locator('.phone').boundingBox(),
          style: '.phone { border-radius: 0 !important }',
        });
      }
    }
  });
}
