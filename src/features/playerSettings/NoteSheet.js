import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../functions/domain/limits.js';
import { Banner, Button, Sheet, TextField } from '../../components';
import { useAction } from '../../hooks/useAction';

/** Edits `savedNote`. It asks before it drops a change, and keeps the text when `onSave` rejects. */
export function NoteSheet({ playerName, savedNote, onSave, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(savedNote);
  const [isDiscardOffered, setIsDiscardOffered] = useState(false);
  const save = useAction(onSave, { isErrorInline: true, onSuccess: onClose });
  const note = text.trim();
  const isChanged = note !== savedNote;
  const isTooLong = note.length > LIMITS.noteLength;
  const lengths = { length: note.length, limit: LIMITS.noteLength };

  return (
    <Sheet
      isOpen
      title={t('account.note.title')}
      isSwipeDisabled={isChanged}
      onClose={isChanged ? () => setIsDiscardOffered(true) : onClose}
    >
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
      {isDiscardOffered && isChanged && (
        <Banner
          tone="warning"
          message={t('account.note.discardQuestion')}
          actionLabel={t('account.note.discard')}
          onAction={onClose}
        />
      )}
      <Button
        label={t('common.save')}
        isDisabled={!isChanged || isTooLong}
        isLoading={save.isPending}
        onPress={() => save.run({ note })}
      />
    </Sheet>
  );
}
