import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { DAY_MS } from '../../domain/calendar.js';
import { SALES_WINDOW_MS } from '../../domain/market/valuation.js';
import { compressJson, decompressJson } from './compression.js';

// Sales are stored compressed, one document per UTC day, so that 13 weeks are 91 reads at most.
// A TTL policy on `expiresAt` deletes the days that no valuation uses any more.

function getSalesCollection(firestore) {
  return firestore.collection('marketSales');
}

function addSalesToDay(firestore, dayIndex, newSales) {
  const dayRef = getSalesCollection(firestore).doc(String(dayIndex));
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(dayRef);
    const storedSales = snapshot.exists ? await decompressJson(snapshot.get('bytes')) : [];
    // An auction lasts 2 days, so a player is sold at most once a day.
    const sales = uniqBy([...storedSales, ...newSales], 'playerId');
    transaction.set(dayRef, {
      bytes: await compressJson(sales),
      writtenAt: FieldValue.serverTimestamp(),
      expiresAt: Timestamp.fromMillis((dayIndex + 1) * DAY_MS + SALES_WINDOW_MS),
    });
  });
}

/** Stores `sales`. Recording a sale again changes nothing. */
export async function recordSales(firestore, sales) {
  const salesByDay = groupBy(sales, (sale) => Math.floor(sale.soldAt / DAY_MS));
  await Promise.all(
    Object.entries(salesByDay).map(([dayIndex, daySales]) =>
      addSalesToDay(firestore, Number(dayIndex), daySales),
    ),
  );
}

/** Returns `readSales()`, which keeps the recent sales in memory and reads only changed days. */
export function createSalesReader(dependencies) {
  const daysById = new Map();
  let lastWrittenAt = Timestamp.fromMillis(0);

  return async function readSales() {
    const { firestore, getNow } = dependencies;
    const query = getSalesCollection(firestore)
      .where('writtenAt', '>', lastWrittenAt)
      .orderBy('writtenAt');
    for (const document of (await query.get()).docs) {
      const { bytes, writtenAt, expiresAt } = document.data();
      daysById.set(document.id, {
        sales: await decompressJson(bytes),
        expiresAt: expiresAt.toMillis(),
      });
      lastWrittenAt = writtenAt;
    }
    for (const [id, { expiresAt }] of daysById) {
      if (expiresAt < getNow()) daysById.delete(id);
    }
    return [...daysById.values()].flatMap((day) => day.sales);
  };
}
