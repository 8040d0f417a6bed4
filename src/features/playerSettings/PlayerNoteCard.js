import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardLink, ErrorState, Skeleton, Text } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { NoteSheet } from './NoteSheet';
import { usePlayerSettings } from './usePlayerSettings';

function NoteText({ note, isLoading, error, onRetry }) {
  const { t } = useTranslation();
  if (isLoading) return <Skeleton count={1} isCompact />;
  if (error) return <ErrorState isCompact error={error} onRetry={onRetry} />;
  if (note) return <Text selectable>{note}</Text>;
  return (
    <Text variant="caption" tone="secondary">
      {t('account.note.empty')}
    </Text>
  );
}

export function PlayerNoteCard({ player }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { settings, isLoading, error, refetch, saveSettings } = usePlayerSettings(player.id);
  const [isEditing, setIsEditing] = useState(false);
  const { note } = settings;

  return (
    <Card
      title={t('account.note.title')}
      testID="note-card"
      accessory={
        <CardLink
          label={note ? t('account.note.edit') : t('account.note.add')}
          isDisabled={!isOnline || isLoading || Boolean(error)}
          onPress={() => setIsEditing(true)}
          testID="edit-note"
        />
      }
    >
      <NoteText note={note} isLoading={isLoading} error={error} onRetry={refetch} />
      {isEditing && (
        <NoteSheet
          playerName={player.name}
          savedNote={note}
          onSave={saveSettings}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
