import { validateArchiveLayout } from './archiveLayout';

function validatePaths(...paths: string[]) {
  return validateArchiveLayout(
    paths.map(path => ({ path, uncompressedByteCount: 1 })),
  );
}

it.each([
  ['backup.json', 'backup.json'],
  ['My backup/backup.json', 'My backup/backup.json'],
  ['My backup\\backup.json', 'My backup/backup.json'],
])('finds the document at "%s"', (entryPath, expectedPath) => {
  expect(validatePaths('.DS_Store', entryPath).path).toBe(expectedPath);
});

it('rejects an archive that holds two backups', () => {
  expect(() => validatePaths('May/backup.json', 'June/backup.json')).toThrow(
    'Found 2 entries',
  );
});

it.each(['../a.jpg', 'photos/../../a.jpg', 'photos\\..\\..\\a.jpg', '/a.jpg'])(
  'rejects the entry path "%s"',
  entryPath => {
    expect(() => validatePaths('backup.json', entryPath)).toThrow(
      expect.objectContaining({ code: 'unsafe_path' }),
    );
  },
);
