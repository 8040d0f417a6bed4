import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createTask } from '../../../functions/domain/tasks/index.js';
import { useToast } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useCollection } from '../../hooks/useCollection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { openRoute } from '../../navigation/openRoute';

/**
 * `addTask({ key, title, source, urgent?, dueAt? })` adds a task that the app has worded and
 * reports the result in a toast. `key` becomes the document id, so one key yields one task.
 */
export function useAddGeneratedTask() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { items, isLoading, saveItem } = useCollection('tasks');
  const hasTask = (key) => items.some(({ id }) => id === key);

  const { run } = useAction(async ({ key, ...fields }) => {
    const isListed = hasTask(key);
    if (!isListed) await saveItem(createTask({ id: key, ...fields }, Date.now()));
    showToast({
      tone: isListed ? 'accent' : 'positive',
      message: isListed ? t('tasks.toast.alreadyListed') : t('tasks.toast.added'),
      actionLabel: t('tasks.toast.view'),
      onAction: () => openRoute(navigation, 'Tasks'),
    });
  });

  return { addTask: run, hasTask, canAddTask: isOnline && !isLoading };
}
