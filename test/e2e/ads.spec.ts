import { expect, test } from './fixtures';

const BANNER_HEIGHT = 50;

test('gives the height of the ad slot back to the screen when offline', async ({
  app,
}) => {
  await app.openScenario();
  await app.openTab('Stats');
  const centeredTitle = app.getByText('Nothing to count yet');
  const onlineBox = await centeredTitle.boundingBox();

  await app.panel.getByLabel('Airplane mode').check();

  await expect
    .poll(async () => (await centeredTitle.boundingBox()).y)
    .toBeCloseTo(onlineBox.y + BANNER_HEIGHT / 2);
});
