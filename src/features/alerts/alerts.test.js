import { act, fireEvent, screen, within } from '@testing-library/react-native';
import range from 'lodash/range';
import { createFollow } from '../../../functions/domain/alerts/follows.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/calendar.js';
import { LIMITS } from '../../../functions/domain/limits.js';
import {
  buildPlayer,
  failWith,
  flushEffects,
  NOW,
  pressElement,
  renderApp,
  stayPending,
} from '../../../test/app';
import { SwipeToDelete } from '../../components';

const PLAYER = buildPlayer({ id: 7, name: 'Jakub Sikora' });
const LISTING = {
  player: PLAYER,
  sellerId: 1,
  sellerName: 'Stal',
  askingPrice: 400_000,
  currentBid: null,
  deadline: NOW + 3 * HOUR_MS,
};
const VALUATION = {
  estimate: 800_000,
  low: 600_000,
  high: 900_000,
  comparableCount: 6,
  comparables: [],
  isLowConfidence: false,
};
const ALERT = {
  id: 'a1',
  type: 'price',
  playerId: 7,
  playerName: PLAYER.name,
  price: 400_000,
  deadline: LISTING.deadline,
  firedAt: NOW - MINUTE_MS,
  read: false,
};

function buildFollow(playerId = PLAYER.id) {
  return { id: String(playerId), ...createFollow({ playerId, playerName: PLAYER.name }, NOW) };
}

async function renderAlerts({
  follows = [buildFollow()],
  alerts = [],
  functions,
  ...options
} = {}) {
  const app = await renderApp({
    route: 'Alerts',
    user: { isPremium: true },
    collections: { follows, alerts },
    functions: {
      getListings: () => ({ listings: [LISTING] }),
      getListing: () => ({ player: PLAYER, teamName: 'Stal', listing: LISTING }),
      getValuations: () => ({ valuationsById: { [PLAYER.id]: VALUATION } }),
      ...functions,
    },
    ...options,
  });
  await flushEffects();
  const readStored = (collectionName) =>
    [...app.services.documents.documentsByPath]
      .filter(([path]) => path.includes(`/${collectionName}/`))
      .map(([, fields]) => fields);
  return { ...app, readStored };
}

const pressButton = (name) => pressElement(screen.getByRole('button', { name }));

async function submitPrice(text) {
  await pressElement(screen.getByTestId('toggle-price'));
  fireEvent.changeText(screen.getByTestId('price-alert-input'), text);
  await pressButton('Save');
}

describe('followed players', () => {
  test('a card shows the price, the deadline and the valuation in the club’s currency', async () => {
    await renderAlerts();
    expect(screen.getByTestId('follow-7')).toHaveTextContent(
      /€100kAsking price€200kValuation2h 59mEnds inCheaper than similar players/,
    );
  });

  test.each([
    ['Checking the market…', stayPending],
    ['Couldn’t check the market', failWith('game_unavailable')],
    ['Not on the market', () => ({ listings: [] })],
  ])('a card without a listing says "%s"', async (statusText, getListings) => {
    await renderAlerts({ functions: { getListings } });
    expect(within(screen.getByTestId('follow-7')).getByText(statusText)).toBeOnTheScreen();
  });

  test('with nobody followed, the screen leads to the market', async () => {
    const { navigationRef } = await renderAlerts({ follows: [] });
    await pressButton('Open the market');
    expect(navigationRef.getCurrentRoute().name).toBe('Market');
  });

  test('follows that cannot be loaded offer a retry', async () => {
    await renderAlerts({
      prepareServices: ({ documents }) =>
        documents.listDocuments.mockImplementation(failWith('no_connection')),
    });
    expect(within(screen.getByTestId('alerts-screen')).getByText('Try again')).toBeOnTheScreen();
  });

  test('a toggle is stored', async () => {
    const { readStored } = await renderAlerts();
    await pressElement(screen.getByRole('switch', { name: 'Sold' }));
    expect(readStored('follows')[0].alertSold).toBe(false);
    expect(screen.getByRole('switch', { name: 'Sold' })).not.toBeChecked();
  });

  test('offline, the toggles are disabled', async () => {
    const { services } = await renderAlerts();
    await act(() => services.network.setOffline(true));
    expect(screen.getByRole('switch', { name: 'Sold' })).toBeDisabled();
  });

  test('a swipe removes the follow, and Undo restores it', async () => {
    const { readStored } = await renderAlerts();
    const [follow] = readStored('follows');
    fireEvent(screen.UNSAFE_getByType(SwipeToDelete), 'delete');
    await flushEffects();
    expect(readStored('follows')).toEqual([]);
    await pressButton('Undo');
    expect(readStored('follows')).toEqual([follow]);
  });

  test('without premium the follows are kept, and a removal asks first', async () => {
    const { readStored } = await renderAlerts({ user: { isPremium: false } });
    expect(screen.getByTestId('locked-alerts')).toBeOnTheScreen();
    await pressButton('Unfollow Jakub Sikora');
    expect(readStored('follows')).toHaveLength(1);
    await pressElement(screen.getByTestId('confirm-button'));
    expect(readStored('follows')).toEqual([]);
  });
});

