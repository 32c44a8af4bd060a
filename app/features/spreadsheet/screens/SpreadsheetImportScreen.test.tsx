import { screen } from '@testing-library/react-native';

import { formatCsv } from '@app/domain/spreadsheet/formatCsv';
import { createPendingPromise } from '@test/createPendingPromise';
import { buildItem, CLOSET } from '@test/factories';
import { getListedNames, renderItemsTab } from '@test/itemLists';
import { renderApp } from '@test/renderApp';
import {
  createPickedDocument,
  loadItemValues,
  readFixture,
} from '@test/spreadsheets';
import { failNextCommit } from '@test/testContext';
import {
  fillField,
  openBackupScreen,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '@test/userActions';

async function setPickedFile(services, content) {
  services.documentPicker.pickDocument.mockResolvedValue(
    await createPickedDocument(services, content),
  );
}

async function pickSpreadsheet(services, content) {
  await setPickedFile(services, content);
  await openBackupScreen();
  await pressButton(/^Import a spreadsheet/);
}

async function openPreview(content, seed = {}) {
  const app = await renderApp(seed);
  await pickSpreadsheet(app.services, content);
  return app;
}

describe('the preview', () => {
  it('opens from the first screen of a fresh install', async () => {
    const { services } = await renderApp();
    await setPickedFile(services, readFixture('plain.csv'));

    await pressButton('Import a spreadsheet');

    expect(
      screen.getByRole('button', { name: 'Import 3 items' }),
    ).toBeEnabled();
  });

  it('counts the items and names the new spaces', async () => {
    await openPreview(readFixture('plain.csv'), { spaces: [CLOSET] });

    expect(screen.getByText('3 items · 1 new space')).toBeOnTheScreen();
    expect(screen.getByText('New space: Kitchen.')).toBeOnTheScreen();
  });

  it('lists the rows that need a look', async () => {
    await openPreview(readFixture('problem-rows.csv'));

    expect(screen.getByText('5 rows need a look')).toBeOnTheScreen();
    expect(
      screen.getByText('Row 3: “last spring” isn’t a date'),
    ).toBeOnTheScreen();
  });

  it('renders only the first of many warnings', async () => {
    await openPreview(`Name,Room\n${',Den\n'.repeat(2000)}`);

    expect(screen.getAllByText(/has no name$/).length).toBeLessThan(100);
  });

  it('names the columns that are left out', async () => {
    await openPreview(readFixture('homebox.csv'));

    expect(screen.getByText(/Left out: Import ref, Url\./)).toBeOnTheScreen();
  });

  it('says that an unedited export has nothing to import', async () => {
    const items = [buildItem()];

    await openPreview(formatCsv(items, [CLOSET]), { items });

    expect(
      screen.getByText('Nothing in this file is new or different.'),
    ).toBeOnTheScreen();
  });
});

describe('questions', () => {
  it.each([
    ['ambiguous-dates.csv', 'Import 2 items'],
    ['no-space-column.tsv', 'Import 3 items'],
  ])(
    'disables the import of %s until it is answered',
    async (fileName, name) => {
      await openPreview(readFixture(fileName));

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  it('imports dates in the chosen order', async () => {
    const app = await openPreview(readFixture('ambiguous-dates.csv'));

    await pressRadio('March 4, 2021');
    await pressButton('Import 2 items');

    expect(await loadItemValues(app)).toMatchObject([
      { purchaseDate: '2021-03-04' },
      { purchaseDate: '2020-11-12' },
    ]);
  });

  it('imports an ambiguous price as chosen', async () => {
    const app = await openPreview('Name,Room,Price\nSofa,Den,1.249');

    await pressRadio('$1,249.00');
    await pressButton('Import 1 item');

    expect(await loadItemValues(app)).toMatchObject([{ unitPrice: 1_249_000 }]);
  });

  it.each(['Closet', 'Imported'])(
    'imports items without a space into %s',
    async spaceName => {
      const app = await openPreview('Name\nLamp', { spaces: [CLOSET] });

      await pressButton(/Choose a space$/);
      await pressRadio(new RegExp(`^${spaceName}`));
      await pressButton('Import 1 item');

      expect(await loadItemValues(app)).toMatchObject([{ spaceName }]);
    },
  );
});

describe('columns', () => {
  it('imports the names from a chosen column', async () => {
    const app = await openPreview('Ding,Room\nLampe,Flur');

    await pressButton('Name, Choose a column');
    await pressRadio('Ding, Lampe');
    await pressButton('Import 1 item');

    expect(await loadItemValues(app)).toMatchObject([{ name: 'Lampe' }]);
  });

  it('matches a column to a field that had none', async () => {
    await openPreview('Name,Ort\nLampe,Flur');

    await pressButton('Match another column');
    await pressButton('Space');
    await pressRadio('Ort, Flur');

    expect(screen.getByText('New space: Flur.')).toBeOnTheScreen();
  });

  it('leaves out a column that is unchecked in the memo', async () => {
    const app = await openPreview('Name,Room,Brand,Color\nLamp,Den,Acme,Red');

    await pressButton('Memo, Brand, Color');
    await pressCheckbox('Brand, Acme');
    await pressButton('Done');
    await pressButton('Import 1 item');

    expect(await loadItemValues(app)).toMatchObject([{ memo: 'Color: Red' }]);
  });
});

describe('the transaction', () => {
  it('closes the preview with the result', async () => {
    await openPreview(readFixture('plain.csv'));

    await pressButton('Import 3 items');

    expect(screen.getByText('Imported 3 items')).toBeOnTheScreen();
    expect(screen.queryByText('my-things.csv')).toBeNull();
  });

  it('ends on the imported items, with the earlier search cleared', async () => {
    const { services } = await renderItemsTab({ items: [buildItem()] });
    await fillField('Search names and memos', 'coat');
    await pickSpreadsheet(services, 'Name,Space\nKettle,Kitchen');

    await pressButton('Import 1 item');

    expect(getListedNames()).toContain('Kettle');
  });

  it('shows a busy button while it runs', async () => {
    const { database } = await openPreview(readFixture('plain.csv'));
    jest
      .spyOn(database, 'executeBatch')
      .mockReturnValueOnce(createPendingPromise());

    await pressButton('Import 3 items');

    expect(screen.getByRole('button', { name: 'Import 3 items' })).toBeBusy();
  });

  it('can be retried after a failure', async () => {
    const app = await openPreview(readFixture('plain.csv'));
    failNextCommit(app.database);
    await pressButton('Import 3 items');

    await pressButton('Import 3 items');

    expect(await loadItemValues(app)).toHaveLength(3);
  });

  it('does not run after Cancel', async () => {
    const app = await openPreview(readFixture('plain.csv'));

    await pressButton('Cancel');

    expect(await loadItemValues(app)).toEqual([]);
  });
});

describe('a refused file', () => {
  it('says how to save a file that is not UTF-8', async () => {
    await openPreview(readFixture('windows-1252.csv'));

    expect(screen.getByText('Save it as “CSV UTF-8” first')).toBeOnTheScreen();
  });

  it('states the row limit', async () => {
    await openPreview(`Name\n${'a\n'.repeat(50_001)}`);

    expect(screen.getByText(/up to 50,000 rows/)).toBeOnTheScreen();
  });

  it('can be replaced by another file', async () => {
    const { services } = await openPreview('');
    await setPickedFile(services, readFixture('plain.csv'));

    await pressButton('Choose a file');

    expect(
      screen.getByRole('button', { name: 'Import 3 items' }),
    ).toBeEnabled();
  });
});
