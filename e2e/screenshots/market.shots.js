import { DAY_MS } from '../../functions/domain/calendar.js';
import { estimateValuation } from '../../functions/domain/market/valuation.js';
import { goBack } from '../support/account.js';
import { expect, test } from '../support/fixtures.js';
import { createScoutDriver } from '../support/market.js';

const UNLISTED_COUNTRY_CODE = 999;

test('scout, filters and saved filters', async ({ page, app, backend, network, t, capture }) => {
  const scout = createScoutDriver(page, t);
  const closeSheet = () =>
    page.getByRole('button', { name: t('common.close'), exact: true }).click();
  const openSavedFilters = () =>
    scout.screen.getByRole('button', { name: t('market.saved.title') }).click();
  const club = await app.signInToNewClub({ isPremium: true });
  await app.openTab('Market');
  await expect(scout.listings.first()).toBeVisible();
  await capture('market-players');
  await app.openTab('Home');
  await page.getByTestId('market-card').scrollIntoViewIfNeeded();
  await capture('market-home-card');
  await app.openTab('Market');
  await openSavedFilters();
  await capture('market-saved-filters-empty');
  await closeSheet();
  await scout.screen.getByTestId('open-sort').click();
  await capture('market-sort');
  await closeSheet();

  await scout.openFilters();
  await scout.fillBound('minAge', '25');
  await scout.fillBound('maxAge', '21');
  await capture('market-filters-invalid');
  await scout.fillBound('minAge', '17');
  await scout.fillBound('maxPrice', '900 000');
  await scout.filterSheet.getByRole('radio', { name: t('skills.positionsShort.MID') }).click();
  await capture('market-filters-basics');
  await scout.openFilters('skills');
  await scout.tapSlider(t('skills.names.pace'), 0.42);
  await scout.tapSlider(t('skills.names.passing'), 0.38);
  await capture('market-filters-skills');
  await scout.openFilters('potential');
  await scout.filterSheet.getByRole('radio', { name: '≤' }).nth(1).click();
  await scout.filterSheet.getByRole('radio', { name: t('skills.names.pace') }).click();
  await capture('market-filters-potential');
  await scout.applyFilters();
  await expect(scout.listings.first()).toBeVisible();
  await capture('market-filtered');

  await scout.screen.getByRole('button', { name: t('market.saved.save') }).click();
  await page.getByTestId('save-filter').click();
  await capture('market-save-filter');
  await closeSheet();
  await scout.saveFilter('Future playmakers');
  await scout.openFilters();
  await scout.fillBound('maxPrice', '10');
  await scout.applyFilters();
  await expect(scout.screen.getByText(t('market.noMatches.title'))).toBeVisible();
  await capture('market-no-matches');
  await scout.saveFilter('Bargains');
  await openSavedFilters();
  await capture('market-saved-filters');
  await page.getByTestId('saved-filters').getByText('Future playmakers').click();

  await backend.grantPremium(club, Date.now() - DAY_MS);
  await app.openTab('Home');
  await page.getByTestId('refresh').click();
  await app.openTab('Market');
  await expect(scout.screen.getByText(t('market.summary.ignored'))).toBeVisible();
  await capture('market-premium-ignored');
  await scout.openFilters('potential');
  await capture('market-filters-locked');
  await closeSheet();
  await network.setOffline(true);
  await capture('market-offline');
});

test('trainers, loading and errors', async ({ page, app, network, t, capture }) => {
  const scout = createScoutDriver(page, t);
  const release = await network.holdFunction('searchMarket');
  await app.signInToNewClub();
  await app.openTab('Market');
  await capture('market-loading');
  release();
  await expect(scout.listings.first()).toBeVisible();

  const restore = await network.failFunction('searchMarket', 'game_unavailable');
  await scout.sortBy('skillTotal');
  await expect(scout.screen.getByText(t('market.loadFailed'))).toBeVisible();
  await capture('market-error');
  await restore();

  await scout.screen.getByTestId('market-trainers').click();
  await expect(scout.listings.first()).toBeVisible();
  await capture('market-trainers');
  await scout.listings.first().click();
  await capture('trainer-listed');
  await goBack(page, t);
  await scout.screen.getByRole('button', { name: t('market.ownTrainers.title') }).click();
  await capture('market-own-trainers');
  await page
    .getByTestId(/^own-trainer-/)
    .first()
    .click();
  await capture('trainer-own');
  await goBack(page, t);

  const restoreListings = await network.changeResults('searchMarket', (result) => ({
    ...result,
    listings: [],
    totalCount: 0,
    nextCursor: null,
  }));
  await scout.sortBy('lowestPrice');
  await expect(scout.screen.getByText(t('market.empty.title'))).toBeVisible();
  await capture('market-empty');
  await restoreListings();

  await network.changeResults('searchMarket', (result) => ({ ...result, isAvailable: false }));
  await scout.sortBy('youngest');
  await expect(scout.screen.getByText(t('market.unavailable.title'))).toBeVisible();
  await capture('market-trainers-unavailable');
});

