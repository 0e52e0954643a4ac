import type { AppIcon } from './types';

export const appIcon: AppIcon = {};
