import { Router } from 'express';
import partition from 'lodash/partition.js';
import { TRAINING_DAY } from '../../../functions/domain/calendar.js';
import { getFilter, getPage } from '../paging.js';
import { toFormation, toInjury, toMoney, toPlayerInfo, toSkills } from '../shapes.js';
import { getIntensity } from '../simulation/growth.js';
import { createMissedReport } from '../simulation/reports.js';
import { BUYING_TEAM } from './squad.js';

const TYPE_NAMES = [
  'general',
  'stamina',
  'keeper',
  'playmaking',
  'passing',
  'technique',
  'defending',
  'striker',
  'pace',
];
const KINDS = {
  advanced: { code: 1, name: 'individual' },
  formation: { code: 2, name: 'formation' },
  none: { code: 3, name: 'missing' },
};

function toTrainingType(skill) {
  const name = skill ?? 'general';
  return { code: TYPE_NAMES.indexOf(name), name };
}

function toGames({ official, friendly, national }) {
  return { minutesOfficial: official, minutesFriendly: friendly, minutesNational: national };
}

function toSkillsChange({ skillChanges, formChange }) {
  const changes = Object.values(skillChanges);
  return {
    form: formChange,
    tacticalDiscipline: 0,
    teamwork: 0,
    experience: 0,
    ...skillChanges,
    down: changes.filter((change) => change < 0).length,
    up: changes.filter((change) => change > 0).length,
  };
}

function toReport(report, club, { areSkillsHidden = false } = {}) {
  return {
    week: report.week,
    day: club.calendar.getGameDay(report.week, TRAINING_DAY),
    skills: toSkills(report, { areSkillsHidden }),
    skillsChange: toSkillsChange(report),
    type: toTrainingType(report.trainedSkill),
    kind: KINDS[report.trainingKind],
    playerValue: toMoney(report.value, club.country),
    games: toGames(report.minutes),
    intensity: report.intensity,
    formation: toFormation(report.position),
    injury: toInjury(report.injuryDays),
    age: report.age,
  };
}

function toProfile(player, club, { isFormer = false } = {}) {
  const team = { id: isFormer ? BUYING_TEAM.id : club.teamId, name: null };
  return toPlayerInfo(player, { team, viewerCountry: club.country, areSkillsHidden: isFormer });
}

function findReport(player, week) {
  return player.reports.findLast((report) => report.week === week);
}

/** Follows today's squad and, like the game just after a season change, reports today's age. */
function getLatestEntries(club) {
  const week = club.lastTrainingWeek;
  return club.players.map((player) => {
    const report = findReport(player, week) ?? createMissedReport(player, week);
    return {
      id: player.id,
      player: toProfile(player, club),
      report: toReport({ ...report, age: player.age }, club),
    };
  });
}

function getEntriesOfWeek(club, week) {
  return [...club.players, ...club.formerPlayers].flatMap((player) => {
    const report = findReport(player, week);
    if (!report) return [];
    const isFormer = club.formerPlayers.includes(player);
    return {
      id: player.id,
      player: toProfile(player, club, { isFormer }),
      report: toReport(report, club, { areSkillsHidden: isFormer }),
    };
  });
}

function toSetupEntry(player, club) {
  const intensity = getIntensity(player);
  return {
    id: player.id,
    info: toProfile({ ...player, position: null }, club),
    formation: toFormation(player.position),
    games: toGames(player.minutes),
    intensity,
    effectiveness: intensity,
  };
}

function refuseWithoutPlus(response) {
  return response.status(403).json({ error: 'Forbidden' });
}

export function createTrainingRouter() {
  const router = Router();

  router.get('/training', (request, response) => {
    const { club } = request;
    const week = getFilter(request, 'week');
    if (week === undefined) return response.json({ players: getLatestEntries(club) });
    if (!club.hasPlus && Number(week) < club.lastTrainingWeek) return refuseWithoutPlus(response);
    return response.json({ players: getEntriesOfWeek(club, Number(week)) });
  });

  router.get('/training/players', ({ club }, response) => {
    const [advanced, general] = partition(club.players, 'isAdvanced').map((players) =>
      players.map((player) => toSetupEntry(player, club)),
    );
    response.json({ general, advanced, total: 0 });
  });

  router.get('/training/formations', ({ club }, response) => {
    const formations = Object.entries(club.trainingTypes).map(([position, skill]) => ({
      formation: toFormation(position),
      type: toTrainingType(skill),
    }));
    response.json({ formations });
  });

  router.get('/training/:playerId/report', (request, response, next) => {
    const { club } = request;
    if (!club.hasPlus) return refuseWithoutPlus(response);
    const player = club.players.find(({ id }) => id === Number(request.params.playerId));
    if (!player) return next();
    const reports = getPage(request, player.reports.toReversed());
    return response.json({ reports: reports.map((report) => toReport(report, club)) });
  });

  return router;
}
