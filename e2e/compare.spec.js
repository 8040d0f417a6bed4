import { expect, test } from './support/fixtures.js';
import { addComparedPlayers, openComparison, openPlayer } from './support/squad.js';

test('acceptance 7: a fifth player is refused, and the radar still shows four', async ({
  page,
  app,
}) => {
  const club = await app.signInToNewClub({ template: 'newcomer' });
  await openComparison(page);
  await addComparedPlayers(page, 4);
  const radar = page.getByTestId('compare-radar');
  await expect(page.getByText('4 of 4')).toBeVisible();
  const summary = await radar.getAttribute('aria-label');
  const fifthPlayer = club.players.find(({ name }) => !summary.includes(name));

  await page.getByRole('button', { name: 'Back' }).click();
  await openPlayer(page, fifthPlayer.name);
  await page.getByTestId('compare-button').click();

  await expect(page.getByTestId('toast')).toContainText('You can compare up to 4');
  await page.getByTestId('toast').getByRole('button', { name: 'Open' }).click();
  await expect(radar).toHaveAttribute('aria-label', summary);
  await expect(radar.locator('polygon[stroke-width="2"]')).toHaveCount(4);
});
