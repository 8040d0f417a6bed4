import { endOfToday } from 'date-fns/endOfToday';
import { format } from 'date-fns/format';
import { expect, test } from './support/fixtures.js';
import { swipeLeft } from './support/gestures.js';

async function addTask({ page, t }, { title, isUrgent, dueDate }) {
  await page.getByRole('button', { name: t('tasks.add'), exact: true }).click();
  const editor = page.getByTestId('task-editor');
  await editor.getByRole('textbox', { name: t('tasks.form.title') }).fill(title);
  if (isUrgent) await editor.getByRole('switch', { name: t('tasks.urgent') }).click();
  if (dueDate) {
    await editor.getByRole('switch', { name: t('tasks.form.hasDueDate') }).click();
    await editor.getByLabel(t('tasks.form.dueAt')).fill(format(dueDate, "yyyy-MM-dd'T'HH:mm"));
  }
  await editor.getByRole('button', { name: t('common.save') }).click();
  await expect(editor).toBeHidden();
}

/** The list recycles its rows, so their order in the document is not the order on screen. */
function listTitlesFromTop(page) {
  return page
    .getByTestId('tasks-screen')
    .getByTestId('task-title')
    .evaluateAll((elements) =>
      elements
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((element) => element.textContent),
    );
}

test('acceptance 10: an urgent undated task is listed before a task due today', async ({
  page,
  app,
  t,
}) => {
  await app.signInToNewClub({ template: 'newcomer' });
  await page.getByTestId('open-tasks').click();
  await addTask({ page, t }, { title: 'Set the line-up', dueDate: endOfToday() });
  await addTask({ page, t }, { title: 'Bid for a keeper', isUrgent: true });

  await expect.poll(() => listTitlesFromTop(page)).toEqual(['Bid for a keeper', 'Set the line-up']);
});

test('a swipe deletes a task and undo restores it on the server', async ({
  page,
  app,
  backend,
  t,
}) => {
  const { uid } = await app.signInToNewClub({ template: 'newcomer' });
  const countStoredTasks = async () =>
    (await backend.getFirestore().collection(`users/${uid}/tasks`).get()).size;
  const title = page.getByTestId('tasks-screen').getByTestId('task-title');
  await page.getByTestId('open-tasks').click();
  await addTask({ page, t }, { title: 'Set the line-up' });

  await swipeLeft(page, title);
  await expect.poll(countStoredTasks).toBe(0);
  await page.getByRole('button', { name: t('common.undo') }).click();

  await expect(title).toHaveText('Set the line-up');
  expect(await countStoredTasks()).toBe(1);
});

test('a saved formation survives a restart and the sale of its keeper', async ({
  page,
  app,
  game,
  t,
}) => {
  const club = await app.signInToNewClub({ template: 'newcomer' });
  async function openAssistant() {
    await app.openTab('Squad');
    await page.getByTestId('squad-tools').click();
    await page.getByTestId('tool-Formation').click();
  }
  await openAssistant();
  const keeperSlot = page.getByTestId('slot-0');
  const keeperLabel = await keeperSlot.getAttribute('aria-label');
  await page.getByRole('button', { name: t('formation.save') }).click();
  await page.getByRole('textbox', { name: t('formation.name.label') }).fill('Cup team');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await expect(page.getByTestId('formation-name')).toBeHidden();

  await game.sellPlayer(
    club.teamId,
    club.players.find(({ name }) => keeperLabel.includes(name)).id,
  );
  await app.open();
  await page.getByTestId('refresh').click();
  await openAssistant();
  await page.getByRole('button', { name: t('formation.saved.title') }).click();
  await page.getByTestId('saved-formations').getByText('Cup team').click();

  await expect(keeperSlot).toContainText(t('formation.slot.empty'));
  await expect(page.getByText(t('formation.notices.departed', { count: 1 }))).toBeVisible();
});
