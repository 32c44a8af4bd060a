import { MAX_FILE_BYTE_COUNT } from '@app/domain/spreadsheet/importLimits';
import { buildItem, getTimestampDaysAgo, NOW } from '@test/factories';
import {
  createPickedDocument,
  importFile,
  loadItemValues,
} from '@test/spreadsheets';
import { failNextCommit, openTestContext } from '@test/testContext';

import { loadDataset } from '../repositories/datasetRepository';
import { loadAllStatusChanges } from '../repositories/statusChangeRepository';
import { loadImportSource } from './importSpreadsheet';

const COAT = buildItem({
  memo: 'Size M',
  containerName: 'Box 4',
  purchaseDate: '2021-11-02',
  quantity: 2,
  unitPrice: 5000,
  status: 'keepsake',
  photoPath: 'photos/01890000-0000-7000-8000-000000000000.jpg',
  createdAt: getTimestampDaysAgo(10),
});

describe('loadImportSource', () => {
  it.each([
    ['a valid file', 'Name\nLamp'],
    ['a refused file', ''],
  ])('deletes the temporary copy of %s', async (_variant, content) => {
    const context = await openTestContext();
    const pickedDocument = await createPickedDocument(context, content);

    await loadImportSource(context, pickedDocument);

    expect(await context.fileStorage.hasPath(pickedDocument.path)).toBe(false);
  });

  it('refuses an oversized file without reading it', async () => {
    const context = await openTestContext();
    const pickedDocument = await createPickedDocument(context, 'Name\nLamp');
    const readBytes = jest.spyOn(context.fileStorage, 'readBytes');

    const result = await loadImportSource(context, {
      ...pickedDocument,
      byteCount: MAX_FILE_BYTE_COUNT + 1,
    });

    expect(result).toEqual({ fileError: { code: 'too_large' } });
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('new items', () => {
  it.each([
    ['a stored container', 'box 4', 'Box 4'],
    ['the container of an earlier row', 'BIN', 'Bin'],
  ])('joins %s in any letter case', async (_variant, cell, expectedName) => {
    const context = await openTestContext({ items: [COAT] });

    const { items } = await importFile(
      context,
      `Name,Room,Box\nHat,Closet,Bin\nLamp,Closet,${cell}`,
    );

    expect(items).toContainEqual(
      expect.objectContaining({ name: 'Lamp', containerName: expectedName }),
    );
  });

  it('writes the initial status change', async () => {
    const context = await openTestContext();

    await importFile(context, 'Name,Room,Status\nLamp,Den,Keepsake');

    expect(await loadAllStatusChanges(context.database)).toMatchObject([
      { fromStatus: null, toStatus: 'keepsake' },
    ]);
  });

  it('sets organizedAt for an organized item without a date', async () => {
    const context = await openTestContext();

    const { items } = await importFile(
      context,
      'Name,Room,Status,Organized on\nLamp,Den,Organized,',
    );

    expect(items).toMatchObject([{ organizedAt: NOW }]);
  });

  it('creates no space when the transaction fails', async () => {
    const context = await openTestContext();
    failNextCommit(context.database);

    await expect(importFile(context, 'Name,Room\nLamp,Den')).rejects.toThrow(
      'disk is full',
    );

    expect(await loadDataset(context.database)).toMatchObject({
      spaces: [],
      items: [],
    });
  });
});

describe('stored items', () => {
  let context;

  beforeEach(async () => {
    context = await openTestContext({ items: [COAT] });
  });

  it('matches neither by name nor by an "ID" column', async () => {
    const { items } = await importFile(
      context,
      `ID,Name,Space\n${COAT.id},Wool coat,Closet`,
    );

    expect(items).toHaveLength(2);
  });

  it('leaves the fields of absent columns unchanged', async () => {
    const [storedCoat] = await loadItemValues(context);

    const { items } = await importFile(
      context,
      `Tuckaway ID,Qty\n${COAT.id},7`,
    );

    expect(items).toEqual([{ ...storedCoat, quantity: 7, updatedAt: NOW }]);
  });

  it('clears an optional field whose cell is empty', async () => {
    const { items } = await importFile(
      context,
      `Tuckaway ID,Price,Memo\n${COAT.id},,`,
    );

    expect(items).toMatchObject([{ unitPrice: null, memo: '' }]);
  });

  it('keeps the stored value of a field whose cell is invalid', async () => {
    const { items } = await importFile(
      context,
      `Tuckaway ID,Price\n${COAT.id},a lot`,
    );

    expect(items).toMatchObject([
      { unitPrice: 5000, memo: 'Size M\nPrice: a lot' },
    ]);
  });

  it('appends an unmatched column to the memo only once', async () => {
    const csv = `Tuckaway ID,Brand\n${COAT.id},Acme`;
    await importFile(context, csv);

    const { items } = await importFile(context, csv);

    expect(items).toMatchObject([{ memo: 'Size M\nBrand: Acme' }]);
  });

  it('records an edited status in the history', async () => {
    await importFile(context, `Tuckaway ID,Status\n${COAT.id},Stored`);

    expect(await loadAllStatusChanges(context.database)).toMatchObject([
      { fromStatus: 'keepsake', toStatus: 'stored' },
    ]);
  });

  it('adds a copied row as a new item, even above its original', async () => {
    const { items } = await importFile(
      context,
      `Tuckaway ID,Name,Space\n${COAT.id},Scarf,Closet\n${COAT.id},Wool coat,Closet`,
    );

    expect(items).toMatchObject([
      { id: COAT.id, name: 'Wool coat' },
      { name: 'Scarf', photoPath: null },
    ]);
  });
});
