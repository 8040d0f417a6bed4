import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import isEqual from 'lodash/isEqual';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../functions/domain/limits.js';
import { getTaskTitleError } from '../../../functions/domain/tasks/index.js';
import { Banner, Button, DividedList, SwitchRow, TextField } from '../../components';
import { FormSheet } from '../../components/FormSheet';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { OfflineNotice } from '../club/SyncStatus';

function getDefaultDueAt() {
  return startOfHour(addDays(Date.now(), 1)).getTime();
}

function TaskForm({ task, onSave, onDelete, onClose }) {
  const { t } = useTranslation();
  const { DateTimeField } = useServices().components;
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState(task);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const saveAction = useAction(onSave, { isErrorInline: true, onSuccess: onClose });
  const deleteAction = useAction(onDelete, { isErrorInline: true, onSuccess: onClose });

  const isNew = task.title === '';
  const title = draft.title.trim();
  const titleError = getTaskTitleError(title);
  const isTitleErrorShown = titleError === 'tooLong' || (titleError !== null && wasSubmitted);
  const lengths = { length: title.length, limit: LIMITS.taskTitleLength };
  const failureMessage = saveAction.errorMessage ?? deleteAction.errorMessage;
  const updateDraft = (changes) => setDraft((previousDraft) => ({ ...previousDraft, ...changes }));

  function submitForm() {
    setWasSubmitted(true);
    if (!titleError) saveAction.run({ ...draft, title });
  }

  return (
    <FormSheet
      title={isNew ? t('tasks.add') : t('tasks.edit')}
      hasChanges={!isEqual(draft, task)}
      onClose={onClose}
      testID="task-editor"
    >
      <OfflineNotice />
      <TextField
        label={t('tasks.form.title')}
        placeholder={t('tasks.form.placeholder')}
        value={draft.title}
        onChangeText={(text) => updateDraft({ title: text })}
        error={isTitleErrorShown && t(`tasks.form.errors.${titleError}`, lengths)}
        hint={t('tasks.form.length', lengths)}
        returnKeyType="done"
      />
      <DividedList>
        <SwitchRow
          icon={Flag}
          iconTone="negative"
          title={t('tasks.urgent')}
          subtitle={t('tasks.form.urgentHint')}
          value={draft.urgent}
          onChange={(urgent) => updateDraft({ urgent })}
        />
        <SwitchRow
          icon={CalendarClock}
          title={t('tasks.form.hasDueDate')}
          value={draft.dueAt !== null}
          onChange={(hasDueDate) => updateDraft({ dueAt: hasDueDate ? getDefaultDueAt() : null })}
        />
      </DividedList>
      {draft.dueAt !== null && (
        <DateTimeField
          label={t('tasks.form.dueAt')}
          value={draft.dueAt}
          onChange={(dueAt) => updateDraft({ dueAt })}
        />
      )}
      {failureMessage && <Banner tone="negative" message={failureMessage} />}
      <Button
        label={t('common.save')}
        isLoading={saveAction.isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
      {!isNew && (
        <Button
          variant="danger"
          label={t('tasks.delete')}
          isLoading={deleteAction.isPending}
          isDisabled={!isOnline}
          onPress={() => deleteAction.run(task)}
        />
      )}
    </FormSheet>
  );
}

/** The sheet that adds or edits `task`. It is closed while `task` is null. */
export function TaskEditor({ task, ...props }) {
  return task ? <TaskForm key={task.id} task={task} {...props} /> : null;
}
