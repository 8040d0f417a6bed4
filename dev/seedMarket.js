import { setTimeout as sleep } from 'node:timers/promises';
import { MARKET_KINDS } from '../functions/domain/market/criteria.js';
import { getCopyRef } from '../functions/src/market/copyStore.js';
import { recordSales } from '../functions/src/market/salesStore.js';
import { createMarketControl } from './fakeGameServer/market/controlClient.js';

const LEASE_POLL_MS = 200;

/** Stores the fake game's 13 weeks of sales, which a real backend collects as it runs. */
export async function seedMarket({ firestore, gameUrl }) {
  await recordSales(firestore, await createMarketControl(gameUrl).getPastSales());
}

async function expireCopy(copyRef) {
  // A running refresh may have read the market before the change, and would overwrite the expiry.
  while ((await copyRef.get()).get('leaseExpiresAt') > Date.now()) await sleep(LEASE_POLL_MS);
  await copyRef.set({ refreshedAt: 0 }, { merge: true });
}

/** Makes the next search read the fake game's market again, so that it shows changed listings. */
export async function expireMarketCopies(firestore) {
  await Promise.all(MARKET_KINDS.map((kind) => expireCopy(getCopyRef(firestore, kind))));
}
