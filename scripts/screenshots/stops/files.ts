import { BACKUP, csv, DOUBTFUL, FUEL, HOURLY_STEPS } from '../data/files';
import { fillStorage, resume, stall, stallAt } from '../steps/database';
import { restart } from '../steps/device';
import { choose, fileOf, paste, press, pressNamed } from '../steps/input';
import { look, until, withMouse } from '../steps/looking';
import type { Stops } from '../types';

const HABITS = 'Tea,Juice,Milk,Soup,Bread,Rice,Fruit,Nuts,Fish,Eggs,Cake,Salad';

export const FILES: Stops = {
  'shared-checkin-file': [
    '/shared-checkin',
    choose('checkins.file.choose', fileOf('Evening review.notchbook', '{"format": "notchbook-checkin", ')),
    look('refused', 'checkins.file.untouched'),
  ],
  'import-choices': [
    '/import',
    stall,
    choose('importing.choose', FUEL),
    look('reading', 'importing.reading'),
    resume,
    pressNamed('Price.*(New|Nuevo).*'),
    look('tracker', 'importing.target.destination'),
    press('common.done'),
    pressNamed('Date'),
    look('column', 'importing.columns.pick'),
  ],
  'import-cells': [
    '/trackers',
    paste('Date\tRent\n2026-09-01\t1.250\n2026-10-01\t1.250'),
    look('pasted', 'importing.pasted'),
  ],
  'import-many': [
    '/import',
    choose('importing.choose', csv(`Date,${HABITS}`, `2026-10-01,${HABITS.replace(/\w+/g, '2')}`)),
    look('past-limit', 'importing.limit.text'),
  ],
  'import-no-room': [
    '/import',
    choose('importing.choose', FUEL),
    fillStorage,
    press('importing.confirm'),
    look('failed', 'storage.full'),
  ],
  'import-long': [
    '/import',
    choose('importing.choose', HOURLY_STEPS),
    stallAt('importing.job.importing'),
    press('importing.confirm'),
    look('progress', 'importing.job.importing'),
    restart,
    '/trackers',
    look('interrupted', 'importing.job.interrupted'),
  ],
  'import-twice': [
    '/import',
    choose('importing.choose', csv('Date,Water', '2026-10-01,6', '2026-10-02,7')),
    press('importing.confirm'),
    look('done', 'importing.job.done'),
    '/import',
    choose('importing.choose', csv('Date,Water', '2026-10-01,6', '2026-10-02,8')),
    look('corrections', 'importing.corrected.hint'),
  ],
  ...Object.fromEntries(
    Object.entries(DOUBTFUL).map(([name, [file, question]]) => [
      `import-asks-${name}`,
      ['/import', choose('importing.choose', file), look('question', question)],
    ]),
  ),
  'backup-offer': [
    '/import',
    choose('importing.choose', csv('Date,Water', '2026-09-01,6', '2026-09-30,7')),
    press('importing.confirm'),
    until('importing.job.done'),
    '/trackers',
    ...withMouse(
      look('shown', 'desktop.backupOffer.title'),
      press('desktop.backupOffer.accept'),
      look('question', 'desktop.backupOffer.once'),
    ),
  ],
  backup: [
    '/settings/data',
    stall,
    press('backup.make'),
    look('progress', 'backup.making'),
    resume,
    look('made', 'backup.made'),
  ],
  restoring: [
    '/settings/data',
    press('backup.restore'),
    choose('backup.chooseFile', BACKUP),
    until('backup.offer.title'),
    press('backup.offer.replace.name'),
    look('replace', 'backup.offer.replace.hint'),
    stall,
    press('backup.offer.replace.action'),
    look('progress', 'backup.restoring'),
    resume,
    until('backup.restored'),
    press('backup.restore'),
    look('safety', 'backup.safety.note'),
    choose('backup.chooseFile', BACKUP),
    look('nothing', 'backup.offer.nothingTitle'),
  ],
};
