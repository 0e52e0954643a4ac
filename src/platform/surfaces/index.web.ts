import type { Surfaces } from './types';

export const surfaces: Surfaces | null = null;
