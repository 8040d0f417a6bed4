import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { GAME_URL, getFunctionUrl } from '../../dev/addresses.js';
import { createGameControl } from '../../dev/fakeGameServer/controlClient.js';
import { signInToBackend } from '../../dev/stack/backendClient.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { SMALL_CLUB } from './support/syncedClub.js';

const control = createGameControl(GAME_URL);

async function postWithoutToken(functionName, data) {
  const response = await fetch(getFunctionUrl(functionName), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
  });
  return { status: response.status, code: (await response.json()).error.details.code };
}

for (const entryPoint of ['functions/index.js', 'dev/functions/index.js']) {
  test(`${entryPoint} exports every function`, async () => {
    // An entry point initializes the default Firebase app, so each loads in a process of its own.
    const url = new URL(`../../${entryPoint}`, import.meta.url);
    const script = `import('${url}').then((module) => console.log(Object.keys(module).join()))`;
    const { stdout } = await promisify(execFile)(process.execPath, ['--eval', script]);
    assert.deepEqual(stdout.trim().split(','), Object.keys(createFunctions({})).sort());
  });
}

test('over HTTP, the token of a login authorizes a sync', async () => {
  const club = await control.createClub(SMALL_CLUB);
  const { gameSession, callFunction } = await signInToBackend(club);
  const { players } = await callFunction('sync', { gameSession, cursor: null });
  assert.deepEqual(
    players.map(({ id }) => id),
    club.players.map(({ id }) => id),
  );
});

test('over HTTP, a call without a token gives status 401', async () => {
  assert.deepEqual(await postWithoutToken('sync', {}), { status: 401, code: 'unauthenticated' });
});

test('over HTTP, a wrong password gives status 401', async () => {
  const { username } = await control.createClub(SMALL_CLUB);
  assert.deepEqual(await postWithoutToken('gameLogin', { username, password: 'wrong' }), {
    status: 401,
    code: 'wrong_credentials',
  });
});
