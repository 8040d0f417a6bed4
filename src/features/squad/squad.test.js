import { fireEvent, screen, within } from '@testing-library/react-native';
import { decodeHistory } from '../../../functions/domain/history/encoding.js';
import { buildJunior, buildPlayer, pressElement, renderApp } from '../../../test/app';

const wilk = buildPlayer({
  id: 1,
  name: 'Tomasz Wilk',
  weekCount: 20,
  pops: { passing: [0, 4, 15] },
});
const ferrer = buildPlayer({
  id: 2,
  name: 'Andrés Ferrer',
  age: 24,
  position: 'DEF',
  skills: { pace: 14 },
  injuryDays: 12,
});
const pryce = buildPlayer({ id: 3, name: 'Gareth Pryce', isFormer: true, assignment: null });
const trainer = {
  id: 9,
  name: 'Otto Berg',
  age: 55,
  salary: 40_000,
  assignment: 'head',
  skills: wilk.skills,
};

const renderSquad = (options) =>
  renderApp({
    route: 'Squad',
    players: [wilk, ferrer, pryce],
    juniors: [buildJunior()],
    ...options,
  });
const getSquad = () => within(screen.getByTestId('squad-screen'));
const listSeniorNames = () =>
  getSquad()
    .getAllByText(/Wilk|Ferrer|Pryce/)
    .map((element) => element.props.children);

