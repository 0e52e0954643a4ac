import type { Installation } from './types';

export const installation: Installation | null = null;
