import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  DividedList,
  EmptyState,
  ErrorState,
  IconButton,
  Row,
  Sheet,
  Skeleton,
  Text,
  Touchable,
  useToast,
} from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { sizes, spacing } from '../../../theme';
import { CriteriaPills } from '../CriteriaPills';
import { useScout } from '../scoutStore';
import { useSavedFilters } from '../useSavedFilters';
import { FilterNameSheet } from './FilterNameSheet';

function SavedFilterRow({ filter, onApply, onRename, onDelete }) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline();
  const { name, kind, criteria } = filter;
  return (
    <View>
      <Touchable onPress={() => onApply(filter)} style={styles.summary}>
        <Column gap="xxs" style={styles.heading}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" tone="secondary">
            {t(`market.kinds.${kind}`)}
          </Text>
        </Column>
        <CriteriaPills criteria={criteria} />
      </Touchable>
      <Row gap="xxs" style={styles.actions}>
        <IconButton
          icon={Pencil}
          tone="secondary"
          label={t('market.saved.renameLabel', { name })}
          isDisabled={isOffline}
          onPress={() => onRename(filter)}
        />
        <IconButton
          icon={Trash}
          tone="secondary"
          label={t('market.saved.deleteLabel', { name })}
          isDisabled={isOffline}
          onPress={() => onDelete(filter)}
        />
      </Row>
    </View>
  );
}

function SavedFilterList(rowActions) {
  const { t } = useTranslation();
  const { filters, isLoading, error, refetch } = useSavedFilters();
  if (isLoading) return <Skeleton isCompact />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (filters.length === 0) {
    return (
      <EmptyState
        icon={Bookmark}
        title={t('market.saved.emptyTitle')}
        message={t('market.saved.emptyMessage')}
      />
    );
  }
  return (
    <DividedList>
      {filters.map((filter) => (
        <SavedFilterRow key={filter.id} filter={filter} {...rowActions} />
      ))}
    </DividedList>
  );
}

/** Applies, renames and deletes saved filters. A deletion can be undone. */
export function SavedFiltersSheet({ onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { applyFilter } = useScout();
  const { removeFilter, restoreFilter } = useSavedFilters();
  const [renamedFilter, setRenamedFilter] = useState(null);
  const restore = useAction(restoreFilter);
  const remove = useAction(async (filter) => {
    await removeFilter(filter.id);
    showToast({
      message: t('market.saved.deleted', { name: filter.name }),
      actionLabel: t('common.undo'),
      onAction: () => restore.run(filter),
    });
  });

  function applyAndClose(filter) {
    applyFilter(filter);
    onClose();
  }

  if (renamedFilter)
    return <FilterNameSheet filter={renamedFilter} onClose={() => setRenamedFilter(null)} />;
  return (
    <Sheet isOpen onClose={onClose} title={t('market.saved.title')} testID="saved-filters">
      <SavedFilterList onApply={applyAndClose} onRename={setRenamedFilter} onDelete={remove.run} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { paddingRight: 2 * sizes.touchTarget },
  // The buttons overlay the summary, since one control must not contain another.
  actions: { position: 'absolute', top: spacing.sm, right: -spacing.sm },
});
