import { screen, within } from '@testing-library/react-native';
import { HOUR_MS } from '../../../functions/domain/calendar.js';
import {
  buildJunior,
  buildPlayer,
  buildSyncResponse,
  stayPending,
  LAST_TRAINING_WEEK,
  NOW,
  pressElement,
  renderApp,
} from '../../../test/app';
import { createRow } from '../../../test/fixtures/training.js';
import { colors } from '../../theme';

const wilk = buildPlayer({ id: 1, skills: { passing: 8 }, pops: { passing: [0, 4] } });
const novak = buildPlayer({
  id: 2,
  name: 'Marek Novak',
  position: 'DEF',
  skills: { defending: 18 },
});
const moretti = buildPlayer({ id: 3, name: 'Luca Moretti', position: 'ATT', injuryDays: 16 });
const duarte = buildPlayer({ id: 4, name: 'Rafael Duarte', age: 17, trainingKind: 'formation' });
const players = [wilk, novak, moretti, duarte];

const getTrainingScreen = () => within(screen.getByTestId('training-screen'));
const getStoredTasks = (services) =>
  [...services.documents.documentsByPath]
    .filter(([path]) => path.includes('/tasks/'))
    .map(([, task]) => task);

describe('audit', () => {
  const renderAudit = (options) => renderApp({ route: 'Training', players, ...options });
  const getNovakItem = () => screen.getByRole('button', { name: /Marek Novak.*skill at maximum/ });

  test('leads with the share of useful slots', async () => {
    await renderAudit();
    expect(screen.getByLabelText('Team efficiency 50%')).toBeOnTheScreen();
    expect(screen.getByText('2 of 4 slots useful')).toBeOnTheScreen();
  });

  test('gives the reason for each wasted slot', async () => {
    await renderAudit();
    expect(screen.getByText('Defending: skill at maximum')).toBeOnTheScreen();
    expect(screen.getByText('Striker: injured for 2 weeks')).toBeOnTheScreen();
  });

  test('judges relevance by the position that the user chose', async () => {
    await renderAudit({ collections: { playerSettings: [{ id: '3', position: 'DEF' }] } });
    expect(screen.getByText('Striker: irrelevant to his position (DEF)')).toBeOnTheScreen();
  });

  test('says so when no slot is wasted', async () => {
    await renderAudit({ players: [wilk] });
    expect(screen.getByText('Every slot is useful')).toBeOnTheScreen();
  });

  test('adds one task for an item that is tapped twice', async () => {
    const { services } = await renderAudit();
    await pressElement(getNovakItem());
    await pressElement(getNovakItem());
    expect(getStoredTasks(services)).toMatchObject([
      { title: 'Move Marek Novak off defending training', source: 'audit', urgent: true },
    ]);
  });

  test('leaves an item unmarked when its task cannot be saved', async () => {
    const { services } = await renderAudit();
    services.documents.setDocument.mockRejectedValue(new Error('Write rejected by the test.'));
    await pressElement(getNovakItem());
    expect(screen.getByText('Something went wrong on our side. Try again.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /On the to-do list/ })).toBeNull();
  });

  test('offline, shows the findings without the action', async () => {
    await renderAudit({ isOffline: true });
    expect(screen.getByText('Defending: skill at maximum')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add to the to-do list/ })).toBeNull();
  });

  test('makes a shortage of minutes a task that is due at kick-off', async () => {
    const match = {
      id: 1,
      season: 80,
      status: 'scheduled',
      competition: 'league',
      kickoffAt: NOW + 30 * HOUR_MS,
      opponentName: 'Northgate',
    };
    const assignment = {
      ...wilk.assignment,
      intensity: 60,
      minutes: { official: 25, friendly: 0, national: 0 },
    };
    const { services } = await renderAudit({
      club: { matches: [match] },
      players: [{ ...wilk, assignment }],
    });
    await pressElement(screen.getByRole('button', { name: /Only 25 minutes/ }));
    expect(getStoredTasks(services)).toMatchObject([
      { title: 'Play Tomasz Wilk against Northgate', dueAt: match.kickoffAt },
    ]);
  });

  test('summarises the trend in words', async () => {
    await renderAudit();
    expect(screen.getByLabelText(/oldest first: 75%.*Next training: 50%/)).toBeOnTheScreen();
  });

  test('locks the suggestions for a free user', async () => {
    await renderAudit();
    expect(screen.getByTestId('locked-suggestions')).toBeOnTheScreen();
    expect(screen.queryByTestId('training-suggestions')).toBeNull();
  });

  test('makes a premium suggestion a task', async () => {
    const { services } = await renderAudit({ user: { isPremium: true } });
    await pressElement(
      screen.getByRole('button', {
        name: /Give Duarte a free advanced slot\. \+\d\.\d levels in 13 weeks/,
      }),
    );
    expect(getStoredTasks(services)).toMatchObject([{ title: 'Give Duarte a free advanced slot' }]);
  });

  test('explains a squad without training', async () => {
    await renderAudit({ players: [] });
    expect(screen.getByText('Nobody is in training')).toBeOnTheScreen();
  });
});

