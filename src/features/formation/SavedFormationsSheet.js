import orderBy from 'lodash/orderBy';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ConfirmSheet,
  DividedList,
  EmptyState,
  ErrorState,
  IconButton,
  ListRow,
  Row,
  Sheet,
  Skeleton,
} from '../../components';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { FormationNameSheet } from './FormationNameSheet';

function FormationList({ formations, onOpen, onRename, onDelete }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  if (formations.isLoading) return <Skeleton isCompact count={2} />;
  if (formations.error) return <ErrorState error={formations.error} onRetry={formations.refetch} />;
  if (formations.items.length === 0) {
    return (
      <EmptyState
        icon={FolderOpen}
        title={t('formation.saved.emptyTitle')}
        message={t('formation.saved.emptyMessage')}
      />
    );
  }

  function renderFormation(formation) {
    const { id, name, shape, updatedAt } = formation;
    return (
      <Row key={id} gap="xxs">
        <ListRow
          title={name}
          subtitle={t('formation.saved.details', { shape, date: formatDate(updatedAt) })}
          trailing={null}
          onPress={() => onOpen(formation)}
          style={styles.details}
        />
        <IconButton
          icon={Pencil}
          tone="secondary"
          label={t('formation.saved.rename', { name })}
          isDisabled={!isOnline}
          onPress={() => onRename(formation)}
        />
        <IconButton
          icon={Trash}
          tone="secondary"
          label={t('formation.saved.delete', { name })}
          isDisabled={!isOnline}
          onPress={() => onDelete(formation)}
        />
      </Row>
    );
  }

  return (
    <DividedList>{orderBy(formations.items, 'updatedAt', 'desc').map(renderFormation)}</DividedList>
  );
}

function DeleteFormationSheet({ formation, onDelete, onClose }) {
  const { t } = useTranslation();
  const { run, isPending, errorMessage } = useAction(onDelete, {
    isErrorInline: true,
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      isOpen
      title={t('formation.saved.deleteTitle')}
      message={t('formation.saved.deleteMessage', { name: formation.name })}
      confirmLabel={t('common.delete')}
      isLoading={isPending}
      errorMessage={errorMessage}
      onConfirm={() => run(formation.id)}
      onClose={onClose}
    />
  );
}

/** Opens, renames and deletes the items of the collection `formations`. */
export function SavedFormationsSheet({ formations, onOpen, onClose }) {
  const { t } = useTranslation();
  const [formationToRename, setFormationToRename] = useState(null);
  const [formationToDelete, setFormationToDelete] = useState(null);

  function openFormation(formation) {
    onOpen(formation);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={!formationToRename && !formationToDelete}
        title={t('formation.saved.title')}
        onClose={onClose}
        testID="saved-formations"
      >
        <FormationList
          formations={formations}
          onOpen={openFormation}
          onRename={setFormationToRename}
          onDelete={setFormationToDelete}
        />
      </Sheet>
      {formationToRename && (
        <FormationNameSheet
          title={t('formation.name.renameTitle')}
          initialName={formationToRename.name}
          onSubmit={(name) => formations.updateItem(formationToRename.id, { name })}
          onClose={() => setFormationToRename(null)}
        />
      )}
      {formationToDelete && (
        <DeleteFormationSheet
          formation={formationToDelete}
          onDelete={formations.removeItem}
          onClose={() => setFormationToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { flex: 1 } });
