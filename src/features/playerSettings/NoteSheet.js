import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../functions/domain/limits.js';
import { Banner, Button, FormSheet, TextField } from '../../components';
import { useAction } from '../../hooks/useAction';

/** Edits `savedNote`. It asks before it drops a change, and keeps the text when `onSave` rejects. */
export function NoteSheet({ playerName, savedNote, onSave, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(savedNote);
  const save = useAction(onSave, { isErrorInline: true, onSuccess: onClose });
  const note = text.trim();
  const isChanged = note !== savedNote;
  const isTooLong = note.length > LIMITS.noteLength;
  const lengths = { length: note.length, limit: LIMITS.noteLength };

  return (
    <FormSheet title={t('account.note.title')} hasChanges={isChanged} onClose={onClose}>
      <TextField
        multiline
        label={t('account.note.label', { name: playerName })}
        placeholder={t('account.note.placeholder')}
        value={text}
        onChangeText={setText}
        hint={t('account.note.length', lengths)}
        error={isTooLong ? t('account.note.tooLong', lengths) : null}
        testID="note-input"
      />
      {save.errorMessage && <Banner tone="negative" message={save.errorMessage} />}
      <Button
        label={t('common.save')}
        isDisabled={!isChanged || isTooLong}
        isLoading={save.isPending}
        onPress={() => save.run({ note })}
      />
    </FormSheet>
  );
}
