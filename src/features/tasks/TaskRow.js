import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isTaskOverdue } from '../../../functions/domain/tasks/index.js';
import { Column, Icon, Pill, Row, Text, Touchable } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { sizes, spacing } from '../../theme';

function DueLabel({ task, now }) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormat();
  const time = formatTime(task.dueAt);
  const labelsByDayCount = [t('tasks.due.today', { time }), t('tasks.due.tomorrow', { time })];
  const date =
    labelsByDayCount[differenceInCalendarDays(task.dueAt, now)] ?? formatDateTime(task.dueAt);
  const isOverdue = isTaskOverdue(task, now);
  return (
    <Text variant="caption" tone={isOverdue ? 'warning' : 'secondary'}>
      {isOverdue ? t('tasks.due.overdue', { date }) : date}
    </Text>
  );
}

/**
 * A checkbox beside a button that opens the task. `isDisabled` affects only the checkbox, and that
 * of `toggledTask` shows its new state while the write is pending.
 */
export function TaskRow({ task, now, toggledTask, isDisabled, onToggle, onEdit }) {
  const { t } = useTranslation();
  const isChecked = task === toggledTask ? !task.done : task.done;
  return (
    <Row gap="xxs">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={task.title}
        isDisabled={isDisabled}
        onPress={() => onToggle(task)}
        style={styles.checkbox}
      >
        <Icon icon={isChecked ? CircleCheck : Circle} tone={isChecked ? 'positive' : 'secondary'} />
      </Touchable>
      <Touchable
        accessibilityHint={t('tasks.edit')}
        onPress={() => onEdit(task)}
        style={styles.details}
      >
        <Column flex gap="xxs">
          <Text
            tone={task.done ? 'secondary' : 'text'}
            style={task.done && styles.doneTitle}
            testID="task-title"
          >
            {task.title}
          </Text>
          {task.dueAt !== null && <DueLabel task={task} now={now} />}
          {task.dueAt === null && task.source !== 'manual' && (
            <Text variant="caption" tone="secondary">
              {t(`tasks.sources.${task.source}`)}
            </Text>
          )}
        </Column>
        {task.urgent && !task.done && <Pill tone="negative" label={t('tasks.urgent')} />}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  details: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  doneTitle: { textDecorationLine: 'line-through' },
});
