export const MAX_CONSECUTIVE_OUTAGE_COUNT = 10;

/**
 * Stops one run's requests while the game refuses them. The breaker opens for good once
 * MAX_CONSECUTIVE_OUTAGE_COUNT actions in a row have failed with `game_unavailable`.
 */
export function createCircuitBreaker() {
  let consecutiveOutageCount = 0;
  let isOpen = false;

  return {
    isOpen: () => isOpen,
    /** Settles like `action()`, or resolves to null without calling it if the breaker is open. */
    async runUnlessOpen(action) {
      if (isOpen) return null;
      try {
        const result = await action();
        consecutiveOutageCount = 0;
        return result;
      } catch (error) {
        consecutiveOutageCount = error.code === 'game_unavailable' ? consecutiveOutageCount + 1 : 0;
        isOpen ||= consecutiveOutageCount >= MAX_CONSECUTIVE_OUTAGE_COUNT;
        throw error;
      }
    },
  };
}
