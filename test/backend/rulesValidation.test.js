import { after, describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, doc, setDoc, updateDoc } from 'firebase/firestore';
import omit from 'lodash/omit.js';
import { LANGUAGES, LIMITS } from '../../functions/domain/limits.js';
import { POSITIONS } from '../../functions/domain/positions.js';
import { MAX_LEVEL, SKILLS } from '../../functions/domain/skills.js';
import {
  createPremiumUser,
  createUser,
  OWNER_DOCUMENTS,
  PLAYER_ID,
} from './rulesSupport/documents.js';
import { createRulesEnvironment } from './rulesSupport/environment.js';

const rules = await createRulesEnvironment();
const freeUser = await rules.signInUser(createUser());
const premiumUser = await rules.signInUser(createPremiumUser());
after(() => rules.close());

const { slots } = OWNER_DOCUMENTS.formations;
const BLOCK = { skill: 'passing', trainingKind: 'advanced', untilLevel: MAX_LEVEL };
const ALL_SKILL_LEVELS = Object.fromEntries(SKILLS.map((skill) => [skill, MAX_LEVEL]));
const ALL_CRITERIA = {
  minAge: 16,
  maxAge: 21,
  minPrice: 0,
  maxPrice: 1234.5,
  deadlineHours: 24,
  position: 'GK',
  minSkills: ALL_SKILL_LEVELS,
  maxTalent: 3.5,
  projection: { skill: 'keeper', level: 14, age: 22 },
};

// Two bytes in UTF-8, so the tests also show that a length is not counted in bytes.
const createText = (length) => 'ż'.repeat(length);
const createBlocks = (blockCount) => Array(blockCount).fill(BLOCK);

const VALID_CHANGES = {
  tasks: {
    'the longest title': { title: createText(LIMITS.taskTitleLength) },
    'a due time': { dueAt: Date.UTC(2027, 5, 1) },
    'the audit source': { source: 'audit' },
    'the match source': { source: 'match' },
  },
  formations: {
    'the longest name': { name: createText(LIMITS.formationNameLength) },
    'empty slots in every position': {
      slots: slots.map((_, index) => ({
        position: POSITIONS[index % POSITIONS.length],
        playerId: null,
      })),
    },
  },
  savedFilters: {
    'the longest name': { name: createText(LIMITS.filterNameLength) },
    'the trainers kind': { kind: 'trainers' },
    'every criterion': { criteria: ALL_CRITERIA, usesPremium: true },
  },
  playerSettings: {
    'every field at its limit': {
      note: createText(LIMITS.noteLength),
      position: 'GK',
      plannerBlocks: createBlocks(LIMITS.plannerBlockCount),
      targetLevels: ALL_SKILL_LEVELS,
    },
    'a block with no end': {
      plannerBlocks: [{ skill: 'pace', trainingKind: 'formation', untilLevel: null }],
    },
  },
  follows: { 'a price threshold': { alertPriceUnder: 500_000 } },
};

const INVALID_CHANGES = {
  tasks: {
    'an empty title': { title: '' },
    'a title over the limit': { title: createText(LIMITS.taskTitleLength + 1) },
    'an unknown source': { source: 'email' },
  },
  formations: {
    'an empty name': { name: '' },
    'a name over the limit': { name: createText(LIMITS.formationNameLength + 1) },
    'a malformed shape': { shape: '4-4-2 diamond' },
    '10 slots': { slots: slots.slice(1) },
    '12 slots': { slots: [...slots, slots[0]] },
    'an unknown slot position': { slots: slots.with(-1, { position: 'SUB', playerId: 1 }) },
    'a string playerId in a slot': { slots: slots.with(-1, { position: 'GK', playerId: '1' }) },
    'an unknown slot field': { slots: slots.with(-1, { ...slots[0], isCaptain: true }) },
  },
  savedFilters: {
    'an empty name': { name: '' },
    'a name over the limit': { name: createText(LIMITS.filterNameLength + 1) },
    'an unknown kind': { kind: 'juniors' },
    'an unknown criterion': { criteria: { name: 'Wilk' } },
    'an incomplete projection': { criteria: { projection: { skill: 'pace', level: 12 } } },
    ...Object.fromEntries(
      Object.keys(ALL_CRITERIA).map((key) => [`text as ${key}`, { criteria: { [key]: 'text' } }]),
    ),
  },
  playerSettings: {
    'a note over the limit': { note: createText(LIMITS.noteLength + 1) },
    'an unknown position': { position: 'SUB' },
    'too many blocks': { plannerBlocks: createBlocks(LIMITS.plannerBlockCount + 1) },
    'an unknown skill in the last block': {
      plannerBlocks: createBlocks(LIMITS.plannerBlockCount).with(-1, { ...BLOCK, skill: 'luck' }),
    },
    'an unknown training kind': { plannerBlocks: [{ ...BLOCK, trainingKind: 'rest' }] },
    'a block level over the cap': { plannerBlocks: [{ ...BLOCK, untilLevel: MAX_LEVEL + 1 }] },
    'an unknown block field': { plannerBlocks: [{ ...BLOCK, weekCount: 3 }] },
    'a target for an unknown skill': { targetLevels: { luck: 5 } },
    'a target over the cap': { targetLevels: { pace: MAX_LEVEL + 1 } },
  },
  follows: {
    'a playerId other than the document id': { playerId: PLAYER_ID + 1 },
    'an empty playerName': { playerName: '' },
    'a negative price threshold': { alertPriceUnder: -1 },
  },
};

