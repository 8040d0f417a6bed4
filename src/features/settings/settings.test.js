import { fireEvent, screen, within } from '@testing-library/react-native';
import Papa from 'papaparse';
import { DevPanel } from '../../../dev/DevPanel';
import { LIMITS } from '../../../functions/domain/limits.js';
import {
  buildJunior,
  buildPlayer,
  failWith,
  pressElement,
  renderApp,
  stayPending,
} from '../../../test/app';
import { i18n } from '../../locales/i18n';

const USER_PATH = 'users/user-1';
const SETTINGS_PATH = `${USER_PATH}/playerSettings/1`;
const SAVED_SETTINGS = {
  note: 'Sell at 21',
  position: 'DEF',
  plannerBlocks: [],
  targetLevels: { pace: 14 },
};

const renderSettings = (options) => renderApp({ route: 'Settings', ...options });
const pressByRole = (role, name) => pressElement(screen.getByRole(role, { name }));
const pressByTestId = (testId) => pressElement(screen.getByTestId(testId));

async function listUserKeys({ storage }) {
  return (await storage.getAllKeys()).filter((key) => key.includes('user-1'));
}

async function confirmAction(rowTestId) {
  await pressByTestId(rowTestId);
  await pressByTestId('confirm-button');
}

describe('preferences', () => {
  test('a chosen language is saved and applies at once', async () => {
    const { services } = await renderSettings();
    await pressByTestId('language');
    await pressByRole('radio', 'Polski');
    expect(services.documents.documentsByPath.get(USER_PATH)).toEqual({ language: 'pl' });
    expect(i18n.language).toBe('pl');
  });

  test('the user can return to the language of the phone', async () => {
    await renderSettings({ user: { language: 'pl' } });
    await pressByTestId('language');
    await pressElement(screen.getAllByRole('radio')[0]);
    expect(i18n.language).toBe('en-GB');
  });

  test('community sharing can be turned off', async () => {
    const { services } = await renderSettings();
    await pressByRole('switch', 'Share pops anonymously');
    expect(services.documents.documentsByPath.get(USER_PATH)).toEqual({ shareCommunity: false });
    expect(screen.getByText(/Nothing new is shared/)).toBeOnTheScreen();
  });

  test('a failed change is reported and the switch keeps its value', async () => {
    const { services } = await renderSettings();
    services.documents.updateDocument.mockImplementation(failWith('no_connection'));
    await pressByRole('switch', 'Share pops anonymously');
    expect(screen.getByTestId('toast')).toHaveTextContent(/No connection/);
    expect(screen.getByRole('switch', { name: 'Share pops anonymously' })).toBeChecked();
  });

  test('offline, only the actions that need the network are disabled', async () => {
    await renderSettings({ isOffline: true });
    expect(screen.getByTestId('language')).toBeDisabled();
    expect(screen.getByTestId('delete-account')).toBeDisabled();
    expect(screen.getByTestId('export-history')).toBeEnabled();
    expect(screen.getByTestId('sign-out')).toBeEnabled();
  });
});

describe('developer panel', () => {
  test('takes the app offline', async () => {
    await renderSettings({ prepareServices: ({ components }) => (components.DevPanel = DevPanel) });
    await pressByRole('switch', 'Go offline');
    expect(screen.getByTestId('offline-notice')).toBeOnTheScreen();
  });

  test('is absent unless the entry point passes it', async () => {
    await renderSettings();
    expect(screen.queryByTestId('dev-panel')).toBeNull();
  });
});

