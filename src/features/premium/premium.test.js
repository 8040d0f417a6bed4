import { act, screen, within } from '@testing-library/react-native';
import { parseFakeReceipt } from '../../../dev/fakeReceipt';
import { MINUTE_MS, WEEK_MS } from '../../../functions/domain/calendar.js';
import {
  failWith,
  flushEffects,
  NOW,
  pressElement,
  renderApp,
  stayPending,
} from '../../../test/app';
import { createUnavailableBilling } from '../../services/billing';

const YEARLY_PURCHASE = 'Subscribe for £19.99 a year';

function syncEntitlement({ receipt }) {
  const { planId, expiresAt } = parseFakeReceipt(receipt);
  return { isPremium: expiresAt > Date.now(), premiumExpiresAt: expiresAt, premiumPlanId: planId };
}

function renderPremium({ functions, ...options } = {}) {
  return renderApp({ route: 'Premium', functions: { syncEntitlement, ...functions }, ...options });
}

const getButton = (name) => screen.getByRole('button', { name });
const pressButton = (name) => pressElement(getButton(name));
const setOutcome = (outcome) => (services) => services.billing.setOutcome(outcome);

async function purchaseOnAnotherPhone({ billing }) {
  await billing.purchase('monthly');
  await billing.removeReceipt();
}

describe('the offer', () => {
  test('shows the yearly plan with its saving', async () => {
    await renderPremium();
    expect(screen.getByTestId('plan-yearly')).toHaveTextContent(
      /Save 33%.*£1\.67 a month.*£19\.99/,
    );
  });

  test('presents the feature of the locked sheet that led to it', async () => {
    await renderPremium({ route: 'PlayerDetail', params: { playerId: 1 } });
    await pressElement(screen.getByTestId('follow-button'));
    await pressElement(screen.getByTestId('locked-alerts'));
    const premiumScreen = within(screen.getByTestId('premium-screen'));
    expect(premiumScreen.getByRole('heading', { name: 'Transfer alerts' })).toBeOnTheScreen();
  });

  test('shows a skeleton while the plans load', async () => {
    await renderPremium({ prepareServices: ({ billing }) => (billing.getPlans = stayPending) });
    expect(
      within(screen.getByTestId('premium-screen')).getByLabelText('Loading'),
    ).toBeOnTheScreen();
  });

  test('loads the plans again after a failure', async () => {
    await renderPremium({
      prepareServices: ({ billing }) => {
        jest.spyOn(billing, 'getPlans').mockRejectedValueOnce(new Error('Store timeout'));
      },
    });
    await pressButton('Try again');
    expect(getButton(YEARLY_PURCHASE)).toBeEnabled();
  });

  test('says that purchases are not available with the production service', async () => {
    await renderPremium({
      prepareServices: (services) => (services.billing = createUnavailableBilling()),
    });
    expect(screen.getByText('Purchases are not available')).toBeOnTheScreen();
    expect(screen.queryByTestId('purchase')).toBeNull();
  });

  test('disables purchase and restore offline', async () => {
    await renderPremium({ isOffline: true });
    expect(getButton(YEARLY_PURCHASE)).toBeDisabled();
    expect(getButton('Restore purchase')).toBeDisabled();
  });
});

describe('a purchase', () => {
  test('shows the chosen plan and its expiry', async () => {
    await renderPremium();
    await pressElement(screen.getByTestId('plan-monthly'));
    await pressButton('Subscribe for £2.49 a month');
    expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
    expect(screen.getByText(/Paid until 10 Feb\w* 2027/)).toBeOnTheScreen();
  });

  test('returns to the locked feature, unlocked', async () => {
    await renderPremium({ route: 'PlayerDetail', params: { playerId: 1 } });
    await pressElement(screen.getByTestId('player-history'));
    await pressElement(screen.getByTestId('locked-history'));
    await pressButton(YEARLY_PURCHASE);
    expect(screen.getByTestId('player-screen')).toBeOnTheScreen();
    expect(screen.queryByTestId('locked-history')).toBeNull();
  });

  test.each([
    ['cancelled', /You were not charged/],
    ['pending', /waiting for approval/],
    ['failed', /The store could not complete this/],
  ])('explains a %s outcome and stays locked', async (outcome, expectedMessage) => {
    await renderPremium({ prepareServices: setOutcome(outcome) });
    await pressButton(YEARLY_PURCHASE);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText('Premium is active')).toBeNull();
  });

  test.each([
    ['receipt_invalid', /could not be verified/],
    ['receipt_in_use', /belongs to another game account/],
    ['no_connection', /could not confirm your purchase yet/],
  ])('explains the server error %s and stays locked', async (code, expectedMessage) => {
    await renderPremium({ functions: { syncEntitlement: failWith(code) } });
    await pressButton(YEARLY_PURCHASE);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText('Premium is active')).toBeNull();
  });

  test('is not offered a second time while it is unconfirmed', async () => {
    await renderPremium({ functions: { syncEntitlement: failWith('no_connection') } });
    await pressButton(YEARLY_PURCHASE);
    expect(getButton(YEARLY_PURCHASE)).toBeDisabled();
  });

  test('is confirmed at the next start after a lost connection', async () => {
    const app = await renderPremium({ functions: { syncEntitlement: failWith('no_connection') } });
    await pressButton(YEARLY_PURCHASE);
    app.functions.syncEntitlement = syncEntitlement;
    app.functions.sync = stayPending;
    await (await app.restartApp()).navigate('Premium');
    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('unlocks a subscription that was bought on another phone', async () => {
    await renderPremium({ prepareServices: purchaseOnAnotherPhone });
    await pressButton('Restore purchase');
    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });

  test('says so when the store account has no subscription', async () => {
    await renderPremium();
    await pressButton('Restore purchase');
    expect(screen.getByText(/No active subscription was found/)).toBeOnTheScreen();
  });

  test('does not unlock an expired subscription', async () => {
    const { services } = await renderPremium({ prepareServices: purchaseOnAnotherPhone });
    await services.billing.expireSubscription();
    await pressButton('Restore purchase');
    expect(screen.getByText(/No active subscription was found/)).toBeOnTheScreen();
  });
});

describe('expiry', () => {
  test('says when premium ended', async () => {
    await renderPremium({ user: { isPremium: true, premiumExpiresAt: NOW - WEEK_MS } });
    expect(screen.getByText(/Your Premium ended on 4 Jan/)).toBeOnTheScreen();
  });

  test('locks an open screen when the paid period ends', async () => {
    await renderPremium({ user: { isPremium: true, premiumExpiresAt: NOW + MINUTE_MS / 2 } });
    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
    await flushEffects(MINUTE_MS);
    expect(screen.queryByText('Premium is active')).toBeNull();
  });

  test('submits the renewed receipt when the paid period ends', async () => {
    const { services } = await renderPremium({
      user: { isPremium: true, premiumExpiresAt: NOW + MINUTE_MS / 2 },
    });
    await act(() => services.billing.purchase('monthly'));
    await flushEffects(MINUTE_MS);
    await flushEffects();
    expect(screen.getByText(/Paid until 10 Feb/)).toBeOnTheScreen();
  });
});
