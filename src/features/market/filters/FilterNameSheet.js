import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../functions/domain/limits.js';
import { getFilterNameError } from '../../../../functions/domain/market/criteria.js';
import { Banner, Button, TextField } from '../../../components';
import { FormSheet } from '../../../components/FormSheet';
import { useAction } from '../../../hooks/useAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { CriteriaPills } from '../CriteriaPills';
import { useSavedFilters } from '../useSavedFilters';

/** Names a new `filter` (`{kind, criteria}`), or renames one that has an `id`. */
export function FilterNameSheet({ filter, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { filters, createFilter, renameFilter } = useSavedFilters();
  const initialName = filter.name ?? '';
  const [name, setName] = useState(initialName);
  const [errorCode, setErrorCode] = useState(null);
  const save = useAction(
    (validName) =>
      filter.id ? renameFilter(filter.id, validName) : createFilter({ ...filter, name: validName }),
    { isErrorInline: true, onSuccess: onClose },
  );

  function changeName(text) {
    setName(text);
    setErrorCode(null);
  }

  function submitName() {
    const otherNames = filters
      .filter(({ id }) => id !== filter.id)
      .map((otherFilter) => otherFilter.name);
    const nameError = getFilterNameError(name, otherNames);
    setErrorCode(nameError);
    if (!nameError && !save.isPending) save.run(name.trim());
  }

  return (
    <FormSheet
      onClose={onClose}
      hasChanges={name !== initialName}
      title={filter.id ? t('market.saved.rename') : t('market.saved.save')}
    >
      <CriteriaPills criteria={filter.criteria} />
      <TextField
        label={t('market.saved.name')}
        placeholder={t('market.saved.namePlaceholder')}
        returnKeyType="done"
        value={name}
        error={errorCode && t(`market.saved.errors.${errorCode}`, { max: LIMITS.filterNameLength })}
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      {save.errorMessage && <Banner tone="negative" message={save.errorMessage} />}
      <Button
        testID="save-filter"
        label={t('common.save')}
        isLoading={save.isPending}
        isDisabled={!isOnline}
        onPress={submitName}
      />
    </FormSheet>
  );
}