describe('information', () => {
  test.each([
    ['About', /not affiliated with/],
    ['Privacy', 'Your password is never stored'],
    ['Licences and credits', 'Apache-2.0'],
  ])('%s opens from Settings', async (title, expectedText) => {
    await renderSettings();
    await pressByRole('button', title);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('export', () => {
  async function exportContent(options) {
    const { services } = await renderSettings(options);
    await pressByTestId('export-history');
    return services.fileSharing.shareCsv.mock.calls[0][0].content;
  }

  const exportRows = async (options) =>
    Papa.parse(await exportContent(options), { header: true }).data;

  test('a free user gets the last 8 weeks', async () => {
    const rows = await exportRows({ players: [buildPlayer({ weekCount: 20 })] });
    expect(rows).toHaveLength(8);
    expect(rows.at(-1)['Game week']).toBe('1225');
  });

  test('a premium user gets every week', async () => {
    const players = [buildPlayer({ weekCount: 20 })];
    expect(await exportRows({ user: { isPremium: true }, players })).toHaveLength(20);
  });

  test('a row has the skills, the training and the value in the currency of the club', async () => {
    expect((await exportRows()).at(-1)).toMatchObject({
      Name: 'Tomasz Wilk',
      Season: '80',
      'Week of season': '3',
      Passing: '10',
      'Value (€)': '412000',
      Training: 'Advanced',
      'Trained skill': 'Passing',
    });
  });

  test('juniors and former players are included', async () => {
    const rows = await exportRows({
      players: [buildPlayer({ isFormer: true, weekCount: 1 })],
      juniors: [buildJunior({ levels: [7] })],
    });
    expect(rows).toMatchObject([
      { Squad: 'Former senior' },
      { Squad: 'Junior', 'Junior level': '7' },
    ]);
  });

  test('the file starts with a byte order mark', async () => {
    expect(await exportContent()).toMatch(/^\uFEFFPlayer ID,/);
  });

  test('accents, quotes and delimiters in a name survive', async () => {
    const name = 'Łukasz "Żubr" Şahin, Jr';
    expect((await exportRows({ players: [buildPlayer({ name })] }))[0].Name).toBe(name);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the name %s stays text', async (name) => {
    expect((await exportRows({ players: [buildPlayer({ name })] }))[0].Name).toBe(`'${name}`);
  });

  test('a phone with a decimal comma gets semicolons', async () => {
    const locales = [{ languageCode: 'en', regionCode: 'DE', decimalSeparator: ',' }];
    const prepareServices = ({ locale }) => (locale.getLocales = () => locales);
    expect(await exportContent({ prepareServices })).toContain('Player ID;Name;');
  });

  test('a club with no history gets a message and no file', async () => {
    const { services } = await renderSettings({ players: [] });
    await pressByTestId('export-history');
    expect(screen.getByTestId('toast')).toHaveTextContent(/no history to export/);
    expect(services.fileSharing.shareCsv).not.toHaveBeenCalled();
  });

  test('a failure to share is reported', async () => {
    const { services } = await renderSettings();
    services.fileSharing.shareCsv.mockRejectedValue(new Error('Disk full'));
    await pressByTestId('export-history');
    expect(screen.getByTestId('toast')).toHaveTextContent(/could not be shared/);
  });
});

describe('sign-out', () => {
  test('clears the game session and the cache', async () => {
    const { services } = await renderSettings();
    expect(await listUserKeys(services)).not.toEqual([]);
    await confirmAction('sign-out');
    expect(await services.sessionStore.readSession()).toBeNull();
    expect(await listUserKeys(services)).toEqual([]);
  });

  test('works offline', async () => {
    await renderSettings({ isOffline: true });
    await confirmAction('sign-out');
    expect(screen.getByTestId('sign-in-submit')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('does nothing until it is confirmed', async () => {
    const deleteAccount = jest.fn();
    await renderSettings({ functions: { deleteAccount } });
    await pressByTestId('delete-account');
    await pressByRole('button', 'Cancel');
    expect(deleteAccount).not.toHaveBeenCalled();
  });

  test('warns a subscriber that the subscription continues', async () => {
    await renderSettings({ user: { isPremium: true } });
    await pressByTestId('delete-account');
    expect(screen.getByText(/does not cancel your subscription/)).toBeOnTheScreen();
  });

  test('clears the phone and says that it is done', async () => {
    const { services } = await renderSettings({ functions: { deleteAccount: () => null } });
    await confirmAction('delete-account');
    expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(await listUserKeys(services)).toEqual([]);
  });

  test('shows a failure and finishes on a retry', async () => {
    const { functions } = await renderSettings({
      functions: { deleteAccount: failWith('no_connection') },
    });
    await confirmAction('delete-account');
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    functions.deleteAccount = () => null;
    await pressByTestId('confirm-button');
    expect(screen.getByTestId('sign-in-submit')).toBeOnTheScreen();
  });
});

describe('player settings', () => {
  const collections = { playerSettings: [{ id: '1', ...SAVED_SETTINGS }] };

  async function renderPlayer(options) {
    const app = await renderApp({ route: 'PlayerDetail', params: { playerId: 1 }, ...options });
    await pressByTestId('player-skills');
    return app.services.documents;
  }

  async function typeNote(text) {
    await pressByTestId('edit-note');
    fireEvent.changeText(screen.getByTestId('note-input'), text);
  }

  test('a note is saved without its outer spaces, and shown', async () => {
    const documents = await renderPlayer();
    await typeNote('  Future captain ');
    await pressByRole('button', 'Save');
    expect(documents.documentsByPath.get(SETTINGS_PATH).note).toBe('Future captain');
    expect(screen.getByTestId('note-card')).toHaveTextContent(/Future captain/);
  });

  test('a first save keeps the fields that another phone has written', async () => {
    const documents = await renderPlayer();
    documents.documentsByPath.set(SETTINGS_PATH, SAVED_SETTINGS);
    await typeNote('Keep');
    await pressByRole('button', 'Save');
    expect(documents.documentsByPath.get(SETTINGS_PATH)).toEqual({
      ...SAVED_SETTINGS,
      note: 'Keep',
    });
  });

  test('a note over the limit gets an error and cannot be saved', async () => {
    await renderPlayer();
    await typeNote('x'.repeat(LIMITS.noteLength + 1));
    expect(screen.getByText('Too long: 501 of 500 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a failed save keeps the text', async () => {
    const documents = await renderPlayer();
    documents.setDocument.mockImplementation(failWith('no_connection'));
    await typeNote('Future captain');
    await pressByRole('button', 'Save');
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByTestId('note-input')).toHaveDisplayValue('Future captain');
  });

  test('a changed note is dropped only after a question', async () => {
    await renderPlayer();
    await typeNote('Future captain');
    await pressByRole('button', 'Close');
    await pressByRole('button', 'Discard');
    expect(screen.queryByTestId('note-input')).toBeNull();
  });

  test('a note cannot be edited before it has loaded', async () => {
    await renderPlayer({
      prepareServices: ({ documents }) => documents.listDocuments.mockImplementation(stayPending),
    });
    expect(screen.getByTestId('edit-note')).toBeDisabled();
  });

  test('a note that failed to load offers a retry', async () => {
    await renderPlayer({ isOffline: true });
    expect(within(screen.getByTestId('note-card')).getByText('Try again')).toBeOnTheScreen();
  });

  test('a chosen position replaces the one from the game', async () => {
    await renderPlayer();
    await pressByTestId('change-position');
    await pressByRole('radio', /^Attacker/);
    expect(screen.getByTestId('position-card')).toHaveTextContent(/Attacker.*Your choice/);
  });

  test('Automatic returns to the position from the game', async () => {
    await renderPlayer({ collections });
    await pressByTestId('change-position');
    await pressByRole('radio', /^Automatic/);
    expect(screen.getByTestId('position-card')).toHaveTextContent(/Midfielder.*in the game/);
  });
});
