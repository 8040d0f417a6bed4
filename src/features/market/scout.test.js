import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../functions/domain/calendar.js';
import {
  failWith,
  flushEffects,
  NOW,
  pressElement,
  renderApp,
  stayPending,
} from '../../../test/app';
import { buildListing, buildTrainer } from '../../../test/fixtures/market';
import { searchMarket } from '../../../functions/src/market/searchMarket.js';

const COUNT_SETTLE_MS = 400;
const midfielder = buildListing({ roughTalent: 3.4 });
const keeper = buildListing({
  id: 502,
  name: 'Emre Kaya',
  age: 24,
  skills: { keeper: 15 },
  currentBid: 2_000_000,
  roughTalent: 5,
});
const trainerListing = {
  trainer: buildTrainer(),
  askingPrice: 600_000,
  currentBid: null,
  deadline: midfielder.deadline,
};
const youngFilter = {
  id: 'young',
  name: 'Young ones',
  kind: 'players',
  criteria: { maxAge: 20 },
  usesPremium: false,
  createdAt: 1,
};

/** Answers `searchMarket` with the backend's own search over `players`. */
function createSearchHandler({
  players = [midfielder, keeper],
  isPremium = false,
  pageSize = 30,
} = {}) {
  return jest.fn((request) => {
    const listings = request.kind === 'players' ? players : [trainerListing];
    const market = { isAvailable: true, listings, week: 1226, refreshedAt: NOW };
    return searchMarket(
      market,
      { sortOrder: 'deadline', pageSize, ...request },
      { isPremium, now: NOW },
    );
  });
}

async function renderScout({ search = createSearchHandler(), savedFilters = [], ...options } = {}) {
  const app = await renderApp({
    route: 'Market',
    functions: { searchMarket: search },
    collections: { savedFilters },
    ...options,
  });
  await flushEffects();
  return app;
}

const getScout = () => within(screen.getByTestId('market-screen'));
const pressText = (text) => pressElement(screen.getByText(text));
const pressLabel = (label) => pressElement(screen.getByLabelText(label));
const pressTestId = (testId) => pressElement(screen.getByTestId(testId));
const getStoredFilters = ({ documents }) => [...documents.documentsByPath.values()];

async function typeBound(key, text) {
  fireEvent.changeText(screen.getByTestId(`filter-${key}`), text);
  await flushEffects(COUNT_SETTLE_MS);
  await flushEffects();
}

async function filterByMaxAge() {
  await pressTestId('open-filters');
  await typeBound('maxAge', '20');
  await pressTestId('apply-filters');
  await flushEffects();
}

async function submitFilterName(name) {
  fireEvent.changeText(screen.getByLabelText('Filter name'), name);
  await pressTestId('save-filter');
}

