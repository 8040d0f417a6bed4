import { defineStore } from '../../lib/defineStore';

/** The players or trainers being compared, as they were when each was added. */
export const compareStore = defineStore({
  name: 'compare',
  initialState: { kind: 'players', records: [] },
  createActions: ({ set, get }) => ({
    addRecord(kind, record) {
      const { records } = get();
      if (!records.some(({ id }) => id === record.id)) set({ kind, records: [...records, record] });
    },
    removeRecord: (recordId) => set({ records: get().records.filter(({ id }) => id !== recordId) }),
    resetComparison: (kind) => set({ kind, records: [] }),
  }),
});
