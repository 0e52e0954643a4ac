import type { Voice } from './types';

export const voice: Voice = {};
