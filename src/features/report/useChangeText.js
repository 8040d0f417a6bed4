import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';

/** Texts for a change `{skill?, delta, level}`. A change without `skill` is a junior's. */
export function useChangeText() {
  const { t } = useTranslation();
  const { formatSigned } = useFormat();

  /** "+1 passing" or "+1 level". */
  function formatChange({ skill, delta }) {
    const signedDelta = formatSigned(delta);
    return skill
      ? t('report.skillChange', { delta: signedDelta, skill: t(`skills.inline.${skill}`) })
      : t('report.levelChange', { delta: signedDelta, count: Math.abs(delta) });
  }

  /** "Passing 7 → 8" or "Level 7 → 8". */
  function formatStep({ skill, delta, level }) {
    const subject = skill ? t(`skills.names.${skill}`) : t('report.level');
    return t('report.step', { subject, from: level - delta, to: level });
  }

  return { formatChange, formatStep };
}
