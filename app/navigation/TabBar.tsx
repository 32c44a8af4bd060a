import {
  BottomTabBar,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useIsTabBarHidden } from '@app/components/TabBarVisibility';

export function TabBar(props: BottomTabBarProps): ReactElement | null {
  return useIsTabBarHidden() ? null : <BottomTabBar {...props} />;
}
