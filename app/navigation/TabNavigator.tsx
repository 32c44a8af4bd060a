import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {
  findFocusedRoute,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@app/components/Icon';
import { TabBarVisibilityProvider } from '@app/components/TabBarVisibility';
import type { Space } from '@app/domain/space';
import { renderWithAdSlot } from '@app/features/ads';
import { useDraftRestore } from '@app/features/item-editor';
import { ItemsScreen } from '@app/features/items';
import { useReminders } from '@app/features/reminders';
import { ReviewScreen } from '@app/features/review';
import { StatsScreen } from '@app/features/stats';
import { useCountDueItemsQuery } from '@app/redux/endpoints/review';
import { SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';
import { FONT_FAMILIES, TEXT_STYLES } from '@app/theme/typography';

import type { SpacesStackParams, TabParams } from './routeTypes';
import { SettingsNavigator } from './SettingsNavigator';
import { SpacesNavigator } from './SpacesNavigator';
import { TabBar } from './TabBar';
import { TabButton } from './TabButton';

const MAX_BADGE_COUNT = 99;
// A longer title reaches the header's buttons on a small phone.
const MAX_BACK_TITLE_LENGTH = 14;

const TABS: Record<
  keyof TabParams,
  { label: string; icon: IconName; focusedIcon: IconName }
> = {
  SpacesTab: {
    label: 'Spaces',
    icon: 'view-grid-outline',
    focusedIcon: 'view-grid',
  },
  Items: {
    label: 'Items',
    icon: 'view-list-outline',
    focusedIcon: 'view-list',
  },
  Review: {
    label: 'Review',
    icon: 'clipboard-check-outline',
    focusedIcon: 'clipboard-check',
  },
  Stats: {
    label: 'Stats',
    icon: 'chart-box-outline',
    focusedIcon: 'chart-box',
  },
  SettingsTab: { label: 'Settings', icon: 'cog-outline', focusedIcon: 'cog' },
};

const Tab = createBottomTabNavigator<TabParams>();

/** Returns the back button label for screens pushed over the tabs. */
export function getBackTitle(
  rootState: NavigationState,
  spaces: Space[],
): string {
  const tabsState = rootState.routes[0]?.state;
  const screenRoute = tabsState && findFocusedRoute(tabsState);
  if (screenRoute?.name === 'SpaceDetail') {
    const { spaceId } = screenRoute.params as SpacesStackParams['SpaceDetail'];
    const name = spaces.find(space => space.id === spaceId)?.name;
    return name && name.length <= MAX_BACK_TITLE_LENGTH ? name : 'Back';
  }
  const tabName = tabsState?.routes[tabsState.index ?? 0]?.name ?? 'SpacesTab';
  return TABS[tabName as keyof TabParams].label;
}

function createBadgeOptions(dueCount: number): BottomTabNavigationOptions {
  if (dueCount === 0) {
    return {};
  }
  return {
    tabBarBadge: dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCount,
    tabBarAccessibilityLabel: `Review, ${dueCount} waiting`,
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { data: dueCount = 0 } = useCountDueItemsQuery();
  useReminders();
  useDraftRestore();

  return (
    <Tab.Navigator
      layout={({ children }) => (
        <TabBarVisibilityProvider>{children}</TabBarVisibilityProvider>
      )}
      tabBar={props => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: TABS[route.name].label,
        tabBarAccessibilityLabel: TABS[route.name].label,
        tabBarButton: props => <TabButton {...props} />,
        tabBarButtonTestID: `tab-${TABS[route.name].label}`,
        tabBarIcon: ({ focused, color }) => (
          <Icon
            name={TABS[route.name][focused ? 'focusedIcon' : 'icon']}
            size={26}
            color={color}
          />
        ),
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_STYLES.caption,
        tabBarBadgeStyle: [styles.badge, { color: colors.onAccent }],
        tabBarStyle: {
          height: SPACING.tabBarHeight + insets.bottom,
          backgroundColor: colors.surface,
        },
      })}
    >
      <Tab.Screen name="SpacesTab" component={SpacesNavigator} />
      <Tab.Screen
        name="Items"
        component={ItemsScreen}
        layout={renderWithAdSlot}
      />
      <Tab.Screen
        name="Review"
        component={ReviewScreen}
        options={createBadgeOptions(dueCount)}
      />
      <Tab.Screen
        name="Stats"
        component={StatsScreen}
        layout={renderWithAdSlot}
      />
      <Tab.Screen name="SettingsTab" component={SettingsNavigator} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: {
    top: -2,
    start: 20,
    end: 'auto',
    maxWidth: 40,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 11,
  },
});
