import { findPromotions } from '../../domain/history/promotions.js';
import { addPlayerRows, updateJunior, updatePlayer } from './records.js';

/** Splits the stored current members who are not in `roster.members` by whether they have left. */
function partitionAbsentMembers(storedRecords, { members, listedIds }) {
  const readableIds = new Set(members.map(({ id }) => id));
  const absentRecords = [...storedRecords.values()].filter(
    ({ id, isFormer }) => !isFormer && !readableIds.has(id),
  );
  const hasLeft = ({ id }) => listedIds !== null && !listedIds.includes(id);
  return {
    departed: absentRecords.filter(hasLeft),
    unreadable: absentRecords.filter((record) => !hasLeft(record)),
  };
}

/** Returns the `{players, juniors}` records that result from an observation of the club. */
export function applyObservation(stored, observation) {
  const { club, squad, academy, trainingRows } = observation;
  const absentPlayers = partitionAbsentMembers(stored.players, squad);
  const absentJuniors = partitionAbsentMembers(stored.juniors, academy);
  const promotions = findPromotions({
    departedJuniors: absentJuniors.departed,
    newPlayers: squad.members.filter(({ id }) => !stored.players.has(id)),
    currentWeek: club.today.week,
  });

  const players = [
    ...squad.members.map((profile) => {
      const player = updatePlayer(stored.players.get(profile.id), profile, observation);
      const promotion = promotions.find(({ playerId }) => playerId === profile.id);
      return promotion ? { ...player, juniorId: promotion.juniorId } : player;
    }),
    ...absentPlayers.unreadable.map((player) =>
      trainingRows[player.id] ? addPlayerRows(player, [trainingRows[player.id]]) : player,
    ),
    ...absentPlayers.departed.map((player) => ({ ...player, isFormer: true, assignment: null })),
  ];
  const juniors = [
    ...academy.members.map((profile) =>
      updateJunior(stored.juniors.get(profile.id), profile, observation),
    ),
    ...absentJuniors.unreadable,
    ...absentJuniors.departed.map((junior) => ({
      ...junior,
      isFormer: true,
      promotedPlayerId: promotions.find(({ juniorId }) => juniorId === junior.id)?.playerId ?? null,
    })),
  ];
  return { players, juniors };
}
