import { requireNativeModule } from 'expo';

import { capitalised } from '@/lib/text/letters';
import { ICON_VARIANTS } from '@/lib/theme/looks';

import type { AppIcon } from './types';

const launcher = (): { choose(alias: string, all: string[]): void } => requireNativeModule('LauncherIcon');
const aliasOf = (variant: string): string => `MainActivity${capitalised(variant)}`;

export const appIcon: AppIcon = {
  show: async (variant) => launcher().choose(aliasOf(variant), ICON_VARIANTS.map(aliasOf)),
};
