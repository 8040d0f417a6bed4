import { screen, within } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/calendar.js';
import { buildSyncResponse, flushEffects, NOW, pressElement, renderApp } from '../../../test/app';
import {
  createFixture,
  createMatch,
  createResults,
  SEASON,
} from '../../../test/fixtures/matches.js';

const RESULT = createMatch({ id: 7, goalsFor: 3, goalsAgainst: 1 });
const FIXTURE = createFixture({
  id: 8,
  kickoffAt: NOW + 52 * HOUR_MS + 17.5 * MINUTE_MS,
  opponentName: 'Northgate United',
});

const pressTab = (name) => pressElement(screen.getByRole('tab', { name }));

describe('Dashboard card', () => {
  const renderHome = (matches) => renderApp({ club: { matches } });
  const getCard = () => within(screen.getByTestId('next-match-card'));

  test('counts down to the next match', async () => {
    await renderHome([RESULT, FIXTURE]);
    expect(getCard().getByText('2d 04h 17m')).toBeOnTheScreen();
    await flushEffects(MINUTE_MS);
    expect(getCard().getByText('2d 04h 16m')).toBeOnTheScreen();
  });

  test('moves on to the following match at kick-off', async () => {
    await renderHome([createFixture({ id: 1, kickoffAt: NOW + 5000 }), FIXTURE]);
    expect(getCard().getByText('Harbour City')).toBeOnTheScreen();
    await flushEffects(5000);
    expect(getCard().getByText('Northgate United')).toBeOnTheScreen();
  });

  test('says when no match is scheduled', async () => {
    await renderHome([]);
    expect(getCard().getByText('No match scheduled')).toBeOnTheScreen();
  });
});

describe('Matches', () => {
  const renderMatches = (matches, options) =>
    renderApp({ route: 'Matches', club: { matches }, ...options });
  const getReminderTimes = ({ services }) =>
    services.notifications.store
      .getState()
      .scheduled.filter(({ kind }) => kind === 'matches')
      .map(({ fireAt }) => fireAt);
  const toggleReminder = () =>
    pressElement(screen.getByRole('switch', { name: 'Remind me 1 hour before' }));

  test('shows a result with its competition and score', async () => {
    await renderMatches([RESULT]);
    expect(screen.getByTestId('match-7')).toHaveTextContent(/League · Round 7 · Home3 – 1/);
  });

  test('has an empty state for results and for fixtures', async () => {
    await renderMatches([]);
    expect(screen.getByText('No results yet')).toBeOnTheScreen();
    await pressTab('Fixtures');
    expect(screen.getByText('No fixtures')).toBeOnTheScreen();
  });

  test('marks a fixture that has kicked off since the last sync', async () => {
    await renderMatches([createFixture({ id: 1, kickoffAt: NOW - HOUR_MS })]);
    await pressTab('Fixtures');
    expect(screen.getByTestId('match-1')).toHaveTextContent(/Awaiting result/);
  });

  test('labels a walkover and does not check it again after a restart', async () => {
    const checkWalkovers = jest.fn(() => ({ isWalkoverByMatchId: { 1: true } }));
    const app = await renderMatches(createResults(['5-0']), { functions: { checkWalkovers } });
    await (await app.restartApp()).navigate('Matches');
    expect(screen.getByTestId('match-1')).toHaveTextContent(/Walkover/);
    expect(checkWalkovers).toHaveBeenCalledTimes(1);
  });

  test('the reminder is scheduled an hour before kick-off until it is switched off', async () => {
    const app = await renderMatches([FIXTURE]);
    await toggleReminder();
    expect(getReminderTimes(app)).toEqual([FIXTURE.kickoffAt - HOUR_MS]);
    await toggleReminder();
    expect(getReminderTimes(app)).toEqual([]);
  });

  test('the reminder follows a rescheduled match', async () => {
    const app = await renderMatches([FIXTURE]);
    await toggleReminder();
    const kickoffAt = FIXTURE.kickoffAt + 3 * HOUR_MS;
    app.functions.sync = () =>
      buildSyncResponse({ club: { matches: [{ ...FIXTURE, kickoffAt }] } });
    await app.navigate('Home');
    await pressElement(screen.getByTestId('refresh'));
    expect(getReminderTimes(app)).toEqual([kickoffAt - HOUR_MS]);
  });
});

describe('Season Summary', () => {
  const renderSummary = (matches, options) =>
    renderApp({ route: 'SeasonSummary', club: { matches }, ...options });

  test('shows the league points', async () => {
    await renderSummary(createResults(['2-1', '1-1', '1-2']));
    expect(screen.getByTestId('league-points')).toHaveTextContent(/^4league pointsOf 9 possible/);
  });

  test('leaves a walkover out of the biggest win', async () => {
    const functions = { checkWalkovers: () => ({ isWalkoverByMatchId: { 2: true } }) };
    await renderSummary(createResults(['3-1', '5-0']), { functions });
    expect(screen.getByTestId('biggest-win')).toHaveTextContent(/3 – 1/);
  });

  test('filters by competition', async () => {
    await renderSummary([
      ...createResults(['2-1']),
      createMatch({ id: 2, competition: 'friendly', goalsFor: 1, goalsAgainst: 1 }),
    ]);
    await pressElement(screen.getByRole('radio', { name: 'Friendlies' }));
    expect(screen.getByLabelText('Results, oldest first: Drew')).toBeOnTheScreen();
  });

  test('is empty at the start of a season and offers the previous one', async () => {
    await renderSummary([{ ...RESULT, season: SEASON - 1 }]);
    expect(screen.getByText('No matches played yet')).toBeOnTheScreen();
    await pressTab('Season 79');
    expect(screen.getByTestId('biggest-win')).toHaveTextContent(/3 – 1/);
  });
});