describe('weekly report', () => {
  const renderReport = (options) =>
    renderApp({ route: 'Training', params: { section: 'report' }, players, ...options });

  test('shows a pop signed and in green', async () => {
    await renderReport();
    expect(getTrainingScreen().getByText('+1 passing')).toHaveStyle({ color: colors.positive });
  });

  test('shows the drop of a junior signed and in red', async () => {
    await renderReport({ juniors: [buildJunior({ levels: [7, 6] })] });
    await pressElement(screen.getByRole('tab', { name: 'Juniors 1' }));
    expect(getTrainingScreen().getByText('−1 level')).toHaveStyle({ color: colors.negative });
  });

  test('says how many weeks a change covers', async () => {
    const history = [
      createRow(LAST_TRAINING_WEEK - 3),
      createRow(LAST_TRAINING_WEEK, { skills: { passing: 9 } }),
    ];
    await renderReport({ players: [buildPlayer({ history })] });
    expect(getTrainingScreen().getByText(/\+2 over 3 weeks/)).toBeOnTheScreen();
    expect(screen.getByTestId('report-totals')).toHaveTextContent(/Covers 3 weeks/);
  });

  test('offline, opens an earlier week', async () => {
    await renderReport({ isOffline: true });
    await pressElement(screen.getByTestId(`week-${LAST_TRAINING_WEEK - 4}`));
    expect(getTrainingScreen().getByText('Passing 6 → 7')).toBeOnTheScreen();
  });

  test('returns to the newest week when it is opened again', async () => {
    const { navigate } = await renderReport();
    await pressElement(screen.getByTestId(`week-${LAST_TRAINING_WEEK - 1}`));
    expect(screen.getByText('No senior changed this week')).toBeOnTheScreen();
    await navigate('Training', { section: 'report' });
    expect(screen.getByTestId(`week-${LAST_TRAINING_WEEK}`)).toBeChecked();
  });

  test('has an empty state for a club without juniors', async () => {
    await renderReport();
    await pressElement(screen.getByRole('tab', { name: 'Juniors 0' }));
    expect(screen.getByText('No juniors to compare')).toBeOnTheScreen();
  });

  test('shows "No changes yet" after one snapshot', async () => {
    await renderReport({ players: [buildPlayer({ weekCount: 1 })] });
    expect(getTrainingScreen().getByText('No changes yet')).toBeOnTheScreen();
  });
});

describe('latest training card', () => {
  test('counts the pops of seniors and juniors', async () => {
    await renderApp({ players, juniors: [buildJunior({ levels: [5, 6] })] });
    expect(screen.getByTestId('latest-training')).toHaveTextContent(/2new pops1 senior · 1 junior/);
  });

  test('previews two pops and counts the other pops and the drops', async () => {
    const juniors = [
      [5, 6],
      [5, 7],
      [7, 6],
    ].map((levels, index) => buildJunior({ id: 101 + index, levels }));
    await renderApp({ players, juniors });
    expect(screen.getByTestId('latest-training')).toHaveTextContent(
      /Wilk \+1 passingSanz \+2 levels1 more1 drop$/,
    );
  });

  test('opens the report', async () => {
    await renderApp({ players });
    await pressElement(screen.getByTestId('latest-training'));
    expect(screen.getByTestId('report-totals')).toBeOnTheScreen();
  });

  test('shows a skeleton while the first weeks are backfilled', async () => {
    const newPlayers = [buildPlayer({ weekCount: 1 })];
    const backfill = { completedCount: 1, totalCount: 4 };
    const sync = jest
      .fn(stayPending)
      .mockReturnValueOnce(buildSyncResponse({ players: newPlayers, backfill }));
    await renderApp({ players: newPlayers, functions: { sync } });
    await pressElement(screen.getByTestId('refresh'));
    expect(
      within(screen.getByTestId('latest-training')).getByLabelText('Loading'),
    ).toBeOnTheScreen();
  });

  test('shows "No changes yet" after one snapshot', async () => {
    await renderApp({ players: [buildPlayer({ weekCount: 1 })] });
    expect(screen.getByTestId('latest-training')).toHaveTextContent(/No changes yet/);
  });
});
