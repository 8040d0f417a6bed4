import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/domain/calendar.js';
import { createTask } from '../../../functions/domain/tasks/index.js';
import {
  failWith,
  flushEffects,
  NOW,
  pressElement,
  renderApp,
  stayPending,
} from '../../../test/app';
import { DateTimeField } from '../../components/DateTimeField';
import { SwipeToDelete } from '../../components/SwipeToDelete';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const SHEET_OPENING_MS = 500;
const LINE_UP_TASK = buildTask('Set the line-up');

function buildTask(title, fields) {
  return { ...createTask({ id: title, title }, NOW - DAY_MS), ...fields };
}

function renderTasks(tasks, options) {
  return renderApp({ route: 'Tasks', collections: { tasks }, ...options });
}

const getTaskScreen = () => within(screen.getByTestId('tasks-screen'));
const getTitles = (container = getTaskScreen()) =>
  container.queryAllByTestId('task-title').map(({ props }) => props.children);
const getStoredTasks = (services) => [...services.documents.documentsByPath.values()];

async function pressButton(name) {
  await pressElement(screen.getByRole('button', { name }));
  await flushEffects(SHEET_OPENING_MS);
}

async function startTask(title) {
  await pressButton('Add task');
  fireEvent.changeText(screen.getByLabelText('Task'), title);
}

async function pickDueDate(date) {
  if (Platform.OS === 'ios') {
    fireEvent(screen.getAllByLabelText('Due date and time').at(-1), 'valueChange', {}, date);
    return;
  }
  await pressElement(within(screen.getByLabelText('Due date and time')).getAllByRole('button')[0]);
  act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
}

