import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useId } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors, sizes, spacing } from '../theme';

const GLOW_HEIGHT = 320;

function Glow() {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height={GLOW_HEIGHT} style={styles.glow}>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="0%" r="85%" fx="50%" fy="0%">
          <Stop offset={0} stopColor={colors.glow} />
          <Stop offset={1} stopColor={colors.background} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** The frame of every screen: the ground, the safe areas and room for the keyboard. */
export function Screen({ children, testID }) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };
  return (
    <View testID={testID} style={[styles.screen, safeArea]}>
      <Glow />
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function renderRefreshControl({ onRefresh, isRefreshing = false }) {
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}

/** The scrolling body of a screen. With `onRefresh` it can be pulled to refresh. */
export function Content({ onRefresh, isRefreshing, style, ...props }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={renderRefreshControl({ onRefresh, isRefreshing })}
      contentContainerStyle={[styles.content, style]}
      {...props}
    />
  );
}

/** A part of a screen that does not scroll, above its body. */
export function Toolbar({ children }) {
  return <View style={styles.toolbar}>{children}</View>;
}

/** A part of a screen that does not scroll, below its body. */
export function Footer({ children }) {
  return <View style={[styles.toolbar, styles.footer]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0 },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
});