describe('results', () => {
  test("show the bid in the user's currency with a running countdown", async () => {
    await renderScout();
    await flushEffects(1000);
    expect(getScout().getByTestId('listing-502')).toHaveTextContent(/Bid€500k1h 5\dm/);
  });

  test('show a skeleton while loading', async () => {
    await renderScout({ search: stayPending });
    expect(getScout().getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('recover from an error on retry', async () => {
    const { functions } = await renderScout({ search: failWith('game_unavailable') });
    functions.searchMarket = createSearchHandler();
    await pressElement(getScout().getByText('Try again'));
    expect(getScout().getByText('Rui Faria')).toBeOnTheScreen();
  });

  test('open from the cache when offline', async () => {
    const { services, restartApp } = await renderScout();
    await act(() => services.network.setOffline(true));
    await (await restartApp()).navigate('Market');
    expect(getScout().getByText('Rui Faria')).toBeOnTheScreen();
    expect(getScout().getByTestId('offline-notice')).toBeOnTheScreen();
  });

  test('grow by the next page at the end of the list', async () => {
    await renderScout({ search: createSearchHandler({ pageSize: 1 }) });
    fireEvent(screen.getByTestId('scout-results'), 'endReached');
    await flushEffects();
    expect(getScout().getAllByTestId(/^listing-/)).toHaveLength(2);
  });

  test('are renewed when the tab is opened again after five minutes', async () => {
    const { functions, navigate } = await renderScout();
    await navigate('Squad');
    functions.searchMarket = createSearchHandler({ players: [keeper] });
    await flushEffects(5 * MINUTE_MS + COUNT_SETTLE_MS);
    await navigate('Market');
    await flushEffects();
    expect(getScout().getByTestId('result-count')).toHaveTextContent('1');
  });

  test('open a player without waiting for the game', async () => {
    await renderScout();
    await pressTestId('listing-501');
    expect(screen.getByTestId('auction-card')).toHaveTextContent(/Asking price€100,000/);
  });

  test('explain an empty market', async () => {
    await renderScout({ search: createSearchHandler({ players: [] }) });
    expect(getScout().getByText('Nobody is for sale')).toBeOnTheScreen();
  });

  test("an unavailable trainer market still lists the club's trainers", async () => {
    const search = () => ({ isAvailable: false, listings: [], totalCount: 0, refreshedAt: NOW });
    await renderScout({ search, club: { trainers: [buildTrainer({ assignment: 'head' })] } });
    await pressTestId('market-trainers');
    expect(screen.getByText('The trainer market is unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Head coach · €12k a week')).toBeOnTheScreen();
  });

  test('Home lists the auctions that end next', async () => {
    await renderScout({ route: undefined });
    expect(screen.getByTestId('market-card')).toHaveTextContent(
      /2 players listed.*Rui Faria.*Emre Kaya/,
    );
  });
});

describe('filter sheet', () => {
  test('counts the results of a price typed in euros', async () => {
    await renderScout();
    await pressTestId('open-filters');
    await typeBound('maxPrice', '100 000');
    expect(screen.getByTestId('apply-filters')).toHaveTextContent('Show 1 player');
  });

  test('keeps a minimum above its maximum on screen with a message', async () => {
    await renderScout();
    await pressTestId('open-filters');
    await typeBound('minAge', '25');
    await typeBound('maxAge', '20');
    await pressTestId('apply-filters');
    expect(screen.getByText('The minimum is above the maximum')).toBeOnTheScreen();
  });

  test('applies the typed criteria when it is closed', async () => {
    await renderScout();
    await pressTestId('open-filters');
    await typeBound('maxAge', '20');
    await pressLabel('Close');
    await flushEffects();
    expect(getScout().queryByText('Emre Kaya')).toBeNull();
    expect(getScout().getByText('Age up to 20')).toBeOnTheScreen();
  });

  test('resets every criterion', async () => {
    await renderScout();
    await pressTestId('open-filters');
    await typeBound('maxAge', '20');
    await pressElement(screen.getByRole('radio', { name: 'GK' }));
    await pressText('Reset');
    await pressTestId('apply-filters');
    expect(getScout().getByTestId('open-filters')).toHaveTextContent('Filters');
  });

  test('locks the premium criteria for a free user', async () => {
    await renderScout();
    await pressTestId('open-filters');
    await pressText('Potential');
    expect(screen.getByTestId('locked-scoutFilters')).toBeOnTheScreen();
  });

  test('filters by talent for a premium user and labels it as approximate', async () => {
    await renderScout({
      user: { isPremium: true },
      search: createSearchHandler({ isPremium: true }),
    });
    await pressTestId('open-filters');
    await pressText('Potential');
    await pressText('≤ 4.0');
    await pressTestId('apply-filters');
    await flushEffects();
    expect(getScout().getByTestId(/^listing-/)).toHaveTextContent(/Talent about 3.4/);
  });
});

describe('saved filters', () => {
  async function renderNameSheet() {
    const app = await renderScout();
    await filterByMaxAge();
    await pressLabel('Save filter');
    return app;
  }

  test('store the trimmed name with the criteria', async () => {
    const { services } = await renderNameSheet();
    await submitFilterName(' Young ');
    expect(getStoredFilters(services)).toMatchObject([
      { name: 'Young', criteria: { maxAge: 20 }, usesPremium: false },
    ]);
  });

  test('refuse a name of 41 characters', async () => {
    await renderNameSheet();
    await submitFilterName('x'.repeat(41));
    expect(screen.getByText('Use at most 40 characters')).toBeOnTheScreen();
  });

  test('keep the typed name when saving fails', async () => {
    const { services } = await renderNameSheet();
    services.documents.setDocument.mockImplementation(failWith('no_connection'));
    await submitFilterName('Young');
    expect(screen.getByText('No connection – try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Filter name')).toHaveDisplayValue('Young');
  });

  test('ask before discarding a typed name', async () => {
    await renderNameSheet();
    fireEvent.changeText(screen.getByLabelText('Filter name'), 'Young');
    await pressElement(screen.getAllByLabelText('Close').at(-1));
    await pressText('Keep editing');
    expect(screen.getByLabelText('Filter name')).toHaveDisplayValue('Young');
  });

  test('can be renamed', async () => {
    const { services } = await renderScout({ savedFilters: [youngFilter] });
    await pressLabel('Saved filters');
    await pressLabel('Rename Young ones');
    await submitFilterName('Kids');
    expect(getStoredFilters(services)).toMatchObject([
      { name: 'Kids', criteria: youngFilter.criteria },
    ]);
  });

  test('can be deleted and restored', async () => {
    const { services } = await renderScout({ savedFilters: [youngFilter] });
    await pressLabel('Saved filters');
    await pressLabel('Delete Young ones');
    expect(getStoredFilters(services)).toEqual([]);
    await pressText('Undo');
    expect(getStoredFilters(services)).toMatchObject([{ name: 'Young ones' }]);
  });

  test('mark premium criteria as ignored for a free user', async () => {
    await renderScout({
      savedFilters: [{ ...youngFilter, criteria: { maxTalent: 4 }, usesPremium: true }],
    });
    await pressText('Young ones');
    await flushEffects();
    expect(getScout().getByText('Talent ≤ 4.0 · ignored')).toBeOnTheScreen();
    expect(getScout().getByText('Emre Kaya')).toBeOnTheScreen();
  });
});

describe('trainer', () => {
  test('from the market has his price, salary and age', async () => {
    await renderScout();
    await pressTestId('market-trainers');
    await pressTestId('listing-801');
    expect(screen.getByTestId('trainer-screen')).toHaveTextContent(
      /52 years.*€150,000.*€12kWeekly salary/,
    );
  });

  test('who has left the club is explained', async () => {
    await renderApp({ route: 'TrainerDetail', params: { trainerId: 1 } });
    expect(screen.getByText('This trainer has left')).toBeOnTheScreen();
  });
});
