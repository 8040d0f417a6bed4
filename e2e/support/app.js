import { expect } from '@playwright/test';
import { grantPremium, signInToBackend } from '../../dev/stack/backendClient.js';

/** Covers Metro's first bundle, a cold function and a whole backfill. */
const LONG_TIMEOUT_MS = 90_000;

/** The steps that most tests share, performed through the app's own screens. */
export function createAppDriver({ page, game }) {
  const homeScreen = page.getByTestId('home-screen');
  const usernameField = page.getByTestId('sign-in-username');

  async function open() {
    await page.goto('/');
    await expect(usernameField.or(homeScreen).first()).toBeVisible({ timeout: LONG_TIMEOUT_MS });
  }

  async function submitSignIn({ username, password }) {
    await usernameField.fill(username);
    await page.getByTestId('sign-in-password').fill(password);
    await page.getByTestId('sign-in-submit').click();
  }

  async function waitForBackfill() {
    await expect(page.getByTestId('backfill-progress')).toHaveCount(0, {
      timeout: LONG_TIMEOUT_MS,
    });
  }

  /** Waits until the Dashboard has no request left, so that the test causes the next one. */
  async function waitForDashboard() {
    await expect(page.getByTestId('refresh')).toHaveAttribute('aria-busy', 'false');
    await expect(homeScreen.getByRole('progressbar')).toHaveCount(0);
  }

  async function signIn(account, { shouldWaitForBackfill = true } = {}) {
    if (!(await usernameField.isVisible())) await open();
    await submitSignIn(account);
    const continueButton = page.getByTestId('first-sync-continue');
    await expect(continueButton.or(homeScreen).first()).toBeVisible({ timeout: LONG_TIMEOUT_MS });
    if (await continueButton.isVisible()) await continueButton.click({ timeout: LONG_TIMEOUT_MS });
    await expect(homeScreen).toBeVisible();
    if (shouldWaitForBackfill) await waitForBackfill();
  }

  /** Creates a game club and its app account. `clubOptions` go to the fake game's `createClub`. */
  async function createClub({ isPremium = false, ...clubOptions } = {}) {
    const club = await game.createClub({ template: 'established', ...clubOptions });
    const { uid } = await signInToBackend(club);
    if (isPremium) await grantPremium(club);
    return { ...club, uid };
  }

  return {
    /** Loads the app. A second call is a restart that keeps the device's storage. */
    open,
    submitSignIn,
    signIn,
    waitForBackfill,
    waitForDashboard,
    createClub,

    async signInToNewClub({ shouldWaitForBackfill, ...clubOptions } = {}) {
      const [club] = await Promise.all([createClub(clubOptions), open()]);
      await signIn(club, { shouldWaitForBackfill });
      return club;
    },

    openTab: (routeName) => page.getByTestId(`tab-${routeName}`).click(),
  };
}
