import { expect, test } from '../support/fixtures.js';

test('sign-in', async ({ page, app, game, network, t, capture }) => {
  const club = await game.createClub({ template: 'established' });
  await app.open();
  await capture('sign-in');

  await page.getByTestId('sign-in-submit').click();
  await capture('sign-in-empty-fields');

  await app.submitSignIn({ ...club, password: 'incorrect' });
  await expect(page.getByText(t('errors.wrong_credentials'))).toBeVisible();
  await capture('sign-in-wrong-password');

  await network.setOffline(true);
  await app.submitSignIn(club);
  await capture('sign-in-offline');
  await network.setOffline(false);

  await network.holdFunction('gameLogin');
  await app.submitSignIn(club);
  await capture('sign-in-pending');
});

test('first sync', async ({ page, app, game, network, t, capture }) => {
  const club = await app.createClub();
  await app.open();
  const restoreSync = await network.failFunction('sync', 'game_unavailable');
  await app.submitSignIn(club);
  await expect(page.getByText(t('errors.game_unavailable'))).toBeVisible();
  await capture('first-sync-failed');

  await restoreSync();
  const releaseSync = await network.holdFunction('sync');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await capture('first-sync-running');

  await releaseSync();
  await expect(page.getByTestId('first-sync-continue')).toBeEnabled();
  await capture('first-sync-done');

  const releaseBackfill = await network.holdFunction('sync');
  await page.getByTestId('first-sync-continue').click();
  await capture('home-backfill');

  await releaseBackfill();
  await app.waitForBackfill();
  await app.waitForDashboard();
  await game.expireSession(club.teamId);
  await page.getByTestId('refresh').click();
  await expect(page.getByTestId('sign-in-screen')).toBeVisible();
  await capture('sign-in-session-expired');
});

test('recovery', async ({ page, app, pageErrors, t, capture }) => {
  await app.signInToNewClub({ template: 'newcomer' });
  // A running sync would overwrite the corrupted entry.
  await app.waitForDashboard();
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('/club'));
    const entry = JSON.parse(localStorage.getItem(key));
    localStorage.setItem(key, JSON.stringify({ ...entry, club: { ...entry.club, name: {} } }));
  });
  await page.reload();
  await expect(page.getByText(t('common.recovery.title'))).toBeVisible();
  // React logs the render error that the boundary caught.
  expect(pageErrors.splice(0)).not.toEqual([]);
  await capture('recovery');
});
