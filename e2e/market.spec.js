import { expireMarketCopies } from '../dev/seedMarket.js';
import { COUNTRIES } from '../dev/fakeGameServer/countries.js';
import { PAGE_SIZE } from '../functions/domain/market/search.js';
import { expect, test } from './support/fixtures.js';
import { createScoutDriver, marketControl } from './support/market.js';

test('acceptance 6: a saved filter is listed after a restart and reapplies the same criteria', async ({
  page,
  app,
  t,
}) => {
  const scout = createScoutDriver(page, t);
  const activeCriteria = scout.screen.getByTestId('active-criteria');
  await app.signInToNewClub({ template: 'newcomer' });
  await app.openTab('Market');
  await scout.openFilters();
  await scout.fillBound('maxAge', '19');
  await scout.filterSheet.getByRole('radio', { name: t('skills.positionsShort.GK') }).click();
  await scout.applyFilters();
  await scout.saveFilter('Young keepers');
  await scout.screen.getByRole('button', { name: t('market.filters.clear') }).click();

  await app.open();
  await app.openTab('Market');
  await expect(scout.listings.first()).toBeVisible();
  await expect(activeCriteria).toBeHidden();
  await scout.screen.getByRole('button', { name: t('market.saved.title') }).click();
  await page.getByTestId('saved-filters').getByText('Young keepers').click();

  await expect(activeCriteria).toHaveText(
    t('skills.positions.GK') + t('market.criteria.age.max', { max: 19 }),
  );
  await expect(scout.listings.first()).toBeVisible();
  await expect(scout.listings.filter({ hasNotText: /^GK.*1[6-9] · / })).toHaveCount(0);
});

for (const { country, age, typedPrice, expectedPrice } of [
  { country: COUNTRIES.italy, age: '71', typedPrice: '100 000', expectedPrice: '€100,000' },
  { country: COUNTRIES.poland, age: '72', typedPrice: '400 000', expectedPrice: '400,000 zł' },
]) {
  test(`a base price of 400,000 is typed and shown as ${expectedPrice}`, async ({
    page,
    app,
    backend,
    t,
  }) => {
    const scout = createScoutDriver(page, t);
    const { playerId } = await marketControl.addListing({ age: Number(age), askingPrice: 400_000 });
    await app.signInToNewClub({ template: 'newcomer', countryCode: country.code });
    await expireMarketCopies(backend.getFirestore());
    await app.openTab('Market');
    await scout.openFilters();
    for (const key of ['minAge', 'maxAge']) await scout.fillBound(key, age);
    for (const key of ['minPrice', 'maxPrice']) await scout.fillBound(key, typedPrice);
    await scout.applyFilters();
    await scout.screen.getByTestId(`listing-${playerId}`).click();

    await expect(page.getByTestId('auction-card')).toContainText(expectedPrice);
  });
}

test('scrolling loads further pages of the market', async ({ page, app, t }) => {
  const scout = createScoutDriver(page, t);
  const seenIds = new Set();
  await app.signInToNewClub({ template: 'newcomer' });
  await app.openTab('Market');
  await scout.listings.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 800);
    const ids = await scout.listings.evaluateAll((cards) =>
      cards.map((card) => card.dataset.testid),
    );
    ids.forEach((id) => seenIds.add(id));
    expect(seenIds.size).toBeGreaterThan(2 * PAGE_SIZE);
  }).toPass({ intervals: [100] });
});

test('a premium user sees the valuation of a listed player', async ({ page, app, t }) => {
  const scout = createScoutDriver(page, t);
  await app.signInToNewClub({ template: 'newcomer', isPremium: true });
  await app.openTab('Market');
  await scout.openFilters();
  await scout.fillBound('maxAge', '17');
  await scout.filterSheet.getByRole('radio', { name: t('skills.positionsShort.DEF') }).click();
  await scout.applyFilters();
  await scout.sortBy('youngest');
  await scout.listings.first().click();

  await expect(page.getByTestId('valuation-estimate')).toHaveText(/^€\d/);
});
