import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../lib/errors';
import { spacing } from '../theme';
import { Badge } from './Badge';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

/** Says what belongs here and what to do next. `isCompact` suits the inside of a card. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  actionLabel,
  onAction,
  isCompact,
  children,
  testID,
}) {
  return (
    <Column
      gap={isCompact ? 'sm' : 'md'}
      align="center"
      testID={testID}
      style={!isCompact && styles.spacious}
    >
      <Badge icon={icon} tone={tone} size={isCompact ? 'medium' : 'large'} />
      <Column gap="xs" align="center">
        <Text variant={isCompact ? 'bodyStrong' : 'heading'} align="center">
          {title}
        </Text>
        <Text variant={isCompact ? 'caption' : 'body'} tone="secondary" align="center">
          {message}
        </Text>
      </Column>
      {actionLabel && (
        <Button
          variant={isCompact ? 'ghost' : 'secondary'}
          label={actionLabel}
          onPress={onAction}
          style={!isCompact && styles.action}
        />
      )}
      {children}
    </Column>
  );
}

/** The cause of a failed load, with a retry. */
export function ErrorState({ error, title, onRetry, ...props }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={error.code === 'no_connection' ? WifiOff : CloudAlert}
      tone="warning"
      title={title ?? t('common.loadFailed')}
      message={getErrorMessage(t, error)}
      actionLabel={t('common.retry')}
      onAction={() => onRetry()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
  spacious: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
});
