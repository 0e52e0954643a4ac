import type { Services } from '@/platform/types';

export function registerCar(_services: Services): void {}
