import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { GAME_DAY_START_MS } from '../calendar.js';
import { MATCH_MINUTES } from '../matches/report.js';

export const MAX_ADVANCED_SLOTS = 10;

/** The minutes that a player has played towards the coming training. */
function getPlayedMinutes({ assignment }) {
  const { official = 0, friendly = 0, national = 0 } = assignment?.minutes ?? {};
  return official + friendly + national;
}

/** The advanced slots that are empty although a useful formation trainee could take them. */
export function countFreeAdvancedSlots({ players, slots }) {
  const usedCount = players.filter(
    ({ isFormer, assignment }) => !isFormer && assignment?.trainingKind === 'advanced',
  ).length;
  const candidateCount = slots.filter(({ isAdvanced, reason }) => !isAdvanced && !reason).length;
  return Math.max(0, Math.min(MAX_ADVANCED_SLOTS - usedCount, candidateCount));
}

/** A match at 02:30 on Thursday precedes the training, because that game day has not begun. */
function findRemainingMatch(club, now) {
  const trainingDayStart = Date.parse(club.nextTrainingDate) + GAME_DAY_START_MS;
  const remainingMatches = club.matches.filter(
    ({ status, kickoffAt }) =>
      status === 'scheduled' && kickoffAt > now && kickoffAt < trainingDayStart,
  );
  return minBy(remainingMatches, 'kickoffAt') ?? null;
}

/**
 * Problems that do not count against the efficiency: free advanced slots, and advanced trainees who
 * have played less than a full match while `remainingMatch` can still fix that.
 *
 * @returns {{freeAdvancedCount: number, remainingMatch: object | null,
 *   shortOfMinutes: {player: object, playedMinutes: number, intensity: number}[]}}
 */
export function getTrainingWarnings({ players, slots, club, now }) {
  const remainingMatch = findRemainingMatch(club, now);
  const shortOfMinutes = slots
    .filter(({ isAdvanced, reason }) => remainingMatch && isAdvanced && !reason)
    .map(({ player, score }) => ({
      player,
      playedMinutes: getPlayedMinutes(player),
      intensity: score,
    }))
    .filter(({ playedMinutes }) => playedMinutes < MATCH_MINUTES);

  return {
    freeAdvancedCount: countFreeAdvancedSlots({ players, slots }),
    remainingMatch,
    shortOfMinutes: sortBy(shortOfMinutes, 'playedMinutes'),
  };
}
