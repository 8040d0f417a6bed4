import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { getPositionRating, POSITIONS } from '../positions.js';
import { getSkillCap, SKILLS } from '../skills.js';
import {
  assignPlayerToSlot,
  createLineUp,
  describeLineUp,
  getAbsenceReason,
  rankCandidates,
  SHAPES,
} from './index.js';
import { findOptimalAssignment } from './assignment.js';
import { getSlotCounts } from './shapes.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

function createPlayer(id, { level = 10, skills, ...fields } = {}) {
  return {
    id,
    form: 10,
    skills: {
      ...Object.fromEntries(SKILLS.map((skill) => [skill, level])),
      stamina: 8,
      keeper: 0,
      ...skills,
    },
    injuryDays: 0,
    cards: { yellow: 0, red: 0 },
    assignment: null,
    isFormer: false,
    ...fields,
  };
}

function createSquad(playerCount) {
  return Array.from({ length: playerCount }, (_, index) => createPlayer(index + 1));
}

function createTrainee(id, assignment) {
  return createPlayer(id, {
    level: 2,
    assignment: { position: 'ATT', trainingKind: 'advanced', intensity: 50, ...assignment },
  });
}

function getPlayerIds(slots, position) {
  return slots
    .filter((slot) => slot.playerId !== null && (!position || slot.position === position))
    .map((slot) => slot.playerId);
}

function findMaxTotalByBruteForce([rowScores, ...otherRows], capacities) {
  if (!rowScores) return 0;
  const totals = capacities.map((capacity, groupIndex) => {
    if (capacity === 0) return 0;
    return (
      rowScores[groupIndex] +
      findMaxTotalByBruteForce(otherRows, capacities.with(groupIndex, capacity - 1))
    );
  });
  return Math.max(findMaxTotalByBruteForce(otherRows, capacities), ...totals);
}

function createSquadArbitrary(maxLength) {
  const skills = fc.record(
    Object.fromEntries(SKILLS.map((skill) => [skill, fc.nat(getSkillCap(skill))])),
  );
  return fc
    .array(fc.record({ skills, form: fc.nat(18) }), { maxLength, size: 'max' })
    .map((profiles) => profiles.map((profile, index) => createPlayer(index + 1, profile)));
}

