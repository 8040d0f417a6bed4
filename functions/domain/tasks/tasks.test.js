import { createTask, getTaskTitleError, sortTasks, summarizeTasks } from './index.js';

const NOW = 1000;

function buildTask(id, fields) {
  return { ...createTask({ id, title: id }, 0), ...fields };
}

describe('sortTasks', () => {
  test.each([
    ['an urgent undated task before a due one', { urgent: true }, { dueAt: 1 }],
    ['the earlier due time first', { dueAt: 1, createdAt: 9 }, { dueAt: 2 }],
    ['an undated task last', { dueAt: 2, createdAt: 9 }, { dueAt: null }],
    ['the older of two undated tasks first', { createdAt: 1 }, { createdAt: 2 }],
    [
      'the earlier of two urgent tasks first',
      { urgent: true, dueAt: 1 },
      { urgent: true, dueAt: 2 },
    ],
  ])('puts %s', (_, firstFields, secondFields) => {
    const [firstTask, secondTask] = [buildTask('b', firstFields), buildTask('a', secondFields)];
    expect(sortTasks([secondTask, firstTask])).toEqual([firstTask, secondTask]);
  });
});

test('summarizeTasks counts only open tasks as urgent or overdue', () => {
  const tasks = [
    buildTask('late', { urgent: true, dueAt: NOW - 1 }),
    buildTask('due', { dueAt: NOW + 1 }),
    buildTask('undated'),
    buildTask('done', { urgent: true, dueAt: NOW - 1, done: true }),
  ];
  expect(summarizeTasks(tasks, NOW)).toMatchObject({
    urgentCount: 1,
    overdueCount: 1,
    doneTasks: [{ id: 'done' }],
  });
});

test.each([
  ['only spaces', '   ', 'empty'],
  ['1 character', 'a', null],
  ['80 characters between spaces', ` ${'a'.repeat(80)} `, null],
  ['81 characters', 'a'.repeat(81), 'tooLong'],
])('getTaskTitleError for %s', (_, title, expectedError) => {
  expect(getTaskTitleError(title)).toBe(expectedError);
});

test('createTask shortens a long title to 80 characters', () => {
  expect(createTask({ id: 'a', title: 'a'.repeat(200) }, NOW).title).toBe(`${'a'.repeat(79)}…`);
});
