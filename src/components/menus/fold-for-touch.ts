import type { Translate } from '@/lib/text/problem';

import type { MenuLine } from './menu-row';

/** Rows for a finger are too tall for all to fit, so those that organize become one submenu, in the place of the first. */
export function foldForTouch(groups: MenuLine[][], t: Translate): MenuLine[][] {
  const choices = groups.flat().filter(({ organizes }) => organizes);
  const submenu: MenuLine = {
    label: t('trackers.commands.organize'),
    icon: 'albums-outline',
    choices,
    run: () => undefined,
  };
  return groups
    .map((group) => group.flatMap((line) => (line === choices[0] ? submenu : line.organizes ? [] : line)))
    .filter((group) => group.length > 0);
}
