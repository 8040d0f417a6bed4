import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, Footer, Header, Screen, Toolbar } from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { TaskEditor } from '../features/tasks/TaskEditor';
import { TaskList } from '../features/tasks/TaskList';
import { useTasks } from '../features/tasks/useTasks';

export function TasksScreen() {
  const { t } = useTranslation();
  const tasks = useTasks();
  return (
    <Screen testID="tasks-screen">
      <Header title={t('tasks.title')} />
      {!tasks.isOnline && (
        <Toolbar>
          <OfflineNotice />
        </Toolbar>
      )}
      <TaskList tasks={tasks} />
      <Footer>
        <Button
          icon={Plus}
          label={t('tasks.add')}
          isDisabled={!tasks.isOnline}
          onPress={tasks.startNewTask}
        />
      </Footer>
      <TaskEditor {...tasks.editorProps} />
    </Screen>
  );
}
