import { expireMarketCopies } from '../../dev/seedMarket.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/calendar.js';
import { market, openAlerts, seedFollow } from '../support/alerts.js';
import { expect, test } from '../support/fixtures.js';

const PREMIUM_CLUB = { template: 'newcomer', isPremium: true };

/** Four follows, and one alert of each type. */
async function seedFollowsAndAlerts(club, backend) {
  const seedPlayer = (fullName, age, askingPrice, durationMs, settings) => {
    const [firstName, surname] = fullName.split(' ');
    const deadline = Date.now() + durationMs;
    return seedFollow(
      club,
      { firstName, surname, age, askingPrice, currentBid: null, deadline },
      settings,
    );
  };
  const bidPlayer = await seedPlayer('Mateus Figueiredo', 19, 800_000, 42 * MINUTE_MS);
  await seedPlayer('Jakub Sikora', 21, 480_000, 7 * HOUR_MS, { alertPriceUnder: 500_000 });
  await seedPlayer('Konstantinos Papadopoulos', 24, 5_200_000, DAY_MS, { alertSold: false });
  const soldPlayer = await seedPlayer('Anton Bergström', 22, 1_640_000, 3 * HOUR_MS);
  await market.setBid(bidPlayer.playerId, 1_240_000);
  await backend.runScheduledFunction('alertsCheck');
  await market.sell(soldPlayer.playerId);
  await backend.runScheduledFunction('alertsCheck');
  await expireMarketCopies(backend.getFirestore());
}

test('followed players, the price alert and the inbox', async ({
  page,
  app,
  backend,
  phone,
  network,
  capture,
  t,
}) => {
  await phone.setNotificationPermission('granted');
  const club = await app.createClub(PREMIUM_CLUB);
  await seedFollowsAndAlerts(club, backend);
  await app.signIn(club);
  await expect(page.getByTestId('alerts-button')).toHaveText('3');
  await openAlerts(page);
  await expect(page.getByTestId('alert')).toHaveCount(3);
  await capture('alerts-inbox');
  await page.getByRole('button', { name: t('alerts.inbox.markAllRead') }).click();
  await expect(page.getByText(t('alerts.inbox.allRead'))).toBeVisible();
  await capture('alerts-inbox-read');

  await page.getByTestId('section-followed').click();
  await expect(page.getByTestId('follow-valuation').first()).toBeVisible();
  await capture('alerts-followed', { isFullLength: true });

  await page.getByTestId('toggle-price').nth(1).click();
  await capture('alerts-price-sheet');
  await page.getByTestId('price-alert-input').fill('cheap');
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('alerts-price-invalid');

  await network.setOffline(true);
  await app.open();
  await openAlerts(page);
  await capture('alerts-offline');

  await network.setOffline(false);
  await backend.grantPremium(club, Date.now() - DAY_MS);
  await app.open();
  await page.getByTestId('refresh').click();
  await openAlerts(page);
  await page.getByTestId('section-inbox').click();
  await expect(page.getByText(t('alerts.paused.notice'))).toBeVisible();
  await capture('alerts-inbox-paused');
});

test('a market that is slow and then fails', async ({ page, app, network, capture, t }) => {
  const club = await app.createClub(PREMIUM_CLUB);
  await seedFollow(club, { firstName: 'Jakub', surname: 'Sikora' });
  await network.failFunction('getListings', 'game_unavailable');
  const release = await network.holdFunction('getListings');
  await app.signIn(club);
  await openAlerts(page);
  await expect(page.getByText(t('alerts.followed.status.checking'))).toBeVisible();
  await capture('alerts-loading');
  release();
  await expect(page.getByText(t('alerts.followed.status.unknown'))).toBeVisible();
  await capture('alerts-error');
});

test('nothing followed', async ({ page, app, capture, t }) => {
  await app.signInToNewClub(PREMIUM_CLUB);
  await openAlerts(page);
  await expect(page.getByText(t('alerts.followed.emptyTitle'))).toBeVisible();
  await capture('alerts-empty');
  await page.getByTestId('section-inbox').click();
  await capture('alerts-inbox-empty');
});

test('without premium', async ({ page, app, capture, t }) => {
  const club = await app.createClub({ template: 'newcomer' });
  await seedFollow(club, { firstName: 'Jakub', surname: 'Sikora' });
  await app.signIn(club);
  await openAlerts(page);
  await expect(page.getByText(t('alerts.paused.notice'))).toBeVisible();
  await capture('alerts-paused');
  await page
    .getByRole('button', { name: t('alerts.follow.remove', { name: 'Jakub Sikora' }) })
    .click();
  await capture('alerts-paused-confirm');
  await page.getByTestId('confirm-button').click();
  await expect(page.getByText(t('alerts.paused.notice'))).toHaveCount(0);
  await capture('alerts-locked');
});
