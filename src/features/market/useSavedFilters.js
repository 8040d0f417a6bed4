import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { hasPremiumCriteria } from '../../../functions/domain/market/criteria.js';
import { useCollection } from '../../hooks/useCollection';

/** The user's saved filters, oldest first. Each action rejects if the server does not accept it. */
export function useSavedFilters() {
  const { items, createId, saveItem, updateItem, removeItem, ...status } =
    useCollection('savedFilters');
  return {
    ...status,
    filters: sortBy(items, 'createdAt'),
    findFilter: ({ kind, criteria }) =>
      items.find((filter) => filter.kind === kind && isEqual(filter.criteria, criteria)),
    createFilter: ({ name, kind, criteria }) =>
      saveItem({
        id: createId(),
        name,
        kind,
        criteria,
        usesPremium: hasPremiumCriteria(criteria),
        createdAt: Date.now(),
      }),
    renameFilter: (id, name) => updateItem(id, { name }),
    removeFilter: removeItem,
    restoreFilter: saveItem,
  };
}
