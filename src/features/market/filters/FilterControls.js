import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipGroup, Column, Row, Slider, Text } from '../../../components';

/** An optional choice among `options`. No choice is `null`, shown as "Any". */
export function ChoiceField({ label, options, value = null, onChange, noChoiceLabel }) {
  const { t } = useTranslation();
  const allOptions = [{ value: null, label: noChoiceLabel ?? t('market.filters.any') }, ...options];
  return (
    <Column gap="xxs">
      <Text variant="captionStrong" tone="secondary">
        {label}
      </Text>
      <ChipGroup label={label} options={allOptions} value={value} onChange={onChange} />
    </Column>
  );
}

/** A slider between its label and its value. It calls `onChange(name, value)`, which must keep its identity. */
export function SliderField({
  name,
  label,
  value,
  valueText = String(value),
  isSet = true,
  min,
  max,
  onChange,
}) {
  const handleChange = useCallback((nextValue) => onChange(name, nextValue), [name, onChange]);
  return (
    <Row>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      <Column flex>
        <Slider
          label={label}
          value={value}
          valueText={valueText}
          min={min}
          max={max}
          onChange={handleChange}
        />
      </Column>
      <Text
        variant="figureSmall"
        tone={isSet ? 'accent' : 'secondary'}
        align="right"
        style={styles.value}
      >
        {isSet ? valueText : '–'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: '32%' },
  value: { width: '11%' },
});
