import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bookmark from 'lucide-react-native/icons/bookmark';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components';
import { spacing } from '../../theme';
import { useScout } from './scoutStore';
import { useCriteriaLabels } from './useCriteriaLabels';
import { useSavedFilters } from './useSavedFilters';

/** Opens the filters and the sort order through `onOpenSheet(name)`, and toggles saved filters. */
export function ScoutChips({ onOpenSheet }) {
  const { t } = useTranslation();
  const { kind, criteria, sortOrder, applyFilter } = useScout();
  const { filters, findFilter } = useSavedFilters();
  const getCriteriaLabels = useCriteriaLabels();
  const criteriaCount = getCriteriaLabels(criteria).length;
  const activeFilterId = findFilter({ kind, criteria })?.id;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      <Chip
        testID="open-filters"
        icon={SlidersHorizontal}
        label={
          criteriaCount > 0
            ? t('market.filters.titleWithCount', { number: criteriaCount })
            : t('market.filters.title')
        }
        isSelected={criteriaCount > 0}
        onPress={() => onOpenSheet('filters')}
      />
      <Chip
        testID="open-sort"
        icon={ArrowUpDown}
        label={t(`market.sort.orders.${sortOrder}`)}
        onPress={() => onOpenSheet('sort')}
      />
      {kind === 'trainers' && (
        <Chip
          icon={GraduationCap}
          label={t('market.ownTrainers.title')}
          onPress={() => onOpenSheet('ownTrainers')}
        />
      )}
      {filters
        .filter((filter) => filter.kind === kind)
        .map((filter) => {
          const isActive = filter.id === activeFilterId;
          return (
            <Chip
              key={filter.id}
              role="checkbox"
              aria-checked={isActive}
              icon={Bookmark}
              label={filter.name}
              isSelected={isActive}
              onPress={() => applyFilter(isActive ? { kind, criteria: {} } : filter)}
            />
          );
        })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.sm, marginBottom: spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
