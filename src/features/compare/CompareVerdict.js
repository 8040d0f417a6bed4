import { useTranslation } from 'react-i18next';
import { findSkillLeader } from '../../../functions/domain/compare/comparison.js';
import { SKILLS } from '../../../functions/domain/skills.js';
import { Text } from '../../components';
import { getShortName, SERIES_TONES } from './series';

/** The answer of the comparison in one sentence, in the colour of the leader's series. */
export function CompareVerdict({ records }) {
  const { t } = useTranslation();
  const leader = findSkillLeader(records);
  return (
    <Text variant="heading" align="center" tone={leader ? SERIES_TONES[leader.index] : 'text'}>
      {leader
        ? t('compare.leader', {
            name: getShortName(records[leader.index]),
            best: leader.bestSkillCount,
            total: SKILLS.length,
          })
        : t('compare.noLeader')}
    </Text>
  );
}
