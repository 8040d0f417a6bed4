import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components';
import { useAddGeneratedTask } from '../../tasks/useAddGeneratedTask';

/** The next steps before a fixture: pick a line-up, or add a task that is due at kick-off. */
export function MatchPreparation({ match }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addTask, hasTask, canAddTask } = useAddGeneratedTask();
  const task = {
    key: `match-${match.id}`,
    title: t('matches.opponent.taskTitle', { opponent: match.opponentName }),
    source: 'match',
    dueAt: match.kickoffAt,
  };
  const isAdded = hasTask(task.key);
  return (
    <Row align="stretch">
      <Button
        variant="secondary"
        style={styles.button}
        icon={LayoutGrid}
        label={t('matches.opponent.openFormation')}
        onPress={() => navigation.navigate('Formation')}
      />
      <Button
        variant="secondary"
        style={styles.button}
        icon={isAdded ? Check : ListPlus}
        label={isAdded ? t('matches.opponent.taskAdded') : t('matches.opponent.addTask')}
        isDisabled={isAdded || !canAddTask}
        onPress={() => addTask(task)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
