/** Wraps the `network` service, so that `setOffline(true)` simulates a lost connection. */
export function createSwitchableNetwork(network) {
  const listeners = new Set();
  let isOffline = false;
  const getIsOnline = async () => !isOffline && network.getIsOnline();

  return {
    getIsOnline,
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = network.subscribe((isOnline) => listener(isOnline && !isOffline));
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    async setOffline(value) {
      isOffline = value;
      const isOnline = await getIsOnline();
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
