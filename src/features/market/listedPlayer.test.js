import { screen } from '@testing-library/react-native';
import { estimateValuation } from '../../../functions/domain/market/valuation.js';
import { failWith, flushEffects, NOW, pressElement, renderApp } from '../../../test/app';
import { buildListing, buildSale } from '../../../test/fixtures/market';

const midfielder = buildListing();
const openDetails = {
  player: midfielder.player,
  teamName: 'Alder Rovers',
  listing: midfielder,
  recentSale: null,
};
const endedDetails = {
  ...openDetails,
  player: { ...midfielder.player, skills: null },
  listing: null,
};

async function renderPlayer({ details = openDetails, prices = [], functions, ...options } = {}) {
  const sales = prices.map((price, playerId) => buildSale({ price, playerId }));
  const getValuations = ({ players: [player] }) => ({
    valuationsById: { [player.id]: estimateValuation(player, sales, NOW) },
  });
  const app = await renderApp({
    route: 'ListedPlayer',
    params: { playerId: 501 },
    user: { isPremium: true },
    functions: { getListing: () => details, getValuations, ...functions },
    ...options,
  });
  await flushEffects();
  return app;
}

test("links to the player's page in the game", async () => {
  const { services } = await renderPlayer();
  await pressElement(screen.getByText('Bid in the game'));
  expect(services.links.openUrl).toHaveBeenCalledWith('https://sokker.org/player/PID/501');
});

test('has a forecast with a talent marked as rough', async () => {
  await renderPlayer();
  await pressElement(screen.getByTestId('listed-forecast'));
  expect(screen.getByText('Rough estimate')).toBeOnTheScreen();
});

test('compares the price with the valuation', async () => {
  await renderPlayer({ prices: [600_000, 700_000, 800_000, 900_000, 1_000_000] });
  expect(screen.getByText('The price is €100k below the estimate')).toBeOnTheScreen();
  expect(screen.queryByText('Low confidence')).toBeNull();
});

test('marks a valuation from few sales', async () => {
  await renderPlayer({ prices: [800_000] });
  expect(screen.getByText('Low confidence')).toBeOnTheScreen();
});

test('shows no number without a similar sale', async () => {
  await renderPlayer();
  expect(screen.getByText('No similar sales yet')).toBeOnTheScreen();
});

test('has no valuation in a currency without a rate', async () => {
  await renderPlayer({ club: { currency: { symbol: '¤', rate: null } } });
  expect(screen.getByText('Not available in your currency')).toBeOnTheScreen();
});

test('locks the valuation for a free user', async () => {
  await renderPlayer({ user: { isPremium: false } });
  expect(screen.getByTestId('locked-valuation')).toBeOnTheScreen();
});

test('shows the price for which he was sold', async () => {
  await renderPlayer({
    details: { ...endedDetails, recentSale: { price: 480_000, soldAt: NOW } },
  });
  expect(screen.getByText('€120,000')).toBeOnTheScreen();
});

test('says that he was withdrawn', async () => {
  await renderPlayer({ details: endedDetails });
  expect(screen.getByText('No longer on the market')).toBeOnTheScreen();
});

test('explains a failed load', async () => {
  await renderPlayer({ functions: { getListing: failWith('not_found') } });
  expect(screen.getByText('Couldn’t load this player')).toBeOnTheScreen();
});
