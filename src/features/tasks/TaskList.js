import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  CardLink,
  Column,
  Content,
  EmptyState,
  ErrorState,
  List,
  Pill,
  Row,
  Skeleton,
  SwipeToDelete,
  Text,
} from '../../components';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { openRoute } from '../../navigation/openRoute';
import { spacing } from '../../theme';
import { TaskRow } from './TaskRow';

const DONE_HEADING = { id: 'done-heading' };

function TaskSummary({ openTasks, urgentCount, overdueCount }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Card variant="highlighted" style={styles.summary}>
      <Row gap="lg">
        <Text variant="figureHero">{formatNumber(openTasks.length)}</Text>
        <Column flex gap="xs">
          <Text variant="heading">{t('tasks.openCount', { count: openTasks.length })}</Text>
          <Row wrap>
            {urgentCount > 0 && (
              <Pill tone="negative" label={t('tasks.urgentCount', { count: urgentCount })} />
            )}
            {overdueCount > 0 && (
              <Pill tone="warning" label={t('tasks.overdueCount', { count: overdueCount })} />
            )}
            {urgentCount + overdueCount === 0 && (
              <Pill tone="positive" label={t('tasks.nothingPressing')} />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function TaskListPlaceholder({ tasks }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (tasks.isLoading) return <Skeleton />;
  if (tasks.error) return <ErrorState error={tasks.error} onRetry={tasks.refetch} />;
  return (
    <EmptyState
      icon={ListChecks}
      title={t('tasks.empty.title')}
      message={t('tasks.empty.message')}
      actionLabel={t('tasks.empty.action')}
      onAction={() => openRoute(navigation, 'Training', { section: 'audit' })}
    />
  );
}

/** The open tasks and then the done ones. `tasks` is the result of `useTasks`. */
export function TaskList({ tasks }) {
  const { t } = useTranslation();
  const { openTasks, doneTasks } = tasks;
  const refreshAction = useAction(() => tasks.refetch({ throwOnError: true }));
  const refreshProps = {
    onRefresh: () => refreshAction.run(),
    isRefreshing: refreshAction.isPending,
  };
  const items = doneTasks.length > 0 ? [...openTasks, DONE_HEADING, ...doneTasks] : openTasks;

  function renderItem({ item }) {
    if (item === DONE_HEADING) {
      return (
        <Row justify="space-between" style={styles.heading}>
          <Text role="heading" variant="label" tone="secondary">
            {t('tasks.doneHeading')}
          </Text>
          <CardLink
            label={t('tasks.clearDone')}
            isDisabled={!tasks.isOnline}
            onPress={() => tasks.deleteTasks(doneTasks)}
          />
        </Row>
      );
    }
    return (
      <SwipeToDelete isDisabled={!tasks.isOnline} onDelete={() => tasks.deleteTasks([item])}>
        <Card style={styles.task}>
          <TaskRow task={item} {...tasks.rowProps} />
        </Card>
      </SwipeToDelete>
    );
  }

  if (items.length === 0) {
    return (
      <Content {...refreshProps}>
        <TaskListPlaceholder tasks={tasks} />
      </Content>
    );
  }
  return (
    <List
      {...refreshProps}
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={(item) => (item === DONE_HEADING ? 'heading' : 'task')}
      renderItem={renderItem}
      ListHeaderComponent={<TaskSummary {...tasks} />}
    />
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.md },
  heading: { marginTop: spacing.sm },
  task: { paddingVertical: spacing.xs },
});
