/** Hands notification taps to one listener, and keeps the latest tap until a listener subscribes. */
export function createTapQueue() {
  let listener = null;
  let pendingTarget = null;

  return {
    push(target) {
      if (!target) return;
      if (listener) {
        listener(target);
      } else {
        pendingTarget = target;
      }
    },

    subscribe(newListener) {
      listener = newListener;
      if (pendingTarget) listener(pendingTarget);
      pendingTarget = null;
      return () => {
        listener = null;
      };
    },
  };
}
