import { StyleSheet, View } from 'react-native';
import { ListRow, Pill, ProgressBar } from '../../components';
import { spacing } from '../../theme';

const NEAR_POP_WEEKS = 4;

/** The tone of a pop that is expected in `weeks`. */
export function getTimingTone(weeks) {
  return weeks <= NEAR_POP_WEEKS ? 'accent' : 'secondary';
}

/** A list row that ends with the pill `timing`, over a bar of `progress` unless that is null. */
export function PopRow({ timing, tone, progress, ...rowProps }) {
  const trailing = (
    <View style={styles.trailing}>
      <Pill label={timing} tone={tone} style={styles.pill} />
      {progress !== null && <ProgressBar progress={progress} tone={tone} style={styles.bar} />}
    </View>
  );
  return <ListRow trailing={trailing} {...rowProps} />;
}

const styles = StyleSheet.create({
  trailing: { minWidth: 88, maxWidth: '45%', gap: spacing.xs },
  pill: { justifyContent: 'center' },
  bar: { height: spacing.xs, marginHorizontal: spacing.sm },
});
