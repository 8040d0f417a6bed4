import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs `callback` now and whenever the app returns to the foreground. Pass a memoised function. */
export function useForegroundEffect(callback) {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback]);
}
