import type { Services } from '@/platform/types';

export const automationsStandIns: Partial<Services> = {};
