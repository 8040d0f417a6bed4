import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildCommunityTable } from '../../../functions/domain/forecast/index.js';
import {
  buildJunior,
  buildPlayer,
  failWith,
  flushEffects,
  pressElement,
  renderApp,
  stayPending,
} from '../../../test/app';

const PREMIUM = { isPremium: true };
const steadyJunior = buildJunior({
  levels: times(24, (index) => 3 + Math.floor(index / 4)),
  weeksLeft: 8,
});

function createCommunityHandler(sampleSize) {
  return () => ({
    table: buildCommunityTable(times(sampleSize, () => ({ isJunior: true, talent: 5 }))),
  });
}

describe('senior talent', () => {
  const renderPlayer = (player, options) =>
    renderApp({
      route: 'PlayerDetail',
      params: { playerId: player.id },
      players: [player],
      user: PREMIUM,
      ...options,
    });

  test('shows the estimate with its range and evidence', async () => {
    await renderPlayer(buildPlayer({ pops: { passing: [0, 4, 8] } }));
    expect(screen.getByTestId('talent-card')).toHaveTextContent(
      /weeks per popLikely \d\.\d–\d\.\d.*From 2 intervals/,
    );
  });

  test('shows "Insufficient data" below three weeks', async () => {
    await renderPlayer(buildPlayer({ weekCount: 2 }));
    expect(screen.getByTestId('talent-card')).toHaveTextContent(/Insufficient data.*2 of the 3/);
  });

  test('is locked for a free user', async () => {
    await renderPlayer(buildPlayer(), { user: {} });
    expect(screen.getByTestId('locked-talent')).toBeOnTheScreen();
  });

  test('links a promoted player to his junior history', async () => {
    const junior = { ...steadyJunior, isFormer: true, promotedPlayerId: 1 };
    await renderPlayer(buildPlayer({ juniorId: junior.id }), { juniors: [junior] });
    await pressElement(screen.getByText('His time in the academy'));
    expect(screen.getByText('Promoted to the seniors')).toBeOnTheScreen();
  });
});

describe('junior detail', () => {
  const renderJunior = (junior, options) =>
    renderApp({
      route: 'JuniorDetail',
      params: { juniorId: junior.id },
      juniors: [junior],
      user: PREMIUM,
      ...options,
    });

  test('leads with the level at graduation', async () => {
    await renderJunior(steadyJunior);
    expect(screen.getByTestId('graduation-card')).toHaveTextContent(
      /10Rated “excellent”In 8 weeks, aged 17/,
    );
  });

  test('draws the levels and the trend, with a summary', async () => {
    await renderJunior(steadyJunior);
    const summary =
      'From level 3 to level 8 over 24 recorded weeks. The trend reaches level 10 at graduation.';
    fireEvent(screen.getByLabelText(summary), 'layout', {
      nativeEvent: { layout: { width: 320 } },
    });
    expect(screen.getByTestId('junior-trend')).toBeOnTheScreen();
  });

  test('shows a free user eight weeks and no estimate', async () => {
    await renderJunior(steadyJunior, { user: {} });
    expect(
      screen.getByLabelText('From level 7 to level 8 over 8 recorded weeks.'),
    ).toBeOnTheScreen();
    expect(screen.getByTestId('locked-talent')).toBeOnTheScreen();
  });

  test.each([
    [[4], 'Insufficient data'],
    [[7, 7, 6], 'No measurable progress'],
  ])('gives no projection for the levels %j', async (levels, title) => {
    await renderJunior(buildJunior({ levels }));
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByTestId('graduation-card')).toBeNull();
  });

  test('opens the calculator with his values', async () => {
    await renderJunior(buildJunior({ levels: [4] }));
    await pressElement(screen.getByText('Talent calculator'));
    expect(screen.getByLabelText('Level')).toHaveDisplayValue('4');
  });

  test('explains an unknown junior', async () => {
    await renderJunior(steadyJunior, { juniors: [] });
    expect(screen.getByText('Junior not found')).toBeOnTheScreen();
  });
});

describe('talent calculator', () => {
  const renderCalculator = (communityMedian, options) =>
    renderApp({
      route: 'TalentCalculator',
      juniors: [steadyJunior],
      functions: { communityMedian },
      ...options,
    });

  async function enterJunior(level = '6') {
    fireEvent.changeText(screen.getByLabelText('Age'), '17');
    fireEvent.changeText(screen.getByLabelText('Level'), level);
    fireEvent.changeText(screen.getByLabelText('Weeks left'), ' 20');
    await flushEffects();
  }

  async function pickJunior() {
    await pressElement(screen.getByTestId('pick-junior'));
    await pressElement(screen.getByRole('radio', { name: /Iker Sanz/ }));
  }

  test('gives a free user the talent, the graduation level and the sample size', async () => {
    await renderCalculator(createCommunityHandler(20));
    await enterJunior();
    expect(screen.getByTestId('graduation-card')).toHaveTextContent(/10Rated “excellent”/);
    expect(screen.getByTestId('talent-card')).toHaveTextContent(
      /Average5\.\d.*Community sample: 20 juniors/,
    );
  });

  test('shows "Insufficient data" under 20 samples', async () => {
    await renderCalculator(createCommunityHandler(19));
    await enterJunior();
    expect(screen.getByTestId('insufficient-sample')).toHaveTextContent(
      /Insufficient data.*19 of the 20/,
    );
  });

  test('keeps an invalid level and explains it', async () => {
    await renderCalculator(createCommunityHandler(20));
    await enterJunior('19');
    expect(screen.getByText('Enter a whole number from 0 to 18')).toBeOnTheScreen();
    expect(screen.getByLabelText('Level')).toHaveDisplayValue('19');
  });

  test('reports a one-digit age only once its field loses the focus', async () => {
    const expectedMessage = 'Enter a whole number from 16 to 21';
    await renderCalculator(createCommunityHandler(20));
    fireEvent.changeText(screen.getByLabelText('Age'), '1');
    expect(screen.queryByText(expectedMessage)).toBeNull();
    fireEvent(screen.getByLabelText('Age'), 'blur');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('fills the fields from a picked junior', async () => {
    await renderCalculator(createCommunityHandler(20));
    await pickJunior();
    expect(screen.getByLabelText('Weeks left')).toHaveDisplayValue('8');
  });

  test('uses the history of a picked junior until a field is edited', async () => {
    await renderCalculator(createCommunityHandler(20), { user: PREMIUM });
    await pickJunior();
    expect(screen.getByTestId('talent-card')).toHaveTextContent(/his 24 recorded weeks/);
    await enterJunior();
    expect(screen.getByTestId('talent-card')).toHaveTextContent(/Community sample/);
  });

  test('shows a skeleton while the community figures load', async () => {
    await renderCalculator(stayPending);
    await enterJunior();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('retries a failed download', async () => {
    const { functions } = await renderCalculator(failWith('rate_limited'));
    await enterJunior();
    functions.communityMedian = createCommunityHandler(20);
    await pressElement(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByTestId('graduation-card')).toBeOnTheScreen();
  });

  test('offline, says that the figures are missing', async () => {
    await renderCalculator(stayPending, { isOffline: true });
    await enterJunior();
    expect(screen.getByText(/Go online to see the estimate/)).toBeOnTheScreen();
  });
});
