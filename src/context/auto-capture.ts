import { create } from 'zustand';

import type { Readiness } from '@/lib/auto-capture/obstacles';
import type { CaptureJob } from '@/lib/auto-capture/rules';

export const useAutoCapture = create<{ readiness?: Readiness; waiting: CaptureJob[] }>(() => ({ waiting: [] }));
