import { requireNativeModule } from 'expo';

import { ICON_VARIANTS } from '@/lib/theme/looks';
import { capitalised } from '@/lib/time/format';

import type { AppIcon } from './types';

const launcher = requireNativeModule<{ choose(alias: string, all: string[]): void }>('LauncherIcon');
const aliasOf = (variant: string): string => `MainActivity${capitalised(variant)}`;

export const appIcon: AppIcon = {
  show: async (variant) => launcher.choose(aliasOf(variant), ICON_VARIANTS.map(aliasOf)),
};
