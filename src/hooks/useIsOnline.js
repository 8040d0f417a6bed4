import { createContext, useContext, useEffect, useState } from 'react';
import { useServices } from './useServices';

const IsOnlineContext = createContext(true);

export function ConnectionProvider({ children }) {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return <IsOnlineContext value={isOnline}>{children}</IsOnlineContext>;
}

export function useIsOnline() {
  return useContext(IsOnlineContext);
}
