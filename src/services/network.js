import NetInfo from '@react-native-community/netinfo';

/** An unknown state counts as online, so that a request decides. */
function isConnected(state) {
  return state.isConnected !== false;
}

export function createNetwork() {
  // The reachability check would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getIsOnline: async () => isConnected(await NetInfo.fetch()),
    /** Calls `listener(isOnline)` now and on every change. Returns the unsubscribe function. */
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
  };
}
