import * as fs from '@dr.pogodin/react-native-fs';

import { fileStorage } from './fileStorage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/data/files',
  exists: jest.fn(),
  getFSInfo: async () => ({ totalSpace: 900, freeSpace: 300 }),
  readDir: async () => [
    { name: 'a.jpg', size: 100, isFile: () => true },
    { name: 'b.jpg', size: 20, isFile: () => true },
    { name: 'nested', size: 4096, isFile: () => false },
  ],
  appendFile: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  writeFile: jest.fn(),
  unlink: jest.fn(),
}));

// Three bytes per character, so that one character spans each chunk boundary.
const LARGE_TEXT = '코'.repeat(800_000);

function setFileContent(content: Buffer) {
  jest
    .mocked(fs.stat)
    .mockResolvedValue({ size: content.length } as fs.StatResultT);
  jest
    .mocked(fs.read)
    .mockImplementation(async (_path, length = 0, position = 0) =>
      content.toString('base64', position, position + length),
    );
}

function listAppendedChunks() {
  return jest
    .mocked(fs.appendFile)
    .mock.calls.map(([, chunk]) => Buffer.from(chunk, 'base64'));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(fs.exists).mockImplementation(async path => path === '/photos');
});

it('locates the database in the document directory', () => {
  expect(fileStorage.databasePath).toBe('/data/files/tuckaway.db');
});

it('lists the names in a directory', async () => {
  expect(await fileStorage.listDirectory('/photos')).toEqual([
    'a.jpg',
    'b.jpg',
    'nested',
  ]);
});

it('lists nothing for a missing directory', async () => {
  expect(await fileStorage.listDirectory('/missing')).toEqual([]);
});

it('sums the sizes of only the files in a directory', async () => {
  expect(await fileStorage.getDirectoryByteCount('/photos')).toBe(120);
});

it('deletes an existing path', async () => {
  await fileStorage.deletePath('/photos');

  expect(fs.unlink).toHaveBeenCalledWith('/photos');
});

it('skips the deletion of a missing path', async () => {
  await fileStorage.deletePath('/missing');

  expect(fs.unlink).not.toHaveBeenCalled();
});

it('reads bytes that are not valid UTF-8 unchanged', async () => {
  setFileContent(Buffer.from([0xff, 0xfe, 0x00, 0xe9]));

  const bytes = await fileStorage.readBytes('/items.csv');

  expect([...bytes]).toEqual([0xff, 0xfe, 0x00, 0xe9]);
});

it('reads text as UTF-8', async () => {
  setFileContent(Buffer.from('Étagère 📦'));

  expect(await fileStorage.readText('/backup.json')).toBe('Étagère 📦');
});

it('reads a large file in chunks', async () => {
  setFileContent(Buffer.from(LARGE_TEXT));

  const text = await fileStorage.readText('/backup.json');

  expect(text).toBe(LARGE_TEXT);
  expect(fs.read).toHaveBeenCalledTimes(3);
});

it('writes a large file in chunks', async () => {
  await fileStorage.writeText('/backup.json', LARGE_TEXT);

  const chunks = listAppendedChunks();
  expect(Buffer.concat(chunks).toString()).toBe(LARGE_TEXT);
  expect(chunks).toHaveLength(3);
});

it('truncates an existing file when writing', async () => {
  await fileStorage.writeText('/backup.json', '{}');

  expect(fs.writeFile).toHaveBeenCalledWith('/backup.json', '');
});

it('reports the free storage in bytes', async () => {
  expect(await fileStorage.getFreeByteCount()).toBe(300);
});
