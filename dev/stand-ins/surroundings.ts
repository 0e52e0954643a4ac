import type { Services } from '@/platform/types';

export const surroundingsStandIns: Partial<Services> = {};
