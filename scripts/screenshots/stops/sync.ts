import { HOUR, MINUTE } from '@/lib/time/days';

import { editedLine, makeSyncFile } from '../../../test/support/sync-files';
import { BACKUP } from '../data/files';
import { EVENING } from '../data/notebook';
import { addUsual } from '../data/usual';
import { fillStorage, resume, stallAt } from '../steps/database';
import { addToFolder, anotherFolder, folderThrows, moveFolderAway, offerFolder } from '../steps/folder';
import { choose, press } from '../steps/input';
import { look } from '../steps/looking';
import type { Step, Stops } from '../types';

const fromTablet = (records: unknown[], version = 1): Buffer =>
  makeSyncFile(records, { version, writtenAt: EVENING.now(), changedAt: EVENING.now() });

const NEW_UNIT = fromTablet([['unit', 'ladle', 1, 'other', null, null, { singular: 'ladle', plural: 'ladles' }]]);

/** Two other devices rename and resize one unit, neither having seen the other's change. */
const crossEdits: Step = (visit) => {
  const at = EVENING.now() - HOUR;
  const scoop = ['unit', 'scoop', at, 'other', null, null, { singular: 'scoop', plural: 'scoops' }];
  const edit = (by: string, after: number, singular: string, value: number): Buffer =>
    fromTablet([editedLine(scoop, by, at + after, { singular, plural: `${singular}s`, size: { value, unitId: 'g' } })]);
  return addToFolder({
    'earlier.nbsync': edit('other', MINUTE, 'spoonful', 15),
    'later.nbsync': edit('another', 2 * MINUTE, 'measuring scoop', 30),
  })(visit);
};

const syncNow = press('sync.now');

export const SYNC: Stops = {
  'sync-alone': ['/settings/sync'],
  'sync-odd-files': [
    addToFolder({ 'later.nbsync': fromTablet([], 9), 'half.nbsync': NEW_UNIT.subarray(0, 60), 'Shopping.txt': 'milk' }),
    '/settings/sync',
    look('newer', 'sync.newer.text'),
    look('set-aside', 'sync.setAside.stray'),
  ],
  'sync-failure': [
    '/settings/sync',
    folderThrows('NotAllowedError'),
    syncNow,
    look('permission', 'sync.failure.permission.text'),
    folderThrows('QuotaExceededError'),
    syncNow,
    look('folder-full', 'sync.failure.full.text'),
    folderThrows('NotReadableError'),
    syncNow,
    look('unreachable', 'sync.failure.unreachable.text'),
  ],
  'sync-device': [
    '/settings/sync',
    fillStorage,
    addToFolder({ 'tablet.nbsync': NEW_UNIT }),
    syncNow,
    look('full', 'sync.failure.deviceFull.text'),
  ],
  'sync-gone': [
    moveFolderAway,
    '/trackers',
    look('elsewhere', 'sync.failure.gone.title'),
    '/settings/sync',
    look('settings', 'sync.failure.gone.text'),
    '/settings/data',
    press('backup.restore'),
    look('backups', 'backup.daily.unreadable'),
    choose('backup.chooseFile', BACKUP),
    look('restore', 'backup.offer.folderUnread'),
  ],
  conflicts: [
    crossEdits,
    '/settings/sync',
    look('listed', 'conflicts.title'),
    press('conflicts.dismissAll'),
    look('question', 'conflicts.askDismissAllText'),
    press('conflicts.dismissAll'),
  ],
  'sync-again': [
    '/settings/sync',
    press('sync.disconnect.action'),
    look('question', 'sync.disconnect.message'),
    press('sync.disconnect.action'),
    anotherFolder,
    offerFolder(addUsual),
    press('sync.choose'),
    look('merge', 'sync.join.title'),
    stallAt('sync.status.usable'),
    press('sync.join.action'),
    look('progress', 'sync.status.usable'),
    resume,
    look('twins', 'sync.twins.note'),
  ],
};
