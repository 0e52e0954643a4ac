import type { Photos } from './types';

export const photos: Photos = {};
