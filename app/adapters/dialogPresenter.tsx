import { createRef, type PropsWithChildren, type ReactElement } from 'react';
import { Alert } from 'react-native';

import type {
  ConfirmationOptions,
  DialogPresenter,
} from '@app/services/DialogPresenter';

import { type MenuHandle, MenuHost } from './MenuHost';

const menuRef = createRef<MenuHandle>();

function Host({ children }: PropsWithChildren): ReactElement {
  return <MenuHost ref={menuRef}>{children}</MenuHost>;
}

function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: ConfirmationOptions): Promise<boolean> {
  return new Promise(resolve => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export const dialogPresenter: DialogPresenter = {
  Host,
  requestConfirmation,
  showMenu: options => menuRef.current?.showMenu(options),
};
