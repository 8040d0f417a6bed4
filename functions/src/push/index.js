import { onSchedule } from 'firebase-functions/v2/scheduler';
import { onTaskDispatched } from 'firebase-functions/v2/tasks';
import { z } from 'zod';
import { TRAINING_READY_HOUR_UTC } from '../../domain/autoSync.js';
import { LANGUAGES } from '../../domain/limits.js';
import { defineCallable } from '../platform/index.js';
import { deletePushToken, savePushToken } from './tokens.js';
import { enqueueSyncPushes, sendSyncPushesToShard } from './weeklySync.js';

const MAX_TOKEN_LENGTH = 4096;

// An APNs token becomes part of a request path, so only the characters of real tokens are accepted.
const tokenSchema = z
  .string()
  .max(MAX_TOKEN_LENGTH)
  .regex(/^[\w:-]+$/);

const WEEKLY_SCHEDULE = {
  schedule: `0 ${TRAINING_READY_HOUR_UTC} * * THU`,
  timeZone: 'UTC',
  timeoutSeconds: 540,
  retryCount: 3,
  minBackoffSeconds: 60,
};

const QUEUE_OPTIONS = {
  // Every push leads to a sync, and all syncs reach the game from the backend's address.
  rateLimits: { maxDispatchesPerSecond: 1 },
  retryConfig: { maxAttempts: 3, minBackoffSeconds: 600 },
};

export function createPushFunctions(dependencies) {
  const { firestore, getNow } = dependencies;
  return {
    registerPushToken: defineCallable(dependencies, {
      schema: z.object({
        token: tokenSchema,
        platform: z.enum(['android', 'ios']),
        language: z.enum(LANGUAGES),
      }),
      async handler({ data, user }) {
        await savePushToken(firestore, { ...data, uid: user.id, registeredAt: getNow() });
        return {};
      },
    }),
    unregisterPushToken: defineCallable(dependencies, {
      schema: z.object({ token: tokenSchema }),
      async handler({ data, user }) {
        await deletePushToken(firestore, { token: data.token, uid: user.id });
        return {};
      },
    }),
    weeklySync: onSchedule(WEEKLY_SCHEDULE, ({ scheduleTime }) =>
      enqueueSyncPushes(dependencies, scheduleTime),
    ),
    sendSyncPushes: onTaskDispatched(QUEUE_OPTIONS, ({ data }) =>
      sendSyncPushesToShard(dependencies, data),
    ),
  };
}
