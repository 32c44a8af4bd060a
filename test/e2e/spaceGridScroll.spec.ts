import { expect, test } from './fixtures';

test('scrolls the grid of spaces while a card is dragged to its edge', async ({
  app,
  page,
}) => {
  await app.openScenario('large&items=1000');
  const card = app.getByRole('button', /^Closet,/);
  await card.hover();
  const { x, y, width } = await card.boundingBox();

  await page.mouse.down();
  await expect
    .poll(async () => (await card.boundingBox()).width)
    .toBeGreaterThan(width + 5);
  await page.mouse.move(x + width / 2, y + 600, { steps: 10 });

  await expect(app.getByText('1,000 items in 12 spaces')).toBeInViewport();
});
