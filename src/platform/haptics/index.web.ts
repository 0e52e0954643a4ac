import type { Haptics } from './types';

export const haptics: Haptics = () => undefined;
