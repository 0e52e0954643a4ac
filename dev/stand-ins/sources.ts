import type { Services } from '@/platform/types';

export const sourcesStandIns: Partial<Services> = {};
