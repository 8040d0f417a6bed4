import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow } from '../../components';
import { useClub } from '../club/useClub';
import { useAddGeneratedTask } from '../tasks/useAddGeneratedTask';

/**
 * A finding that a tap adds to the to-do list. `task` is `{key, title, urgent?, dueAt?}`; its `key`
 * is unique within one training week. Offline the row stays readable but cannot be pressed.
 */
export function ActionItem({ task, ...rowProps }) {
  const { t } = useTranslation();
  const { lastTrainingWeek } = useClub();
  const { addTask, hasTask, canAddTask } = useAddGeneratedTask();
  const key = `audit-${lastTrainingWeek + 1}-${task.key}`;
  const isAdded = hasTask(key);
  const addedIcon = isAdded ? <Icon icon={CircleCheck} tone="positive" /> : null;
  if (!canAddTask) return <ListRow {...rowProps} trailing={addedIcon} />;

  const { title, subtitle } = rowProps;
  return (
    <ListRow
      {...rowProps}
      aria-label={
        isAdded
          ? t('training.item.added', { title, subtitle })
          : t('training.item.add', { title, subtitle })
      }
      trailing={addedIcon ?? <Icon icon={ListPlus} tone="accent" />}
      onPress={() => addTask({ ...task, key, source: 'audit' })}
    />
  );
}
