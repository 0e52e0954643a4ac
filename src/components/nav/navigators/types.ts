import type { ReactNode } from 'react';

export interface ScreenStackProps {
  /** Whether the route of this name lies over the screen before it, which stays in sight. */
  isOverlay(routeName: string): boolean;
}

export interface TabSetProps {
  /** What lies under the tabs. */
  bar(routeName: string): ReactNode;
}
