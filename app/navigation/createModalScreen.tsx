import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { OverlayHost } from '@app/components/overlays/OverlayHost';
import { useServices } from '@app/services/ServicesContext';
import { useTheme } from '@app/theme/ThemeProvider';

import { createStackOptions } from './navigationStyles';

const Stack = createNativeStackNavigator<{ ModalRoot: undefined }>();

/**
 * Gives `Screen` its own `OverlayHost`, because a native iOS modal covers the root's,
 * and its own frame and insets, because on iPad it is smaller than the window.
 * The header belongs to a nested stack, so that a sheet covers the header too.
 */
export function createModalScreen<Props extends object>(
  Screen: ComponentType<Props>,
): ComponentType<Props> {
  return function ModalScreen(props: Props): ReactElement {
    const theme = useTheme();
    const { SafeAreaProvider } = useServices();
    return (
      <SafeAreaProvider>
        <OverlayHost>
          <Stack.Navigator screenOptions={createStackOptions(theme)}>
            <Stack.Screen name="ModalRoot">
              {() => <Screen {...props} />}
            </Stack.Screen>
          </Stack.Navigator>
        </OverlayHost>
      </SafeAreaProvider>
    );
  };
}
