import { DAY_MS, HOUR_MS } from '../../functions/domain/calendar.js';
import { goBack } from '../support/account.js';
import { expect, test } from '../support/fixtures.js';
import { createLeagueClub, LATE_SEASON, openMatchesTab, parseResults } from '../support/matches.js';

const FULL_LENGTH = { isFullLength: true };
/** On any Tuesday the club has a next match, which is not true of a season's last evening. */
const NEXT_TUESDAY = { startDay: { day: 3 } };

const openSection = (page, name) => page.getByRole('tab', { name }).click();
const openOpponent = (page, t) =>
  page
    .getByTestId('matches-screen')
    .getByRole('button', { name: t('matches.next.analyze') })
    .click();
const getRetryButton = (page, t) => page.getByRole('button', { name: t('common.retry') });
const scrollToSections = (page) =>
  page
    .getByTestId('matches-screen')
    .getByRole('tablist')
    .evaluate((element) => element.scrollIntoView());

test('matches of a premium manager', async ({ page, app, network, t, capture }) => {
  const { club } = await createLeagueClub(app, { ...NEXT_TUESDAY, isPremium: true });
  await app.signIn(club);
  await page.getByTestId('next-match-card').scrollIntoViewIfNeeded();
  await capture('matches-dashboard-card');
  await app.openTab('Matches');
  await capture('matches-next');
  await scrollToSections(page);
  await capture('matches-results');
  await openSection(page, t('matches.list.sections.fixtures'));
  await scrollToSections(page);
  await capture('matches-fixtures');

  const restoreAnalysis = await network.failFunction('getOpponentAnalysis', 'game_unavailable');
  await openOpponent(page, t);
  await expect(getRetryButton(page, t)).toBeVisible();
  await capture('opponent-error');
  await restoreAnalysis();
  const releaseAnalysis = await network.holdFunction('getOpponentAnalysis');
  await getRetryButton(page, t).click();
  await capture('opponent-loading');
  releaseAnalysis();
  await expect(page.getByTestId('game-plan')).toBeVisible();
  await capture('opponent-analysis', FULL_LENGTH);
  await network.setOffline(true);
  await capture('opponent-offline');
  await goBack(page, t);
  await capture('matches-offline');
  await network.setOffline(false);

  await page.getByTestId('open-season-summary').click();
  await capture('season-summary', FULL_LENGTH);
  await openSection(page, t('matches.season', { season: club.today.season - 1 }));
  await capture('season-summary-previous', FULL_LENGTH);
});

test('match analysis', async ({ page, app, network, t, capture }) => {
  const { club, league } = await createLeagueClub(app, { ...NEXT_TUESDAY, isPremium: true });
  const { matchIds } = await league.setResults(parseResults(['0-0', '1-2', 'walkover', '3-1']));
  const [drawId, lossId, walkoverId, winId] = matchIds;
  await league.setOpponentResults((await league.getNextMatch()).opponentId, []);
  await openMatchesTab(app, club);
  const openMatch = (matchId) => page.getByTestId(`match-${matchId}`).click();
  const waitForDebrief = () =>
    expect(page.getByTestId('debrief').getByRole('progressbar')).toHaveCount(0);
  const waitForAnalysis = async () => {
    await expect(page.getByTestId('debrief')).toBeVisible();
    await waitForDebrief();
  };

  const releaseReport = await network.holdFunction('getMatchReport');
  await openMatch(winId);
  await capture('match-loading');
  releaseReport();
  await waitForAnalysis();
  await capture('match-analysis', FULL_LENGTH);
  await openSection(page, t('matches.analysis.sections.timeline'));
  await capture('match-timeline', FULL_LENGTH);
  await openSection(page, t('matches.analysis.sections.lineups'));
  await capture('match-lineups', FULL_LENGTH);
  await goBack(page, t);

  await network.setOffline(true);
  await openMatch(lossId);
  await expect(getRetryButton(page, t)).toBeVisible();
  await capture('match-offline');
  const restoreDebrief = await network.failFunction('getMatchDebrief');
  await network.setOffline(false);
  await goBack(page, t);
  await openMatch(lossId);
  await expect(page.getByText(t('matches.debrief.loadFailed'))).toBeVisible();
  await capture('match-debrief-error');
  await restoreDebrief();
  await getRetryButton(page, t).click();
  await expect(getRetryButton(page, t)).toHaveCount(0);
  await waitForAnalysis();
  await capture('match-debrief-loss');
  await goBack(page, t);

  await openMatch(drawId);
  await waitForAnalysis();
  await capture('match-debrief-goalless');
  await goBack(page, t);

  await openMatch(walkoverId);
  await expect(page.getByText(t('matches.analysis.walkoverTitle'))).toBeVisible();
  await capture('match-walkover');
  await goBack(page, t);

  await openOpponent(page, t);
  await expect(page.getByText(t('matches.opponent.emptyTitle'))).toBeVisible();
  await capture('opponent-no-matches');
});

