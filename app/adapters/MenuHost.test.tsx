import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ActionSheetIOS, Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { type MenuHandle, MenuHost } from './MenuHost';

jest.useFakeTimers();

function showMenu() {
  const menuRef = createRef<MenuHandle>();
  const showSystemSheet = jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <MenuHost ref={menuRef}>
        <Text>Screen</Text>
      </MenuHost>
    </SafeAreaInsetsContext>,
  );
  act(() =>
    menuRef.current?.showMenu({
      actions: [{ label: 'Edit', onSelect: jest.fn() }],
    }),
  );
  return { showSystemSheet };
}

it('shows the actions', () => {
  const { showSystemSheet } = showMenu();

  const labels =
    Platform.OS === 'ios'
      ? showSystemSheet.mock.lastCall?.[0].options
      : screen
          .getAllByRole('button')
          .map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Edit', 'Cancel']);
});

// A change of `importantForAccessibility` unflattens a view, which reparents its children.
it('hides no ancestor of the screen while a menu is open', () => {
  showMenu();

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});
