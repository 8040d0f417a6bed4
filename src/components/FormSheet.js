import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/**
 * An open sheet around a form whose state the caller holds. While `hasChanges`, closing it asks
 * before calling `onClose`.
 */
export function FormSheet({ title, hasChanges, onClose, children, ...sheetProps }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleClose() {
    if (hasChanges) setIsConfirming(!isConfirming);
    else onClose();
  }

  return (
    <Sheet
      isOpen
      title={isConfirming ? t('common.discard.title') : title}
      isSwipeDisabled={hasChanges}
      onClose={handleClose}
      {...sheetProps}
    >
      {isConfirming ? (
        <>
          <Text tone="secondary">{t('common.discard.message')}</Text>
          <Button
            variant="secondary"
            label={t('common.discard.keep')}
            onPress={() => setIsConfirming(false)}
          />
          <Button variant="danger" label={t('common.discard.confirm')} onPress={onClose} />
        </>
      ) : (
        children
      )}
    </Sheet>
  );
}
