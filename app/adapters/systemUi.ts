import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import type { SystemUi } from '@app/services/systemServices';

/** Keeps the launch screen up until `hideLaunchScreen`. Call it before the first render. */
export function createSystemUi(): SystemUi {
  SplashScreen.preventAutoHideAsync();
  return {
    setTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    hideLaunchScreen: () => SplashScreen.hide(),
    openAppSettings: () => Linking.openSettings(),
  };
}
