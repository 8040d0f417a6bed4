// Gives the production entry point its settings and answers the Firebase SDK's HTTP requests. Import it first.
import { buildSyncResponse, buildUser } from '../app/clubFixture';

const TOKEN_LIFETIME_SECONDS = 3600;
const { id: uid } = buildUser();

Object.assign(process.env, {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
});

function encodeTokenPart(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export const ID_TOKEN = [
  { alg: 'none' },
  { sub: uid, iat: 1, exp: 1 + TOKEN_LIFETIME_SECONDS },
  'signature',
]
  .map(encodeTokenPart)
  .join('.');

/** Response bodies by the last segment of the URL's path. Any other request stays pending. */
export const responses = {
  'accounts:signInWithCustomToken': {
    idToken: ID_TOKEN,
    refreshToken: 'refresh-token',
    expiresIn: TOKEN_LIFETIME_SECONDS,
  },
  'accounts:lookup': { users: [{ localId: uid }] },
  gameLogin: { result: { uid, customToken: 'custom-token', gameSession: 'game-session' } },
  sync: { result: buildSyncResponse() },
  contributePop: { result: {} },
  registerPushToken: { result: {} },
};

/** The last `{url, headers, body}` sent to each endpoint. */
export const requests = {};

globalThis.fetch = (url, { headers, body }) => {
  const endpoint = new URL(url).pathname.split('/').at(-1);
  requests[endpoint] = { url, headers, body: JSON.parse(body) };
  const response = responses[endpoint];
  return response
    ? Promise.resolve({ ok: true, status: 200, json: async () => response })
    : new Promise(() => {});
};
