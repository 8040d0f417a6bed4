import { expect } from '@playwright/test';

/** Opens a senior's screen through the Squad tab's search. */
export async function openPlayer(page, name) {
  const squadScreen = page.getByTestId('squad-screen');
  await page.getByTestId('tab-Squad').click();
  if (!(await squadScreen.getByRole('textbox').isVisible()))
    await page.getByTestId('squad-search').click();
  await squadScreen.getByRole('textbox').fill(name);
  await squadScreen.getByText(name).click();
  await expect(page.getByTestId('player-screen')).toBeVisible();
}

export async function openComparison(page) {
  await page.getByTestId('tab-Squad').click();
  await page.getByTestId('squad-tools').click();
  await page.getByTestId('tool-Compare').click();
}

/** Adds the first `count` candidates that the Compare screen offers. */
export async function addComparedPlayers(page, count) {
  for (let index = 0; index < count; index += 1) {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.getByTestId('compare-add').click();
    await page.getByTestId('compare-candidate').first().click();
  }
}
