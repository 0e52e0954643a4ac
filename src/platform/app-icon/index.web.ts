import type { AppIcon } from './types';

export const appIcon: AppIcon = {
  async show(variant) {
    const favicon = document.querySelector('link[rel=icon]');
    const folder = `/icons/${variant}`;
    if (favicon?.getAttribute('href')?.startsWith(folder)) return;
    favicon?.setAttribute('href', `${folder}/favicon.png`);
    document.querySelector('link[rel=manifest]')?.setAttribute('href', `${folder}/manifest.webmanifest`);
  },
};
