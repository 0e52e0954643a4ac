import { readFileSync, writeFileSync } from 'node:fs';

import ICON_COLORS from '@/assets/icon-variants.json';

// The installed app takes its icon from the manifest, so each icon has a copy of its own.

const manifest = readFileSync('public/manifest.webmanifest', 'utf8');
for (const variant of Object.keys(ICON_COLORS)) {
  writeFileSync(
    `dist/icons/${variant}/manifest.webmanifest`,
    manifest.replaceAll('/icons/classic/', `/icons/${variant}/`),
  );
}
