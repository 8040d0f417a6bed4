/** Sends the weekly push to the open app of `club` and resolves when the sync that it starts has been answered. */
export async function runWeeklySync({ page, phone, backend }, club) {
  await phone.waitForPushTokens(club.uid);
  await phone.allowSilentPushes();
  await Promise.all([
    page.waitForResponse(
      (response) => response.url().endsWith('/sync') && response.request().method() === 'POST',
      { timeout: 60_000 },
    ),
    backend.runScheduledFunction('weeklySync'),
  ]);
}
