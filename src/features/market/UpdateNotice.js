import { useIsOnline } from '../../hooks/useIsOnline';
import { OfflineNotice } from '../club/SyncStatus';
import { RetryBanner } from './RetryBanner';

/** Says why the prices on screen may be out of date: the phone is offline, or an update failed. */
export function UpdateNotice({ error, onRetry }) {
  if (!useIsOnline()) return <OfflineNotice />;
  return error ? <RetryBanner error={error} onRetry={onRetry} /> : null;
}
