import { useEffect, type ReactNode } from 'react';

import { useApp } from '@/context/app';
import { startSync } from '@/context/sync-control';

import { useSyncNotices } from './use-sync-notices';

export function SyncHost(): ReactNode {
  const app = useApp();
  useEffect(() => void startSync(app), [app]);
  useSyncNotices();
  return null;
}
