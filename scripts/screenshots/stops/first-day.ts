import { breakDatabase, fillStorage, stall, withBrokenDatabase, withNewerDatabase } from '../steps/database';
import { beforeStart, inPage, nextRelease, prefer, secondWindow } from '../steps/device';
import { fill, openMenuOf, organize, press, submit } from '../steps/input';
import { aboveTabs, keepWaiting, look } from '../steps/looking';
import type { Stop, Stops } from '../types';

export const FIRST_TRACKER: Stop = ['/new-tracker?line=Water 8 cups a day', submit];

const announce = (event: string): boolean => dispatchEvent(new Event(event));

/** One tracker with no entries, no folder, and what the browser and the disk can do to the app. */
export const FIRST_DAY: Stops = {
  'first-dashboard': ['/'],
  'first-today': ['/today'],
  'no-cards': [
    '/',
    openMenuOf('(Today|Hoy)'),
    press('dashboard.commands.remove'),
    look('offers', 'dashboard.empty.text'),
    press('common.undo'),
  ],
  'first-trackers': ['/trackers'],
  'first-log': ['/trackers', openMenuOf('Water'), press('trackers.commands.log')],
  hidden: [
    '/trackers',
    openMenuOf('Water'),
    ...organize,
    press('trackers.commands.hide'),
    look('all', 'trackers.allHiddenText'),
    press('common.undo'),
    look('undone', 'common.undone'),
  ],
  'first-chart': ['/charts?type=trend'],
  'first-comparison': ['/charts?type=comparison'],
  'first-data': ['/settings/data'],
  'no-folders': [beforeStart(() => Reflect.deleteProperty(window, 'showDirectoryPicker')), '/settings/sync'],
  loading: ['/trackers', stall, '/deleted'],
  unreadable: ['/trackers', ...breakDatabase, '/deleted', look('page', 'common.loadFailed')],
  'storage-full': [
    '/add-card',
    fillStorage,
    press('dashboard.addNamed', { name: 'Water' }),
    look('above-sheet', 'storage.full'),
  ],
  'storage-full-form': ['/new-tracker?line=Sleep in hours', fillStorage, submit, look('kept', 'storage.full')],
  'start-broken': [...withBrokenDatabase, '/', look('database', 'storage.unreadable')],
  'start-newer': [withNewerDatabase, '/', look('database', 'storage.newerVersion')],
  'second-window': [
    '/new-tracker',
    fill('editor.name', 'Sleep'),
    secondWindow,
    look('offer', 'install.elsewhere.text'),
    press('install.elsewhere.useHere'),
    look('refused', 'install.elsewhere.busy'),
  ],
  install: [
    prefer('installDeclined', false),
    beforeStart(() => (navigator.storage.persist = async () => false)),
    '/settings/general',
    inPage(announce, 'beforeinstallprompt'),
    look('offer', 'install.offer.accept'),
    inPage(announce, 'appinstalled'),
    look('done', 'install.settings.installed'),
  ],
  // Last, since the update goes on waiting.
  update: [
    '/trackers',
    nextRelease,
    look('ready', 'install.update.title'),
    ...aboveTabs(
      press('common.newTracker'),
      fill('editor.name', 'Sleep'),
      keepWaiting,
      press('install.update.accept'),
      look('waiting', 'install.update.waiting'),
    ),
  ],
};
