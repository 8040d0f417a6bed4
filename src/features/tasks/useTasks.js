import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createTask, summarizeTasks } from '../../../functions/domain/tasks/index.js';
import { useToast } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useCollection } from '../../hooks/useCollection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';

/** The to-do list with its actions. `rowProps` go to each TaskRow, `editorProps` to one TaskEditor. */
export function useTasks() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const now = useNow();
  const { items, isLoading, error, refetch, createId, saveItem, updateItem, removeItem } =
    useCollection('tasks');
  const [editedTask, setEditedTask] = useState(null);
  const [toggledTask, setToggledTask] = useState(null);
  const summary = useMemo(() => summarizeTasks(items, now), [items, now]);
  const restoreAction = useAction((tasks) => Promise.all(tasks.map(saveItem)));

  function openEditor(task) {
    // A toast would cover the editor's fields.
    showToast(null);
    setEditedTask(task);
  }

  function offerUndo(message, tasks) {
    showToast({ message, actionLabel: t('common.undo'), onAction: () => restoreAction.run(tasks) });
  }

  async function deleteTasks(tasks) {
    await Promise.all(tasks.map(({ id }) => removeItem(id)));
    offerUndo(t('tasks.toast.deleted', { count: tasks.length }), tasks);
  }

  const deleteAction = useAction(deleteTasks);
  const toggleAction = useAction(async (task) => {
    haptics.playTick();
    setToggledTask(task);
    await updateItem(task.id, { done: !task.done }).finally(() => setToggledTask(null));
    if (!task.done) offerUndo(t('tasks.toast.done'), [task]);
  });

  return {
    ...summary,
    isLoading,
    error,
    refetch,
    isOnline,
    startNewTask: () => openEditor(createTask({ id: createId() }, Date.now())),
    deleteTasks: deleteAction.run,
    rowProps: {
      now,
      toggledTask,
      isDisabled: !isOnline,
      onToggle: toggleAction.run,
      onEdit: openEditor,
    },
    editorProps: {
      task: editedTask,
      onSave: saveItem,
      onDelete: (task) => deleteTasks([task]),
      onClose: () => setEditedTask(null),
    },
  };
}
