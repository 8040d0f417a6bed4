import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import Lock from 'lucide-react-native/icons/lock';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CRITERIA_RANGES, PREMIUM_KEYS } from '../../../../functions/domain/market/criteria.js';
import { MAX_LEVEL, TALENT_SKILLS } from '../../../../functions/domain/skills.js';
import { Banner, EmptyState } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { CriteriaPills } from '../CriteriaPills';
import { ChoiceField, SliderField } from './FilterControls';

const TALENT_LIMITS = [3.5, 4, 4.5, 5];
const DEFAULT_PROJECTION = { level: 14, age: 23 };

/** The premium criteria: rough talent, and the level that a skill can reach by an age. */
export function PotentialFilters({ values: { maxTalent, projection }, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const setProjectionField = useCallback(
    (name, value) =>
      onChange((values) => ({ projection: { ...values.projection, [name]: value } })),
    [onChange],
  );
  return (
    <>
      <ChoiceField
        label={t('market.filters.talent')}
        options={TALENT_LIMITS.map((value) => ({ value, label: `≤ ${formatNumber(value, 1)}` }))}
        value={maxTalent}
        onChange={(value) => onChange({ maxTalent: value })}
      />
      <ChoiceField
        label={t('market.filters.projection')}
        options={TALENT_SKILLS.map((value) => ({ value, label: t(`skills.names.${value}`) }))}
        noChoiceLabel={t('market.filters.off')}
        value={projection?.skill}
        onChange={(skill) =>
          onChange({ projection: skill && { ...DEFAULT_PROJECTION, ...projection, skill } })
        }
      />
      {projection && (
        <View>
          <SliderField
            name="level"
            label={t('market.filters.projectionLevel')}
            value={projection.level}
            min={1}
            max={MAX_LEVEL}
            onChange={setProjectionField}
          />
          <SliderField
            name="age"
            label={t('market.filters.projectionAge')}
            value={projection.age}
            {...CRITERIA_RANGES.projectionAge}
            onChange={setProjectionField}
          />
        </View>
      )}
      <Banner message={t('market.filters.roughEstimate')} />
    </>
  );
}

/** Replaces the premium criteria for a free user, and shows those that are stored but ignored. */
export function LockedPotentialFilters({ criteria, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPremium() {
    onLeave();
    navigation.navigate('Premium', { feature: 'scoutFilters' });
  }

  return (
    <EmptyState
      testID="locked-scoutFilters"
      icon={Lock}
      tone="warning"
      title={t('premium.features.scoutFilters.title')}
      message={t('premium.features.scoutFilters.description')}
      actionLabel={t('premium.seePlans')}
      onAction={openPremium}
    >
      <CriteriaPills criteria={pick(criteria, PREMIUM_KEYS)} />
    </EmptyState>
  );
}
