import { greatest, max } from 'd3-array';
import { dequal } from 'dequal';

import type { Store } from '@/db/store';
import { groupBy } from '@/lib/collections';
import { DAY, MINUTE } from '@/lib/time/days';

import type { IntactFile } from './file-index';
import { ARRIVAL_TIME, hasPassed } from './limits';
import { VERSION, type Header } from './records-file';
import type { OtherDevice } from './status';

// A file dated in the future proves that its writer's clock is ahead. An old date proves nothing, since a file can take
// months to arrive. So each device lists in its files the clocks that are ahead of its own, which is how those devices
// learn that its clock is behind theirs.

type SeenFile = Pick<IntactFile, 'header' | 'since'>;
type Here = Pick<Store, 'deviceId' | 'clock'>;

const PLAINLY_WRONG = 30 * MINUTE;
/** A device that is no longer used can't take back what it said of our clock. */
const REPORT_LIFETIME = 7 * DAY;

const lastWritten = (files: readonly SeenFile[]): SeenFile | undefined =>
  greatest(
    files,
    ({ header: a }: SeenFile, { header: b }: SeenFile) =>
      (a.sequence ?? 0) - (b.sequence ?? 0) || a.writtenAt - b.writtenAt,
  );

function clockOffsetOf({ header, since }: SeenFile, { deviceId, clock }: Here): number {
  const now = clock.now();
  if (header.writtenAt - now > PLAINLY_WRONG) return header.writtenAt - Math.min(since, now);
  const reported = header.clocksAhead?.[deviceId];
  return reported && since <= now && now - since < REPORT_LIFETIME ? -reported : 0;
}

/** The other devices that wrote these files. The one with the latest change comes first. */
export function devicesIn(files: readonly SeenFile[], here: Here): OtherDevice[] {
  const byDevice = groupBy(files, ({ header }) => header.device);
  byDevice.delete(here.deviceId);
  return Array.from(byDevice, ([id, written]): OtherDevice => {
    const last = lastWritten(written)!;
    const { deviceName: name, platform, changedAt } = last.header;
    return { id, name, platform, changedAt: Math.min(changedAt, last.since), clockOffset: clockOffsetOf(last, here) };
  }).sort((a, b) => b.changedAt - a.changedAt);
}

export function outdatedDevices(files: readonly SeenFile[], here: Here): string[] {
  return Array.from(groupBy(files, ({ header }) => header.device).values(), (written) => lastWritten(written)!.header)
    .filter(({ device, version }) => device !== here.deviceId && version !== VERSION)
    .map(({ deviceName }) => deviceName);
}

const ownFiles = (files: readonly SeenFile[], { deviceId }: Here): SeenFile[] =>
  files.filter(({ header }) => header.device === deviceId);

/** What this device's next file says for the others to judge clocks by. */
export function clockReport(
  files: readonly SeenFile[],
  here: Here,
): Required<Pick<Header, 'sequence' | 'clocksAhead'>> {
  const ahead = devicesIn(files, here).filter(({ clockOffset }) => clockOffset > 0);
  return {
    sequence: (max(ownFiles(files, here), ({ header }) => header.sequence) ?? 0) + 1,
    clocksAhead: Object.fromEntries(ahead.map(({ id, clockOffset }) => [id, clockOffset])),
  };
}

/** Whether this device's last file is out of date: its clock was set back since, or other clocks are ahead now. */
export function isClockReportStale(files: readonly SeenFile[], here: Here): boolean {
  const last = lastWritten(ownFiles(files, here));
  // The wait keeps two clones of one device from answering each other without pause.
  if (!last || !hasPassed(ARRIVAL_TIME, last.since, here.clock.now())) return false;
  const [said, found] = [last.header, clockReport(files, here)].map(({ clocksAhead = {} }) =>
    Object.keys(clocksAhead).sort(),
  );
  return last.header.writtenAt - here.clock.now() > PLAINLY_WRONG || !dequal(said, found);
}

export interface ClockWarning extends Pick<OtherDevice, 'id' | 'name' | 'clockOffset'> {
  /** It is this device that disagrees with all the others, so the offset is its own. */
  isOurs: boolean;
}

/** The clocks to warn of. Between just two devices there is no telling which is right, and each names the other. */
export function clockWarnings(devices: readonly OtherDevice[]): ClockWarning[] {
  const off = devices.filter(({ clockOffset }) => clockOffset !== 0);
  const signs = new Set(devices.map(({ clockOffset }) => Math.sign(clockOffset)));
  if (off.length > 1 && signs.size === 1) return [{ id: '', name: '', clockOffset: -off[0].clockOffset, isOurs: true }];
  return off.map(({ id, name, clockOffset }) => ({ id, name, clockOffset, isOurs: false }));
}
