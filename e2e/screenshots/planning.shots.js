import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { SCENARIO_PLAYERS } from '../../dev/fakeGameServer/scenario.js';
import { DAY_MS } from '../../functions/domain/calendar.js';
import { createTask } from '../../functions/domain/tasks/index.js';
import { expect, test } from '../support/fixtures.js';

const EVENING_HOUR = 18;
const UNAVAILABLE_ERROR = {
  code: 503,
  status: 'UNAVAILABLE',
  message: 'Query rejected by the test.',
};

const isQueryUrl = (url) => url.pathname.endsWith(':runQuery');

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function openAssistant(page, app) {
  await app.openTab('Squad');
  await page.getByTestId('squad-tools').click();
  await page.getByTestId('tool-Formation').click();
}

async function storeTasks(firestore, uid) {
  const thisEvening = setHours(startOfToday(), EVENING_HOUR).getTime();
  const tasks = [
    { title: 'Move Novak off defending training', urgent: true, source: 'audit' },
    { title: 'Renew the head coach', dueAt: thisEvening - DAY_MS },
    { title: 'Set Sunday’s line-up', dueAt: thisEvening + DAY_MS },
    {
      title: 'Give Okafor 90 minutes in the friendly so that he trains at full intensity',
      dueAt: thisEvening + 3 * DAY_MS,
    },
    { title: 'Scout a young keeper' },
    { title: 'Sell Pryce', done: true },
  ];
  for (const [index, { done = false, ...fields }] of tasks.entries()) {
    const { id, ...task } = createTask({ id: `task-${index}`, ...fields }, Date.now());
    await firestore.doc(`users/${uid}/tasks/${id}`).set({ ...task, done });
  }
}

test('formation assistant', async ({ page, app, game, network, t, capture }) => {
  const club = await app.signInToNewClub({ shouldWaitForBackfill: false });
  await openAssistant(page, app);
  await capture('formation');
  await page.getByRole('radio', { name: '3-5-2' }).click();
  await page.getByRole('tab', { name: t('formation.modes.training') }).click();
  await capture('formation-training', { isFullLength: true });

  await page.getByTestId('slot-9').click();
  await capture('formation-swap');
  await page.getByTestId('slot-picker').getByText(SCENARIO_PLAYERS.injured).click();
  await capture('formation-unavailable-player');

  await getButton(page, t('formation.saved.title')).click();
  await capture('formation-saved-empty');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('formation.save')).click();
  await capture('formation-name');
  await page.getByRole('textbox', { name: t('formation.name.label') }).fill('Wednesday friendly');
  await getButton(page, t('common.save')).click();
  await expect(page.getByTestId('formation-name')).toBeHidden();

  await game.sellPlayer(club.teamId, SCENARIO_PLAYERS.injured);
  await app.open();
  await app.waitForBackfill();
  await page.getByTestId('refresh').click();
  await openAssistant(page, app);
  await getButton(page, t('formation.saved.title')).click();
  await capture('formation-saved');
  await getButton(page, t('formation.saved.delete', { name: 'Wednesday friendly' })).click();
  await capture('formation-delete');
  await getButton(page, t('common.cancel')).click();
  await page.getByTestId('saved-formations').getByText('Wednesday friendly').click();
  await expect(page.getByText(t('formation.notices.departed', { count: 1 }))).toBeVisible();
  await capture('formation-sold-player');

  await network.setOffline(true);
  await page.getByRole('radio', { name: '4-3-3' }).click();
  await capture('formation-offline');
});

for (const [name, playerCount] of [
  ['formation-short-squad', 8],
  ['formation-no-players', 0],
]) {
  test(name, async ({ page, app, capture }) => {
    await app.signInToNewClub({ template: 'newcomer', playerCount });
    await openAssistant(page, app);
    await capture(name);
  });
}

test('to-do list', async ({ page, app, backend, network, t, capture }) => {
  const club = await app.createClub({ template: 'newcomer' });
  await storeTasks(backend.getFirestore(), club.uid);
  await app.signIn(club);
  await page.getByTestId('tasks-card').scrollIntoViewIfNeeded();
  await capture('tasks-card');
  await page.getByTestId('open-tasks').click();
  await capture('tasks');

  await page.getByTestId('tasks-screen').getByText('Set Sunday’s line-up').click();
  await capture('tasks-edit');
  await getButton(page, t('tasks.delete')).click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await capture('tasks-undo');

  await getButton(page, t('tasks.add')).click();
  await getButton(page, t('common.save')).click();
  await capture('tasks-invalid-title');
  await network.failDocumentWrites();
  await page.getByRole('textbox', { name: t('tasks.form.title') }).fill('Bid for a keeper');
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('errors.no_connection'))).toBeVisible();
  await capture('tasks-save-failed');
  await getButton(page, t('common.close')).click();
  await capture('tasks-discard');
  await getButton(page, t('common.discard.confirm')).click();

  await network.setOffline(true);
  await capture('tasks-offline');
});

test('to-do list before it has loaded', async ({ page, app, t, capture }) => {
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  await page.route(isQueryUrl, async (route) => {
    await released;
    await route.fulfill({ status: UNAVAILABLE_ERROR.code, json: { error: UNAVAILABLE_ERROR } });
  });
  await app.signInToNewClub({ template: 'newcomer' });
  await page.getByTestId('open-tasks').click();
  await capture('tasks-loading');

  release();
  const tasksScreen = page.getByTestId('tasks-screen');
  await expect(getButton(tasksScreen, t('common.retry'))).toBeVisible();
  await capture('tasks-error');

  await page.unroute(isQueryUrl);
  await getButton(tasksScreen, t('common.retry')).click();
  await expect(tasksScreen.getByText(t('tasks.empty.title'))).toBeVisible();
  await capture('tasks-empty');
});
