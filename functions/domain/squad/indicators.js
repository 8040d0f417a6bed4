import meanBy from 'lodash/meanBy.js';
import { isInjured } from '../injury.js';

/** The squad's average form, which is null without players, and its injuries that cost training. */
export function getSquadIndicators(players) {
  return {
    averageForm: players.length > 0 ? meanBy(players, 'form') : null,
    injuredCount: players.filter((player) => isInjured(player.injuryDays)).length,
  };
}
