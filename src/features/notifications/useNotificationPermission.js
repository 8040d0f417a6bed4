import { useServices } from '../../hooks/useServices';
import { useUserStore } from '../../hooks/useUserScope';
import { notificationStore } from './notificationStore';

/** `status` is 'granted', 'denied', 'undetermined' or null. `requestPermission` prompts only while the phone allows it. */
export function useNotificationPermission() {
  const { openSettings } = useServices().notifications;
  const status = useUserStore(notificationStore, (state) => state.permissionStatus);
  const requestPermission = useUserStore(notificationStore, (state) => state.requestPermission);
  return { status, requestPermission, openSettings };
}
