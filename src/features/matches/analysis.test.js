import { act, screen } from '@testing-library/react-native';
import keyBy from 'lodash/keyBy';
import { DAY_MS } from '../../../functions/domain/calendar.js';
import { buildDebrief } from '../../../functions/domain/matches/debrief.js';
import { analyzeOpponent } from '../../../functions/domain/matches/opponentAnalysis.js';
import {
  failWith,
  flushEffects,
  NOW,
  pressElement,
  renderApp,
  stayPending,
} from '../../../test/app';
import {
  createFixture,
  createMatch,
  createReport,
  OPPONENT_ID,
  TEAM_ID,
} from '../../../test/fixtures/matches.js';

const RESULT = createMatch({ id: 7, goalsFor: 3, goalsAgainst: 1 });
const FIXTURE = createFixture({ id: 8, kickoffAt: NOW + DAY_MS, opponentName: 'Northgate United' });
const REPORT = createReport({
  id: RESULT.id,
  home: { goals: 3, shots: 9, possession: 46, ratings: { DEF: 58 } },
  away: { goals: 1, shots: 12, possession: 54, ratings: { ATT: 44 } },
  events: [
    { minute: 12, type: 'goal', side: 'home', playerId: 109, score: { home: 1, away: 0 } },
    { minute: 61, type: 'redCard', side: 'away', playerId: 201 },
  ],
});

const pressButton = (name) => pressElement(screen.getByRole('button', { name }));
const pressTab = (name) => pressElement(screen.getByRole('tab', { name }));
const getCallNames = ({ services }) =>
  services.backend.callFunction.mock.calls.map(([name]) => name);