test('listed player and valuations', async ({ page, app, network, t, capture }) => {
  const scout = createScoutDriver(page, t);
  const valuationCard = page.getByTestId('valuation-card');
  let unopenedListings = scout.listings;

  /** Selects by id, since the list renders only the rows near the viewport and recycles them. */
  async function openNextListing() {
    const testId = await unopenedListings.first().getAttribute('data-testid');
    unopenedListings = unopenedListings.and(page.locator(`:not([data-testid="${testId}"])`));
    const listing = scout.screen.getByTestId(testId);
    await listing.evaluate((element) => element.scrollIntoView());
    await listing.click();
  }

  /** Opens a listing that no earlier step has cached, while the backend is intercepted. */
  async function captureNextListing(name, expectedText, restore) {
    await openNextListing();
    await expect(page.getByTestId('listed-player-screen').getByText(expectedText)).toBeVisible();
    await capture(name, { isFullLength: true });
    await goBack(page, t);
    await restore();
  }

  function limitSales(saleCount) {
    return network.changeResults('getValuations', ({ valuationsById }, { players: [player] }) => {
      const sales = valuationsById[player.id].comparables.slice(0, saleCount);
      return { valuationsById: { [player.id]: estimateValuation(player, sales, Date.now()) } };
    });
  }

  function endListing(recentSale) {
    return network.changeResults('getListing', (details) => ({
      ...details,
      listing: null,
      recentSale,
    }));
  }

  await app.signInToNewClub({ template: 'newcomer', isPremium: true });
  await app.openTab('Market');
  await scout.openFilters();
  await scout.fillBound('minAge', '18');
  await scout.fillBound('maxAge', '20');
  await scout.filterSheet.getByRole('radio', { name: t('skills.positionsShort.ATT') }).click();
  await scout.applyFilters();
  await scout.sortBy('skillTotal');
  await openNextListing();
  await expect(valuationCard.getByTestId('valuation-estimate')).toBeVisible();
  await capture('listed-player', { isFullLength: true });
  await valuationCard.getByRole('button', { name: t('valuation.showSales') }).click();
  await capture('valuation-sales');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await page.getByTestId('listed-forecast').click();
  await capture('listed-player-forecast', { isFullLength: true });
  await goBack(page, t);

  await captureNextListing(
    'valuation-low-confidence',
    t('valuation.lowConfidence'),
    await limitSales(2),
  );
  await captureNextListing('valuation-no-sales', t('valuation.noSales.title'), await limitSales(0));
  await captureNextListing(
    'valuation-error',
    t('common.loadFailed'),
    await network.failFunction('getValuations'),
  );
  await captureNextListing(
    'listed-player-sold',
    t('market.player.hiddenSkills'),
    await endListing({ price: 1_920_000, soldAt: Date.now() }),
  );
  await captureNextListing(
    'listed-player-withdrawn',
    t('market.player.unsoldTitle'),
    await endListing(null),
  );
  await captureNextListing(
    'listed-player-update-failed',
    t('errors.game_unavailable'),
    await network.failFunction('getListing', 'game_unavailable'),
  );
  await captureNextListing(
    'valuation-loading',
    t('valuation.title'),
    await network.holdFunction('getValuations'),
  );
});

test('listed player opened by his id alone', async ({ page, app, network, t, capture }) => {
  const scout = createScoutDriver(page, t);
  await app.signInToNewClub({ template: 'newcomer', isPremium: true });
  await network.failFunction('getListings');
  await network.failFunction('getListing', 'game_unavailable');
  const release = await network.holdFunction('getListing');
  await app.openTab('Market');
  await scout.sortBy('youngest');
  const listing = scout.listings.first();
  const playerId = (await listing.getAttribute('data-testid')).replace('listing-', '');
  await listing.click();
  await page.getByTestId('follow-button').click();
  await goBack(page, t);
  await scout.screen.getByTestId('alerts-button').click();
  await page.getByTestId(`follow-${playerId}`).getByRole('button').first().click();
  await expect(page.getByTestId('toast')).toBeHidden();
  await capture('listed-player-loading');
  release();
  await expect(page.getByText(t('market.player.loadFailed'))).toBeVisible();
  await capture('listed-player-error');
});

for (const { name, clubOptions, testId } of [
  { name: 'listed-player-locked', clubOptions: {}, testId: 'locked-valuation' },
  {
    name: 'valuation-no-rate',
    clubOptions: { isPremium: true, countryCode: UNLISTED_COUNTRY_CODE },
    testId: 'valuation-card',
  },
]) {
  test(name, async ({ page, app, t, capture }) => {
    await app.signInToNewClub({ template: 'newcomer', ...clubOptions });
    await app.openTab('Market');
    const scout = createScoutDriver(page, t);
    await scout.sortBy('youngest');
    await scout.listings.first().click();
    await expect(page.getByTestId(testId)).toBeVisible();
    await capture(name, { isFullLength: true });
  });
}
