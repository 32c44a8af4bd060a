import type { DialogPresenter } from '@app/services/DialogPresenter';
import type { SystemUi } from '@app/services/systemServices';

import { updateDeviceState } from '../deviceState';

export function createSystemUi(dialogPresenter: DialogPresenter): SystemUi {
  return {
    setTheme(theme) {
      document.documentElement.style.colorScheme =
        theme === 'system' ? 'light dark' : theme;
    },
    hideLaunchScreen() {
      document.getElementById('launch-screen')?.remove();
    },
    async openAppSettings() {
      const isAllowed = await dialogPresenter.requestConfirmation({
        title: 'Phone settings',
        message:
          'Allow Tuckaway to use the camera, your photos and notifications?',
        confirmLabel: 'Allow',
      });
      if (isAllowed) {
        updateDeviceState({ isPermissionDenied: false });
      }
    },
  };
}
