import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { answerPickerWith } from '../../../test/e2e/support/devices';
import { publish, type AddData } from '../data/notebook';
import type { Step, Stop } from '../types';
import { inPage } from './device';
import { press } from './input';
import { until } from './looking';

/** Has a phone write the data, and makes its folder the one that the next picker gives. */
export const offerFolder =
  (...data: AddData[]): Step =>
  async ({ page, folder, ids }) => {
    await mkdir(folder, { recursive: true });
    if (data.length > 0) Object.assign(ids, await publish(folder, data));
    await answerPickerWith(page, folder);
  };

/** From here on the stop has a folder that this device has never used. */
export const anotherFolder: Step = (visit) => (visit.folder = join(dirname(visit.folder), 'Family'));

export const bringIn = (...data: AddData[]): Stop => [
  '/settings/sync',
  offerFolder(...data),
  press('sync.choose'),
  until('sync.status.saved'),
];

// Each of these lasts until the stop ends.

export const addToFolder =
  (files: Record<string, string | Uint8Array>): Step =>
  async ({ folder, cleanUps }) => {
    for (const [name, content] of Object.entries(files)) {
      await writeFile(join(folder, name), content);
      cleanUps.push(() => rm(join(folder, name), { force: true }));
    }
  };

export const moveFolderAway: Step = async ({ folder, cleanUps }) => {
  await rename(folder, `${folder} away`);
  cleanUps.push(() => rename(`${folder} away`, folder));
};

export const folderThrows = (errorName: string): Step =>
  inPage((name) => {
    const { values } = FileSystemDirectoryHandle.prototype;
    FileSystemDirectoryHandle.prototype.values = function () {
      if (this.name === 'Notchbook') throw new DOMException('The folder refuses', name);
      return values.call(this);
    };
  }, errorName);
