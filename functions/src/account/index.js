import { onSchedule } from 'firebase-functions/v2/scheduler';
import { defineCallable } from '../platform/index.js';
import { deleteUserAccount, purgeClosedAccounts } from './deletion.js';

export function createAccountFunctions(dependencies) {
  return {
    deleteAccount: defineCallable(dependencies, {
      allowsMissingUser: true,
      handler: (request) => deleteUserAccount(dependencies, request),
    }),
    accountPurge: onSchedule('every 6 hours', () => purgeClosedAccounts(dependencies)),
  };
}
