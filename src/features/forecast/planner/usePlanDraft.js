import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { usePlayerSettings } from '../../playerSettings/usePlayerSettings';

/** The player's saved `{plannerBlocks, targetLevels}` under unsaved edits, which a failed save keeps. */
export function usePlanDraft(playerId) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { settings, isLoading, error, refetch, saveSettings } = usePlayerSettings(playerId);
  const [edits, setEdits] = useState({});
  const savedPlan = pick(settings, ['plannerBlocks', 'targetLevels']);
  const plan = { ...savedPlan, ...edits };
  const save = useAction(() => saveSettings(edits), {
    isErrorInline: true,
    onSuccess: () => showToast({ tone: 'positive', message: t('forecast.planner.saved') }),
  });

  return {
    plan,
    isDirty: !isEqual(plan, savedPlan),
    isLoading,
    loadError: error,
    reload: refetch,
    editPlan: (changes) => setEdits((previous) => ({ ...previous, ...changes })),
    save,
  };
}
