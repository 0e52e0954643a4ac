import { ignoreRefusal } from '@/platform/browser-errors';

import type { Permission, PermissionStatus } from './types';

const STATUSES: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'askable',
  denied: 'blocked',
};

/** A browser shows its prompt when the thing is first used, which `attempt` does. */
export function browserPermission(name: PermissionName, attempt: () => Promise<unknown>): Permission {
  const status = async (): Promise<PermissionStatus> => STATUSES[(await navigator.permissions.query({ name })).state];
  return { status, request: () => attempt().catch(ignoreRefusal).then(status) };
}
