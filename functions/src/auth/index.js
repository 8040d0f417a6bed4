import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { fetchCurrent } from '../game/index.js';
import { defineCallable } from '../platform/index.js';
import { linkAccount } from './linkAccount.js';
import { getCallerAddress, runThrottledLogin } from './loginThrottle.js';

const credentialsSchema = z.object({
  username: z.string().trim().min(1).max(LIMITS.usernameLength),
  password: z.string().min(1).max(LIMITS.passwordLength),
});

async function logInToGame(dependencies, { data: credentials, rawRequest }) {
  const { gameClient, auth } = dependencies;
  const attempt = { username: credentials.username, callerAddress: getCallerAddress(rawRequest) };
  const gameSession = await runThrottledLogin(dependencies, attempt, () =>
    gameClient.logIn(credentials),
  );
  const uid = await linkAccount(dependencies, await fetchCurrent(gameClient.connect(gameSession)));
  return { uid, customToken: await auth.createCustomToken(uid), gameSession };
}

export function createAuthFunctions(dependencies) {
  return {
    gameLogin: defineCallable(dependencies, {
      isPublic: true,
      schema: credentialsSchema,
      handler: (request) => logInToGame(dependencies, request),
    }),
  };
}
