import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { createTestBackend } from './support/index.js';
import { getHistory, SMALL_CLUB } from './support/syncedClub.js';

// Deployed databases hold documents like these. A new format needs a new fixture; this one stays.
const FIXTURE_URL = new URL('../fixtures/firestoreV1.json', import.meta.url);
const FIXTURE = { gameUserId: 11000002, playerId: 10000020001, juniorId: 10000020003 };

const backend = await createTestBackend();
after(backend.close);

const club = await backend.control.createClub(SMALL_CLUB);
const fixtureJson = readFileSync(FIXTURE_URL, 'utf8').replaceAll(
  FIXTURE.gameUserId,
  club.gameUserId,
);
await Promise.all(
  Object.entries(JSON.parse(fixtureJson)).map(([path, data]) =>
    backend.firestore.doc(path).set(data),
  ),
);
const user = await backend.logIn(club);
const response = await backend.syncFully(user);

test('a login finds an account of format version 1', () => {
  assert.equal(user.uid, 'fixture-user');
});

test('a sync returns a player history of format version 1', () => {
  const history = getHistory(response, FIXTURE.playerId);
  assert.equal(history.length, 4);
  assert.deepEqual(history.at(-1), {
    week: 1225,
    age: 18,
    skills: {
      stamina: 4,
      keeper: 6,
      pace: 8,
      defending: 2,
      technique: 2,
      playmaking: 3,
      passing: 6,
      striker: 4,
    },
    trainedSkill: 'technique',
    trainingKind: 'advanced',
    intensity: 96,
    injuryDays: 0,
    position: 'GK',
    form: 13,
    value: 578000,
    isBaseline: false,
  });
});

test('a sync returns a junior history of format version 1', () => {
  const { history } = response.juniors.find(({ id }) => id === FIXTURE.juniorId);
  assert.deepEqual(history.at(-1), { week: 1225, level: 9 });
});
