import type { Permission } from '@/platform/permissions/types';

export function permissionWhile(isGranted: () => boolean): Permission {
  const status: Permission['status'] = async () => (isGranted() ? 'granted' : 'blocked');
  return { status, request: status };
}
