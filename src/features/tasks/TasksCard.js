import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { Card, CardLink, DividedList, ErrorState, ListRow, Skeleton } from '../../components';
import { openRoute } from '../../navigation/openRoute';
import { TaskEditor } from './TaskEditor';
import { TaskRow } from './TaskRow';
import { useTasks } from './useTasks';

const VISIBLE_TASK_COUNT = 3;

function TopTasks({ tasks }) {
  const { t } = useTranslation();
  if (tasks.isLoading) return <Skeleton isCompact count={1} />;
  if (tasks.error) return <ErrorState isCompact error={tasks.error} onRetry={tasks.refetch} />;
  if (tasks.openTasks.length === 0) {
    return (
      <ListRow
        icon={ListPlus}
        title={t('tasks.empty.title')}
        subtitle={t('tasks.empty.cardMessage')}
        onPress={tasks.isOnline ? tasks.startNewTask : undefined}
      />
    );
  }
  return (
    <DividedList>
      {tasks.openTasks.slice(0, VISIBLE_TASK_COUNT).map((task) => (
        <TaskRow key={task.id} task={task} {...tasks.rowProps} />
      ))}
    </DividedList>
  );
}

/** Home's card with the first three open tasks. */
export function TasksCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = useTasks();
  const total = tasks.openTasks.length;
  const link = (
    <CardLink
      label={total > VISIBLE_TASK_COUNT ? t('tasks.seeAllCount', { total }) : t('common.seeAll')}
      onPress={() => openRoute(navigation, 'Tasks')}
      testID="open-tasks"
    />
  );
  return (
    <Card title={t('tasks.title')} accessory={link} testID="tasks-card">
      <TopTasks tasks={tasks} />
      <TaskEditor {...tasks.editorProps} />
    </Card>
  );
}
