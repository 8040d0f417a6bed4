import { StyleSheet, View } from 'react-native';
import { ListRow, Pill, ProgressBar } from '../../components';
import { spacing } from '../../theme';
import { useForecastText } from './useForecastText';

const NEAR_POP_WEEKS = 4;

function getTone({ status, weeksUntilPop }) {
  if (status === 'due') return 'positive';
  if (status === 'atCap') return 'warning';
  return status === 'growing' && weeksUntilPop <= NEAR_POP_WEEKS ? 'accent' : 'secondary';
}

/** A list row that ends with when the skill of `skillForecast` pops, over a bar of its progress. */
export function PopRow({ skillForecast, ...rowProps }) {
  const { formatVerdict } = useForecastText();
  const tone = getTone(skillForecast);
  const trailing = (
    <View style={styles.trailing}>
      <Pill label={formatVerdict(skillForecast, 'pill')} tone={tone} style={styles.pill} />
      {skillForecast.progress !== null && (
        <ProgressBar progress={skillForecast.progress} tone={tone} style={styles.bar} />
      )}
    </View>
  );
  return <ListRow trailing={trailing} {...rowProps} />;
}

const styles = StyleSheet.create({
  trailing: { minWidth: 88, maxWidth: '45%', gap: spacing.xs },
  pill: { justifyContent: 'center' },
  bar: { height: spacing.xs, marginHorizontal: spacing.sm },
});
