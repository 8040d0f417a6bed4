import { readFile } from 'node:fs/promises';
import { SCENARIO_PLAYERS } from '../dev/fakeGameServer/scenario.js';
import { expect, test } from './support/fixtures.js';
import {
  confirmSetting,
  goBack,
  openPremium,
  openSettings,
  runDevAction,
} from './support/account.js';
import { openPlayer } from './support/squad.js';

async function signInToSettings({ app, page }) {
  const club = await app.signInToNewClub({ template: 'newcomer' });
  await openSettings(page);
  return club;
}

async function purchasePremium({ page, t }) {
  await openPremium(page);
  await page.getByTestId('purchase').click();
  await expect(page.getByText(t('premium.active.title'))).toBeVisible();
  await goBack(page, t);
}

const getUserRef = (backend, { uid }) => backend.getFirestore().doc(`users/${uid}`);
const readIsPremium = async (backend, club) =>
  (await getUserRef(backend, club).get()).get('isPremium');

function listStorageEntries(page, { uid }) {
  return page.evaluate(
    (text) => Object.entries(localStorage).filter((entry) => entry.join().includes(text)),
    uid,
  );
}

test('a purchase returns to the locked feature, unlocked', async ({ page, app, backend, t }) => {
  const club = await app.signInToNewClub();
  await openPlayer(page, SCENARIO_PLAYERS.steadyPasser);
  await page.getByTestId('player-history').click();
  await page.getByTestId('locked-history').click();
  await page.getByTestId('purchase').click();

  await expect(page.getByText(t('premium.outcomes.purchased'))).toBeVisible();
  await expect(page.getByTestId('player-screen')).toBeVisible();
  await expect(page.getByTestId('locked-history')).toHaveCount(0);
  expect(await readIsPremium(backend, club)).toBe(true);
});

for (const [billingOutcome, messageKey] of [
  ['cancelled', 'premium.outcomes.cancelled'],
  ['failed', 'premium.outcomes.storeFailed'],
]) {
  test(`a ${billingOutcome} purchase is explained and grants nothing`, async ({
    page,
    app,
    backend,
    t,
  }) => {
    const club = await signInToSettings({ app, page });
    await openPremium(page, billingOutcome);
    await page.getByTestId('purchase').click();

    await expect(page.getByText(t(messageKey))).toBeVisible();
    expect(await readIsPremium(backend, club)).toBe(false);
  });
}

test('Restore returns premium to an account that was deleted and made again', async ({
  page,
  app,
  t,
}) => {
  const club = await signInToSettings({ app, page });
  await purchasePremium({ page, t });
  await runDevAction(page, 'Remove the receipt');
  await confirmSetting(page, 'delete-account');
  await expect(page.getByText(t('settings.deletion.done'))).toBeVisible();
  await app.signIn(club);
  await openSettings(page);
  await expect(page.getByTestId('plan-card')).toContainText(t('settings.plan.free'));

  await openPremium(page);
  await page.getByRole('button', { name: t('premium.restore') }).click();

  await expect(page.getByText(t('premium.active.title'))).toBeVisible();
});

test('an expired subscription returns to the free plan', async ({ page, app, backend, t }) => {
  const club = await signInToSettings({ app, page });
  await purchasePremium({ page, t });
  await runDevAction(page, 'Expire premium');

  await expect(page.getByTestId('plan-card')).toContainText(t('settings.plan.free'));
  expect(await readIsPremium(backend, club)).toBe(false);
});

test('sign-out clears the game session and the cache', async ({ page, app }) => {
  const club = await signInToSettings({ app, page });
  expect(await listStorageEntries(page, club)).not.toEqual([]);
  await confirmSetting(page, 'sign-out');

  await expect(page.getByTestId('sign-in-submit')).toBeVisible();
  expect(await listStorageEntries(page, club)).toEqual([]);
});

test('a deletion that failed finishes on a retry', async ({ page, app, backend, network, t }) => {
  const club = await signInToSettings({ app, page });
  const restoreFunction = await network.failFunction('deleteAccount');
  await confirmSetting(page, 'delete-account');
  await expect(page.getByText(t('errors.internal'))).toBeVisible();
  await restoreFunction();
  await page.getByTestId('confirm-button').click();

  await expect(page.getByText(t('settings.deletion.done'))).toBeVisible();
  expect((await getUserRef(backend, club).get()).exists).toBe(false);
  expect(await getUserRef(backend, club).listCollections()).toEqual([]);
  expect(await listStorageEntries(page, club)).toEqual([]);
});

test('a note comes back after signing in again', async ({ page, app, t }) => {
  const club = await app.signInToNewClub({ template: 'newcomer' });
  async function openSkills() {
    await openPlayer(page, club.players[0].name);
    await page.getByTestId('player-skills').click();
  }
  await openSkills();
  await page.getByTestId('edit-note').click();
  await page.getByTestId('note-input').fill('Przyszły kapitan');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.open();
  await openSettings(page);
  await confirmSetting(page, 'sign-out');
  await expect(page.getByTestId('sign-in-submit')).toBeVisible();
  await app.signIn(club);
  await openSkills();

  await expect(page.getByTestId('note-card')).toContainText('Przyszły kapitan');
});

test('the export includes a week that the developer panel advanced', async ({ page, app }) => {
  const club = await signInToSettings({ app, page });
  await runDevAction(page, 'Advance one week');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('export-history').click(),
  ]);

  const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(lines.filter((line) => line.includes(club.players[0].name))).toHaveLength(2);
});

test('the developer panel expires the game session', async ({ page, app, t }) => {
  await signInToSettings({ app, page });
  await runDevAction(page, 'Expire the game session');
  await goBack(page, t);
  await page.getByTestId('refresh').click();

  await expect(page.getByTestId('sign-in-submit')).toBeVisible();
});
