import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../backup-services';

// The reachability probe would poll a third-party server. configure() drops existing listeners, so it runs once.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A change of type counts, because leaving a captive Wi-Fi for mobile data passes through no offline state. */
function isNewConnection(previousState: NetInfoState, state: NetInfoState): boolean {
  return state.isConnected === true && (!previousState.isConnected || previousState.type !== state.type);
}

export const networkMonitor: NetworkMonitor = {
  isOffline: async () => (await NetInfo.refresh()).isConnected === false,
  subscribeToReconnect: (listener) => {
    let previousState: NetInfoState | null = null;
    return NetInfo.addEventListener((state) => {
      if (previousState && isNewConnection(previousState, state)) listener();
      previousState = state;
    });
  },
};
