import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import truncate from 'lodash/truncate.js';
import { LIMITS } from '../limits.js';
import { getRequiredTextError } from '../text.js';

/** Urgent first, then by due time with undated tasks last, then by creation. */
export function sortTasks(tasks) {
  return sortBy(tasks, [
    ({ urgent }) => !urgent,
    ({ dueAt }) => dueAt ?? Infinity,
    'createdAt',
    'id',
  ]);
}

export function isTaskOverdue({ done, dueAt }, now) {
  return !done && dueAt !== null && dueAt < now;
}

/** The open and the done `tasks`, each in order, with counts of the open ones. */
export function summarizeTasks(tasks, now) {
  const [doneTasks, openTasks] = partition(sortTasks(tasks), 'done');
  return {
    openTasks,
    doneTasks,
    urgentCount: openTasks.filter(({ urgent }) => urgent).length,
    overdueCount: openTasks.filter((task) => isTaskOverdue(task, now)).length,
  };
}

export function getTaskTitleError(title) {
  return getRequiredTextError(title, LIMITS.taskTitleLength);
}

/** A new, open task. A `title` past the limit is shortened, since generated ones are not typed. */
export function createTask(
  { id, title = '', source = 'manual', urgent = false, dueAt = null },
  now,
) {
  const shortTitle = truncate(title, { length: LIMITS.taskTitleLength, omission: '…' });
  return { id, title: shortTitle, urgent, dueAt, done: false, source, createdAt: now };
}
