import fc from 'fast-check';

import { datasetArbitrary } from '@test/arbitraries';
import { buildItem, getTimestampDaysAgo, NOW } from '@test/factories';
import { exportFile, importFile, loadItemValues } from '@test/spreadsheets';
import { openTestContext } from '@test/testContext';

import { loadDataset } from '../repositories/datasetRepository';
import { markItemsUsed } from './itemUpdates';

function assertForGeneratedDatasets(check: (context) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(
      datasetArbitrary.filter(({ items }) => items.length > 0),
      async dataset => check(await openTestContext(dataset)),
    ),
    { seed: 20260615, numRuns: 60 },
  );
}

it('changes nothing when a generated dataset imports its own export', () =>
  assertForGeneratedDatasets(async context => {
    const dataset = await loadDataset(context.database);

    const { plan } = await importFile(context, await exportFile(context));

    expect(plan).toMatchObject({ blocker: 'no_changes', warnings: [] });
    expect(await loadDataset(context.database)).toEqual(dataset);
  }));

it('recreates the items of a generated dataset in an empty one', () =>
  assertForGeneratedDatasets(async context => {
    const exportedItems = await loadItemValues(context);
    const csv = await exportFile(context);

    const { items } = await importFile(await openTestContext(), csv);

    expect(items).toEqual(
      exportedItems.map(item => ({ ...item, photoPath: null, updatedAt: NOW })),
    );
  }));

it('updates one item and adds one when one row is edited and one added', async () => {
  const context = await openTestContext({
    items: [buildItem(), buildItem({ name: 'Scarf' })],
  });
  const csv = `${(await exportFile(context)).replace('Scarf', 'Red scarf')}Boots,Closet\n`;

  const { plan, items } = await importFile(context, csv);

  expect(plan).toMatchObject({
    updatedCount: 1,
    addedCount: 1,
    unchangedCount: 1,
  });
  expect(items.map(item => item.name)).toEqual([
    'Wool coat',
    'Red scarf',
    'Boots',
  ]);
});

it('clears the disposal when only the status of an organized item is edited', async () => {
  const context = await openTestContext({
    items: [buildItem({ status: 'organized', disposalMethod: 'sold' })],
  });
  const csv = (await exportFile(context)).replace(',Organized,', ',Stored,');

  const { items } = await importFile(context, csv);

  expect(items).toMatchObject([
    { status: 'stored', disposalMethod: null, organizedAt: null, memo: '' },
  ]);
});

it('changes nothing when the stored dates are in the future', async () => {
  const context = await openTestContext({
    items: [
      buildItem({
        purchaseDate: '2026-06-16',
        createdAt: getTimestampDaysAgo(-5),
      }),
    ],
  });

  const { plan } = await importFile(context, await exportFile(context));

  expect(plan).toMatchObject({ blocker: 'no_changes', warnings: [] });
});

it('warns before an older export overwrites a later edit', async () => {
  const coat = buildItem({ createdAt: getTimestampDaysAgo(5) });
  const context = await openTestContext({ items: [coat] });
  const csv = await exportFile(context);
  await markItemsUsed(context, [coat.id]);

  const { plan } = await importFile(context, csv);

  expect(plan.warnings).toMatchObject([{ code: 'stale_row' }]);
});
