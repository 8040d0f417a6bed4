import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';

/** A horizontal group. `gap` is a key of `spacing`. */
export function Row({ gap = 'sm', align = 'center', justify, wrap, flex, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    columnGap: spacing[gap],
    rowGap: spacing[gap],
  };
  return <View style={[layout, flex && styles.flex, style]} {...props} />;
}

/** A vertical group. `gap` is a key of `spacing`. */
export function Column({ gap = 'sm', align, justify, flex, style, ...props }) {
  const layout = { alignItems: align, justifyContent: justify, gap: spacing[gap] };
  return <View style={[layout, flex && styles.flex, style]} {...props} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** Its children, with a divider between each two. */
export function DividedList({ children }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flex: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
});
