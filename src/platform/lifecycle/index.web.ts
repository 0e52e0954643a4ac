import { onResume } from './resume';
import type { Lifecycle } from './types';

export const lifecycle: Lifecycle = {
  onResume,
  onReconnect(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
  onInput(listener) {
    for (const type of ['keydown', 'pointerdown', 'pointermove', 'wheel'])
      window.addEventListener(type, listener, { capture: true, passive: true });
  },
};
