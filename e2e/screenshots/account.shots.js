import { SCENARIO_PLAYERS } from '../../dev/fakeGameServer/scenario.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { expect, test } from '../support/fixtures.js';
import { goBack, openPremium, openSettings, runDevAction } from '../support/account.js';
import { openPlayer } from '../support/squad.js';

const FULL_LENGTH = { isFullLength: true };

async function closeSheet(page, t) {
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('settings', async ({ page, app, network, t, capture }) => {
  await app.signInToNewClub({ isPremium: true, shouldWaitForBackfill: false });
  await openSettings(page);
  await capture('settings', FULL_LENGTH);

  for (const rowTestId of ['language', 'sign-out', 'delete-account']) {
    await page.getByTestId(rowTestId).click();
    await capture(`settings-${rowTestId}`);
    await closeSheet(page, t);
  }

  for (const name of ['about', 'privacy', 'licences']) {
    await page.getByRole('button', { name: t(`account.${name}.title`), exact: true }).click();
    await capture(`settings-${name}`);
    await goBack(page, t);
  }

  await page.getByRole('switch', { name: t('settings.community.toggle') }).click();
  await expect(page.getByText(t('settings.community.off'))).toBeVisible();
  await network.setOffline(true);
  await capture('settings-offline', FULL_LENGTH);
});

test('premium', async ({ page, app, network, t, capture }) => {
  await app.signInToNewClub({ template: 'newcomer' });
  await openSettings(page);
  await capture('settings-free');

  await openPremium(page, 'unavailable');
  await capture('premium-unavailable');
  await goBack(page, t);

  for (const outcome of ['cancelled', 'pending', 'failed']) {
    await openPremium(page, outcome);
    await page.getByTestId('purchase').click();
    await capture(`premium-${outcome}`);
    await goBack(page, t);
  }

  await openPremium(page);
  await capture('premium', FULL_LENGTH);
  await network.setOffline(true);
  await capture('premium-offline');
  await network.setOffline(false);

  const restoreButton = page.getByRole('button', { name: t('premium.restore') });
  await restoreButton.click();
  await capture('premium-nothing-to-restore');

  const restoreFunction = await network.failFunction('syncEntitlement');
  await page.getByTestId('purchase').click();
  await expect(page.getByText(t('premium.outcomes.unconfirmed'))).toBeVisible();
  await capture('premium-unconfirmed');
  await restoreFunction();

  await restoreButton.click();
  await expect(page.getByText(t('premium.active.title'))).toBeVisible();
  await capture('premium-active');
  await goBack(page, t);

  await runDevAction(page, 'Expire premium');
  await openPremium(page);
  await expect(page.getByTestId('toast')).toHaveCount(0);
  await capture('premium-expired');
});

test('player settings', async ({ page, app, network, t, capture }) => {
  await app.signInToNewClub();
  await openPlayer(page, SCENARIO_PLAYERS.steadyPasser);
  await page.getByTestId('follow-button').click();
  await capture('premium-locked-sheet');
  await page.getByTestId('locked-alerts').click();
  await capture('premium-for-feature');
  await goBack(page, t);

  await page.getByTestId('player-skills').click();
  await page.getByTestId('change-position').click();
  await capture('player-position');
  await page.getByRole('radio', { name: t('skills.positions.ATT') }).click();

  const noteInput = page.getByTestId('note-input');
  const saveButton = page.getByRole('button', { name: t('common.save') });
  await page.getByTestId('edit-note').click();
  await capture('player-note-empty');
  await noteInput.fill('Keep. '.repeat(LIMITS.noteLength / 5));
  await capture('player-note-too-long');

  await noteInput.fill('Passing until 14, then pace. Do not sell before he turns 22.');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await capture('player-note-discard');
  await page.getByRole('button', { name: t('common.discard.keep') }).click();
  const restoreWrites = await network.failDocumentWrites();
  await saveButton.click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await capture('player-note-failed');
  await restoreWrites();
  await saveButton.click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await capture('player-note-saved', FULL_LENGTH);
});
