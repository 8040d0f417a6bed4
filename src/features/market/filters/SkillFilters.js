import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getSkillCap, MAX_LEVEL, SKILLS } from '../../../../functions/domain/skills.js';
import { SliderField } from './FilterControls';

/** The lowest accepted level of each skill. A trainer's stamina is not capped like a player's. */
export function SkillFilters({ kind, values, onChange }) {
  const { t } = useTranslation();
  const setMinimum = useCallback(
    (skill, level) =>
      onChange(({ minSkills }) => ({ minSkills: { ...minSkills, [skill]: level } })),
    [onChange],
  );
  return (
    <View>
      {SKILLS.map((skill) => {
        const level = values.minSkills?.[skill] ?? 0;
        return (
          <SliderField
            key={skill}
            name={skill}
            label={t(`skills.names.${skill}`)}
            value={level}
            valueText={level > 0 ? `${level}+` : t('market.filters.any')}
            isSet={level > 0}
            min={0}
            max={kind === 'players' ? getSkillCap(skill) : MAX_LEVEL}
            onChange={setMinimum}
          />
        );
      })}
    </View>
  );
}
