import { render } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { MenuAction } from '@app/services/DialogPresenter';
import { SWATCHES } from '@app/theme/theme';
import { ThemeProvider } from '@app/theme/ThemeProvider';

import { dialogPresenter } from './dialogPresenter';

const mockShowActionSheet = jest.fn();

jest.mock('@expo/react-native-action-sheet', () => {
  const { Component } = jest.requireActual('react');
  return {
    ActionSheetProvider: class extends Component {
      showActionSheetWithOptions = mockShowActionSheet;
      render = () => this.props.children;
    },
  };
});

beforeEach(() => jest.clearAllMocks());

describe('requestConfirmation', () => {
  function showAlert() {
    const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
    const confirmation = dialogPresenter.requestConfirmation({
      title: 'Delete this item?',
      message: 'Its photo is deleted too.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const [, , [cancelButton, confirmButton] = [], options] =
      alertSpy.mock.calls[0];
    return { confirmation, cancelButton, confirmButton, options };
  }

  it('styles a destructive confirm button', () => {
    expect(showAlert().confirmButton).toMatchObject({
      text: 'Delete',
      style: 'destructive',
    });
  });

  it('resolves to true when confirmed', async () => {
    const { confirmation, confirmButton } = showAlert();

    confirmButton.onPress?.();

    expect(await confirmation).toBe(true);
  });

  it('resolves to false when cancelled', async () => {
    const { confirmation, cancelButton } = showAlert();

    cancelButton.onPress?.();

    expect(await confirmation).toBe(false);
  });

  it('resolves to false when dismissed', async () => {
    const { confirmation, options } = showAlert();

    options?.onDismiss?.();

    expect(await confirmation).toBe(false);
  });
});

describe('showMenu', () => {
  const editAction = { label: 'Edit', onSelect: jest.fn() };
  const deleteAction = {
    label: 'Delete',
    isDestructive: true,
    onSelect: jest.fn(),
  };

  function showMenu(actions: MenuAction[] = [editAction, deleteAction]) {
    render(
      <ThemeProvider theme="dark" accentHex={SWATCHES.pink.light}>
        <SafeAreaInsetsContext
          value={{ top: 0, right: 0, bottom: 24, left: 0 }}
        >
          <dialogPresenter.Host />
        </SafeAreaInsetsContext>
      </ThemeProvider>,
    );
    dialogPresenter.showMenu({ actions });
    const [sheet, selectIndex] = mockShowActionSheet.mock.calls[0];
    return { sheet, selectIndex };
  }

  it('appends Cancel to the actions', () => {
    expect(showMenu().sheet).toMatchObject({
      options: ['Edit', 'Delete', 'Cancel'],
      cancelButtonIndex: 2,
    });
  });

  it('marks a destructive action', () => {
    expect(showMenu().sheet.destructiveButtonIndex).toEqual([1]);
  });

  it('marks the selected action', () => {
    const { sheet } = showMenu([
      { label: 'Newest', isSelected: true, onSelect: jest.fn() },
    ]);

    expect(sheet.options[0]).toBe('Newest ✓');
  });

  it('follows the theme and the accent', () => {
    expect(showMenu().sheet).toMatchObject({
      userInterfaceStyle: 'dark',
      tintColor: SWATCHES.pink.dark,
      containerStyle: { backgroundColor: '#1C1C1E' },
    });
  });

  it('pads the sheet by the bottom inset', () => {
    expect(showMenu().sheet.containerStyle.paddingBottom).toBe(24);
  });

  it('runs the chosen action', () => {
    showMenu().selectIndex(1);

    expect(deleteAction.onSelect).toHaveBeenCalledTimes(1);
  });

  it('runs no action on Cancel', () => {
    showMenu([editAction]).selectIndex(1);

    expect(editAction.onSelect).not.toHaveBeenCalled();
  });
});
