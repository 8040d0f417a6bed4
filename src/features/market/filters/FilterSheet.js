import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseFormValues, toFormValues } from '../../../../functions/domain/market/criteriaForm.js';
import { SKILLS } from '../../../../functions/domain/skills.js';
import { Button, Column, Row, SegmentedControl, Sheet } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { sizes } from '../../../theme';
import { useClub, useIsPremium } from '../../club/useClub';
import { useScout } from '../scoutStore';
import { useResultCount } from '../useMarketSearch';
import { BasicFilters } from './BasicFilters';
import { LockedPotentialFilters, PotentialFilters } from './PotentialFilters';
import { SkillFilters } from './SkillFilters';

const SECTIONS = { players: ['basics', 'skills', 'potential'], trainers: ['basics', 'skills'] };

/** `changes` is an object, or a function of the current values that returns one. */
function mergeChanges(values, changes) {
  return { ...values, ...(typeof changes === 'function' ? changes(values) : changes) };
}

function ApplyButton({ kind, criteria, hasErrors, onPress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { count, isCounting } = useResultCount(kind, criteria);
  const label =
    hasErrors || count === undefined
      ? t('market.filters.apply')
      : t(`market.filters.show.${kind}`, { count, total: formatNumber(count) });
  return (
    <Button
      testID="apply-filters"
      label={label}
      aria-busy={isCounting}
      onPress={onPress}
      style={styles.apply}
    />
  );
}

/** Edits the scout's criteria. Closing the sheet applies the valid ones, so that no input is lost. */
export function FilterSheet({ onClose }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { rate } = useClub().currency;
  const { kind, criteria: appliedCriteria, applyFilter } = useScout();
  const [section, setSection] = useState('basics');
  const [values, changeValues] = useReducer(mergeChanges, toFormValues(appliedCriteria, rate));
  const { criteria, errors } = parseFormValues(values, { kind, rate });
  const hasErrors = !isEmpty(errors);
  const sectionProps = { kind, values, onChange: changeValues };

  function applyAndClose() {
    applyFilter({ kind, criteria });
    onClose();
  }

  function resetValues() {
    changeValues({ ...mapValues(values, () => undefined), ...toFormValues({}, rate) });
  }

  return (
    <Sheet isOpen onClose={applyAndClose} title={t('market.filters.title')} testID="filter-sheet">
      <SegmentedControl
        options={SECTIONS[kind].map((value) => ({
          value,
          label: t(`market.filters.sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      <Column gap="md" style={styles.section}>
        {section === 'basics' && <BasicFilters {...sectionProps} errors={errors} />}
        {section === 'skills' && <SkillFilters {...sectionProps} />}
        {section === 'potential' &&
          (isPremium ? (
            <PotentialFilters {...sectionProps} />
          ) : (
            <LockedPotentialFilters criteria={criteria} onLeave={applyAndClose} />
          ))}
      </Column>
      <Row>
        <Button variant="ghost" label={t('market.filters.reset')} onPress={resetValues} />
        <ApplyButton
          kind={kind}
          criteria={criteria}
          hasErrors={hasErrors}
          onPress={hasErrors ? () => setSection('basics') : applyAndClose}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // As tall as the eight skill sliders, so that the tabs stay in place between sections.
  section: { minHeight: SKILLS.length * sizes.touchTarget },
  apply: { flex: 1 },
});
