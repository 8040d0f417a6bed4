import { screen } from '@testing-library/react-native';
import { buildPlayer, failWith, pressElement, renderApp } from '../../../../test/app';

function renderPlanner(appOptions) {
  const players = [buildPlayer({ pops: { passing: [1, 5, 9] } })];
  return renderApp({ route: 'TrainingPlanner', params: { playerId: 1 }, players, ...appOptions });
}

const pressButton = (name) => pressElement(screen.getByRole('button', { name }));
const pressText = (text) => pressElement(screen.getByText(text));

const SAVED_PLAN = {
  id: '1',
  note: 'Keep him',
  position: null,
  plannerBlocks: [
    { skill: 'passing', trainingKind: 'advanced', untilLevel: 12 },
    { skill: 'pace', trainingKind: 'advanced', untilLevel: 14 },
  ],
  targetLevels: { pace: 13 },
};
const withSavedPlan = { collections: { playerSettings: [SAVED_PLAN] } };
const readSettings = (services) =>
  services.documents.documentsByPath.get('users/user-1/playerSettings/1');

async function addBlock() {
  await pressButton('Add a training block');
  await pressElement(screen.getByTestId('apply-block'));
}

test('gives the week and age of a target beside the current training', async () => {
  await renderPlanner(withSavedPlan);
  expect(screen.getByTestId('target-pace')).toHaveTextContent(
    /In \d+ weeks, at age \d+.*Current training: /,
  );
});

test('saves a new block', async () => {
  const { services } = await renderPlanner();
  await addBlock();
  await pressButton('Save plan');
  expect(readSettings(services).plannerBlocks).toEqual([
    { skill: 'passing', trainingKind: 'advanced', untilLevel: 13 },
  ]);
});

test('suggests no block for a skill at its cap', async () => {
  await renderPlanner({ players: [buildPlayer({ skills: { passing: 18 } })] });
  await addBlock();
  expect(screen.getByTestId('planner-block-0')).toHaveTextContent(/Pace until/);
});

test('moves a block earlier', async () => {
  await renderPlanner(withSavedPlan);
  await pressText('Pace until 14');
  await pressButton('Move earlier');
  expect(screen.getByTestId('planner-block-0')).toHaveTextContent(/Pace until 14/);
});

test('removes a block and keeps the note', async () => {
  const { services } = await renderPlanner(withSavedPlan);
  await pressText('Pace until 14');
  await pressButton('Remove block');
  await pressButton('Save plan');
  expect(readSettings(services)).toMatchObject({
    note: 'Keep him',
    plannerBlocks: [{ skill: 'passing' }],
  });
});

test('offers no seventh block', async () => {
  const plannerBlocks = Array(6).fill(SAVED_PLAN.plannerBlocks[0]);
  await renderPlanner({ collections: { playerSettings: [{ ...SAVED_PLAN, plannerBlocks }] } });
  expect(screen.queryByRole('button', { name: 'Add a training block' })).toBeNull();
});

test('shows a failed save and keeps the plan', async () => {
  const { services } = await renderPlanner();
  services.documents.setDocument.mockImplementation(failWith('no_connection'));
  await addBlock();
  await pressButton('Save plan');
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByText('Passing until 13')).toBeOnTheScreen();
});

test('calculates offline but cannot save', async () => {
  await renderPlanner({ isOffline: true });
  await addBlock();
  expect(screen.getByRole('button', { name: 'Save plan' })).toBeDisabled();
});

test('leaves with unsaved changes only after a confirmation', async () => {
  await renderPlanner();
  await addBlock();
  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.queryByTestId('planner-screen')).toBeNull();
});

test('plans a listed player', async () => {
  const { skills } = buildPlayer();
  const listedPlayer = { id: 77, name: 'Jon Berg', age: 18, form: 10, skills };
  await renderPlanner({ params: { playerId: 77, listedPlayer } });
  expect(screen.getByTestId('planner-outcome')).toHaveTextContent(
    /Jon Berg\+\d+levels in 26 weeks/,
  );
});

test('explains an unknown player', async () => {
  await renderPlanner({ params: { playerId: 404 } });
  expect(screen.getByText('Player not found')).toBeOnTheScreen();
});
