import type { PermissionGate, PermissionStatus } from '../../../src/platform';

export interface FakePermission {
  status: PermissionStatus;
  /** The user's answer to the next prompt. */
  promptResult: Exclude<PermissionStatus, 'undetermined'>;
  promptCount: number;
}

export interface FakePermissionGate extends PermissionGate {
  /** Assign to its fields to set the scenario. Starts as granted. */
  permission: FakePermission;
}

export function createFakePermissionGate(): FakePermissionGate {
  const permission: FakePermission = {
    status: 'granted',
    promptResult: 'granted',
    promptCount: 0,
  };
  return {
    permission,
    getPermission: async () => permission.status,
    async requestPermission() {
      if (
        permission.status === 'undetermined' ||
        permission.status === 'denied'
      ) {
        permission.promptCount += 1;
        permission.status = permission.promptResult;
      }
      return permission.status;
    },
  };
}
