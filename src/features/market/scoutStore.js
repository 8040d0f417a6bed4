import { useUserStore } from '../../hooks/useUserScope';
import { defineStore } from '../../lib/defineStore';

const scoutStore = defineStore({
  name: 'scout',
  initialState: {
    kind: 'players',
    criteriaByKind: { players: {}, trainers: {} },
    sortOrder: 'deadline',
  },
  persistedKeys: ['kind', 'criteriaByKind', 'sortOrder'],
  createActions: ({ set, get }) => ({
    setKind: (kind) => set({ kind }),
    setSortOrder: (sortOrder) => set({ sortOrder }),
    applyFilter: ({ kind, criteria }) =>
      set({ kind, criteriaByKind: { ...get().criteriaByKind, [kind]: criteria } }),
  }),
});

/** The scout's current market, criteria and sort order. They outlast a restart. */
export function useScout() {
  const state = useUserStore(scoutStore, (scout) => scout);
  return { ...state, criteria: state.criteriaByKind[state.kind] };
}
