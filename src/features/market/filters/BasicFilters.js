import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CRITERIA_KEYS, CRITERIA_RANGES } from '../../../../functions/domain/market/criteria.js';
import { POSITIONS } from '../../../../functions/domain/positions.js';
import { Row, TextField } from '../../../components';
import { useClub } from '../../club/useClub';
import { useMoneyFormat } from '../../club/useMoneyFormat';
import { ChoiceField } from './FilterControls';

const DEADLINE_HOURS = [1, 6, 12, 24];

/** Age, price, position and deadline. `errors` holds an error code for each invalid key. */
export function BasicFilters({ kind, values, errors, onChange }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  const { symbol } = useClub().currency;
  const priceRange = {
    min: formatMoney(CRITERIA_RANGES.price.min),
    max: formatMoney(CRITERIA_RANGES.price.max),
  };

  function renderBound(key, range) {
    return (
      <TextField
        label={t(`market.filters.bounds.${key}`, { symbol })}
        placeholder={t('market.filters.any')}
        testID={`filter-${key}`}
        inputMode="numeric"
        returnKeyType="done"
        value={values[key]}
        error={errors[key] && t(`market.filters.errors.${errors[key]}`, range)}
        onChangeText={(text) => onChange({ [key]: text })}
        style={styles.bound}
      />
    );
  }

  return (
    <>
      <Row gap="md" align="flex-start">
        {renderBound('minAge', CRITERIA_RANGES.age)}
        {renderBound('maxAge', CRITERIA_RANGES.age)}
      </Row>
      <Row gap="md" align="flex-start">
        {renderBound('minPrice', priceRange)}
        {renderBound('maxPrice', priceRange)}
      </Row>
      {CRITERIA_KEYS[kind].includes('position') && (
        <ChoiceField
          label={t('market.filters.position')}
          options={POSITIONS.map((value) => ({
            value,
            label: t(`skills.positionsShort.${value}`),
          }))}
          value={values.position}
          onChange={(position) => onChange({ position })}
        />
      )}
      <ChoiceField
        label={t('market.filters.deadline')}
        options={DEADLINE_HOURS.map((hours) => ({
          value: hours,
          label: t('market.filters.hours', { hours }),
        }))}
        value={values.deadlineHours}
        onChange={(deadlineHours) => onChange({ deadlineHours })}
      />
    </>
  );
}

const styles = StyleSheet.create({ bound: { flex: 1 } });
