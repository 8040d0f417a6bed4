import isEqual from 'lodash/isEqual';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useToast } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { FormationNameSheet } from './FormationNameSheet';

/** Updates `savedFormation`, or without one asks for a name and adds the line-up to `formations`. */
export function SaveFormationButton({ lineUp, savedFormation, formations }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  // Fixed while the sheet is open, so that a retry after a timeout cannot add a second document.
  const [newId, setNewId] = useState(null);

  async function saveFormation({ id, name }) {
    const formation = { id, name, shape: lineUp.shape, slots: lineUp.slots, updatedAt: Date.now() };
    await formations.saveItem(formation);
    lineUp.openFormation(formation);
    showToast({ tone: 'positive', icon: Check, message: t('formation.savedToast', { name }) });
  }

  const updateAction = useAction(saveFormation);

  function getButtonProps() {
    if (!savedFormation)
      return { label: t('formation.save'), onPress: () => setNewId(formations.createId()) };
    if (isEqual(savedFormation.slots, lineUp.slots))
      return { label: t('formation.isSaved'), variant: 'secondary', icon: Check, isDisabled: true };
    return { label: t('formation.saveChanges'), onPress: () => updateAction.run(savedFormation) };
  }

  return (
    <>
      <Button isDisabled={!isOnline} isLoading={updateAction.isPending} {...getButtonProps()} />
      {newId && (
        <FormationNameSheet
          title={t('formation.save')}
          onSubmit={(name) => saveFormation({ id: newId, name })}
          onClose={() => setNewId(null)}
        />
      )}
    </>
  );
}
