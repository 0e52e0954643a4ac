import type { Services } from '@/platform/types';

export function registerAutomations(_services: Services): void {}
