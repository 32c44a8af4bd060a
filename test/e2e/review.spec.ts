import { expect, test } from './fixtures';

test('check 6: Used recently removes an unused item and shows the empty state', async ({
  app,
}) => {
  await app.openScenario();
  await app.pressButton('Closet');
  await app.openTab('Review');
  await app.pressButton('Add an item');
  await app.fillField('Name', 'Wool coat');
  await app.pressButton('Save');
  await app.getByText('All caught up.').waitFor();
  await app.panel.getByRole('button', { name: '+200 days' }).click();
  await expect(app.getByRole('heading', 'Unused')).toBeVisible();

  await app.pressButton('Used recently: Wool coat');

  await expect(app.getByText('All caught up.')).toBeVisible();
  await expect(app.getByText('Wool coat')).toBeHidden();
});

test('ends a space review in a summary', async ({ app }) => {
  await app.openScenario('demo');
  await app.pressButton(/^Desk,/);
  await app.pressButton('More');
  await app.pressButton('Go through this space');

  for (const doneCount of [0, 1, 2, 3]) {
    await app.getByText(`${doneCount} done`).waitFor();
    await app
      .getByRole('button', /^Keep:/)
      .first()
      .click();
  }

  await expect(
    app.getByText('You made 4 decisions in this space.'),
  ).toBeVisible();
});

test.describe('the demo queue', () => {
  test.beforeEach(async ({ app }) => {
    await app.openScenario('demo');
    await app.openTab('Review');
  });

  test('restores a card on Undo', async ({ app }) => {
    await app.pressButton('Keepsake: Fountain pen');
    await app.getByText('Fountain pen').waitFor({ state: 'hidden' });

    await app.pressButton('Undo');

    await expect(app.getByText('Fountain pen')).toBeVisible();
  });

  test('moves the buttons of the next card to the same position', async ({
    app,
  }) => {
    const firstButton = app.getByRole('button', 'Keep: Fountain pen');
    const secondButton = app.getByRole('button', 'Keep: Telescope');
    await firstButton.hover();
    const expectedBox = await firstButton.boundingBox();

    await firstButton.click();
    // Playwright scrolls the list when it retries a click during the decision lock.
    await firstButton.waitFor({ state: 'hidden' });
    await expect(secondButton).toHaveCSS('pointer-events', 'auto');
    await secondButton.click();

    await expect
      .poll(() => app.getByRole('button', 'Keep: VHS tapes').boundingBox())
      .toEqual(expectedBox);
  });

  test('asks for the disposal method after Mark organized', async ({ app }) => {
    await app.pressButton('Mark organized: VHS tapes');

    await app.pressButton('Recycled');

    await expect(app.getByText('“VHS tapes” marked Organized')).toBeVisible();
  });

  test('filters by space', async ({ app }) => {
    await app.pressButton('Space: All spaces');

    await app.pressRadio('Bedroom');

    await expect(app.getByText('Fountain pen')).toBeHidden();
    await expect(app.getByText('Telescope')).toBeVisible();
  });
});
