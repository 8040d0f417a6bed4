import { SCENARIO_PLAYERS } from '../../dev/fakeGameServer/scenario.js';
import { expect, test } from '../support/fixtures.js';
import { addComparedPlayers, openComparison, openPlayer } from '../support/squad.js';

test('home and squad', async ({ page, app, game, network, t, capture }) => {
  const club = await app.signInToNewClub();
  await capture('home');
  await capture('home-full', { isFullLength: true });

  await app.openTab('Squad');
  await capture('squad-seniors');
  await page.getByRole('button', { name: t('squad.sortBy') }).click();
  await capture('squad-sort');
  await page.getByRole('radio', { name: t('squad.sortOrders.position') }).click();
  await page.getByTestId('squad-tools').click();
  await capture('squad-tools');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await page.getByTestId('squad-juniors').click();
  await capture('squad-juniors');
  await page.getByTestId('squad-search').click();
  await page.getByRole('textbox').fill('Zzz');
  await capture('squad-no-match');
  await page.getByTestId('squad-search').click();

  await game.sellPlayer(club.teamId, SCENARIO_PLAYERS.passingPop);
  await app.openTab('Home');
  await page.getByTestId('refresh').click();
  await app.openTab('Squad');
  await page.getByTestId('squad-former').click();
  await expect(
    page.getByTestId('squad-screen').getByText(SCENARIO_PLAYERS.passingPop),
  ).toBeVisible();
  await capture('squad-former');
  await page.getByTestId('squad-screen').getByText(SCENARIO_PLAYERS.passingPop).click();
  await capture('player-former');

  await app.open();
  await game.injectFailure(club.teamId, { kind: 'readOnlyMode' });
  await page.getByTestId('refresh').click();
  await expect(page.getByTestId('sync-error')).toBeVisible();
  await capture('home-sync-failed');
  await network.setOffline(true);
  await page.getByTestId('refresh').click();
  await capture('home-offline');
});

test('newcomer', async ({ page, app, capture }) => {
  await app.signInToNewClub({ template: 'newcomer' });
  await capture('home-newcomer', { isFullLength: true });
  await app.openTab('Squad');
  await page.getByTestId('squad-juniors').click();
  await capture('squad-no-juniors');
  await page.getByTestId('squad-former').click();
  await capture('squad-no-former');
  await page.getByTestId('squad-seniors').click();
  await page.getByTestId('squad-senior-row').first().click();
  await page.getByTestId('player-history').click();
  await capture('player-history-empty');
});

for (const plan of ['free', 'premium']) {
  test(`player, ${plan}`, async ({ page, app, capture }) => {
    await app.signInToNewClub({ isPremium: plan === 'premium' });
    await openPlayer(page, SCENARIO_PLAYERS.steadyPasser);
    await page.getByTestId('player-skills').click();
    await capture(`player-skills-${plan}`, { isFullLength: true });
    await page.getByTestId('player-history').click();
    await capture(`player-history-${plan}`);
  });
}

test('compare', async ({ page, app, t, capture }) => {
  await app.signInToNewClub();
  await openComparison(page);
  await capture('compare-empty');

  await page.getByRole('tab', { name: t('compare.kinds.trainers') }).click();
  await addComparedPlayers(page, 2);
  await capture('compare-trainers', { isFullLength: true });

  await app.open();
  await openPlayer(page, SCENARIO_PLAYERS.steadyPasser);
  await page.getByTestId('compare-button').click();
  await capture('compare-one');
  await page.getByTestId('compare-add').click();
  await capture('compare-picker');
  await page.getByTestId('compare-candidate').first().click();
  await addComparedPlayers(page, 1);
  await capture('compare-three');
  await addComparedPlayers(page, 1);
  await capture('compare-four', { isFullLength: true });
  await page.getByRole('tab', { name: t('compare.inWeeks', { count: 52 }) }).click();
  await capture('compare-projected', { isFullLength: true });
  await page.getByTestId('compare-add').click();
  await capture('compare-fifth-refused');
});
