import type { ReactNode } from 'react';

import { Concealer } from '@/components/ui/concealer';
import { LOCK, useAppLocked } from '@/context/lock';
import { usePreference } from '@/context/preferences';

import { deferred } from './deferred';

const LockHost = deferred('LockHost');

/** Conceals the app from its first frame while it is locked. The lock screen itself can load later. */
export function UnderLock({ children }: { children: ReactNode }): ReactNode {
  const locked = useAppLocked();
  const hasLock = usePreference(LOCK) !== null;
  return (
    <>
      <Concealer concealed={locked}>{children}</Concealer>
      {hasLock && <LockHost />}
    </>
  );
}
