import sumBy from 'lodash/sumBy.js';
import { SKILLS } from '../functions/domain/skills.js';
import { expect, test } from './support/fixtures.js';
import { runWeeklySync } from './support/trainingWeek.js';

function countPops(earlierPlayers, laterPlayers) {
  return sumBy(earlierPlayers, (earlier) => {
    const later = laterPlayers.find(({ id }) => id === earlier.id);
    return sumBy(SKILLS, (skill) => Math.max(0, later.skills[skill] - earlier.skills[skill]));
  });
}

test('a new week leads from weeklySync to exactly one notification, which opens the report', async ({
  page,
  app,
  game,
  phone,
  backend,
  t,
}) => {
  const club = await app.signInToNewClub({ juniorCount: 0 });
  await page.getByRole('button', { name: t('notifications.prompt.accept') }).click();
  const { players } = await game.advanceWeek(club.teamId);
  const count = countPops(club.players, players);

  await runWeeklySync({ page, phone, backend }, club);
  await expect(phone.notifications).toContainText([t('notifications.report.title', { count })]);
  await phone.notifications.click();
  await expect(page.getByTestId('report-totals').getByTestId('pop-count')).toHaveText(
    String(count),
  );

  await runWeeklySync({ page, phone, backend }, club);
  await app.openTab('Home');
  await expect(phone.notifications).toHaveCount(0);
});

test('signing out removes the push token', async ({ page, app, phone }) => {
  const club = await app.signInToNewClub({ template: 'newcomer' });
  await phone.waitForPushTokens(club.uid, 1);

  await page.getByTestId('open-settings').click();
  await page.getByTestId('sign-out').click();
  await page.getByTestId('confirm-button').click();

  await expect(page.getByTestId('sign-in-username')).toBeVisible();
  await phone.waitForPushTokens(club.uid, 0);
});
