import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useMemo,
} from 'react';
import { useColorScheme } from 'react-native';

import {
  type AppearanceSettings,
  DEFAULT_SETTINGS,
} from '@app/domain/settings';

import { createTheme, type Theme } from './theme';

const ThemeContext = createContext(
  createTheme('light', DEFAULT_SETTINGS.accentHex),
);

export function ThemeProvider({
  theme,
  accentHex,
  children,
}: PropsWithChildren<AppearanceSettings>): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const value = useMemo(
    () => createTheme(scheme, accentHex),
    [scheme, accentHex],
  );
  return <ThemeContext value={value}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
