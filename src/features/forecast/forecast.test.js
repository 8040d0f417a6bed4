import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as forecastModule from '../../../functions/domain/forecast/forecastPlayer.js';
import { buildCommunityTable } from '../../../functions/domain/forecast/index.js';
import { decodeHistory } from '../../../functions/domain/history/encoding.js';
import {
  LAST_TRAINING_WEEK,
  buildPlayer,
  failWith,
  flushEffects,
  pressElement,
  renderApp,
} from '../../../test/app';
import { createCommunityPops } from '../../../test/fixtures/forecast.js';
import * as otherSkillsModule from './OtherSkillsCard';

const OWN_POPS = { passing: [1, 5, 9] };
const COMMUNITY = {
  communityMedian: () => ({ table: buildCommunityTable(createCommunityPops(25)) }),
};

function renderForecast(playerOptions, appOptions) {
  return renderApp({
    route: 'PlayerDetail',
    params: { playerId: 1 },
    players: [buildPlayer(playerOptions)],
    ...appOptions,
  });
}

function renderUpcomingPops(players) {
  return renderApp({ route: 'Training', params: { section: 'pops' }, players });
}

function moveSlider(stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    fireEvent(screen.getByTestId('projection-slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
}

const getNextPopCard = () => within(screen.getByTestId('next-pop'));
const getProjectedLevel = () => screen.getByTestId('projected-level').props.children;

afterEach(() => jest.restoreAllMocks());

describe('next pop', () => {
  test('leads with the trained skill, its date and its range', async () => {
    await renderForecast({ pops: OWN_POPS });
    expect(screen.getByTestId('next-pop')).toHaveTextContent(
      /Passing 10 → 11Likely in 4 weeksThu,? 4 Feb · 3–\u20605 weeks/,
    );
  });

  test.each([
    ['From 2 of his own pops', { pops: OWN_POPS }, COMMUNITY],
    ['From 25 community pops', { weekCount: 1 }, COMMUNITY],
    ['Typical player, no samples yet', { weekCount: 1 }, { communityMedian: failWith('internal') }],
  ])('names the source: %s', async (source, playerOptions, functions) => {
    await renderForecast(playerOptions, { functions });
    expect(getNextPopCard().getByText(source)).toBeOnTheScreen();
  });

  test('uses the cached community table after an offline restart', async () => {
    const { services, restartApp } = await renderForecast(
      { weekCount: 1 },
      { functions: COMMUNITY },
    );
    await act(() => services.network.setOffline(true));
    await (await restartApp()).navigate('PlayerDetail', { playerId: 1 });
    expect(getNextPopCard().getByText('From 25 community pops')).toBeOnTheScreen();
  });

  test('reads "Due now" with the date of the next training', async () => {
    await renderForecast({ pops: { passing: [9] } });
    expect(screen.getByTestId('next-pop')).toHaveTextContent(/Due nowThu,? 14 Jan/);
  });

  test('shows no number for a skill at its cap', async () => {
    await renderForecast({ skills: { passing: 18 } });
    await pressElement(screen.getByRole('radio', { name: 'Passing' }));
    expect(screen.getByTestId('next-pop')).toHaveTextContent(
      'Passing 18At the maximumThis skill cannot go any higher',
    );
  });

  test('says why a player is not trained', async () => {
    await renderForecast({ trainingKind: 'none' });
    expect(screen.getByTestId('next-pop')).toHaveTextContent(
      /Not being trainedHe has no training assigned/,
    );
  });

  test('says "Next pop" only of the skill that pops first', async () => {
    await renderForecast({ pops: { passing: [9] } });
    expect(getNextPopCard().getByText(/^Next pop · Passing/)).toBeOnTheScreen();
    await pressElement(screen.getByRole('radio', { name: 'Pace' }));
    expect(getNextPopCard().getByText(/^Pace \d+ → \d+$/)).toBeOnTheScreen();
  });

  test('lists every other skill', async () => {
    await renderForecast({ pops: OWN_POPS });
    expect(screen.getAllByTestId(/^other-skill-/)).toHaveLength(7);
  });
});

describe('notices', () => {
  const rows = decodeHistory(buildPlayer({ pops: { passing: [3] } }).encodedHistory);

  test.each([
    [/No passing pop seen yet/, { weekCount: 2 }],
    [/injured and misses 2 trainings/, { injuryDays: 20 }],
    [/The game shows no training for him/, { assignment: null }],
    [/From age 28 skills can drop/, { age: 29 }],
    [
      /1 week of his history is missing/,
      { history: rows.filter(({ week }) => week !== LAST_TRAINING_WEEK - 1) },
    ],
  ])('shows %s', async (message, playerOptions) => {
    await renderForecast(playerOptions);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('lists the drops of an ageing player', async () => {
    const history = rows.map((row) => ({
      ...row,
      age: 31,
      skills: { ...row.skills, pace: row.week < LAST_TRAINING_WEEK ? 12 : 11 },
    }));
    await renderForecast({ age: 31, history });
    expect(screen.getByTestId('observed-drops')).toHaveTextContent(/Pace 12 → 11Last training/);
  });
});

describe('slider', () => {
  test('plays one tick for each pop that it passes', async () => {
    const { services } = await renderForecast({ pops: OWN_POPS });
    const startLevel = getProjectedLevel();
    moveSlider(13);
    expect(getProjectedLevel()).toBeGreaterThan(startLevel);
    expect(services.haptics.playTick).toHaveBeenCalledTimes(getProjectedLevel() - startLevel);
  });

  test('moves the marker on the chart', async () => {
    await renderForecast({ pops: OWN_POPS });
    fireEvent(screen.getByLabelText(/Passing is 10 now/), 'layout', {
      nativeEvent: { layout: { width: 320 } },
    });
    const getMarkerLeft = () => screen.getByTestId('forecast-marker').props.style[1].left;
    const startLeft = getMarkerLeft();
    moveSlider(1);
    expect(getMarkerLeft()).toBeGreaterThan(startLeft);
  });

  test.each([
    ['recomputes no forecast', forecastModule, 'forecastPlayer'],
    ['renders no other card', otherSkillsModule, 'OtherSkillsCard'],
  ])('%s', async (_, module, exportName) => {
    const spy = jest.spyOn(module, exportName);
    await renderForecast({ pops: OWN_POPS });
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
    moveSlider(5);
    expect(spy).not.toHaveBeenCalled();
  });
});

describe('why this estimate', () => {
  async function openWhySheet(appOptions) {
    await renderForecast({ pops: OWN_POPS }, appOptions);
    await pressElement(screen.getByTestId('open-why'));
    return screen.getByTestId('why-sheet');
  }

  test('shows the community median beside his own rate', async () => {
    expect(await openWhySheet({ functions: COMMUNITY })).toHaveTextContent(
      /His own rate\d\.\dCommunity median\d\.\d25 pops within ±2/,
    );
  });

  test('says how many of his pops his own rate uses', async () => {
    expect(await openWhySheet()).toHaveTextContent(/His own rate uses 2 of these 3\./);
  });

  test('names the training assumed', async () => {
    expect(await openWhySheet()).toHaveTextContent(
      /Advanced training in passingEvery week, at intensity 96/,
    );
  });

  test('lists only the pops of the last 8 weeks for a free user', async () => {
    const sheet = within(await openWhySheet());
    expect(sheet.queryByText('Passing 7 → 8')).toBeNull();
    expect(sheet.getByText('1 earlier pop is in the full history.')).toBeOnTheScreen();
  });

  test('lists every pop with premium', async () => {
    expect(
      within(await openWhySheet({ user: { isPremium: true } })).getByText('Passing 7 → 8'),
    ).toBeOnTheScreen();
  });
});

describe('upcoming pops', () => {
  test('opens a player from his row', async () => {
    await renderUpcomingPops([buildPlayer({ pops: OWN_POPS })]);
    await pressElement(within(screen.getByTestId('training-screen')).getByText(/Passing 10 → 11/));
    expect(screen.getByTestId('next-pop')).toBeOnTheScreen();
  });

  test('shows the likely range of a pop', async () => {
    await renderUpcomingPops([buildPlayer({ pops: OWN_POPS })]);
    expect(screen.getByTestId('training-screen')).toHaveTextContent(
      /Passing 10 → 113–\u20605 weeks/,
    );
  });

  test('shows the prediction record', async () => {
    await renderUpcomingPops([buildPlayer({ pops: OWN_POPS })]);
    expect(
      screen.getByText('3 of your last 3 pops came within the predicted range'),
    ).toBeOnTheScreen();
  });

  test('has empty states for a squad with no training', async () => {
    await renderUpcomingPops([buildPlayer({ trainingKind: 'none' })]);
    expect(screen.getByTestId('training-screen')).toHaveTextContent(
      /No pops in sight.*Nothing to check yet/,
    );
  });
});

describe('community contribution', () => {
  async function refreshHome(appOptions) {
    const { services } = await renderApp(appOptions);
    services.backend.callFunction.mockClear();
    await pressElement(screen.getByTestId('refresh'));
    await flushEffects();
    return services.backend.callFunction.mock.calls
      .filter(([name]) => name === 'contributePop')
      .map(([, request]) => request);
  }

  test('follows a sync and sends no figures', async () => {
    expect(await refreshHome()).toEqual([{}]);
  });

  test('is skipped when sharing is off', async () => {
    expect(await refreshHome({ user: { shareCommunity: false } })).toEqual([]);
  });

  test('shows no error for a duplicate week', async () => {
    await refreshHome({ functions: { contributePop: failWith('duplicate_week') } });
    expect(screen.queryByTestId('sync-error')).toBeNull();
  });
});
