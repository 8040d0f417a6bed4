import { createFakePushSender } from '../dev/functions/fakePushSender.js';
import { DAY_MS } from '../functions/domain/calendar.js';
import { readPushTokensOfUser } from '../functions/src/push/tokens.js';
import { market, openAlerts, seedFollow } from './support/alerts.js';
import { expect, test } from './support/fixtures.js';
import { swipeLeft } from './support/gestures.js';

/** The game's base currency is Poland's, so that typed and stored amounts are the same. */
const POLISH_PREMIUM_CLUB = { template: 'newcomer', countryCode: 1, isPremium: true };

/** The pushes that the provider holds until the phone takes them. */
async function readPendingPushes(firestore, { uid }) {
  const [device] = await readPushTokensOfUser(firestore, uid);
  return createFakePushSender(firestore).getMessages(device.get('token'));
}

test('acceptance 9: a bid under the threshold sends one notification, which does not repeat', async ({
  page,
  app,
  phone,
  backend,
  t,
}) => {
  await phone.setNotificationPermission('granted');
  const club = await app.createClub(POLISH_PREMIUM_CLUB);
  const { playerId, playerName } = await seedFollow(club, {
    askingPrice: 400_000,
    currentBid: 600_000,
    deadline: Date.now() + DAY_MS,
  });
  await app.signIn(club);
  await openAlerts(page);
  await page.getByTestId('toggle-price').click();
  await page.getByTestId('price-alert-input').fill('500000');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByTestId('toggle-price')).toBeChecked();
  await phone.waitForPushTokens(club.uid);

  await market.setBid(playerId, 480_000);
  await backend.runScheduledFunction('alertsCheck');
  await expect(phone.notifications).toHaveCount(1);
  await expect(phone.notifications).toContainText(playerName);
  await expect(phone.notifications).toContainText('480,000');
  await phone.notifications.click();
  await expect(page.getByTestId('listed-player-screen')).toContainText(playerName);

  await backend.runScheduledFunction('alertsCheck');
  await expect.poll(() => readPendingPushes(backend.getFirestore(), club)).toEqual([]);
  await expect(phone.notifications).toHaveCount(0);
  await app.open();
  await openAlerts(page);
  await page.getByTestId('section-inbox').click();
  await expect(page.getByTestId('alert')).toHaveCount(1);
});

test('a player followed in the market is listed after a restart, until he is swiped away', async ({
  page,
  app,
  t,
}) => {
  await app.signInToNewClub(POLISH_PREMIUM_CLUB);
  await app.openTab('Market');
  await page
    .getByTestId('market-screen')
    .getByTestId(/^listing-\d+$/)
    .first()
    .click();
  await page.getByTestId('follow-button').click();
  await expect(page.getByTestId('toast')).toContainText(t('alerts.follow.setAlerts'));

  await app.open();
  await openAlerts(page);
  await expect(page.getByTestId('follow-valuation')).toBeVisible();
  await swipeLeft(page, page.getByTestId(/^follow-\d+$/));
  await expect(page.getByText(t('alerts.followed.emptyTitle'))).toBeVisible();
});