for (const [name, data] of Object.entries(OWNER_DOCUMENTS)) {
  describe(name, () => {
    const reference = doc(premiumUser.firestore, premiumUser.path, name, `${PLAYER_ID}`);

    for (const [caseName, changes] of Object.entries(VALID_CHANGES[name])) {
      test(`accepts ${caseName}`, () => assertSucceeds(setDoc(reference, { ...data, ...changes })));
    }

    for (const [caseName, changes] of Object.entries(INVALID_CHANGES[name])) {
      test(`rejects ${caseName}`, () => assertFails(setDoc(reference, { ...data, ...changes })));
    }

    for (const field of ['isPremium', 'premiumExpiresAt', 'teamId', 'unknownField']) {
      test(`rejects the field ${field}`, () =>
        assertFails(setDoc(reference, { ...data, [field]: 1 })));
    }

    for (const field of Object.keys(data)) {
      test(`rejects a missing ${field}`, () => assertFails(setDoc(reference, omit(data, field))));

      test(`rejects a fractional number as ${field}`, () =>
        assertFails(setDoc(reference, { ...data, [field]: 1.5 })));
    }
  });
}

test('playerSettings rejects a document id that is not a player id', async () => {
  const reference = doc(freeUser.firestore, freeUser.path, 'playerSettings', 'wilk');
  await assertFails(setDoc(reference, OWNER_DOCUMENTS.playerSettings));
});

test('savedFilters accepts premium criteria from a free user', async () => {
  const reference = doc(freeUser.firestore, freeUser.path, 'savedFilters', 'talents');
  const filter = { ...OWNER_DOCUMENTS.savedFilters, criteria: ALL_CRITERIA, usesPremium: true };
  await assertSucceeds(setDoc(reference, filter));
});

describe('user settings', () => {
  const reference = doc(freeUser.firestore, freeUser.path);

  const VALID_UPDATES = [
    ...[...LANGUAGES, null].map((language) => ({ language })),
    { shareCommunity: false },
    { 'notifications.training': false },
  ];
  for (const update of VALID_UPDATES) {
    test(`accepts ${JSON.stringify(update)}`, () => assertSucceeds(updateDoc(reference, update)));
  }

  const INVALID_UPDATES = {
    isPremium: { isPremium: true },
    premiumExpiresAt: { premiumExpiresAt: Date.UTC(2100, 0, 1) },
    premiumPlanId: { premiumPlanId: 'yearly' },
    teamId: { teamId: 71 },
    gameUserId: { gameUserId: 8 },
    createdAt: { createdAt: 1 },
    'a role': { role: 'admin' },
    'a protected field beside a valid setting': { language: 'de', isPremium: true },
    'the removal of a protected field': { teamId: deleteField() },
    'the removal of a setting': { shareCommunity: deleteField() },
    'an unsupported language': { language: 'xx' },
    'a string as shareCommunity': { shareCommunity: 'yes' },
    'an unknown notification kind': { 'notifications.news': true },
    'a number as a notification setting': { 'notifications.alerts': 1 },
  };
  for (const [caseName, update] of Object.entries(INVALID_UPDATES)) {
    test(`rejects ${caseName}`, () => assertFails(updateDoc(reference, update)));
  }
});
