import { expect } from '@playwright/test';
import { GAME_URL } from '../../dev/addresses.js';
import { createMarketControl } from '../../dev/fakeGameServer/market/controlClient.js';

export const marketControl = createMarketControl(GAME_URL);

/** Steps on the Market tab. `t` is the translator fixture. */
export function createScoutDriver(page, t) {
  const screen = page.getByTestId('market-screen');
  const filterSheet = page.getByTestId('filter-sheet');
  const listings = screen.getByTestId(/^listing-\d+$/);

  return {
    screen,
    filterSheet,
    listings,
    resultCount: screen.getByTestId('result-count'),

    async openFilters(section = 'basics') {
      if (!(await filterSheet.isVisible())) await screen.getByTestId('open-filters').click();
      await filterSheet.getByRole('tab', { name: t(`market.filters.sections.${section}`) }).click();
    },

    /** Types into the field of `key`, such as 'maxAge'. */
    fillBound: (key, text) => filterSheet.getByTestId(`filter-${key}`).fill(text),

    /** Taps the slider named `label` at `fraction` of its width. */
    async tapSlider(label, fraction) {
      const slider = filterSheet.getByRole('slider', { name: label });
      const { width, height } = await slider.boundingBox();
      await slider.click({ position: { x: width * fraction, y: height / 2 } });
    },

    async sortBy(sortOrder) {
      await screen.getByTestId('open-sort').click();
      await page.getByRole('radio', { name: t(`market.sort.orders.${sortOrder}`) }).click();
    },

    async applyFilters() {
      await page.getByTestId('apply-filters').click();
      await expect(filterSheet).toBeHidden();
    },

    async saveFilter(name) {
      await screen.getByRole('button', { name: t('market.saved.save') }).click();
      await page.getByRole('textbox', { name: t('market.saved.name') }).fill(name);
      await page.getByTestId('save-filter').click();
      await expect(screen.getByRole('checkbox', { name })).toBeChecked();
    },
  };
}
