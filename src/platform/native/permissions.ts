import {
  checkMultiple,
  checkNotifications,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { PermissionGate, PermissionStatus } from '../common';

type StatusQuery = () => Promise<LibraryStatus[]>;

function combineStatuses(statuses: LibraryStatus[]): PermissionStatus {
  if (statuses.includes('blocked') || statuses.includes('unavailable')) {
    return 'blocked';
  }
  return statuses.includes('denied') ? 'denied' : 'granted';
}

function createGate(
  checkStatuses: StatusQuery,
  requestStatuses: StatusQuery,
): PermissionGate {
  // A check returns `denied` for "not asked yet" and, on Android, for every refusal as well.
  // Only a request tells them apart, so its result is remembered.
  let ungrantedStatus: PermissionStatus = 'undetermined';
  return {
    async getPermission() {
      const status = combineStatuses(await checkStatuses());
      return status === 'denied' ? ungrantedStatus : status;
    },
    async requestPermission() {
      const status = combineStatuses(await requestStatuses());
      ungrantedStatus = status === 'granted' ? 'undetermined' : status;
      return status;
    },
  };
}

/** Granted only when all of `permissions` are. */
export function createPermissionGate(
  permissions: Permission[],
): PermissionGate {
  return createGate(
    async () => Object.values(await checkMultiple(permissions)),
    async () => Object.values(await requestMultiple(permissions)),
  );
}

export function createNotificationPermissionGate(): PermissionGate {
  return createGate(
    async () => [(await checkNotifications()).status],
    async () => [(await requestNotifications(['alert', 'sound'])).status],
  );
}
