import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { CALCULATOR_LIMITS } from '../../../functions/domain/talent/index.js';
import { OptionSheet, Row, TextField } from '../../components';
import { useJuniors } from '../club/useClub';
import { LinkCard } from './LinkCard';

const MAX_TEXT_LENGTH = 6;

export function JuniorPicker({ selectedJunior, onSelect }) {
  const { t } = useTranslation();
  const juniors = useJuniors();
  const [isOpen, setIsOpen] = useState(false);
  if (juniors.length === 0) return null;

  const title = t('talent.calculator.pickJunior');
  const options = juniors.map(({ id, name, age, level, weeksLeft }) => ({
    value: id,
    label: name,
    description: t('talent.calculator.juniorSummary', { age, level, count: weeksLeft }),
  }));

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <LinkCard
        icon={GraduationCap}
        title={selectedJunior?.name ?? title}
        subtitle={selectedJunior && t('talent.calculator.pickAnother')}
        testID="pick-junior"
        onPress={openSheet}
      />
      <OptionSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={selectedJunior?.id}
        onChange={(juniorId) => onSelect(juniors.find(({ id }) => id === juniorId))}
      />
    </>
  );
}

/** The three fields in one row, so that the result stays visible above the keyboard. */
export function CalculatorFields({ texts, invalidFields, onChange }) {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState(null);

  // The "1" of an age of 17 is not an error while the user is still typing.
  const isUnfinished = (field, { min }) =>
    field === editedField && texts[field].length < String(min).length;

  function changeField(field, text) {
    setEditedField(field);
    onChange(field, text);
  }

  return (
    <Row align="flex-start">
      {Object.entries(CALCULATOR_LIMITS).map(([field, limits]) => (
        <TextField
          key={field}
          label={t(`talent.junior.${field}`)}
          value={texts[field]}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={MAX_TEXT_LENGTH}
          hint={t('talent.calculator.limits', limits)}
          error={
            invalidFields.includes(field) &&
            !isUnfinished(field, limits) &&
            t('talent.calculator.invalid', limits)
          }
          onChangeText={(text) => changeField(field, text)}
          onBlur={() => setEditedField(null)}
          style={styles.field}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
