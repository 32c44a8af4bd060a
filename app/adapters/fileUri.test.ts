import { toFilePath, toFileUri } from './fileUri';

it('percent-encodes the characters that are reserved in a URI', () => {
  expect(toFileUri('/cache/Box #1 100%?.zip')).toBe(
    'file:///cache/Box%20%231%20100%25%3F.zip',
  );
});

it('decodes a file URI to a path', () => {
  expect(toFilePath('file:///cache/%C3%89tag%C3%A8re%201.csv')).toBe(
    '/cache/Étagère 1.csv',
  );
});

it.each(['content://media/1', undefined])('rejects the uri %s', uri => {
  expect(() => toFilePath(uri)).toThrow('expected a file:// URI');
});
