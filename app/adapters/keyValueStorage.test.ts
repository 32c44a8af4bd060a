import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

it('returns a stored value', async () => {
  await keyValueStorage.setValue('theme', 'dark');

  expect(await keyValueStorage.getValue('theme')).toBe('dark');
});

it('returns null for an unknown key', async () => {
  expect(await keyValueStorage.getValue('unknown')).toBeNull();
});
