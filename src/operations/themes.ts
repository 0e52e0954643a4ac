import { changeLook, choosePreset } from '@/actions/themes';
import type { App } from '@/context/app';
import { translate } from '@/context/language';
import type { Look } from '@/lib/theme/looks';

import { perform } from './perform';

export function applyLook(app: App, change: Partial<Look>): void {
  void perform(app, { name: { key: 'themes.change' }, write: (tx) => changeLook(tx, change) });
}

/** Says so when the preset also changes the appearance, which has a control of its own. */
export function applyPreset(app: App, preset: Look): void {
  void perform(app, {
    name: { key: 'themes.change' },
    write: (tx) => choosePreset(tx, preset),
    notice: (mode) =>
      mode ? translate('themes.preset.changedMode', { mode: translate(`themes.modes.${mode}`) }) : undefined,
  });
}
