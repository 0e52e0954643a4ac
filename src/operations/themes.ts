import { changeLook } from '@/actions/themes';
import type { App } from '@/context/app';
import type { Look } from '@/lib/theme/looks';

import { perform } from './perform';

export function applyLook(app: App, change: Partial<Look>): void {
  void perform(app, { name: { key: 'themes.change' }, write: (tx) => changeLook(tx, change) });
}
