import { router } from 'expo-router';

import { MENU_DESTINATIONS, SECTIONS } from '@/constants/destinations';
import { useHistory } from '@/context/history';
import { say, translate } from '@/context/language';
import { useLayout } from '@/context/layout';
import {
  PERIOD,
  readPreference,
  setPreference,
  SHOW_HIDDEN,
  SIDEBAR_FOLDED,
  toggleSidebar,
} from '@/context/preferences';
import { PERIODS } from '@/lib/time/periods';
import { trackersOnShow } from '@/lib/trackers/groups';
import { goToPage, openNewTracker } from '@/operations/navigation';
import { openTracker } from '@/operations/open-tracker';
import { goToEarlierPage, hasEarlierPage } from '@/operations/page-trail';
import { undoOrRedo } from '@/operations/undo';

import { moveFocus } from './focus';
import { PALETTE_KEY } from './key-labels';
import type { Command } from './types';
import { viewCommand } from './view-command';

const FILE: Command[] = [
  {
    id: 'app.newTracker',
    title: 'desktop.commands.newTracker',
    icon: 'add',
    keys: ['n', '$mod+n'],
    opensDialog: true,
    menus: { file: 100 },
    run: ({ catalog }) => openNewTracker(catalog),
  },
  {
    id: 'app.newUnit',
    title: 'desktop.commands.newUnit',
    icon: 'scale-outline',
    menus: { file: 180 },
    run: () => router.push('/new-unit'),
  },
  {
    id: 'app.palette',
    title: 'desktop.commands.palette',
    icon: 'search',
    keys: [PALETTE_KEY, '/'],
    opensDialog: true,
    menus: { file: 190 },
    inPalette: false,
    run: () => router.navigate('/search'),
  },
];

function historyCommand(way: 'undo' | 'redo', keys: string[], place: number): Command {
  return {
    id: `edit.${way}`,
    title: `desktop.commands.${way}`,
    titleFor: () => translate(`desktop.commands.${way}Step`, { step: say(useHistory.getState()[way].at(-1)!.name) }),
    icon: `arrow-${way}-outline`,
    keys,
    repeats: true,
    menus: { edit: place },
    when: () => useHistory.getState()[way].length > 0,
    run: ({ app }) => undoOrRedo(app, way),
  };
}

/** A command that the screen's period bar handles, so it applies only if there is one. */
function periodStep(way: 'earlier' | 'later', rest: Pick<Command, 'icon' | 'keys' | 'menus'>): Command {
  return viewCommand({ ...rest, id: `view.${way}`, title: `desktop.commands.${way}`, repeats: true });
}

const VIEW: Command[] = [
  ...PERIODS.map((period, index): Command => ({
    id: `view.${period}`,
    title: `desktop.commands.${period}`,
    icon: 'calendar-outline',
    keys: [period[0]],
    menus: { view: 100 + index },
    // A period bar has a handler for every period but the one that it shows.
    checked: ({ handlers = {} }) =>
      `view.${period}` in handlers ? !handlers[`view.${period}`] : readPreference(PERIOD) === period,
    run: ({ handlers }) => (handlers?.[`view.${period}`] ?? (() => setPreference(PERIOD, period)))(),
  })),
  periodStep('earlier', { icon: 'chevron-back', keys: ['<', ','], menus: { view: 200 } }),
  periodStep('later', { icon: 'chevron-forward', keys: ['>', '.'], menus: { view: 210 } }),
  {
    id: 'view.showHidden',
    title: 'common.pages.showHidden',
    icon: 'eye-outline',
    menus: { view: 800 },
    checked: () => readPreference(SHOW_HIDDEN),
    run: () => setPreference(SHOW_HIDDEN, !readPreference(SHOW_HIDDEN)),
  },
  {
    id: 'view.sidebar',
    title: 'desktop.commands.sidebar',
    icon: 'browsers-outline',
    keys: ['$mod+b'],
    menus: { view: 810 },
    when: () => useLayout.getState().wide,
    checked: () => !readPreference(SIDEBAR_FOLDED),
    run: toggleSidebar,
  },
];

function focusStep(way: 'next' | 'previous', rest: Pick<Command, 'icon' | 'keys'>): Command {
  const id = `go.${way}`;
  return {
    ...rest,
    id,
    title: `desktop.commands.${way}`,
    repeats: true,
    inPalette: false,
    run: ({ handlers }) => (handlers?.[id] ?? (() => moveFocus(way)))(),
  };
}

const SETTINGS_PAGE: Partial<Command> = { keys: ['$mod+,'], menus: { file: 900 } };

const GO: Command[] = [
  {
    id: 'go.back',
    title: 'common.back',
    icon: 'arrow-back',
    keys: ['Alt+ArrowLeft'],
    menus: { go: 100 },
    inPalette: false,
    when: ({ app }) => hasEarlierPage(app),
    run: ({ app }) => goToEarlierPage(app),
  },
  ...SECTIONS.map(({ href, title, icon }, index): Command => ({
    id: `go.${href}`,
    title,
    icon,
    keys: [`$mod+${index + 1}`],
    menus: { go: 210 + index },
    run: () => goToPage(href),
  })),
  {
    id: 'go.tracker',
    title: 'desktop.menus.tracker',
    icon: 'list',
    menus: { go: 300 },
    inPalette: false,
    choices: ({ catalog }) =>
      trackersOnShow(catalog, readPreference(SHOW_HIDDEN)).map(({ id, name }) => ({
        label: name,
        run: () => openTracker(id),
      })),
  },
  ...MENU_DESTINATIONS.map(({ href, title, icon }, index): Command => ({
    id: `go.${href}`,
    title,
    icon,
    menus: { go: 400 + index },
    ...(href === '/settings/general' && SETTINGS_PAGE),
    run: () => goToPage(href),
  })),
  focusStep('next', { icon: 'arrow-down', keys: ['j'] }),
  focusStep('previous', { icon: 'arrow-up', keys: ['k'] }),
];

const HELP: Command[] = [
  {
    id: 'help.shortcuts',
    title: 'desktop.commands.shortcuts',
    icon: 'keypad-outline',
    keys: ['?', '$mod+/'],
    menus: { help: 100 },
    supported: ({ device }) => device.platform === 'web',
    run: () => router.navigate('/shortcuts'),
  },
  {
    id: 'help.about',
    title: 'desktop.commands.about',
    icon: 'information-circle-outline',
    menus: { help: 900 },
    run: () => router.navigate('/about'),
  },
];

export const APP_COMMANDS: Command[] = [
  ...FILE,
  historyCommand('undo', ['$mod+z'], 100),
  historyCommand('redo', ['$mod+Shift+z', '$mod+y'], 110),
  ...VIEW,
  ...GO,
  ...HELP,
];