describe('the price alert', () => {
  test('an amount typed with a space is stored in the base currency', async () => {
    const { readStored } = await renderAlerts();
    await submitPrice(' 125 000');
    expect(readStored('follows')[0].alertPriceUnder).toBe(500_000);
  });

  test.each(['', '0', 'cheap', '9999999999999'])(
    '"%s" gets an error beside the field',
    async (text) => {
      const { readStored } = await renderAlerts();
      await submitPrice(text);
      expect(screen.getByText(/Enter a whole amount/)).toBeOnTheScreen();
      expect(readStored('follows')[0].alertPriceUnder).toBeNull();
    },
  );

  test('a failed save is shown and keeps the amount', async () => {
    const { services } = await renderAlerts();
    services.documents.updateDocument.mockImplementation(failWith('no_connection'));
    await submitPrice('125000');
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByTestId('price-alert-input')).toHaveDisplayValue('125000');
  });

  test('it can be turned off', async () => {
    const { readStored } = await renderAlerts({
      follows: [{ ...buildFollow(), alertPriceUnder: 500_000 }],
    });
    await pressElement(screen.getByTestId('toggle-price'));
    await pressButton('Turn off this alert');
    expect(readStored('follows')[0].alertPriceUnder).toBeNull();
  });
});

describe('the follow button', () => {
  const LISTED_PLAYER_ROUTE = { route: 'ListedPlayer', params: { playerId: PLAYER.id } };

  test('follows the player and asks for the notification permission', async () => {
    const { readStored, services } = await renderAlerts({ ...LISTED_PLAYER_ROUTE, follows: [] });
    await pressButton('Follow Jakub Sikora');
    expect(readStored('follows')).toMatchObject([
      { playerId: 7, alertDeadline: true, alertSold: true },
    ]);
    expect(await services.notifications.getPermissionStatus()).toBe('granted');
  });

  test('refuses a follow beyond the limit', async () => {
    const follows = range(LIMITS.followCount).map((index) => buildFollow(1000 + index));
    const { readStored } = await renderAlerts({ ...LISTED_PLAYER_ROUTE, follows });
    await pressButton('Follow Jakub Sikora');
    expect(screen.getByTestId('toast')).toHaveTextContent(/up to 100 players/);
    expect(readStored('follows')).toHaveLength(LIMITS.followCount);
  });

  test('explains premium to a free user', async () => {
    await renderAlerts({ ...LISTED_PLAYER_ROUTE, follows: [], user: { isPremium: false } });
    await pressButton('Follow Jakub Sikora');
    expect(screen.getByTestId('locked-alerts')).toBeOnTheScreen();
  });
});

describe('the inbox', () => {
  test('the bell counts unread alerts and opens them', async () => {
    await renderAlerts({ route: 'Home', alerts: [ALERT] });
    await pressButton('Followed & Alerts, 1 unread alert');
    expect(screen.getByText('Within your price at €100,000')).toBeOnTheScreen();
  });

  test('opening an alert marks it as read and shows the player', async () => {
    const { readStored, navigationRef } = await renderAlerts({
      params: { section: 'inbox' },
      alerts: [ALERT],
    });
    await pressElement(screen.getByTestId('alert'));
    expect(readStored('alerts')[0].read).toBe(true);
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ListedPlayer',
      params: { playerId: 7 },
    });
  });

  test('a push that arrives in the foreground adds its alert', async () => {
    const { services } = await renderAlerts({ params: { section: 'inbox' } });
    const { documentsByPath } = services.documents;
    const [followPath] = documentsByPath.keys();
    const { id, ...fields } = ALERT;
    documentsByPath.set(followPath.replace(/follows\/.+/, `alerts/${id}`), fields);
    await act(() => services.notifications.receivePush({ data: {} }));
    await flushEffects();
    expect(screen.getByText('Within your price at €100,000')).toBeOnTheScreen();
  });

  test('without premium, says that the alerts are paused', async () => {
    await renderAlerts({
      params: { section: 'inbox' },
      alerts: [ALERT],
      user: { isPremium: false },
    });
    expect(screen.getByText(/Their alerts start again with Premium/)).toBeOnTheScreen();
  });

  test('all alerts can be marked as read', async () => {
    const alerts = [ALERT, { ...ALERT, id: 'a2', type: 'sold', price: null }];
    const { readStored } = await renderAlerts({ params: { section: 'inbox' }, alerts });
    await pressButton('Mark all as read');
    expect(readStored('alerts').map(({ read }) => read)).toEqual([true, true]);
  });
});

describe('the deadline reminder', () => {
  const ALLOWED_ON_HOME = {
    route: 'Home',
    prepareServices: ({ notifications }) => notifications.requestPermission(),
  };

  function listReminderTimes({ notifications }) {
    return notifications.store
      .getState()
      .scheduled.filter(({ kind }) => kind === 'deadlines')
      .map(({ fireAt }) => fireAt);
  }

  test('fires 5 minutes before the deadline and moves with it', async () => {
    const { services, functions } = await renderAlerts(ALLOWED_ON_HOME);
    expect(listReminderTimes(services)).toEqual([LISTING.deadline - 5 * MINUTE_MS]);

    const deadline = LISTING.deadline + HOUR_MS;
    functions.getListings = () => ({ listings: [{ ...LISTING, deadline }] });
    await pressElement(screen.getByTestId('refresh'));
    await flushEffects();
    expect(listReminderTimes(services)).toEqual([deadline - 5 * MINUTE_MS]);
  });

  test('is not scheduled without premium', async () => {
    const { services } = await renderAlerts({ ...ALLOWED_ON_HOME, user: { isPremium: false } });
    expect(listReminderTimes(services)).toEqual([]);
  });
});
