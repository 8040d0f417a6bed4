import { getEventPlayer, MATCH_MINUTES } from './report.js';

/**
 * The report's events with their `player` and `half` (1 or 2). Each `subIn` and the `subOut`
 * that it answers become one `substitution`, which also has `replacedPlayer`.
 */
export function buildTimeline(report) {
  const unmatchedExits = report.events.filter((event) => event.type === 'subOut');

  function takeReplacedPlayer({ side, minute }) {
    const index = unmatchedExits.findIndex((exit) => exit.side === side && exit.minute === minute);
    return index === -1 ? null : getEventPlayer(report, unmatchedExits.splice(index, 1)[0]);
  }

  return report.events
    .filter((event) => event.type !== 'subOut')
    .map((event) => {
      const half = event.minute <= MATCH_MINUTES / 2 ? 1 : 2;
      const entry = { ...event, half, player: getEventPlayer(report, event) };
      if (event.type !== 'subIn') return entry;
      return { ...entry, type: 'substitution', replacedPlayer: takeReplacedPlayer(event) };
    });
}
