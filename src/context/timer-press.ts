import { create } from 'zustand';

import type { TimerPress } from '@/platform/timer-notices/types';

/** A press on a timer's notification that is waiting for a screen. */
export const useTimerPress = create<{ press: TimerPress | null }>(() => ({ press: null }));
