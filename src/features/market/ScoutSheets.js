import { useTranslation } from 'react-i18next';
import { SORT_ORDERS } from '../../../functions/domain/market/search.js';
import { OptionSheet, Sheet } from '../../components';
import { FilterNameSheet } from './filters/FilterNameSheet';
import { FilterSheet } from './filters/FilterSheet';
import { SavedFiltersSheet } from './filters/SavedFiltersSheet';
import { OwnTrainerList } from './OwnTrainerList';
import { useScout } from './scoutStore';

/** Shows the scout's sheet named `openSheet`, or none if it is null. */
export function ScoutSheets({ openSheet, onClose }) {
  const { t } = useTranslation();
  const { kind, criteria, sortOrder, setSortOrder } = useScout();
  return (
    <>
      {openSheet === 'filters' && <FilterSheet onClose={onClose} />}
      {openSheet === 'saveFilter' && (
        <FilterNameSheet filter={{ kind, criteria }} onClose={onClose} />
      )}
      {openSheet === 'savedFilters' && <SavedFiltersSheet onClose={onClose} />}
      <OptionSheet
        isOpen={openSheet === 'sort'}
        onClose={onClose}
        title={t('market.sort.title')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`market.sort.orders.${value}`) }))}
        value={sortOrder}
        onChange={setSortOrder}
      />
      <Sheet
        isOpen={openSheet === 'ownTrainers'}
        onClose={onClose}
        title={t('market.ownTrainers.title')}
      >
        <OwnTrainerList onLeave={onClose} />
      </Sheet>
    </>
  );
}