describe('the list', () => {
  test('is ordered by urgency and due time, with done tasks last', async () => {
    await renderTasks([
      buildTask('Done', { done: true, urgent: true }),
      buildTask('Undated'),
      buildTask('Due', { dueAt: NOW + HOUR_MS }),
      buildTask('Pressing', { urgent: true }),
    ]);
    expect(getTitles()).toEqual(['Pressing', 'Due', 'Undated', 'Done']);
  });

  test('labels an overdue task in words', async () => {
    await renderTasks([buildTask('Late', { dueAt: NOW - MINUTE_MS })]);
    expect(getTaskScreen().getByText(/^Overdue · /)).toBeOnTheScreen();
  });

  test('explains itself when empty', async () => {
    await renderTasks([]);
    expect(getTaskScreen().getByText('Nothing to do')).toBeOnTheScreen();
  });

  test('shows a skeleton while loading', async () => {
    await renderTasks([], {
      prepareServices: ({ documents }) => documents.listDocuments.mockImplementation(stayPending),
    });
    expect(getTaskScreen().getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('loads on retry after a failure', async () => {
    const { services } = await renderTasks([], {
      prepareServices: ({ documents }) =>
        documents.listDocuments.mockImplementation(failWith('permission_denied')),
    });
    services.documents.listDocuments.mockResolvedValue([LINE_UP_TASK]);
    await pressElement(getTaskScreen().getByRole('button', { name: 'Try again' }));
    expect(getTitles()).toEqual([LINE_UP_TASK.title]);
  });

  test('opens offline from the cache, with changes disabled', async () => {
    const { services, restartApp } = await renderTasks([LINE_UP_TASK]);
    await act(() => services.network.setOffline(true));
    await (await restartApp()).navigate('Tasks');
    expect(getTaskScreen().getByRole('checkbox', { name: LINE_UP_TASK.title })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Add task' })).toBeDisabled();
  });

  test('checks a task off', async () => {
    const { services } = await renderTasks([LINE_UP_TASK]);
    await pressElement(getTaskScreen().getByRole('checkbox'));
    expect(getTaskScreen().getByRole('checkbox')).toBeChecked();
    expect(getStoredTasks(services)).toMatchObject([{ done: true }]);
  });

  test('unchecks a task again when the write fails', async () => {
    const { services } = await renderTasks([LINE_UP_TASK]);
    services.documents.updateDocument.mockImplementation(failWith('no_connection'));
    await pressElement(getTaskScreen().getByRole('checkbox'));
    expect(getTaskScreen().getByRole('checkbox')).not.toBeChecked();
    expect(screen.getByText('No connection – try again')).toBeOnTheScreen();
  });

  test('clears only the done tasks', async () => {
    await renderTasks([
      LINE_UP_TASK,
      buildTask('A', { done: true }),
      buildTask('B', { done: true }),
    ]);
    await pressButton('Clear');
    expect(getTitles()).toEqual([LINE_UP_TASK.title]);
  });

  test('deletes a swiped task and restores it on undo', async () => {
    const { services } = await renderTasks([LINE_UP_TASK]);
    fireEvent(screen.UNSAFE_getByType(SwipeToDelete), 'delete');
    await flushEffects();
    expect(getStoredTasks(services)).toEqual([]);
    await pressButton('Undo');
    expect(getStoredTasks(services)).toMatchObject([
      { title: LINE_UP_TASK.title, createdAt: LINE_UP_TASK.createdAt },
    ]);
  });
});

describe('the editor', () => {
  test('adds an urgent task with a trimmed title', async () => {
    const { services } = await renderTasks([]);
    await startTask('  Bid for a keeper ');
    await pressElement(screen.getByRole('switch', { name: 'Urgent' }));
    await pressButton('Save');
    expect(getStoredTasks(services)).toMatchObject([
      { title: 'Bid for a keeper', urgent: true, dueAt: null, source: 'manual' },
    ]);
  });

  test("saves the time chosen in the platform's picker", async () => {
    const { services } = await renderTasks([], {
      prepareServices: ({ components }) => Object.assign(components, { DateTimeField }),
    });
    await startTask('Bid');
    await pressElement(screen.getByRole('switch', { name: 'Due date' }));
    await pickDueDate(new Date(NOW + 3 * DAY_MS));
    await pressButton('Save');
    expect(getStoredTasks(services)).toMatchObject([{ dueAt: NOW + 3 * DAY_MS }]);
  });

  test.each([
    ['a blank title', '  ', 'Write what needs doing.'],
    ['a title of 81 characters', 'a'.repeat(81), 'Shorten this to 80 characters. It has 81.'],
  ])('refuses %s', async (_, title, expectedMessage) => {
    const { services } = await renderTasks([]);
    await startTask(title);
    await pressButton('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getStoredTasks(services)).toEqual([]);
  });

  test('keeps the typed title when the write fails', async () => {
    const { services } = await renderTasks([]);
    services.documents.setDocument.mockImplementation(failWith('no_connection'));
    await startTask('Bid');
    await pressButton('Save');
    expect(screen.getByText('No connection – try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Task')).toHaveDisplayValue('Bid');
  });

  test('asks before discarding typed text', async () => {
    await renderTasks([]);
    await startTask('Bid');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Task')).toHaveDisplayValue('Bid');
  });

  test('changes the title of an existing task', async () => {
    await renderTasks([LINE_UP_TASK]);
    await pressElement(getTaskScreen().getByText(LINE_UP_TASK.title));
    await flushEffects(SHEET_OPENING_MS);
    fireEvent.changeText(screen.getByLabelText('Task'), 'Set the tactic');
    await pressButton('Save');
    expect(getTitles()).toEqual(['Set the tactic']);
  });

  test('deletes a task without a swipe', async () => {
    await renderTasks([LINE_UP_TASK]);
    await pressElement(getTaskScreen().getByText(LINE_UP_TASK.title));
    await flushEffects(SHEET_OPENING_MS);
    await pressButton('Delete task');
    expect(getTitles()).toEqual([]);
  });
});

test("Home's card lists the first three open tasks", async () => {
  const tasks = [
    buildTask('A'),
    buildTask('B', { done: true }),
    buildTask('C'),
    buildTask('D'),
    buildTask('E', { urgent: true }),
  ];
  await renderApp({ collections: { tasks } });
  expect(getTitles(within(screen.getByTestId('tasks-card')))).toEqual(['E', 'A', 'C']);
});
