import sum from 'lodash/sum';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  markBestValues,
  MAX_COMPARED_COUNT,
} from '../../../functions/domain/compare/comparison.js';
import { SKILLS } from '../../../functions/domain/skills.js';
import { Card, DividedList, Row, Text } from '../../components';
import { getTint, radii, spacing } from '../../theme';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { getShortName, SERIES_TONES } from './series';

const NO_BREAK_SPACE = '\u00A0';

function TableRow({
  label,
  records,
  getValue,
  formatValue = String,
  isRanked = true,
  isLowerBetter,
  variant = 'figureSmall',
}) {
  const { t } = useTranslation();
  const values = records.map(getValue);
  const bestFlags = isRanked ? markBestValues(values, { isLowerBetter }) : [];
  return (
    <Row gap="xxs" style={styles.row}>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      {records.map((record, index) => {
        const isBest = bestFlags[index];
        const tone = isBest ? SERIES_TONES[index] : 'secondary';
        const cell = { name: getShortName(record), value: formatValue(values[index]) };
        return (
          <View
            key={record.id}
            accessible
            role="img"
            aria-label={isBest ? t('compare.bestValue', cell) : t('compare.cellValue', cell)}
            style={[styles.cell, isBest && { backgroundColor: getTint(tone) }]}
          >
            <Text variant={variant} tone={tone} align="center">
              {cell.value}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

/** Skills side by side, with the best of each row on a tinted ground. */
export function CompareTable({ kind, records, isProjected }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  const moneyRow = {
    records,
    // A narrow column breaks after the number instead of inside the unit.
    formatValue: (amount) => formatMoney(amount).replace(NO_BREAK_SPACE, ' '),
    variant: records.length < MAX_COMPARED_COUNT ? 'smallStrong' : 'small',
  };
  return (
    <Card style={styles.card} testID="compare-table">
      <DividedList>
        <Row gap="xxs" style={styles.row}>
          <View style={styles.label} />
          {records.map((record, index) => (
            <Text
              key={record.id}
              variant="small"
              tone={SERIES_TONES[index]}
              align="center"
              numberOfLines={1}
              style={styles.columnName}
            >
              {getShortName(record)}
            </Text>
          ))}
        </Row>
        {SKILLS.map((skill) => (
          <TableRow
            key={skill}
            label={t(`skills.names.${skill}`)}
            records={records}
            getValue={({ skills }) => skills[skill]}
          />
        ))}
        <TableRow
          label={t('compare.skillTotal')}
          records={records}
          getValue={({ skills }) => sum(Object.values(skills))}
        />
        <TableRow
          label={t('compare.age')}
          records={records}
          getValue={({ age }) => age}
          isLowerBetter
        />
        {kind === 'trainers' && (
          <TableRow
            label={t('compare.salary')}
            getValue={({ salary }) => salary}
            isLowerBetter
            {...moneyRow}
          />
        )}
        {kind === 'players' && !isProjected && (
          <TableRow
            label={t('compare.value')}
            getValue={({ value }) => value}
            isRanked={false}
            {...moneyRow}
          />
        )}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  row: { minHeight: 40 },
  label: { width: '32%' },
  columnName: { flex: 1 },
  cell: {
    flex: 1,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
  },
});
