import { getGameTime } from '../dev/fakeGameServer/gameCalendar.js';
import { goBack } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { createLeagueClub, LATE_SEASON, openMatchesTab, parseResults } from './support/matches.js';

/** In January, when neither Europe nor the US has summer time. */
const FUTURE_WINTER_THURSDAY = '2099-01-15';

test("acceptance 8: a free user opens a past match's debrief and a locked card leads to Premium", async ({
  page,
  app,
}) => {
  const { club, league } = await createLeagueClub(app);
  const { matchIds } = await league.setResults(parseResults(['3-1']));
  await openMatchesTab(app, club);

  await page.getByTestId(`match-${matchIds[0]}`).click();
  await expect(page.getByTestId('final-score')).toHaveText('3 – 1');
  await page.getByTestId('locked-debrief').click();

  await expect(page.getByTestId('premium-screen')).toBeVisible();
});

test('acceptance 12: the results W, W, L, W, W, W give a longest win streak of 3', async ({
  page,
  app,
  t,
}) => {
  const { club, league } = await createLeagueClub(app);
  await league.setResults(parseResults(['2-1', '3-1', '1-2', '4-2', '2-1', '3-2']));
  await openMatchesTab(app, club);

  await page.getByTestId('open-season-summary').click();

  await expect(page.getByTestId('win-streak')).toHaveText(`3${t('matches.summary.winStreak')}`);
});

test("a premium user goes from the Dashboard to the opponent's analysis and adds a match task", async ({
  page,
  app,
  t,
}) => {
  const { club, league } = await createLeagueClub(app, { ...LATE_SEASON, isPremium: true });
  const { opponentId, opponentName } = await league.getNextMatch();
  await league.setOpponentResults(opponentId, parseResults(['2-1', 'walkover']));
  await app.signIn(club);

  await page.getByTestId('analyze-opponent').click();
  await expect(page.getByTestId('game-plan')).toContainText(
    t('matches.opponent.plan.basis', { count: 1 }),
  );
  await expect(page.getByTestId('opponent-form')).toContainText(t('matches.walkover'));
  await page.getByRole('button', { name: t('matches.opponent.addTask') }).click();
  await goBack(page, t);

  await expect(page.getByTestId('home-screen')).toContainText(
    t('matches.opponent.taskTitle', { opponent: opponentName }),
  );
});

test.describe('on a phone in US Central', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('a kick-off on Thursday at 02:30 Central European reads Wednesday 7:30 PM', async ({
    page,
    app,
  }) => {
    const { club, league } = await createLeagueClub(app, LATE_SEASON);
    const { matchId } = await league.getNextMatch();
    await league.reschedule(matchId, getGameTime(FUTURE_WINTER_THURSDAY, '02:30'));
    await openMatchesTab(app, club);

    await expect(page.getByTestId('kickoff-time')).toHaveText(/^Wed.*7:30\sPM$/);
  });
});
