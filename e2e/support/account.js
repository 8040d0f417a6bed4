import { expect } from '@playwright/test';

export async function openSettings(page) {
  await page.getByTestId('open-settings').click();
  await expect(page.getByTestId('settings-screen')).toBeVisible();
}

export function goBack(page, t) {
  return page.getByRole('button', { name: t('common.back'), exact: true }).click();
}

/** Presses a row of the developer panel, from Settings, and waits until its action has finished. */
export async function runDevAction(page, title) {
  const row = page.getByTestId('dev-panel').getByRole('button', { name: title });
  await row.click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await expect(row).toBeEnabled();
}

/** Chooses the fake store's next outcome in Settings, then opens the Premium screen. */
export async function openPremium(page, billingOutcome = 'purchased') {
  const outcomeChip = page.getByRole('radio', { name: billingOutcome });
  await outcomeChip.click();
  await expect(outcomeChip).toBeChecked();
  await page.getByTestId('plan-card').click();
}

/** Presses a row of Settings that asks first, and confirms. */
export async function confirmSetting(page, rowTestId) {
  await page.getByTestId(rowTestId).click();
  await page.getByTestId('confirm-button').click();
}
