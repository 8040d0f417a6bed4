import { WEEKS_PER_SEASON } from '../../functions/domain/calendar.js';
import { AGEING_AGE, PROJECTION_WEEKS } from '../../functions/domain/forecast/index.js';
import { MAX_LEVEL, TALENT_SKILLS } from '../../functions/domain/skills.js';

/** Four weeks after the game introduced advanced and formation training. */
const FIRST_ORIGIN_WEEK = 997;

export const HORIZONS = [WEEKS_PER_SEASON, 2 * WEEKS_PER_SEASON];

function isAssignmentKept(row, laterRows, endWeek) {
  return laterRows.every(
    (later) =>
      later.week > endWeek ||
      (later.trainingKind === row.trainingKind && later.trainedSkill === row.trainedSkill),
  );
}

/** The weeks until `skill` next rose, capped at 52; null if the history ends before either. */
function getPopOutcome(row, laterRows, skill) {
  const popIndex = laterRows.findIndex((later) => later.skills[skill] > row.skills[skill]);
  const endRow = popIndex >= 0 ? laterRows[popIndex] : laterRows.at(-1);
  if (!endRow || (popIndex < 0 && endRow.week - row.week < PROJECTION_WEEKS)) return null;

  return {
    weeks: Math.min(PROJECTION_WEEKS, endRow.week - row.week),
    isAssignmentUnchanged: isAssignmentKept(row, laterRows, endRow.week),
  };
}

function isTrainable(row, skill) {
  return row.skills[skill] < MAX_LEVEL && (skill !== 'keeper' || row.position === 'GK');
}

function getSkillOutcomes(row, laterRows) {
  const horizonRows = HORIZONS.map((weeks) =>
    laterRows.find((later) => later.week === row.week + weeks),
  );
  const keptAssignments = HORIZONS.map((weeks) =>
    isAssignmentKept(row, laterRows, row.week + weeks),
  );
  return TALENT_SKILLS.filter((skill) => isTrainable(row, skill)).map((skill) => {
    const isSelected = row.trainingKind === 'advanced' && row.trainedSkill === skill;
    return {
      skill,
      isSelected,
      keptAssignments,
      pop: isSelected ? getPopOutcome(row, laterRows, skill) : null,
      levels: horizonRows.map((horizonRow) => horizonRow?.skills[skill] ?? null),
    };
  });
}

/** Every player-week to predict from: the `history` known then, and the `outcomes` that followed. */
export function listOrigins(players) {
  return players.flatMap(({ playerId, weeks }) =>
    weeks.flatMap((row, index) => {
      if (row.week < FIRST_ORIGIN_WEEK || row.age >= AGEING_AGE || !row.trainingKind) return [];
      return {
        playerId,
        week: row.week,
        history: weeks.slice(0, index + 1),
        outcomes: getSkillOutcomes(row, weeks.slice(index + 1)),
      };
    }),
  );
}
