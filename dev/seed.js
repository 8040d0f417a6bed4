import { GAME_URL } from './addresses.js';
import { seedCommunity } from './seedCommunity.js';
import { seedMarket } from './seedMarket.js';
import { getEmulatorFirestore, grantPremium } from './stack/backendClient.js';

/** Fills the running emulators: community data, past sales, and the entitlement of each premium login of `accounts`. */
export async function seedBackend(accounts) {
  const firestore = getEmulatorFirestore();
  await seedCommunity(firestore);
  await seedMarket({ firestore, gameUrl: GAME_URL });
  for (const account of accounts.filter(({ isPremium }) => isPremium)) {
    await grantPremium(account);
  }
}
