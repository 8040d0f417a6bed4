import { expect } from '@playwright/test';
import { PROJECTION_WEEKS } from '../../functions/domain/forecast/index.js';

const THUMB_SIZE = 24;
const SYNC_TIMEOUT_MS = 60_000;

/** Taps the projection slider at the position of `weeks`. */
export async function setProjectionWeeks(page, weeks) {
  const slider = page.getByTestId('projection-slider');
  await slider.scrollIntoViewIfNeeded();
  const { width, height } = await slider.boundingBox();
  const x = THUMB_SIZE / 2 + ((weeks - 1) / (PROJECTION_WEEKS - 1)) * (width - THUMB_SIZE);
  await slider.click({ position: { x, y: height / 2 } });
  await expect(slider).toHaveAttribute('aria-valuenow', String(weeks));
}

/** Advances the fake game by `weekCount` trainings, then restarts the app and refreshes Home. */
export async function advanceAndSync({ page, app, game }, teamId, weekCount = 1) {
  await game.advanceWeek(teamId, weekCount);
  await app.open();
  const syncResponse = page.waitForResponse(
    (response) => response.url().endsWith('/sync') && response.request().method() === 'POST',
    { timeout: SYNC_TIMEOUT_MS },
  );
  await page.getByTestId('home-screen').getByTestId('refresh').click();
  await syncResponse;
}

export function getPlannerSteps(page, t) {
  return {
    async addBlock(skill, trainingKind = 'advanced') {
      await page.getByRole('button', { name: t('forecast.planner.blocks.add') }).click();
      const sheet = page.getByRole('dialog');
      await sheet.getByRole('radio', { name: t(`skills.names.${skill}`) }).click();
      await sheet.getByRole('tab', { name: t(`skills.trainingKinds.${trainingKind}`) }).click();
      await sheet.getByTestId('apply-block').click();
      await expect(sheet).toHaveCount(0);
    },
    async addTarget(skill) {
      await page.getByRole('button', { name: t('forecast.planner.targets.add') }).click();
      await page
        .getByRole('dialog')
        .getByText(t(`skills.names.${skill}`))
        .click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
  };
}
