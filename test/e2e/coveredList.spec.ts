import { expect, test } from './fixtures';

test('mounts no more rows while another screen covers a list', async ({
  app,
  page,
}) => {
  const rows = page.getByTestId('item-list').getByRole('button');
  await app.openScenario('large&items=1000');
  await app.openTab('Items');
  await app.getByText('1,000 items').waitFor();

  await app.pressButton('Add item');
  await app.fillField('Name', 'Umbrella');
  await app.pressButton('Save');
  await app.getByText('1,001 items').waitFor();

  // The first page has 48 rows.
  expect(await rows.count()).toBeLessThan(35);
});
