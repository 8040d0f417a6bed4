import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFormationNameError } from '../../../functions/domain/formation/index.js';
import { LIMITS } from '../../../functions/domain/limits.js';
import { Banner, Button, TextField } from '../../components';
import { FormSheet } from '../../components/FormSheet';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OfflineNotice } from '../club/SyncStatus';

/** Asks for a name, and closes once `onSubmit(name)` has resolved. */
export function FormationNameSheet({ title, initialName = '', onSubmit, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [name, setName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { run, isPending, errorMessage } = useAction(onSubmit, {
    isErrorInline: true,
    onSuccess: onClose,
  });
  const nameError = getFormationNameError(name);
  const isNameErrorShown = nameError === 'tooLong' || (nameError !== null && wasSubmitted);

  function submitForm() {
    setWasSubmitted(true);
    if (!nameError && isOnline && !isPending) run(name.trim());
  }

  return (
    <FormSheet
      title={title}
      hasChanges={name !== initialName}
      onClose={onClose}
      testID="formation-name"
    >
      <OfflineNotice />
      <TextField
        label={t('formation.name.label')}
        placeholder={t('formation.name.placeholder')}
        value={name}
        onChangeText={setName}
        error={
          isNameErrorShown &&
          t(`formation.name.errors.${nameError}`, { limit: LIMITS.formationNameLength })
        }
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Banner tone="negative" message={errorMessage} />}
      <Button
        label={t('common.save')}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </FormSheet>
  );
}
