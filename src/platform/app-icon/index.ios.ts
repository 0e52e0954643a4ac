import { getAppIconName, setAlternateAppIcon, type AlternateAppIcons } from 'expo-alternate-app-icons';

import { capitalised } from '@/lib/text/letters';

import type { AppIcon } from './types';

export const appIcon: AppIcon = {
  async show(variant) {
    const name = variant === 'classic' ? null : (capitalised(variant) as AlternateAppIcons);
    // iOS shows an alert at each change.
    if (name !== (getAppIconName() ?? null)) await setAlternateAppIcon(name);
  },
};
