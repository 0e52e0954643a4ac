import type { Services } from '@/platform/types';

export function registerWidgets(_services: Services): void {}
