import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { getSeason, getSeasonWeek } from '../../../functions/domain/calendar.js';
import { Text, Touchable } from '../../components';
import { colors, radii, sizes, spacing } from '../../theme';

export function formatWeek(t, week) {
  return t('report.week', { season: getSeason(week), week: getSeasonWeek(week) });
}

function WeekChip({ week, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatWeek(t, week)}
      testID={`week-${week}`}
      onPress={onPress}
      style={styles.chip}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        <Text variant="figureSmall" tone={isSelected ? 'onAccent' : 'text'}>
          {getSeasonWeek(week)}
        </Text>
      </View>
      <Text variant="small" tone={isSelected ? 'accent' : 'secondary'}>
        {t('report.seasonShort', { season: getSeason(week) })}
      </Text>
    </Touchable>
  );
}

/** A scrolling row of round chips, one for each of `weeks`. It runs to the edges of the screen. */
export function WeekPicker({ weeks, value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('report.weekPicker')} style={styles.picker}>
      <FlatList
        horizontal
        data={weeks}
        extraData={value}
        keyExtractor={String}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
        renderItem={({ item: week }) => (
          <WeekChip week={week} isSelected={week === value} onPress={() => onChange(week)} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: { alignItems: 'center', gap: spacing.xs },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  selectedCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
});
