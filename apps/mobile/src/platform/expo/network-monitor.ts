import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../backup-services';

// The reachability probe would poll a third-party server. configure() drops existing listeners, so it runs once.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  isOffline: async () => (await NetInfo.refresh()).isConnected === false,
  subscribeToReconnect: (listener) => {
    let wasOffline = false;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (wasOffline && isConnected) listener();
      wasOffline = isConnected === false;
    });
  },
};