describe('Home', () => {
  test('shows the average form, the injuries and the budget in the user’s currency', async () => {
    await renderApp({ players: [buildPlayer({ form: 10 }), { ...ferrer, form: 15 }] });
    expect(screen.getByRole('button', { name: /Avg form/ })).toHaveTextContent(/12\.5/);
    expect(screen.getByRole('button', { name: /Injured/ })).toHaveTextContent(/^1/);
    expect(screen.getByRole('button', { name: /Budget/ })).toHaveTextContent(/€4\.2M/);
  });

  test.each([
    [400_000, { symbol: '€', rate: 4 }, '€100k'],
    [3_999_000, { symbol: '€', rate: 4 }, '€1M'],
    [-20_000, { symbol: '€', rate: 4 }, '−€5,000'],
    [1_250_000, { symbol: 'zł', rate: 1 }, '1.3M zł'],
    [400_000, { symbol: '¤', rate: null }, '¤400k'],
  ])('a budget of %i in %o reads %s', async (budget, currency, expectedText) => {
    await renderApp({ club: { budget, currency } });
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('Squad', () => {
  test('a pop of the latest training is a signed badge', async () => {
    await renderSquad();
    expect(getSquad().getByText('+1 passing')).toBeVisible();
  });

  test('a near pop names its skill', async () => {
    await renderSquad({
      players: [buildPlayer({ weekCount: 20, pops: { passing: [5, 9, 13, 17] } })],
    });
    expect(getSquad().getByText('PAS pop due now')).toBeVisible();
  });

  test('an injury of 12 days reads as 2 weeks', async () => {
    await renderSquad();
    expect(getSquad().getByText('Injured 2 weeks')).toBeVisible();
  });

  test('a player who left is listed under Former only', async () => {
    await renderSquad();
    expect(listSeniorNames()).not.toContain('Gareth Pryce');
    await pressElement(screen.getByTestId('squad-former'));
    expect(listSeniorNames()).toEqual(['Gareth Pryce']);
  });

  test('the search ignores accents', async () => {
    await renderSquad();
    await pressElement(screen.getByTestId('squad-search'));
    fireEvent.changeText(screen.getByPlaceholderText('Search by name'), 'andres');
    expect(listSeniorNames()).toEqual(['Andrés Ferrer']);
  });

  test('the chosen order sorts the list', async () => {
    await renderSquad();
    await pressElement(screen.getByLabelText('Sort by'));
    await pressElement(screen.getByRole('radio', { name: 'Name' }));
    expect(listSeniorNames()).toEqual(['Andrés Ferrer', 'Tomasz Wilk']);
  });

  test('an academy without juniors says what to do', async () => {
    await renderSquad({ juniors: [] });
    await pressElement(screen.getByTestId('squad-juniors'));
    expect(screen.getByText('No juniors yet')).toBeVisible();
  });

  test('offline, it says when it was last updated', async () => {
    await renderSquad({ isOffline: true });
    expect(getSquad().getByText(/Offline · last updated/)).toBeVisible();
  });
});

describe('Player Detail', () => {
  async function renderSection(section, options) {
    await renderSquad({ route: 'PlayerDetail', params: { playerId: 1 }, ...options });
    await pressElement(screen.getByTestId(`player-${section}`));
  }

  test('a skill has the game’s word for its level', async () => {
    await renderSection('skills');
    expect(screen.getByLabelText('Playmaking: 12 of 18, outstanding')).toBeVisible();
  });

  test('a free user sees 8 weeks of history and a locked card', async () => {
    await renderSection('history');
    expect(screen.getByText('Last 8 weeks')).toBeVisible();
    expect(screen.queryByText('Passing 7 → 8')).toBeNull();
    expect(screen.getByTestId('locked-history')).toBeVisible();
  });

  test('a premium user sees the whole history', async () => {
    await renderSection('history', { user: { isPremium: true } });
    expect(screen.getByText('Last 20 weeks')).toBeVisible();
    expect(screen.getByText('Passing 7 → 8')).toBeVisible();
  });

  test('a buy-back is listed as a return, and its jump is no pop', async () => {
    const [firstRow, , lastRow] = decodeHistory(buildPlayer({ weekCount: 3 }).encodedHistory);
    const skills = { ...lastRow.skills, passing: 15 };
    const history = [firstRow, { ...lastRow, skills, isBaseline: true }];
    await renderSection('history', { players: [buildPlayer({ skills, history })] });
    expect(screen.getByText('Returned to the club')).toBeVisible();
    expect(screen.queryByText('Passing 10 → 15')).toBeNull();
  });

  test('one snapshot reads "No changes yet"', async () => {
    await renderSection('history', { players: [buildPlayer({ weekCount: 1 })] });
    expect(screen.getByText('No changes yet')).toBeVisible();
  });

  test('a former player has no forecast', async () => {
    await renderSection('history', { params: { playerId: 3 } });
    expect(screen.queryByTestId('player-forecast')).toBeNull();
  });

  test('an unknown player has his own state', async () => {
    await renderSquad({ route: 'PlayerDetail', params: { playerId: 99 } });
    expect(screen.getByText('Player not found')).toBeVisible();
  });
});

describe('Compare', () => {
  async function addFirstCandidate() {
    await pressElement(screen.getByTestId('compare-add'));
    await pressElement(screen.getAllByTestId('compare-candidate').at(0));
  }

  async function renderComparison() {
    const app = await renderSquad({ route: 'PlayerDetail', params: { playerId: 1 } });
    await pressElement(screen.getByTestId('compare-button'));
    await addFirstCandidate();
    return app;
  }

  test('the best value of a row is marked', async () => {
    await renderComparison();
    expect(screen.getByLabelText('Ferrer: 14, best')).toBeVisible();
  });

  test('the verdict names who is best in the most skills', async () => {
    await renderComparison();
    expect(screen.getByText('Ferrer is best in 1 of 8 skills')).toBeVisible();
  });

  test('removing one of two asks for another', async () => {
    await renderComparison();
    await pressElement(screen.getByLabelText('Remove Ferrer'));
    expect(screen.getByText('Add one more')).toBeVisible();
  });

  test('52 weeks ahead, a trained skill is higher', async () => {
    await renderComparison();
    expect(screen.queryByLabelText(/^Wilk: 1[5-8], best/)).toBeNull();
    await pressElement(screen.getByText('In 52 weeks'));
    expect(screen.getByLabelText(/^Wilk: 1[5-8], best/)).toBeVisible();
  });

  test('a player is refused while trainers are compared', async () => {
    const { navigate } = await renderSquad({ route: 'Compare', club: { trainers: [trainer] } });
    await pressElement(screen.getByText('Trainers'));
    await addFirstCandidate();
    await navigate('PlayerDetail', { playerId: 1 });
    await pressElement(screen.getByTestId('compare-button'));
    expect(screen.getByTestId('toast')).toHaveTextContent(/can’t be compared/);
  });
});
