import { SCENARIO_PLAYERS } from '../dev/fakeGameServer/scenario.js';
import { expect, test } from './support/fixtures.js';
import { advanceAndSync, getPlannerSteps, setProjectionWeeks } from './support/forecast.js';
import { openPlayer } from './support/squad.js';

test('acceptance 5: at 4 weeks per pop, level 10 projects to 13 in 12 weeks', async ({
  page,
  app,
}) => {
  await app.signInToNewClub();
  await openPlayer(page, SCENARIO_PLAYERS.steadyPasser);
  await setProjectionWeeks(page, 12);

  await expect(page.getByText('About 4.0 weeks per pop')).toBeVisible();
  await expect(page.getByTestId('current-level')).toHaveText('10');
  await expect(page.getByTestId('projected-level')).toHaveText('13');
});

test("a newcomer's player moves from the community median to his own history at his second pop", async ({
  page,
  app,
  game,
}) => {
  const { teamId, players } = await app.signInToNewClub({ template: 'newcomer' });
  const { id, name, skills } = players.find(
    ({ isAdvanced, position }) => isAdvanced && position !== 'GK',
  );
  const nextPop = page.getByTestId('next-pop');

  async function popPace(newLevel) {
    await game.updatePlayer(teamId, id, { skills: { pace: newLevel - 0.001 } });
    await advanceAndSync({ page, app, game }, teamId);
    await openPlayer(page, name);
    await page.getByRole('radio', { name: 'Pace' }).click();
    await expect(page.getByTestId('current-level')).toHaveText(String(newLevel));
  }

  await openPlayer(page, name);
  await expect(nextPop).toContainText(/From [\d,]+ community pops/);

  await popPace(Math.floor(skills.pace) + 1);
  await expect(nextPop).toContainText(/From [\d,]+ community pops/);

  await popPace(Math.floor(skills.pace) + 2);
  await expect(nextPop).toContainText('From 1 of his own pops');
});

test('a saved training plan is there after a restart', async ({ page, app, t }) => {
  async function openPlanner() {
    await openPlayer(page, SCENARIO_PLAYERS.steadyPasser);
    await page.getByTestId('open-planner').click();
  }

  await app.signInToNewClub();
  await openPlanner();
  const planner = getPlannerSteps(page, t);
  await planner.addBlock('passing');
  await planner.addBlock('pace', 'formation');
  await planner.addTarget('passing');
  await page.getByRole('button', { name: 'Save plan' }).click();
  await expect(page.getByText('Plan saved')).toBeVisible();

  await app.open();
  await openPlanner();
  await expect(page.getByTestId('planner-block-0')).toContainText('Passing until 13');
  await expect(page.getByTestId('planner-block-1')).toContainText('Formation');
  await expect(page.getByTestId('target-passing')).toContainText(/In \d+ weeks, at age \d+/);
});
