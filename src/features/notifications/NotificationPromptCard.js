import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, ListRow, Row } from '../../components';
import { useUserStore } from '../../hooks/useUserScope';
import { sizes } from '../../theme';
import { useUser } from '../club/useClub';
import { notificationStore } from './notificationStore';
import { useNotificationPermission } from './useNotificationPermission';

/** Explains the weekly notification before the phone's own prompt. It disappears once answered. */
export function NotificationPromptCard() {
  const { t } = useTranslation();
  const { status, requestPermission } = useNotificationPermission();
  const isDismissed = useUserStore(notificationStore, (state) => state.isPromptDismissed);
  const dismissPrompt = useUserStore(notificationStore, (state) => state.dismissPrompt);
  const isEnabled = useUser().notifications.training;
  if (status !== 'undetermined' || isDismissed || !isEnabled) return null;

  // Android allows a second prompt after one refusal, so the status alone would keep the card.
  async function acceptPrompt() {
    await requestPermission();
    dismissPrompt();
  }

  return (
    <Card testID="notification-prompt">
      <ListRow
        icon={BellRing}
        title={t('notifications.prompt.title')}
        subtitle={t('notifications.prompt.body')}
        style={styles.text}
      />
      <Row>
        <Button
          variant="ghost"
          label={t('notifications.prompt.dismiss')}
          onPress={dismissPrompt}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('notifications.prompt.accept')}
          onPress={acceptPrompt}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: 0 },
  button: { flex: 1, minHeight: sizes.touchTarget },
});
