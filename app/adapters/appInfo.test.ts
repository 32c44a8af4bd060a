import { getAppInfo } from './appInfo';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ currencyCode: 'NZD' }, { currencyCode: 'USD' }],
}));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.0',
  getBuildNumber: () => '34',
}));

it('reads the version of the native build', () => {
  expect(getAppInfo()).toMatchObject({ version: '1.2.0', buildNumber: '34' });
});

it('takes the currency from the preferred locale', () => {
  expect(getAppInfo().regionCurrencyCode).toBe('NZD');
});
