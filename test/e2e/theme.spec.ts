import { expect, test } from './fixtures';

const DARK_THEME_TEXT_COLOR = 'rgb(255, 255, 255)';

test.use({ colorScheme: 'light' });

test.beforeEach(async ({ app }) => {
  await app.openScenario();
  await app.openTab('Settings');
  await app.pressRadio('Dark');
});

/** Runs in the page. Stores the color of the first heading before it is painted. */
function recordFirstHeadingColor() {
  new MutationObserver(() => {
    const heading = document.querySelector('main [role=heading]');
    if (heading) {
      globalThis.firstHeadingColor ??= getComputedStyle(heading).color;
    }
  }).observe(document, { childList: true, subtree: true });
}

test('check 11: selecting dark switches every tab to dark', async ({ app }) => {
  for (const tabLabel of ['Settings', 'Spaces', 'Items', 'Review', 'Stats']) {
    await app.openTab(tabLabel);

    await expect(app.getByRole('heading', tabLabel)).toHaveCSS(
      'color',
      DARK_THEME_TEXT_COLOR,
    );
  }
});

test('check 11: the first frame after a restart is dark', async ({
  app,
  page,
}) => {
  // The theme shows before its commit. Writes run in order, so a saved space implies that commit.
  await app.openTab('Spaces');
  await app.pressButton('Desk');
  await app.getByRole('button', 'Desk, 0 items').waitFor();
  await page.addInitScript(recordFirstHeadingColor);

  await page.reload();

  await expect
    .poll(() => page.evaluate(() => globalThis.firstHeadingColor))
    .toBe(DARK_THEME_TEXT_COLOR);
});
