import { useTranslation } from 'react-i18next';
import { PREMIUM_KEYS } from '../../../functions/domain/market/criteria.js';
import { SKILLS } from '../../../functions/domain/skills.js';
import { useFormat } from '../../hooks/useFormat';
import { useIsPremium } from '../club/useClub';
import { useMoneyFormat } from '../club/useMoneyFormat';

function getBoundsVariant(min, max) {
  if (min === undefined) return max === undefined ? null : 'max';
  return max === undefined ? 'min' : 'both';
}

/** Returns `getCriteriaLabels(criteria)`: one `{key, label, isIgnored}` for each criterion. */
export function useCriteriaLabels() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { formatMoney } = useMoneyFormat();
  const isPremium = useIsPremium();

  return function getCriteriaLabels(criteria) {
    const {
      position,
      minAge,
      maxAge,
      minPrice,
      maxPrice,
      deadlineHours,
      minSkills = {},
      maxTalent,
      projection,
    } = criteria;
    const ageVariant = getBoundsVariant(minAge, maxAge);
    const priceVariant = getBoundsVariant(minPrice, maxPrice);
    const skillLabels = SKILLS.filter((skill) => minSkills[skill]).map((skill) => [
      skill,
      t('market.criteria.skill', { skill: t(`skills.names.${skill}`), level: minSkills[skill] }),
    ]);
    const labels = {
      position: position && t(`skills.positions.${position}`),
      age: ageVariant && t(`market.criteria.age.${ageVariant}`, { min: minAge, max: maxAge }),
      ...Object.fromEntries(skillLabels),
      price:
        priceVariant &&
        t(`market.criteria.price.${priceVariant}`, {
          min: formatMoney(minPrice ?? 0),
          max: formatMoney(maxPrice ?? 0),
        }),
      deadline: deadlineHours && t('market.criteria.deadline', { hours: deadlineHours }),
      maxTalent: maxTalent && t('market.criteria.talent', { talent: formatNumber(maxTalent, 1) }),
      projection:
        projection &&
        t('market.criteria.projection', {
          ...projection,
          skill: t(`skills.names.${projection.skill}`),
        }),
    };
    return Object.entries(labels)
      .filter(([, label]) => label)
      .map(([key, label]) => ({ key, label, isIgnored: !isPremium && PREMIUM_KEYS.includes(key) }));
  };
}
