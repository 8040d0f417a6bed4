import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { KEY_SKILLS } from '../../../functions/domain/positions.js';
import { getSkillDeltas } from '../../../functions/domain/squad/skillHistory.js';
import { Card, ListRow } from '../../components';
import { spacing } from '../../theme';
import { useClub } from '../club/useClub';
import { PlayerNoteCard } from '../playerSettings/PlayerNoteCard';
import { PlayerPositionCard } from '../playerSettings/PlayerPositionCard';
import { ValuationCard } from '../valuation/ValuationCard';
import { PlayerFacts } from './PlayerFacts';
import { SkillsCard } from './SkillsCard';

export function SkillsSection({ player, position }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastTrainingWeek } = useClub();
  const { juniorId } = player;
  return (
    <>
      <PlayerFacts player={player} />
      <SkillsCard
        skills={player.skills}
        keySkills={KEY_SKILLS[position]}
        deltas={getSkillDeltas(player.history, lastTrainingWeek)}
      />
      {!player.isFormer && <ValuationCard player={player} />}
      {!player.isFormer && <PlayerPositionCard player={player} />}
      <PlayerNoteCard player={player} />
      {juniorId !== null && (
        <Card style={{ paddingVertical: spacing.sm }}>
          <ListRow
            icon={GraduationCap}
            title={t('player.juniorHistory')}
            onPress={() => navigation.navigate('JuniorDetail', { juniorId })}
          />
        </Card>
      )}
    </>
  );
}
