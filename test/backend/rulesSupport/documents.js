import { DAY_MS } from '../../../functions/domain/calendar.js';

const CREATED_AT = Date.UTC(2027, 0, 1);
const SLOT_COUNT = 11;

export const PLAYER_ID = 1234;

export function createUser(overrides) {
  return {
    gameUserId: 7,
    teamId: 70,
    language: null,
    shareCommunity: true,
    notifications: { training: true, alerts: true, matches: true, deadlines: true },
    isPremium: false,
    premiumExpiresAt: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createPremiumUser() {
  return createUser({ isPremium: true, premiumExpiresAt: Date.now() + DAY_MS });
}

/** A valid document of each collection that its owner writes. */
export const OWNER_DOCUMENTS = {
  tasks: {
    title: 'Set the line-up',
    urgent: false,
    dueAt: null,
    done: false,
    source: 'manual',
    createdAt: CREATED_AT,
  },
  formations: {
    name: 'League',
    shape: '4-4-2',
    slots: Array.from({ length: SLOT_COUNT }, (_, index) => ({ position: 'MID', playerId: index })),
    updatedAt: CREATED_AT,
  },
  savedFilters: {
    name: 'Young keepers',
    kind: 'players',
    criteria: {},
    usesPremium: false,
    createdAt: CREATED_AT,
  },
  playerSettings: { note: '', position: null, plannerBlocks: [], targetLevels: {} },
  follows: {
    playerId: PLAYER_ID,
    playerName: 'Tomasz Wilk',
    alertPriceUnder: null,
    alertDeadline: true,
    alertSold: true,
    createdAt: CREATED_AT,
  },
};

export const ALERT = { type: 'price', playerId: PLAYER_ID, firedAt: CREATED_AT, read: false };
