import { create } from 'zustand';

import type { Draggable } from './draggable';

/** In the browser the libraries for dragging load after the first screen, and the app then hands this in. */
export const useDragging = create<{ Draggable?: typeof Draggable }>(() => ({}));
