import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const SessionContext = createContext(null);

/** Selects from the store of `createSession`. */
export function useSession(selector) {
  return useStore(useContext(SessionContext), selector);
}
