import { SCENARIO_JUNIORS, SCENARIO_PLAYERS } from '../dev/fakeGameServer/scenario.js';
import { expect, test } from './support/fixtures.js';

/** The theme's `positive` colour, as the browser reports it. */
const GREEN = 'rgb(46, 229, 157)';

test('acceptance 3: passing going from 7 to 8 shows as +1 passing in green', async ({
  page,
  app,
  game,
  t,
}) => {
  const club = await app.createClub({ template: 'newcomer' });
  const [player] = club.players;
  await game.updatePlayer(club.teamId, player.id, {
    skills: { passing: 7.99 },
    age: 18,
    injuryDays: 0,
    position: 'MID',
    isAdvanced: true,
  });
  await app.signIn(club);

  await game.advanceWeek(club.teamId);
  await page.getByTestId('refresh').click();
  await page.getByTestId('latest-training').click();

  const row = page.getByTestId('report-changes').getByRole('button', { name: player.name });
  await expect(row).toContainText(`${t('skills.names.passing')} 7 → 8`);
  await expect(row.getByText('+1 passing')).toHaveCSS('color', GREEN);
});

test('acceptance 4: training a skill at 18 is a wasted slot, "skill at maximum"', async ({
  page,
  app,
}) => {
  await app.signInToNewClub();
  await app.openTab('Training');

  const item = page
    .getByTestId('wasted-slots')
    .getByRole('button', { name: SCENARIO_PLAYERS.skillAtMaximum });
  await expect(item).toContainText('skill at maximum');
});

test('a suggestion tapped before and after a restart is one task', async ({
  page,
  app,
  backend,
  t,
}) => {
  const club = await app.signInToNewClub({ isPremium: true });
  const suggestion = page.getByTestId('training-suggestions').getByRole('button').first();
  await app.openTab('Training');
  await suggestion.click();
  await expect(page.getByText(t('tasks.toast.added'))).toBeVisible();

  await app.open();
  await app.openTab('Training');
  await suggestion.click();
  await expect(page.getByText(t('tasks.toast.alreadyListed'))).toBeVisible();

  const tasks = await backend.getFirestore().collection(`users/${club.uid}/tasks`).get();
  expect(tasks.size).toBe(1);
});

test('the calculator projects an own junior from the community sample', async ({ page, app }) => {
  await app.signInToNewClub();
  await app.openTab('Squad');
  await page.getByTestId('squad-tools').click();
  await page.getByTestId('tool-TalentCalculator').click();
  await page.getByTestId('pick-junior').click();
  await page.getByRole('radio', { name: SCENARIO_JUNIORS.newArrival }).click();

  await expect(page.getByTestId('graduation-card')).toContainText(/Likely \d+–\d+/);
  await expect(page.getByTestId('talent-card')).toContainText(/Community sample: \d+ juniors/);
});
