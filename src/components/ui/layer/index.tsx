import { useState, type ReactNode } from 'react';

import { useAppLocked } from '@/context/lock';

import type { LayerProps } from './types';
import { WindowLayer } from './window-layer';

/** A dialog that opens while the app is locked waits, since it would come up in front of the lock. */
export function Layer(props: LayerProps): ReactNode {
  const locked = useAppLocked();
  const [waiting, setWaiting] = useState(locked);
  if (waiting && !locked) setWaiting(false);
  return waiting ? null : <WindowLayer {...props} concealed={locked} />;
}
