import meanBy from 'lodash/meanBy.js';
import round from 'lodash/round.js';
import { MATCH_MINUTES } from '../../../functions/domain/matches/report.js';
import { formatGameTime } from '../gameCalendar.js';
import { toFormation } from '../shapes.js';
import { simulateScore } from './score.js';
import { simulateMatch } from './simulateMatch.js';

const LEAGUES = {
  league: { id: 7001, name: 'Division II.04', type: { code: 0, name: 'league' } },
  cup: { id: 7002, name: 'National Cup', type: { code: 1, name: 'cup' } },
  friendly: { id: 7003, name: 'Friendly', type: { code: 3, name: 'friendly' } },
  junior: { id: 7004, name: 'Junior League', type: { code: 7, name: 'junior' } },
};
const LINE_DEPTHS = { GK: 0, DEF: 24, MID: 48, ATT: 78 };
const SUPPORTER_COUNT = 24_500;

function toKickoff(kickoffAt) {
  return {
    value: formatGameTime(kickoffAt, 'HH:mm'),
    dateTime: formatGameTime(kickoffAt, 'yyyy-MM-dd HH:mm:ss'),
  };
}

/** A fixture list entry. The real list may lack `timestamp`, so this one leaves it out. */
export function toMatchEntry(fixture) {
  const { id, home, away, isPlayed, gameDay } = fixture;
  const score = isPlayed ? simulateScore(fixture) : null;
  return {
    id,
    home: { id: home.teamId, name: home.name },
    away: { id: away.teamId, name: away.name },
    score: { home: score?.home.goals ?? null, away: score?.away.goals ?? null },
    league: LEAGUES[fixture.type],
    round: fixture.round,
    supporters: isPlayed ? SUPPORTER_COUNT : 0,
    arena: { name: `${home.name} Arena` },
    time: { wasPlayed: isPlayed, gameDay, time: toKickoff(fixture.kickoffAt) },
  };
}

function countEvents(events, type) {
  return events.filter((event) => event.type === type).length;
}

function toReportPlayer(player, sideEvents) {
  const { id, firstName, surname, position, lineIndex, lineSize } = player;
  const { number, minuteIn, minuteOut, rating, goals, assists, shots } = player;
  const events = sideEvents.filter((event) => event.player.id === id);
  const width = round(((lineIndex + 1) / (lineSize + 1)) * 100, 1);
  return {
    playerId: id,
    name: firstName,
    surname,
    number,
    formation: toFormation(position),
    minuteIn,
    minuteOut,
    rating,
    goals,
    assists,
    shots,
    yellowCards: countEvents(events, 'yellow'),
    redCards: countEvents(events, 'red'),
    injured: events.some((event) => event.type.startsWith('injury')),
    averagePosition: rating > 0 ? { depth: LINE_DEPTHS[position], width } : null,
  };
}

function toReportSide(fixture, match, side) {
  const { possession, shots, goals, fouls, offsides, shape, players } = match[side];
  const events = match.events.filter((event) => event.side === side);
  const ratedPlayers = players.filter((player) => player.rating > 0);
  return {
    teamId: fixture[side].teamId,
    name: fixture[side].name,
    score: goals,
    halfTimeScore: events.filter(({ score, minute }) => score && minute <= MATCH_MINUTES / 2)
      .length,
    tactic: shape,
    averageRating: round(meanBy(ratedPlayers, 'rating') || 0, 1),
    stats: {
      possession,
      shots,
      fouls,
      offsides,
      yellowCards: countEvents(events, 'yellow'),
      redCards: countEvents(events, 'red'),
    },
    players: players.map((player) => toReportPlayer(player, events)),
  };
}

/** A match report. The real response before full time is unknown; `state` here is an assumption. */
export function toMatchReport(fixture) {
  if (!fixture.isPlayed) return { id: fixture.id, state: 'scheduled' };
  const match = simulateMatch(fixture);
  const league = LEAGUES[fixture.type];
  return {
    id: fixture.id,
    state: 'played',
    competition: {
      leagueId: league.id,
      name: league.name,
      type: league.type.name,
      round: fixture.round,
      season: fixture.gameDay.season,
    },
    date: { ...toKickoff(fixture.kickoffAt), timestamp: Math.floor(fixture.kickoffAt / 1000) },
    supporters: SUPPORTER_COUNT,
    home: toReportSide(fixture, match, 'home'),
    away: toReportSide(fixture, match, 'away'),
    events: match.events.map(({ minute, type, side, player, score }) => ({
      minute,
      type,
      team: side,
      playerId: player.id,
      number: player.number,
      score,
    })),
    analysis: null,
  };
}
