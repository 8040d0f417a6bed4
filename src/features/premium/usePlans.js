import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../hooks/useServices';

/** The query of the store's plans. Prices can change, so each visit loads them again. */
export function usePlans() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), staleTime: 0 });
}
