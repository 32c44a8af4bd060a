import { getLocales } from 'expo-localization';
import { getBuildNumber, getVersion } from 'react-native-device-info';

import type { AppInfo } from '@app/services/systemServices';

export function getAppInfo(): AppInfo {
  return {
    version: getVersion(),
    buildNumber: getBuildNumber(),
    regionCurrencyCode: getLocales()[0].currencyCode,
  };
}
