import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@app/services/systemServices';

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google URL on iOS to test reachability.
  configure({ reachabilityShouldRun: () => false });
  return {
    onConnectivityChange: listener =>
      addEventListener(({ isConnected }) => listener(isConnected === true)),
  };
}
