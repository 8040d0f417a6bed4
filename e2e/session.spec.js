import { expect, test } from './support/fixtures.js';

test('acceptance 1: valid credentials open the Dashboard, and Squad lists the players', async ({
  page,
  app,
  game,
}) => {
  const club = await game.createClub({ template: 'established' });
  await app.signIn(club);
  await expect(page.getByRole('heading', { name: 'Riverside Athletic' })).toBeVisible();

  await app.openTab('Squad');

  await expect(page.getByRole('tab', { name: `Seniors ${club.players.length}` })).toBeVisible();
  // The list renders only the rows near the viewport, so the search brings up each player.
  const squadScreen = page.getByTestId('squad-screen');
  await page.getByTestId('squad-search').click();
  for (const { name } of club.players) {
    await squadScreen.getByRole('textbox').fill(name);
    await expect(squadScreen.getByText(name)).toBeVisible();
  }
});

test('acceptance 2: a wrong password is named, and the user stays on Sign-in', async ({
  page,
  app,
  game,
}) => {
  const club = await game.createClub({ template: 'newcomer' });
  await app.open();

  await app.submitSignIn({ ...club, password: 'incorrect' });

  await expect(page.getByText('Wrong game username or password')).toBeVisible();
  await expect(page.getByTestId('sign-in-screen')).toBeVisible();
});

test('acceptance 11: offline, the Dashboard opens from the cache and refresh says so', async ({
  page,
  app,
  network,
}) => {
  await app.signInToNewClub();
  await network.setOffline(true);

  await app.open();
  await expect(page.getByRole('heading', { name: 'Riverside Athletic' })).toBeVisible();
  await expect(page.getByText(/last updated \d/)).toBeVisible();

  await page.getByTestId('refresh').click();
  await expect(page.getByTestId('toast')).toContainText('No connection');
});

test('after an expired game session, signing in again needs no first sync', async ({
  page,
  app,
  game,
}) => {
  const club = await app.signInToNewClub({ template: 'newcomer' });
  await app.waitForDashboard();
  await game.expireSession(club.teamId);
  await page.getByTestId('refresh').click();
  await expect(page.getByText('Your game session has ended')).toBeVisible();

  await app.submitSignIn(club);

  await expect(page.getByTestId('home-screen')).toBeVisible();
});
