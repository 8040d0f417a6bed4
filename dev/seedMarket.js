import { MARKET_KINDS } from '../functions/domain/market/criteria.js';
import { getCopyRef } from '../functions/src/market/copyStore.js';
import { recordSales } from '../functions/src/market/salesStore.js';
import { createMarketControl } from './fakeGameServer/market/controlClient.js';

/** Stores the fake game's 13 weeks of sales, which a real backend collects as it runs. */
export async function seedMarket({ firestore, gameUrl }) {
  await recordSales(firestore, await createMarketControl(gameUrl).getPastSales());
}

/** Makes the next search read the fake game's market again, so that it shows changed listings. */
export async function expireMarketCopies(firestore) {
  await Promise.all(
    MARKET_KINDS.map((kind) =>
      getCopyRef(firestore, kind).set({ refreshedAt: 0 }, { merge: true }),
    ),
  );
}
