import { commandContext, paletteCommands, paletteItems, type MenuItem } from '@/commands/menu-items';
import type { PaletteItem, PaletteProvider } from '@/components/palette/types';
import { SETTINGS_TABS, type SettingsTab } from '@/constants/destinations';
import type { App } from '@/context/app';
import { translate } from '@/context/language';
import { findCheckin } from '@/lib/checkins/checkins';
import type { MessageKey } from '@/lib/text/problem';
import { goToPage } from '@/operations/navigation';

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

/** Settings that are looked for by their own name, and not their tab's. */
const NAMED_SETTINGS: Partial<Record<SettingsTab, MessageKey[]>> = {
  general: ['settings.general.dayStart', 'settings.general.weekStart'],
};

function settingsOf({ name, icon }: (typeof SETTINGS_TABS)[number]): PaletteItem[] {
  return [`settings.tabs.${name}` as const, ...(NAMED_SETTINGS[name] ?? [])].map((key) => ({
    id: key,
    icon,
    title: `${translate('common.pages.settings')} › ${translate(key)}`,
    run: () => goToPage(`/settings/${name}`),
  }));
}

/** The applicable commands and the settings. Commands for the current target come first and show its name. */
export function gatherCommands(app: App): PaletteItem[] {
  const context = commandContext(app);
  const all = paletteItems(context);
  const target = context.tracker ?? findCheckin(context.catalog, context.checkinId);
  const general = new Set(paletteCommands(commandContext(app, {})).map(({ id }) => id));
  return [
    ...all.filter(({ id }) => !general.has(id)).flatMap((item) => itemsOf(item, target?.name)),
    ...all.filter(({ id }) => general.has(id)).flatMap((item) => itemsOf(item)),
    ...SETTINGS_TABS.flatMap(settingsOf),
  ];
}

export const findCommands: PaletteProvider = ({ query, commands, format }) => ({
  title: format.t('palette.groups.commands'),
  items: query
    ? matching(commands, query, ({ title }) => title).slice(0, MOST_FOUND)
    : commands.filter(({ checked }) => checked === undefined).slice(0, MOST_UNASKED),
});
