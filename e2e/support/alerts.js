import { GAME_URL } from '../../dev/addresses.js';
import { createMarketControl } from '../../dev/fakeGameServer/market/controlClient.js';
import { expireMarketCopies } from '../../dev/seedMarket.js';
import { getEmulatorFirestore } from '../../dev/stack/backendClient.js';
import { createFollow } from '../../functions/domain/alerts/follows.js';

export const market = createMarketControl(GAME_URL);

/** Lists a new player with the fields of `listing` and makes `club` follow him with `settings`. */
export async function seedFollow(club, listing, settings) {
  const firestore = getEmulatorFirestore();
  const player = await market.addListing(listing);
  await firestore
    .doc(`users/${club.uid}/follows/${player.playerId}`)
    .set({ ...createFollow(player, Date.now()), ...settings });
  await expireMarketCopies(firestore);
  return player;
}

export function openAlerts(page) {
  return page.getByTestId('alerts-button').click();
}
