import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { OverlayHost } from '@app/components/overlays/OverlayHost';
import { useTheme } from '@app/theme/ThemeProvider';

import { createStackOptions } from './navigationStyles';

const Stack = createNativeStackNavigator<{ ModalRoot: undefined }>();

/**
 * Gives `Screen` its own `OverlayHost`, because a native iOS modal covers the root's.
 * The header belongs to a nested stack, so that a sheet covers the header too.
 */
export function createModalScreen<Props extends object>(
  Screen: ComponentType<Props>,
): ComponentType<Props> {
  return function ModalScreen(props: Props): ReactElement {
    const theme = useTheme();
    return (
      <OverlayHost>
        <Stack.Navigator screenOptions={createStackOptions(theme)}>
          <Stack.Screen name="ModalRoot">
            {() => <Screen {...props} />}
          </Stack.Screen>
        </Stack.Navigator>
      </OverlayHost>
    );
  };
}
