import { useAccountSync } from '@/hooks/account/useAccountSync';
import { useClockTicks } from '@/hooks/app/useClockTicks';
import { useLiveUpdates } from '@/hooks/app/useLiveUpdates';
import { useSystemAppearance } from '@/hooks/app/useSystemAppearance';
import { useEntitlementSync } from '@/hooks/billing/useEntitlementSync';
import { useNotificationSync } from '@/hooks/notifications/useNotificationSync';

/** Runs the app-wide effects in a component of their own, so that they re-render no screen. */
export function AppEffects(): null {
  useClockTicks();
  useSystemAppearance();
  useLiveUpdates();
  useAccountSync();
  useEntitlementSync();
  useNotificationSync();
  return null;
}
