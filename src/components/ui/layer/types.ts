import type { KeyboardEvent, ReactNode } from 'react';

export interface LayerProps {
  label: string;
  onClose(): void;
  /** It is the whole of a route that the navigator already shows above the screen behind. */
  isRoute?: boolean;
  /** Sees each key pressed inside it, before a text field does. */
  onKey?(event: KeyboardEvent<HTMLElement>): void;
  children: ReactNode;
}

export interface WindowLayerProps extends LayerProps {
  /** It lies under the lock. */
  concealed?: boolean;
  /** It is the lock's own, and stays in sight while all else is concealed. */
  overLock?: boolean;
}
