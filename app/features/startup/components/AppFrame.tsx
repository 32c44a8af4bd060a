import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { AppearanceSettings } from '@app/domain/settings';
import { useServices } from '@app/services/ServicesContext';
import { ThemeProvider, useTheme } from '@app/theme/ThemeProvider';

import { saveCachedAppearance } from '../appearanceCache';
import { ErrorBoundary } from './ErrorBoundary';

function ThemedRoot({ children }: PropsWithChildren): ReactElement {
  const { colors, scheme } = useTheme();
  const { SafeAreaProvider, dialogPresenter, crashReporter } = useServices();
  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <SafeAreaProvider>
        <KeyboardProvider>
          <dialogPresenter.Host>
            <ErrorBoundary onError={crashReporter.captureException}>
              {children}
            </ErrorBoundary>
          </dialogPresenter.Host>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

type Props = PropsWithChildren<{ appearance: AppearanceSettings }>;

/** Applies `appearance`, and mounts the providers that need no store. */
export function AppFrame({
  appearance: { theme, accentHex },
  children,
}: Props): ReactElement {
  const services = useServices();

  useEffect(() => {
    services.systemUi.setTheme(theme);
    saveCachedAppearance(services, { theme, accentHex });
  }, [services, theme, accentHex]);

  return (
    <ThemeProvider theme={theme} accentHex={accentHex}>
      <ThemedRoot>{children}</ThemedRoot>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
