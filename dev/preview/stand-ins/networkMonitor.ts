import type { NetworkMonitor } from '@app/services/systemServices';

import {
  getDeviceState,
  subscribeToDeviceState,
  updateDeviceState,
} from '../deviceState';

window.addEventListener('online', () =>
  updateDeviceState({ isOffline: false }),
);
window.addEventListener('offline', () =>
  updateDeviceState({ isOffline: true }),
);

export const networkMonitor: NetworkMonitor = {
  onConnectivityChange(listener) {
    const notifyListener = (): void => listener(!getDeviceState().isOffline);
    notifyListener();
    return subscribeToDeviceState(notifyListener);
  },
};
