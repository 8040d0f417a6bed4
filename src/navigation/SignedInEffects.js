import { useDeadlineReminders } from '../features/alerts/useDeadlineReminders';
import { useInboxUpdates } from '../features/alerts/useInboxUpdates';
import { useAutoSync } from '../features/autoSync/useAutoSync';
import { useMatchReminders } from '../features/matches/useMatchReminders';
import { useNotificationEffects } from '../features/notifications/useNotificationEffects';
import { useEntitlementSync } from '../features/premium/useEntitlementSync';

/** The work that runs behind every screen of a signed-in user. */
export function SignedInEffects() {
  useAutoSync();
  useEntitlementSync();
  useNotificationEffects();
  useMatchReminders();
  useDeadlineReminders();
  useInboxUpdates();
  return null;
}
