import { useServices } from '@/contexts/ServicesContext';

/** Returns the function that opens the store's subscription page. */
export function useManageSubscription(): () => void {
  const { billing, system } = useServices();
  return () => void system.openUrl(billing.manageUrl);
}
