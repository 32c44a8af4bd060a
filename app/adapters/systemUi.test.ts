import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import { createSystemUi } from './systemUi';

jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('keeps the launch screen up from its creation', () => {
  createSystemUi();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

it('hides the launch screen on request', () => {
  createSystemUi().hideLaunchScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)(
  'maps the theme %s to the color scheme %s',
  (theme, expectedScheme) => {
    const setColorScheme = jest
      .spyOn(Appearance, 'setColorScheme')
      .mockImplementation();

    createSystemUi().setTheme(theme);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  },
);

it('opens the system settings', () => {
  createSystemUi().openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
