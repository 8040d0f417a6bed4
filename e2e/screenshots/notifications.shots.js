import { expect, test } from '../support/fixtures.js';
import { runWeeklySync } from '../support/trainingWeek.js';

async function showSettingsCard(page) {
  await page.getByTestId('open-settings').click();
  await page
    .getByTestId('notification-settings')
    .evaluate((card) => card.scrollIntoView({ block: 'center' }));
}

test('permission prompt and weekly notification', async ({
  page,
  app,
  game,
  phone,
  backend,
  t,
  capture,
}) => {
  const club = await app.signInToNewClub();
  await page.getByTestId('notification-prompt').scrollIntoViewIfNeeded();
  await capture('notifications-prompt');

  await page.getByRole('button', { name: t('notifications.prompt.accept') }).click();
  await game.advanceWeek(club.teamId);
  await runWeeklySync({ page, phone, backend }, club);
  await expect(phone.notifications).toBeVisible();
  await page.getByTestId('latest-training').scrollIntoViewIfNeeded();
  await capture('notifications-weekly');
});

test('settings before and after the permission', async ({ page, app, network, t, capture }) => {
  await app.signInToNewClub({ template: 'newcomer' });
  await showSettingsCard(page);
  await capture('notifications-settings-undetermined');

  await page.getByRole('button', { name: t('notifications.permission.turnOn') }).click();
  const matchesSwitch = page.getByRole('switch', { name: t('notifications.kinds.matches.name') });
  await matchesSwitch.click();
  await expect(matchesSwitch).not.toBeChecked();
  await capture('notifications-settings');

  await network.setOffline(true);
  await expect(matchesSwitch).toBeDisabled();
  await capture('notifications-settings-offline');
});

test('settings with the permission denied', async ({ page, app, phone, capture }) => {
  await phone.setNotificationPermission('denied');
  await app.signInToNewClub({ template: 'newcomer' });
  await showSettingsCard(page);
  await capture('notifications-settings-denied');
});
