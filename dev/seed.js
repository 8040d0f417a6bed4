import { seedCommunity } from './seedCommunity.js';
import { getEmulatorFirestore, grantPremium } from './stack/backendClient.js';

/** Fills the running emulators: community data, and the entitlement of each premium login of `accounts`. */
export async function seedBackend(accounts) {
  await seedCommunity(getEmulatorFirestore());
  for (const account of accounts.filter(({ isPremium }) => isPremium)) {
    await grantPremium(account);
  }
}
