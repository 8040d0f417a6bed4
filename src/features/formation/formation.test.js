import { fireEvent, screen, within } from '@testing-library/react-native';
import range from 'lodash/range';
import { createLineUp } from '../../../functions/domain/formation/index.js';
import {
  buildPlayer,
  failWith,
  flushEffects,
  NOW,
  pressElement,
  renderApp,
} from '../../../test/app';

const SHEET_OPENING_MS = 500;
const WEAK_SKILLS = { pace: 2, defending: 2, technique: 2, playmaking: 2, passing: 2, striker: 2 };

const KEEPER = buildPlayer({ id: 1, name: 'Emre Kaya', position: 'GK', skills: { keeper: 15 } });
const STARTERS = [
  KEEPER,
  ...range(2, 12).map((id) => buildPlayer({ id, name: `Player Number${id}` })),
];
const TRAINEE = buildPlayer({
  id: 12,
  name: 'Iker Sanz',
  skills: WEAK_SKILLS,
  assignment: {
    position: 'ATT',
    trainingKind: 'advanced',
    intensity: 50,
    minutes: { official: 0, friendly: 0, national: 0 },
  },
});
const SUSPENDED_STAR = buildPlayer({
  id: 13,
  name: 'Luca Moretti',
  skills: { striker: 18 },
  cards: { yellow: 0, red: 1 },
});
const SQUAD = [...STARTERS, TRAINEE, SUSPENDED_STAR];
const CUP_FORMATION = {
  id: 'cup',
  name: 'Cup team',
  shape: '3-5-2',
  slots: createLineUp({ players: STARTERS, shape: '3-5-2' }),
  updatedAt: NOW,
};

function renderFormation(options) {
  return renderApp({ route: 'Formation', players: SQUAD, ...options });
}

const querySlots = (name) =>
  within(screen.getByTestId('line-up')).queryAllByRole('button', { name });
const getStoredFormations = (services) => [...services.documents.documentsByPath.values()];

async function pressButton(name) {
  await pressElement(screen.getByRole('button', { name }));
  await flushEffects(SHEET_OPENING_MS);
}

async function replaceKeeper(playerName) {
  await pressButton(/^Goalkeeper:/);
  await pressElement(within(screen.getByTestId('slot-picker')).getByText(playerName));
}

async function submitName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

async function renderSavedList(options) {
  const app = await renderFormation({ collections: { formations: [CUP_FORMATION] }, ...options });
  await pressButton('Saved formations');
  return app;
}

describe('the line-up', () => {
  test('has the lines of the chosen shape', async () => {
    await renderFormation();
    await pressElement(screen.getByRole('radio', { name: '5-3-2' }));
    expect(
      [/^Goalkeeper: Emre Kaya/, /^Defender:/, /^Midfielder:/, /^Attacker:/].map(
        (name) => querySlots(name).length,
      ),
    ).toEqual([1, 5, 3, 2]);
  });

  test('leaves out a probably suspended player and says so', async () => {
    await renderFormation();
    expect(querySlots(/Moretti/)).toHaveLength(0);
    expect(screen.getByTestId('unavailable-players')).toHaveTextContent(
      /Luca MorettiProbably suspended/,
    );
  });

  test('accepts a probably suspended player, with a warning', async () => {
    await renderFormation();
    await replaceKeeper(SUSPENDED_STAR.name);
    expect(querySlots(/^Goalkeeper: Luca Moretti/)).toHaveLength(1);
    expect(screen.getByText('1 player in this line-up may not be able to play.')).toBeOnTheScreen();
  });

  test('swaps two of its players', async () => {
    await renderFormation();
    await replaceKeeper(STARTERS[1].name);
    expect(querySlots(/^(Defender|Midfielder|Attacker): Emre Kaya/)).toHaveLength(1);
  });

  test('includes a trainee short of minutes only in the training mode', async () => {
    await renderFormation();
    expect(querySlots(/Sanz/)).toHaveLength(0);
    await pressElement(screen.getByRole('tab', { name: 'Best for training' }));
    expect(querySlots(/^Attacker: Iker Sanz/)).toHaveLength(1);
  });

  test('has empty slots for a short squad', async () => {
    await renderFormation({ players: STARTERS.slice(0, 8) });
    expect(querySlots(/: empty$/)).toHaveLength(3);
  });

  test('is replaced by an empty state without players', async () => {
    await renderFormation({ players: [] });
    expect(screen.getByText('No players to pick from')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('stores the name, the shape and the 11 slots', async () => {
    const { services } = await renderFormation();
    await pressButton('Save formation');
    await submitName(' Sunday ');
    expect(getStoredFormations(services)).toMatchObject([
      { name: 'Sunday', shape: '4-4-2', slots: createLineUp({ players: SQUAD, shape: '4-4-2' }) },
    ]);
  });

  test('submits the name with the return key', async () => {
    const { services } = await renderFormation();
    await pressButton('Save formation');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Sunday');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await flushEffects();
    expect(getStoredFormations(services)).toMatchObject([{ name: 'Sunday' }]);
  });

  test('refuses a name of 41 characters', async () => {
    const { services } = await renderFormation();
    await pressButton('Save formation');
    await submitName('a'.repeat(41));
    expect(screen.getByText('Shorten the name to 40 characters.')).toBeOnTheScreen();
    expect(getStoredFormations(services)).toEqual([]);
  });

  test('keeps the name when the write fails', async () => {
    const { services } = await renderFormation();
    services.documents.setDocument.mockImplementation(failWith('no_connection'));
    await pressButton('Save formation');
    await submitName('Sunday');
    expect(screen.getByText('No connection – try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sunday');
  });

  test('is disabled offline', async () => {
    await renderFormation({ isOffline: true });
    expect(screen.getByRole('button', { name: 'Save formation' })).toBeDisabled();
  });
});

describe('a saved formation', () => {
  test('reopens with an empty slot for a sold player', async () => {
    await renderSavedList({ players: [{ ...KEEPER, isFormer: true }, ...SQUAD.slice(1)] });
    await pressButton(/^Cup team/);
    expect(querySlots('Goalkeeper: empty')).toHaveLength(1);
    expect(screen.getByText(/^1 player has left the club/)).toBeOnTheScreen();
  });

  test('is updated in place after a swap', async () => {
    const { services } = await renderSavedList();
    await pressButton(/^Cup team/);
    await replaceKeeper(TRAINEE.name);
    await pressButton('Save changes');
    expect(getStoredFormations(services).map(({ slots }) => slots[0].playerId)).toEqual([
      TRAINEE.id,
    ]);
  });

  test('can be renamed', async () => {
    const { services } = await renderSavedList();
    await pressButton('Rename Cup team');
    await submitName('Final');
    expect(getStoredFormations(services)).toMatchObject([
      { name: 'Final', slots: CUP_FORMATION.slots },
    ]);
  });

  test('is deleted after a confirmation', async () => {
    const { services } = await renderSavedList();
    await pressButton('Delete Cup team');
    expect(getStoredFormations(services)).toHaveLength(1);
    await pressButton('Delete');
    expect(getStoredFormations(services)).toEqual([]);
  });
});
