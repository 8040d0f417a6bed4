import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filterListings } from '../../functions/domain/market/search.js';
import {
  parsePlayerListing,
  parseTransferEntries,
} from '../../functions/src/game/marketParsers.js';
import { readSample } from './support.js';

const entries = readSample('transfer-entries');
const [unbidListing, bidListing] = parseTransferEntries(entries, 1);

test('a market entry with a bid of 0 has no bid', () => {
  assert.deepEqual([unbidListing.askingPrice, unbidListing.currentBid], [1, null]);
});

test('a market entry keeps its asking price beside its bid', () => {
  assert.deepEqual([bidListing.askingPrice, bidListing.currentBid], [5, 1000]);
});

test("deadlines agree with the entries' seconds left", () => {
  const [firstCapturedAt, secondCapturedAt] = [unbidListing, bidListing].map(
    (listing, index) => listing.deadline - entries[index].deadline.secondsLeft * 1000,
  );
  assert.equal(firstCapturedAt, secondCapturedAt);
});

test('a malformed entry does not drop the others', () => {
  assert.equal(parseTransferEntries([{ player: null }, ...entries], 1).length, entries.length);
});

test('a list of malformed entries alone is an error and not an empty market', () => {
  assert.throws(() => parseTransferEntries([{ player: null }], 1), {
    code: 'game_response_invalid',
  });
});

test('a search finds the recorded forward by his skills', () => {
  const criteria = { position: 'ATT', minSkills: { striker: 11 } };
  assert.deepEqual(filterListings([unbidListing, bidListing], criteria, { now: 0 }), [bidListing]);
});

test("a listed player's transfer is converted by the rate and dated in Central European time", () => {
  const body = readSample('player-listed');
  assert.deepEqual(parsePlayerListing(body, 4).transfer, {
    askingPrice: 160,
    currentBid: 160,
    deadline: Date.parse('2023-03-22T01:35:25+01:00'),
    buyerId: body.transfer.buyerId,
  });
});

test('a player who is not listed has a null transfer', () => {
  assert.equal(parsePlayerListing(readSample('player-own')).transfer, null);
});
