import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { renderWithAdSlot } from '@app/features/ads';
import { SpaceDetailScreen } from '@app/features/items';
import { SpacesScreen } from '@app/features/spaces';
import { useTheme } from '@app/theme/ThemeProvider';

import { createStackOptions } from './navigationStyles';
import type { SpacesStackParams } from './routeTypes';

const Stack = createNativeStackNavigator<SpacesStackParams>();

export function SpacesNavigator(): ReactElement {
  const theme = useTheme();
  return (
    <Stack.Navigator screenOptions={createStackOptions(theme)}>
      <Stack.Screen
        name="Spaces"
        component={SpacesScreen}
        layout={renderWithAdSlot}
        options={{ headerShown: false }}
      />
      <Stack.Screen name="SpaceDetail" component={SpaceDetailScreen} />
    </Stack.Navigator>
  );
}
