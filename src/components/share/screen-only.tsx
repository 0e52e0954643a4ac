import type { ReactNode } from 'react';

import { useInPicture } from '@/context/pictures';

/** Leaves buttons and hints out of a shared image. */
export function ScreenOnly({ children }: { children: ReactNode }): ReactNode {
  return useInPicture() ? null : children;
}
