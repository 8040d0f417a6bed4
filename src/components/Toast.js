import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import { Banner } from './Banner';

const VISIBLE_MS = 5000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 84;

const ToastContext = createContext(null);

/** Returns `showToast({ message, tone?, icon?, actionLabel?, onAction? })`. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleAction() {
    setToast(null);
    toast.onAction();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.toast,
            {
              bottom: insets.bottom + BOTTOM_OFFSET,
              pointerEvents: toast.onAction ? 'auto' : 'none',
            },
          ]}
        >
          <Banner {...toast} onAction={handleAction} testID="toast" />
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    maxWidth: sizes.contentWidth,
    marginHorizontal: 'auto',
    borderRadius: radii.control,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
});