describe('Match Analysis', () => {
  function renderAnalysis({ report = REPORT, isPremium = false, functions, ...options } = {}) {
    return renderApp({
      route: 'MatchAnalysis',
      params: { matchId: RESULT.id },
      club: { matches: [RESULT] },
      user: { isPremium },
      functions: {
        getMatchReport: () => report,
        getMatchDebrief: () => buildDebrief(report, 'home'),
        ...functions,
      },
      ...options,
    });
  }

  test('shows the score while the report loads', async () => {
    await renderAnalysis({ functions: { getMatchReport: stayPending } });
    expect(screen.getByTestId('final-score')).toHaveTextContent('3 – 1');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('compares possession and line ratings', async () => {
    await renderAnalysis();
    expect(
      screen.getByLabelText('Possession: Riverside Athletic 46%, Harbour City 54%'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Defence: Riverside Athletic 58, Harbour City 60'),
    ).toBeOnTheScreen();
  });

  test('locks the debrief for a free user without requesting it', async () => {
    const app = await renderAnalysis();
    expect(screen.getByTestId('locked-debrief')).toBeOnTheScreen();
    expect(getCallNames(app)).not.toContain('getMatchDebrief');
  });

  test('locks the debrief when the server refuses it', async () => {
    await renderAnalysis({
      isPremium: true,
      functions: { getMatchDebrief: failWith('premium_required') },
    });
    await flushEffects();
    expect(screen.getByTestId('locked-debrief')).toBeOnTheScreen();
  });

  test('states each factor of the debrief with its figures', async () => {
    await renderAnalysis({ isPremium: true });
    await flushEffects();
    const factors = screen.getAllByTestId('debrief-factor');
    expect(factors[0]).toHaveTextContent(
      'You finished better3 of 9 shots went in, against 1 of 12.',
    );
    expect(factors[2]).toHaveTextContent('Your defence outplayed their attackRated 58 against 44.');
  });

  test('says when nothing stood out in a 0-0', async () => {
    await renderAnalysis({ isPremium: true, report: createReport({ id: RESULT.id }) });
    await flushEffects();
    expect(screen.getByTestId('debrief')).toHaveTextContent(/A stalemate.*Nothing stood out/);
  });

  test('lists the events in the timeline', async () => {
    await renderAnalysis();
    await pressTab('Timeline');
    expect(
      screen.getByLabelText('Minute 61, Harbour City: Jan Player201, Red card'),
    ).toBeOnTheScreen();
  });

  test('puts both starting line-ups on the pitch', async () => {
    await renderAnalysis();
    await pressTab('Line-ups');
    expect(screen.getAllByLabelText(/, rated \d+/)).toHaveLength(22);
  });

  test('explains a walkover instead of analysing it', async () => {
    await renderAnalysis({ report: createReport({ id: RESULT.id, away: { players: [] } }) });
    expect(screen.getByText('Decided by a walkover')).toBeOnTheScreen();
  });

  test('retries a failed report', async () => {
    const app = await renderAnalysis({
      functions: { getMatchReport: failWith('game_unavailable') },
    });
    expect(screen.getByText('The game is not responding. Try again later.')).toBeOnTheScreen();
    app.functions.getMatchReport = () => REPORT;
    await pressButton('Try again');
    expect(screen.getByText('Match statistics')).toBeOnTheScreen();
  });

  test('opens offline after a restart once it has been opened', async () => {
    const app = await renderAnalysis({ isPremium: true });
    await flushEffects();
    await act(() => app.services.network.setOffline(true));
    await (await app.restartApp()).navigate('MatchAnalysis', { matchId: RESULT.id });
    expect(screen.getByText('You finished better')).toBeOnTheScreen();
  });

  test('says when the match is no longer listed', async () => {
    await renderAnalysis({ params: { matchId: 99 } });
    expect(screen.getByText('This match is no longer listed')).toBeOnTheScreen();
  });
});

describe('Opponent Analysis', () => {
  function renderOpponent({
    report = REPORT,
    opponentMatches = [RESULT],
    isPremium = true,
    ...options
  } = {}) {
    const analysis = analyzeOpponent({
      team: { teamId: TEAM_ID, matches: [RESULT] },
      opponent: { teamId: OPPONENT_ID, matches: opponentMatches },
      reportsById: keyBy([report], 'id'),
    });
    return renderApp({
      route: 'OpponentAnalysis',
      params: { matchId: FIXTURE.id },
      club: { matches: [RESULT, FIXTURE] },
      user: { isPremium },
      functions: { getOpponentAnalysis: () => analysis },
      ...options,
    });
  }

  test('leads with where to attack and the number of matches behind it', async () => {
    await renderOpponent();
    expect(screen.getByTestId('game-plan')).toHaveTextContent(/From 1 matchSit deep and counter/);
  });

  test('summarises the chart for screen readers', async () => {
    await renderOpponent();
    expect(screen.getByLabelText('Attack: you 60, they 44')).toBeOnTheScreen();
  });

  test('is locked for a free user without a request', async () => {
    const app = await renderOpponent({ isPremium: false });
    expect(screen.getByTestId('locked-opponent')).toBeOnTheScreen();
    expect(getCallNames(app)).not.toContain('getOpponentAnalysis');
  });

  test('has its own state for an opponent with no matches', async () => {
    await renderOpponent({ opponentMatches: [] });
    expect(screen.getByText('No matches to go on')).toBeOnTheScreen();
  });

  test('shows the form without ratings when every match was a walkover', async () => {
    await renderOpponent({ report: createReport({ id: RESULT.id, home: { players: [] } }) });
    expect(screen.getByTestId('opponent-form')).toHaveTextContent(/Walkover/);
    expect(screen.queryByTestId('game-plan')).toBeNull();
  });

  test('adds a match task that is due at kick-off', async () => {
    const { services } = await renderOpponent();
    await pressButton('Add to-do');
    expect([...services.documents.documentsByPath.values()]).toMatchObject([
      {
        title: 'Set the line-up against Northgate United',
        source: 'match',
        dueAt: FIXTURE.kickoffAt,
      },
    ]);
  });

  test('opens the Formation Assistant', async () => {
    const { navigationRef } = await renderOpponent();
    await pressButton('Pick line-up');
    expect(navigationRef.getCurrentRoute().name).toBe('Formation');
  });

  test('offline, explains the missing analysis and disables the task', async () => {
    await renderOpponent({ isOffline: true });
    expect(screen.getByText('No connection – try again')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to-do' })).toBeDisabled();
  });
});
