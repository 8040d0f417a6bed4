import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const UserScopeContext = createContext(null);

export function useUserScope() {
  return useContext(UserScopeContext);
}

/** Selects from the signed-in user's instance of a store made by `defineStore`. */
export function useUserStore(storeDefinition, selector) {
  return useStore(useUserScope().getStore(storeDefinition), selector);
}
