import type { PermissionResponse } from 'expo';

import type { Permission, PermissionStatus } from './types';

type Ask = () => Promise<Pick<PermissionResponse, 'granted' | 'canAskAgain'>>;

async function statusFrom(ask: Ask): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await ask();
  return granted ? 'granted' : canAskAgain ? 'askable' : 'blocked';
}

export const expoPermission = (get: Ask, request: Ask): Permission => ({
  status: () => statusFrom(get),
  request: () => statusFrom(request),
});
