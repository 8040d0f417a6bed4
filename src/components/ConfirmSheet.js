import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isLoading,
  errorMessage,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text tone="secondary">{message}</Text>
      {children}
      {errorMessage && <Banner tone="negative" message={errorMessage} />}
      <Button
        variant="danger"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
        testID="confirm-button"
      />
      <Button
        variant="ghost"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
