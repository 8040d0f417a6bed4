import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getInjuryWeeks } from '../../../functions/domain/injury.js';
import { MAX_LEVEL } from '../../../functions/domain/skills.js';
import { getSkillDeltas } from '../../../functions/domain/squad/skillHistory.js';
import { getJuniorChange, getSkillChanges } from '../../../functions/domain/training/index.js';
import { Badge, Pill, ProgressBar, Row, Text } from '../../components';
import { useClub } from '../club/useClub';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { ChangePill } from '../report/ChangePill';
import { useChangeText } from '../report/useChangeText';
import { PlayerCard } from './PlayerCard';

/** A later pop is left to the player's own screen. */
const MAX_BADGE_WEEKS = 4;

/** Names the skill by the abbreviation that the row's skill grid shows. */
function NextPopPill({ pop }) {
  const { t } = useTranslation();
  const skill = t(`skills.short.${pop.skill}`);
  const count = pop.weeksUntilPop;
  return (
    <Pill label={count === 0 ? t('squad.popDue', { skill }) : t('squad.popIn', { skill, count })} />
  );
}

function SeniorBadges({ player, nextPop, latest }) {
  const { t } = useTranslation();
  const { formatChange } = useChangeText();
  const injuryWeeks = getInjuryWeeks(player.injuryDays);
  const changes = latest?.changes ?? [];
  const isPopNear =
    changes.length === 0 && injuryWeeks === 0 && nextPop?.weeksUntilPop <= MAX_BADGE_WEEKS;
  return (
    <Row gap="xs" wrap style={styles.badges}>
      {changes.map(({ skill, delta }) => (
        <ChangePill
          key={skill}
          delta={delta}
          label={formatChange({ skill, delta })}
          weekCount={latest.weekCount}
        />
      ))}
      {injuryWeeks > 0 && (
        <Pill tone="warning" label={t('squad.injured', { count: injuryWeeks })} />
      )}
      {isPopNear && <NextPopPill pop={nextPop} />}
    </Row>
  );
}

function SeniorRow({ record: player, position, nextPop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useMoneyFormat();
  const { lastTrainingWeek } = useClub();
  const { age, form, isFormer } = player;
  const latest = isFormer ? null : getSkillChanges(player.history, lastTrainingWeek);
  return (
    <PlayerCard
      name={player.name}
      subtitle={
        isFormer
          ? t('squad.formerSummary', { age })
          : t('squad.seniorSummary', { age, form, value: formatMoney(player.value) })
      }
      position={position}
      trailing={!isFormer && <SeniorBadges player={player} nextPop={nextPop} latest={latest} />}
      skills={player.skills}
      deltas={isFormer ? undefined : getSkillDeltas(player.history, lastTrainingWeek)}
      onPress={() => navigation.navigate('PlayerDetail', { playerId: player.id })}
      testID="squad-senior-row"
    />
  );
}

function JuniorRow({ record: junior }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastTrainingWeek } = useClub();
  const { age, level, isFormer } = junior;
  const change = isFormer ? null : getJuniorChange(junior.history, lastTrainingWeek);
  return (
    <PlayerCard
      name={junior.name}
      subtitle={
        isFormer
          ? t('squad.formerJuniorSummary', { age })
          : t('squad.juniorSummary', { age, count: junior.weeksLeft })
      }
      leading={<Badge label={level} role="img" aria-label={t('squad.level', { level })} />}
      trailing={
        change?.delta ? <ChangePill delta={change.delta} weekCount={change.weekCount} /> : null
      }
      isTrailingCompact={change?.weekCount === 1}
      onPress={() => navigation.navigate('JuniorDetail', { juniorId: junior.id })}
    >
      <Row gap="md">
        <ProgressBar progress={level / MAX_LEVEL} style={styles.levelBar} />
        <Text variant="small" tone="secondary" align="right" style={styles.levelName}>
          {t(`skills.levels.${level}`)}
        </Text>
      </Row>
    </PlayerCard>
  );
}

/** One entry of `useSquadEntries`. */
export const SquadRow = memo(function SquadRow({ entry }) {
  return entry.type === 'junior' ? <JuniorRow {...entry} /> : <SeniorRow {...entry} />;
});

const styles = StyleSheet.create({
  badges: { flexShrink: 1 },
  levelBar: { flex: 2 },
  levelName: { flex: 1 },
});
