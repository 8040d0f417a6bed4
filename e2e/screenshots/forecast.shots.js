import { SCENARIO_PLAYERS } from '../../dev/fakeGameServer/scenario.js';
import { SKILLS } from '../../functions/domain/skills.js';
import { goBack } from '../support/account.js';
import { expect, test } from '../support/fixtures.js';
import { advanceAndSync, getPlannerSteps, setProjectionWeeks } from '../support/forecast.js';
import { openPlayer } from '../support/squad.js';

const FULL_LENGTH = { isFullLength: true };

function closeSheet(page, t) {
  return page.getByRole('button', { name: t('common.close'), exact: true }).click();
}

test('forecast of an established club', async ({ page, app, t, capture }) => {
  await app.signInToNewClub();
  await openPlayer(page, SCENARIO_PLAYERS.steadyPasser);
  await setProjectionWeeks(page, 12);
  await capture('forecast-own-history');
  await capture('forecast-own-history-full', FULL_LENGTH);
  await page.getByTestId('next-pop').click();
  await capture('forecast-why-own', FULL_LENGTH);
  await closeSheet(page, t);
  await goBack(page, t);

  for (const [state, name, skill] of [
    ['at-cap', SCENARIO_PLAYERS.skillAtMaximum, 'defending'],
    ['not-trained', SCENARIO_PLAYERS.notTrained],
    ['injured', SCENARIO_PLAYERS.injured],
    ['no-pop-seen', SCENARIO_PLAYERS.recentSigning],
  ]) {
    await openPlayer(page, name);
    if (skill) await page.getByRole('radio', { name: t(`skills.names.${skill}`) }).click();
    await capture(`forecast-${state}`);
    await goBack(page, t);
  }

  await app.openTab('Training');
  await page.getByTestId('training-pops').click();
  await capture('forecast-upcoming-pops', FULL_LENGTH);
  await page.getByTestId('prediction-record').click();
  await capture('forecast-prediction-record');
});

test('forecast and planner with premium', async ({ page, app, network, t, capture }) => {
  await app.signInToNewClub({ isPremium: true });
  await openPlayer(page, SCENARIO_PLAYERS.paceDrop);
  await page.getByRole('radio', { name: t('skills.names.pace') }).click();
  await capture('forecast-ageing', FULL_LENGTH);
  await goBack(page, t);

  await openPlayer(page, SCENARIO_PLAYERS.steadyPasser);
  await capture('forecast-premium');
  await page.getByTestId('open-planner').click();
  await expect(page.getByTestId('planner-outcome')).toBeVisible();
  await capture('planner-empty');

  await page.getByRole('button', { name: t('forecast.planner.targets.add') }).click();
  await capture('planner-target-picker');
  await closeSheet(page, t);

  const planner = getPlannerSteps(page, t);
  await planner.addBlock('passing');
  await planner.addBlock('pace');
  await planner.addTarget('pace');
  await capture('planner-plan', FULL_LENGTH);
  await page.getByTestId('planner-block-1').click();
  await capture('planner-block');
  await closeSheet(page, t);

  await network.failDocumentWrites();
  await page.getByRole('button', { name: t('forecast.planner.save') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('planner-save-failed');
  await network.setOffline(true);
  await goBack(page, t);
  await capture('planner-offline-discard');
});

test('forecast of a newcomer', async ({ page, app, game, network, t, capture }) => {
  const restoreCommunity = await network.failFunction('communityMedian');
  const { teamId, players } = await app.signInToNewClub({ template: 'newcomer' });
  const { id, name } = players.find(({ isAdvanced, position }) => isAdvanced && position !== 'GK');
  await openPlayer(page, name);
  await capture('forecast-typical-player');
  await goBack(page, t);
  await app.openTab('Training');
  await page.getByTestId('training-pops').click();
  await capture('forecast-upcoming-pops-newcomer');

  await restoreCommunity();
  await app.open();
  await openPlayer(page, name);
  await capture('forecast-community');
  await page.getByTestId('next-pop').click();
  await capture('forecast-why-community', FULL_LENGTH);

  await game.updatePlayer(teamId, id, { talent: 30 });
  await advanceAndSync({ page, app, game }, teamId, 5);
  await openPlayer(page, name);
  await capture('forecast-due-with-gap');
});

test('a squad with no pop in sight', async ({ page, app, game, capture }) => {
  const club = await game.createClub({ template: 'newcomer', playerCount: 1 });
  const skills = Object.fromEntries(SKILLS.map((skill) => [skill, 11]));
  await game.updatePlayer(club.teamId, club.players[0].id, { age: 36, skills, isAdvanced: false });
  await app.signIn(club);
  await page.getByTestId('see-all-pops').click();
  await capture('forecast-upcoming-pops-empty');
});