test('an uneventful match, a removed match and a pending result', async ({
  page,
  app,
  network,
  t,
  capture,
}) => {
  const { club, league } = await createLeagueClub(app, { ...NEXT_TUESDAY, isPremium: true });
  const { matchIds } = await league.setResults(parseResults(['0-0']));
  const { matchId: nextMatchId } = await league.getNextMatch();
  const playedMatch = page.getByTestId(`match-${matchIds[0]}`);
  await network.changeResults('getMatchReport', (report) => ({ ...report, events: [] }));
  await network.changeResults('getMatchDebrief', ({ verdict }) => ({
    verdict: { ...verdict, balance: 'even' },
    factors: [],
  }));
  await openMatchesTab(app, club);
  await playedMatch.click();
  await expect(page.getByText(t('matches.debrief.noFactorsTitle'))).toBeVisible();
  await capture('match-debrief-no-factors');
  await openSection(page, t('matches.analysis.sections.timeline'));
  await expect(page.getByText(t('matches.timeline.emptyTitle'))).toBeVisible();
  await capture('match-timeline-empty');
  await goBack(page, t);

  // The club's calendar differs from the phone's clock, so the kick-off is moved in the response.
  const moveKickoff = (match) =>
    match.id === nextMatchId ? { ...match, kickoffAt: Date.now() - HOUR_MS } : match;
  await network.changeResults('sync', (result) => ({
    ...result,
    club: result.club && { ...result.club, matches: result.club.matches.map(moveKickoff) },
  }));
  await league.setResults(parseResults(['1-0']));
  const releaseSync = await network.holdFunction('sync');
  await app.openTab('Home');
  await page.getByTestId('refresh').click();
  await app.openTab('Matches');
  await playedMatch.click();
  releaseSync();
  await expect(page.getByText(t('matches.missing.title'))).toBeVisible();
  await capture('match-missing');

  await page.getByRole('button', { name: t('matches.missing.action') }).click();
  await openSection(page, t('matches.list.sections.fixtures'));
  await expect(page.getByText(t('matches.list.awaitingResult'))).toBeVisible();
  await scrollToSections(page);
  await capture('matches-awaiting-result');
});

test('matches of a free manager', async ({ page, app, t, capture }) => {
  const { club, league } = await createLeagueClub(app, NEXT_TUESDAY);
  const { matchIds } = await league.setResults(parseResults(['2-2']));
  await openMatchesTab(app, club);

  await page.getByTestId(`match-${matchIds[0]}`).click();
  await expect(page.getByTestId('locked-debrief')).toBeVisible();
  await capture('match-locked');
  await goBack(page, t);
  await openOpponent(page, t);
  await capture('opponent-locked');
  await goBack(page, t);
  await page.getByTestId('open-season-summary').click();
  await page.getByRole('radio', { name: t('matches.summary.filters.cup'), exact: true }).click();
  await capture('season-summary-empty-filter', FULL_LENGTH);
});

test('matches of a newcomer', async ({ page, app, capture }) => {
  await openMatchesTab(app, await app.createClub({ template: 'newcomer' }));
  await scrollToSections(page);
  await capture('matches-empty');
  await page.getByTestId('open-season-summary').click();
  await capture('season-summary-empty');
});

test('an opponent with only a walkover, and the end of a season', async ({
  page,
  app,
  t,
  capture,
}) => {
  const { club, league } = await createLeagueClub(app, { ...LATE_SEASON, isPremium: true });
  const { matchId, opponentId } = await league.getNextMatch();
  await league.setOpponentResults(opponentId, parseResults(['walkover']));
  await openMatchesTab(app, club);
  await openOpponent(page, t);
  await expect(page.getByTestId('opponent-form')).toBeVisible();
  await capture('opponent-no-ratings');
  await goBack(page, t);

  await league.reschedule(matchId, club.now - DAY_MS);
  await app.openTab('Home');
  await page.getByTestId('refresh').click();
  await expect(page.getByTestId('next-match-card')).toContainText(t('matches.next.emptyTitle'));
  await page.getByTestId('next-match-card').scrollIntoViewIfNeeded();
  await capture('matches-dashboard-card-empty');
  await app.openTab('Matches');
  await openSection(page, t('matches.list.sections.fixtures'));
  await capture('matches-no-fixtures');
});
