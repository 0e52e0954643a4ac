import { commandContext, paletteItems, type MenuItem } from '@/commands/menu-items';
import { goToPlace } from '@/commands/places';
import { SETTINGS_TABS } from '@/constants/destinations';
import type { App } from '@/context/app';
import { translate } from '@/context/language';

import type { PaletteItem, PaletteSource } from '../types';
import { matching } from './matching';

const MOST_UNASKED = 5;
const MOST_FOUND = 12;

function itemsOf({ id, icon, label, shortcut, checked, choices, run }: MenuItem, detail?: string): PaletteItem[] {
  if (!choices) return [{ id, icon, title: label, detail, shortcut, checked, run }];
  return choices.map((choice, index) => ({
    id: `${id}-${index}`,
    icon,
    title: `${label} › ${choice.label}`,
    detail,
    checked: choice.checked,
    run: choice.run,
  }));
}

/** Every command that applies now, and the tabs of Settings. Those about the subject lead, and name its tracker. */
export function gatherCommands(app: App): PaletteItem[] {
  const context = commandContext(app);
  const all = paletteItems(context);
  const general = new Set(paletteItems(commandContext(app, {})).map(({ id }) => id));
  return [
    ...all.filter(({ id }) => !general.has(id)).flatMap((item) => itemsOf(item, context.tracker?.name)),
    ...all.filter(({ id }) => general.has(id)).flatMap((item) => itemsOf(item)),
    ...SETTINGS_TABS.map(({ name, icon }) => ({
      id: `settings-${name}`,
      icon,
      title: `${translate('common.places.settings')} › ${translate(`settings.tabs.${name}`)}`,
      run: () => goToPlace(`/settings/${name}`),
    })),
  ];
}

export const findCommands: PaletteSource = ({ query, commands, wording }) => ({
  title: wording.t('palette.groups.commands'),
  items: query ? matching(commands, query, ({ title }) => title).slice(0, MOST_FOUND) : commands.slice(0, MOST_UNASKED),
});
