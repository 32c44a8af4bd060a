import { screen } from '@testing-library/react-native';

import { buildItem } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { openBackupScreen, pressButton } from '@test/userActions';

async function renderBackupScreen(seed = { items: [buildItem()] }) {
  const { services } = await renderApp(seed);
  await openBackupScreen();
  return services;
}

it('passes a CSV file with the items to the save dialog', async () => {
  const { documentPicker, fileStorage } = await renderBackupScreen();
  let savedText;
  documentPicker.saveDocument.mockImplementation(async path => {
    savedText = await fileStorage.readText(path);
    return 'saved';
  });

  await pressButton(/^Export a spreadsheet/);

  expect(savedText).toContain('Wool coat,Closet');
  expect(screen.getByText('Exported 1 item')).toBeOnTheScreen();
});

it.each([
  ['saved', async () => 'saved'],
  ['cancelled', async () => 'cancelled'],
  ['failed', () => Promise.reject(new Error('saveDocuments failed'))],
])(
  'deletes the temporary file of a %s export',
  async (_result, saveDocument) => {
    const { documentPicker, fileStorage } = await renderBackupScreen();
    documentPicker.saveDocument.mockImplementation(saveDocument);

    await pressButton(/^Export a spreadsheet/);

    const [path] = documentPicker.saveDocument.mock.lastCall;
    expect(await fileStorage.hasPath(path)).toBe(false);
  },
);

it('does not report a cancelled export as saved', async () => {
  const { documentPicker } = await renderBackupScreen();
  documentPicker.saveDocument.mockResolvedValue('cancelled');

  await pressButton(/^Export a spreadsheet/);

  expect(screen.queryByText(/^Exported/)).toBeNull();
});

it('reports full storage when the export cannot be written', async () => {
  const { fileStorage } = await renderBackupScreen();
  jest.spyOn(fileStorage, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await pressButton(/^Export a spreadsheet/);

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

it('says that there are no items to export', async () => {
  await renderBackupScreen({ items: [] });

  await pressButton(/^Export a spreadsheet/);

  expect(
    screen.getByText('You have no items to export yet.'),
  ).toBeOnTheScreen();
});

it('reports a file that the picker cannot copy', async () => {
  const { documentPicker } = await renderBackupScreen();
  documentPicker.pickDocument.mockRejectedValue(
    new Error('keepLocalCopy failed'),
  );

  await pressButton(/^Import a spreadsheet/);

  expect(screen.getByText(/^We couldn’t open that file/)).toBeOnTheScreen();
});
