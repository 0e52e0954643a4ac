import { use, useState, type ReactNode } from 'react';

import { PreloadedContext } from '@/context/current-page';
import { useAppLocked } from '@/context/lock';

import type { LayerProps } from './types';
import { WindowLayer } from './window-layer';

/** A dialog that opens while the app is locked waits, since it would come up in front of the lock. */
export function Layer(props: LayerProps): ReactNode {
  const locked = useAppLocked();
  const canShow = !use(PreloadedContext) && !locked;
  const [hasShown, setShown] = useState(canShow);
  if (canShow && !hasShown) setShown(true);
  return locked && !hasShown ? null : <WindowLayer {...props} concealed={locked} />;
}
