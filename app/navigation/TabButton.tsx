import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Touchable } from '@app/components/Touchable';

/** Replaces the default tab button, which has no pressed state on iOS. */
export function TabButton(props: BottomTabBarButtonProps): ReactElement {
  return (
    <Touchable
      role={props.role}
      label={props['aria-label'] ?? ''}
      aria-selected={props['aria-selected']}
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      accessibilityShowsLargeContentViewer
      android_ripple={props.android_ripple}
      testID={props.testID}
      onPress={props.onPress}
      style={props.style}
    >
      {props.children}
    </Touchable>
  );
}
