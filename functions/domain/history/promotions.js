import groupBy from 'lodash/groupBy.js';

/** A junior leaves on the Saturday after his last training, which starts the next game week. */
function isDueForPromotion(junior, currentWeek) {
  return junior.history.at(-1).week + junior.weeksLeft <= currentWeek;
}

/**
 * Pairs juniors who left since the last sync with seniors who arrived since then. The game gives a
 * promoted junior a new id, so a pair needs the same name, a due promotion and no second candidate.
 *
 * @returns {{juniorId: number, playerId: number}[]}
 */
export function findPromotions({ departedJuniors, newPlayers, currentWeek }) {
  const dueJuniors = departedJuniors.filter((junior) => isDueForPromotion(junior, currentWeek));
  return Object.entries(groupBy(dueJuniors, 'name')).flatMap(([name, juniors]) => {
    const players = newPlayers.filter((player) => player.name === name);
    const isUnique = juniors.length === 1 && players.length === 1;
    return isUnique ? [{ juniorId: juniors[0].id, playerId: players[0].id }] : [];
  });
}
