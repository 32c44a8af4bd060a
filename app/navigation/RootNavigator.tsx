import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { OverlayHost } from '@app/components/overlays/OverlayHost';
import { ItemDetailScreen, PhotoViewerScreen } from '@app/features/item-detail';
import { ItemEditorScreen } from '@app/features/item-editor';
import { QuickAddScreen } from '@app/features/quick-add';
import { SpaceReviewScreen } from '@app/features/review';
import { SpaceEditorScreen } from '@app/features/spaces';
import { SpreadsheetImportScreen } from '@app/features/spreadsheet';
import { useSpaces } from '@app/hooks/useSpaces';
import { SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { createModalScreen } from './createModalScreen';
import { createNavigationTheme, createStackOptions } from './navigationStyles';
import type { RootStackParams } from './routeTypes';
import { getBackTitle, TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

const SpaceEditorModal = createModalScreen(SpaceEditorScreen);
const ItemEditorModal = createModalScreen(ItemEditorScreen);
const SpreadsheetImportModal = createModalScreen(SpreadsheetImportScreen);
const QuickAddModal = createModalScreen(QuickAddScreen);

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const spaces = useSpaces();
  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={createStackOptions(theme)}
        layout={({ state, children }) => (
          <OverlayHost
            bottomBarHeight={state.index === 0 ? SPACING.tabBarHeight : 0}
          >
            {children}
          </OverlayHost>
        )}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={({ navigation }) => ({
            headerShown: false,
            title: getBackTitle(navigation.getState(), spaces),
          })}
        />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="SpaceReview" component={SpaceReviewScreen} />
        <Stack.Group
          screenOptions={{ headerShown: false, presentation: 'modal' }}
        >
          <Stack.Screen name="SpaceEditor" component={SpaceEditorModal} />
          <Stack.Screen name="ItemEditor" component={ItemEditorModal} />
          <Stack.Screen
            name="SpreadsheetImport"
            component={SpreadsheetImportModal}
          />
        </Stack.Group>
        <Stack.Group
          screenOptions={{
            headerShown: false,
            presentation: 'fullScreenModal',
          }}
        >
          <Stack.Screen name="QuickAdd" component={QuickAddModal} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: 'fade' }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
