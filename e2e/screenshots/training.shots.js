import times from 'lodash/times.js';
import { SCENARIO_JUNIORS, SCENARIO_PLAYERS } from '../../dev/fakeGameServer/scenario.js';
import { buildCommunityTable } from '../../functions/domain/forecast/index.js';
import { goBack } from '../support/account.js';
import { expect, test } from '../support/fixtures.js';
import { openPlayer } from '../support/squad.js';

const FULL_LENGTH = { isFullLength: true };

async function openJunior(page, name) {
  const squadScreen = page.getByTestId('squad-screen');
  await page.getByTestId('tab-Squad').click();
  await page.getByTestId('squad-juniors').click();
  if (!(await squadScreen.getByRole('textbox').isVisible()))
    await page.getByTestId('squad-search').click();
  await squadScreen.getByRole('textbox').fill(name);
  await squadScreen.getByText(name).click();
}

async function openCalculator(page) {
  await page.getByTestId('tab-Squad').click();
  await page.getByTestId('squad-tools').click();
  await page.getByTestId('tool-TalentCalculator').click();
}

async function enterJunior(page, t, values = { age: '17', level: '6', weeksLeft: '20' }) {
  for (const [field, text] of Object.entries(values)) {
    await page.getByRole('textbox', { name: t(`talent.junior.${field}`) }).fill(text);
  }
}

test('audit and report', async ({ page, app, network, capture }) => {
  const club = await app.signInToNewClub();
  await app.openTab('Training');
  await capture('training-audit');
  await capture('training-audit-full', FULL_LENGTH);
  await page.getByTestId('wasted-slots').getByRole('button').first().click();
  await capture('training-task-added');

  await app.open();
  await page.getByTestId('latest-training').click();
  await capture('report-seniors');
  await page.getByTestId('report-juniors').click();
  await capture('report-juniors');
  await network.setOffline(true);
  await page.getByTestId('report-seniors').click();
  await page.getByTestId(`week-${club.lastTrainingWeek - 3}`).click();
  await capture('report-offline');
  await page.getByTestId('training-audit').click();
  await capture('training-offline');
});

test('newcomer', async ({ page, app, game, capture }) => {
  const club = await app.signInToNewClub({ template: 'newcomer', isPremium: true });
  await page.getByTestId('latest-training').click();
  await capture('report-newcomer');
  await page.getByTestId('training-audit').click();
  await capture('training-newcomer', FULL_LENGTH);

  await game.advanceWeek(club.teamId, 4);
  await game.updateClub(club.teamId, {
    trainingTypes: { GK: null, DEF: null, MID: null, ATT: null },
  });
  await app.openTab('Home');
  await page.getByTestId('refresh').click();
  await page.getByTestId('latest-training').click();
  await expect(page.getByTestId(`week-${club.lastTrainingWeek + 4}`)).toBeVisible();
  await capture('report-missed-weeks');
  await page.getByTestId('report-juniors').click();
  await capture('report-no-juniors');
  await page.getByTestId('training-audit').click();
  await capture('training-empty');
});

test('suggestions and talent', async ({ page, app, t, capture }) => {
  await app.signInToNewClub({ isPremium: true });
  await app.openTab('Training');
  await page.getByTestId('training-suggestions').evaluate((card) => card.scrollIntoView());
  await capture('training-suggestions');

  const seniorNames = {
    'talent-senior': SCENARIO_PLAYERS.steadyPasser,
    'talent-senior-insufficient': SCENARIO_PLAYERS.recentSigning,
  };
  for (const [captureName, playerName] of Object.entries(seniorNames)) {
    await openPlayer(page, playerName);
    await page.getByTestId('talent-card').evaluate((card) => card.scrollIntoView());
    await capture(captureName);
    await goBack(page, t);
  }

  await openJunior(page, SCENARIO_JUNIORS.talented);
  await capture('junior-premium', FULL_LENGTH);
  await goBack(page, t);
  await openJunior(page, SCENARIO_JUNIORS.newArrival);
  await capture('junior-insufficient');
  await goBack(page, t);

  await openCalculator(page);
  await page.getByTestId('pick-junior').click();
  await capture('calculator-picker');
  await page.getByRole('radio', { name: SCENARIO_JUNIORS.talented }).click();
  await capture('calculator-own-junior');
});

test('free junior and calculator', async ({ page, app, t, capture }) => {
  await app.signInToNewClub();
  await openJunior(page, SCENARIO_JUNIORS.talented);
  await capture('junior-free');
  await goBack(page, t);

  await openCalculator(page);
  await capture('calculator-empty');
  await enterJunior(page, t, { age: '17', level: '25' });
  await capture('calculator-invalid');
  await enterJunior(page, t);
  await capture('calculator-result');
});

test('calculator without community figures', async ({ page, app, network, t, capture }) => {
  const restoreFunction = await network.failFunction('communityMedian');
  await app.signInToNewClub({ template: 'newcomer' });
  await openCalculator(page);
  await enterJunior(page, t);
  const retryButton = page.getByRole('button', { name: t('common.retry') });
  await expect(retryButton).toBeVisible();
  await capture('calculator-error');
  await restoreFunction();

  const table = buildCommunityTable(times(7, () => ({ isJunior: true, talent: 5 })));
  await page.route('**/communityMedian', (route) => route.fulfill({ json: { result: { table } } }));
  const releaseFunction = await network.holdFunction('communityMedian');
  await retryButton.click();
  await capture('calculator-loading');
  await network.setOffline(true);
  await capture('calculator-offline');
  await network.setOffline(false);
  releaseFunction();
  await expect(page.getByTestId('insufficient-sample')).toBeVisible();
  await capture('calculator-insufficient');
});
