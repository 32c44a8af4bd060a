import { expect, test } from './fixtures';

const SEARCH_LABEL = 'Search names and memos';
const ITEM_LABEL_PATTERN = /, (Stored|To organize|Keepsake|Organized)/;
const LONG_PRESS = { delay: 800 };

test('check 5: the Keepsake chip lists only keepsake items', async ({
  app,
}) => {
  await app.openScenario('demo');
  await app.openTab('Items');

  await app.pressRadio('Keepsake');

  await expect(app.getByRole('button', ITEM_LABEL_PATTERN)).toHaveText(
    Array(5).fill(/Keepsake/),
  );
});

test('keeps focus in the search field while the results change', async ({
  app,
  page,
}) => {
  await app.openScenario('demo');
  await app.openTab('Items');
  await app.getByRole('textbox', SEARCH_LABEL).click();

  await page.keyboard.type('teapotx');
  await app.getByText('Nothing matches').waitFor();
  await page.keyboard.press('Backspace');

  await expect(app.getByRole('button', ITEM_LABEL_PATTERN)).toHaveText([
    /Teapot/,
  ]);
  await expect(app.getByRole('textbox', SEARCH_LABEL)).toBeFocused();
});

test('loads more rows at the end of the list', async ({ app, page }) => {
  await app.openScenario('large');
  await app.openTab('Items');
  const list = page.getByTestId('item-list');

  const scrollToEnd = () =>
    list.evaluate(element => {
      element.scrollTop = element.scrollHeight;
      return element.scrollTop;
    });

  // The first page is about 4,000 px tall.
  await expect.poll(scrollToEnd).toBeGreaterThan(10_000);
});

test('scrolls the chip of a status opened from Stats into view', async ({
  app,
}) => {
  await app.openScenario('demo');
  await app.openTab('Stats');

  await app.pressButton(/Organized this month/);

  await expect(app.getByRole('radio', 'Organized')).toBeInViewport({
    ratio: 0.99,
  });
});

test('moves a box to another space', async ({ app }) => {
  await app.openScenario('demo');
  await app.pressButton(/^Closet,/);
  await app.pressRadio('Summer box');
  await app.getByRole('radio', 'All, 3').waitFor();

  await app.getByRole('button', /^Straw hat/).click(LONG_PRESS);
  await app.pressButton('Select all');
  await app.pressButton('Move');
  await app.pressButton('Attic');
  await app.pressButton('Keep the current box or shelf');
  await app.pressBack();

  await expect(app.getByRole('button', /^Attic, 3 items/)).toBeVisible();
});

test('undoes a bulk status change', async ({ app }) => {
  await app.openScenario('demo');
  await app.openTab('Items');
  await app.pressRadio('To organize');
  await app.pressButton('More');
  await app.pressButton('Select items');
  await app.pressButton('Select all');
  await app.pressButton('Status');
  await app.pressRadio(/^Organized,/);
  await app.pressButton('Donated');
  await app.getByText('Nothing to organize').waitFor();

  await app.pressButton('Undo');

  await expect(app.getByRole('button', /, To organize,/)).toHaveCount(4);
});
