import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BackupScreen } from '@app/features/backup';
import {
  CurrencyScreen,
  DaySettingScreen,
  PrivacyScreen,
  SettingsScreen,
} from '@app/features/settings';
import { useTheme } from '@app/theme/ThemeProvider';

import { createStackOptions } from './navigationStyles';
import type { SettingsStackParams } from './routeTypes';

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsNavigator(): ReactElement {
  const theme = useTheme();
  return (
    <Stack.Navigator screenOptions={createStackOptions(theme)}>
      <Stack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ headerShown: false }}
      />
      <Stack.Screen name="DaySetting" component={DaySettingScreen} />
      <Stack.Screen name="Currency" component={CurrencyScreen} />
      <Stack.Screen
        name="Backup"
        component={BackupScreen}
        options={{ title: 'Backup & Restore' }}
      />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