describe('findOptimalAssignment', () => {
  test('equals brute force when rows compete for few slots', () => {
    const createTuple = (arbitrary) => fc.array(arbitrary, { minLength: 4, maxLength: 4 });
    fc.assert(
      fc.property(
        fc.array(createTuple(fc.nat(100)), { maxLength: 8 }),
        createTuple(fc.nat(2)),
        (scores, capacities) => {
          const picks = findOptimalAssignment(scores, capacities);
          const total = sumBy(picks, ({ rowIndex, groupIndex }) => scores[rowIndex][groupIndex]);
          expect(total).toBe(findMaxTotalByBruteForce(scores, capacities));
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 200 },
    );
  });

  test('gives up the highest single score when that raises the total', () => {
    expect(
      findOptimalAssignment(
        [
          [10, 9],
          [8, 1],
        ],
        [1, 1],
      ),
    ).toEqual([
      { rowIndex: 0, groupIndex: 1 },
      { rowIndex: 1, groupIndex: 0 },
    ]);
  });
});

describe('createLineUp', () => {
  test('reaches the brute-force total rating on small squads', () => {
    fc.assert(
      fc.property(createSquadArbitrary(7), fc.constantFrom(...SHAPES), (players, shape) => {
        const { slots } = describeLineUp(createLineUp({ players, shape }), players);
        const scores = players.map((player) =>
          POSITIONS.map((position) => getPositionRating(player, position)),
        );
        expect(sumBy(slots, ({ rating }) => rating ?? 0)).toBeCloseTo(
          findMaxTotalByBruteForce(scores, getSlotCounts(shape)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('fills as many of the 11 slots as it can, each with a different player', () => {
    fc.assert(
      fc.property(createSquadArbitrary(20), fc.constantFrom(...SHAPES), (players, shape) => {
        const slots = createLineUp({ players, shape });
        const playerIds = getPlayerIds(slots);
        expect(slots).toHaveLength(11);
        expect(playerIds).toHaveLength(Math.min(11, players.length));
        expect(new Set(playerIds).size).toBe(playerIds.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('orders the slots from the keeper to the attackers', () => {
    const positions = createLineUp({ players: [], shape: '3-5-2' }).map(({ position }) => position);
    expect(positions.join(' ')).toBe('GK DEF DEF DEF MID MID MID MID MID ATT ATT');
  });

  test('puts the best player of a line in its middle', () => {
    const players = [...createSquad(10), createPlayer(99, { skills: { striker: 18 } })];
    expect(getPlayerIds(createLineUp({ players, shape: '4-3-3' }), 'ATT')[1]).toBe(99);
  });

  test.each([
    ['an injury of 8 days', { injuryDays: 8 }, false],
    ['a knock of 7 days', { injuryDays: 7 }, true],
    ['a red card', { cards: { yellow: 0, red: 1 } }, false],
    ['three yellow cards', { cards: { yellow: 3, red: 0 } }, false],
    ['two yellow cards', { cards: { yellow: 2, red: 0 } }, true],
    ['a new club', { isFormer: true }, false],
  ])('selection of the best player with %s', (_, fields, isExpected) => {
    const players = [...createSquad(11), createPlayer(99, { level: 18, ...fields })];
    expect(getPlayerIds(createLineUp({ players, shape: '4-4-2' })).includes(99)).toBe(isExpected);
  });
});

describe('createLineUp in training mode', () => {
  function getAttackerIds(trainees, mode = 'training') {
    return getPlayerIds(
      createLineUp({ players: [...createSquad(11), ...trainees], shape: '4-5-1', mode }),
      'ATT',
    );
  }

  test('fields a weak trainee who needs minutes in his training role', () => {
    expect(getAttackerIds([createTrainee(99)])).toEqual([99]);
  });

  test('differs from the strongest team, which leaves that trainee out', () => {
    expect(getAttackerIds([createTrainee(99)], 'strongest')).not.toContain(99);
  });

  test('prefers an advanced trainee to a stronger formation trainee', () => {
    const formationTrainee = { ...createTrainee(98, { trainingKind: 'formation' }), form: 18 };
    expect(getAttackerIds([formationTrainee, createTrainee(99)])).toEqual([99]);
  });

  test('gives no preference to a trainee who has played a full match', () => {
    expect(getAttackerIds([createTrainee(99, { intensity: 96 })])).not.toContain(99);
  });

  test('leaves out an injured trainee', () => {
    expect(getAttackerIds([{ ...createTrainee(99), injuryDays: 14 }])).not.toContain(99);
  });
});

describe('assignPlayerToSlot', () => {
  const slots = [1, 2, null].map((playerId) => ({ position: 'DEF', playerId }));

  test.each([
    ['replaces a player with a substitute', 0, 7, [7, 2, null]],
    ['swaps two players of the line-up', 0, 2, [2, 1, null]],
    ['moves a player into an empty slot', 2, 1, [null, 2, 1]],
    ['empties a slot', 0, null, [null, 2, null]],
  ])('%s', (_, slotIndex, playerId, expectedIds) => {
    expect(assignPlayerToSlot(slots, slotIndex, playerId).map((slot) => slot.playerId)).toEqual(
      expectedIds,
    );
  });
});

describe('describeLineUp', () => {
  test('empties the slots of a sold player and of an unknown one', () => {
    const slots = [1, 2, 3].map((playerId) => ({ position: 'DEF', playerId }));
    const players = [createPlayer(1), createPlayer(2, { isFormer: true })];
    expect(describeLineUp(slots, players)).toMatchObject({
      emptySlotCount: 2,
      departedPlayerCount: 2,
      averageRating: getPositionRating(players[0], 'DEF'),
    });
  });

  test('has no average rating without players', () => {
    expect(describeLineUp([{ position: 'GK', playerId: null }], []).averageRating).toBeNull();
  });
});

test('rankCandidates lists unavailable players after the available ones', () => {
  const players = [
    createPlayer(1, { level: 18, injuryDays: 20 }),
    createPlayer(2, { level: 5 }),
    createPlayer(3),
  ];
  expect(rankCandidates(players, 'MID').map(({ player }) => player.id)).toEqual([3, 2, 1]);
});

test('getAbsenceReason names the injury of a player who is also suspended', () => {
  expect(getAbsenceReason(createPlayer(1, { injuryDays: 9, cards: { yellow: 0, red: 1 } }))).toBe(
    'injured',
  );
});
