import { dequal } from 'dequal';

import { readLocal, writeLocal } from '@/db/repos/local-state';
import { readMediaToSync } from '@/db/repos/media';
import { groupBy } from '@/lib/collections';
import { dailyBackupIn, isIgnoredFile, isUnfinishedWrite, mediaHashIn } from '@/lib/files/folder-names';
import { DAY } from '@/lib/time/days';
import type { FolderFile } from '@/platform/sync-folder/types';
import type { SyncContext } from '@/sync/context';
import { hasPassed } from '@/sync/limits';
import type { OldFiles } from '@/sync/status';
import type { Depth } from '@/sync/survey';

import { carryBackup, carryMedia, examineRecords, type Finding, type OldFile } from './old-file';
import { compareSettings, NEVER_ENCRYPTED, settingIn, tagOf, type Setting } from './setting';

/** What the user wants done with the old files that could not simply be removed. */
export type OldFileChoice = 'merge' | 'remove';

const FINDINGS = 'sync.oldFiles';
const FILES_WORTH_SHOWING = 5;

interface Findings {
  setting: Setting;
  /** The files of records that were there when this device first looked under that setting. */
  early: string[];
  kept: Partial<Record<string, { finding: Finding; size: number | null; since: number }>>;
}

const EXAMINED_AGAIN: Record<Depth, Finding[]> = { quick: [], poll: ['unreadable'], full: ['unreadable', 'unmerged'] };

function kindOfFile({ name }: FolderFile, current: Setting): 'records' | 'media' | 'backup' | 'leftover' | 'other' {
  const setting = settingIn(name);
  if (setting?.keyId === null) return compareSettings(setting, current) < 0 ? 'leftover' : 'other';
  if (isUnfinishedWrite(name)) return name.includes(tagOf(current)) ? 'other' : 'leftover';
  if (dailyBackupIn(name)) return 'backup';
  if (isIgnoredFile(name)) return 'other';
  return mediaHashIn(name) ? 'media' : 'records';
}

/**
 * Removes the files of earlier settings, once all that this device has is in the folder under the current one. A file
 * with changes that the device lacks could be anyone's, so it stays, unmerged, for its writer or the user to settle.
 */
export async function clearOldFiles(sync: SyncContext, depth: Depth, choice?: OldFileChoice): Promise<OldFiles> {
  const { folder, store, fileIndex } = sync;
  const { setting } = folder;
  const sorted = groupBy(folder.leftOut, (file) => kindOfFile(file, setting));
  const { records = [], media = [], backup: backups = [], leftover: leftovers = [] } = Object.fromEntries(sorted);
  // Whatever wrote it may still have it open.
  for (const { name } of leftovers) await folder.inner.remove(name).catch(() => undefined);
  const left: OldFiles = { plain: 0, encrypted: 0, withoutKey: 0 };
  const total = records.length + media.length + backups.length;
  if (total === 0) return left;

  const stored = await store.read(({ sql }) => readLocal<Findings>(sql, FINDINGS));
  const before = stored && compareSettings(stored.setting, setting) === 0 ? stored : undefined;
  const early = records.map(({ name }) => name).filter((name) => before?.early.includes(name) ?? true);
  const kept: Findings['kept'] = {};
  let examined = 0;

  async function settle(listed: FolderFile, examine: (file: OldFile) => Promise<Finding>): Promise<void> {
    const { name, size } = listed;
    const fileSetting = settingIn(name);
    const codec = await folder.codecFor(fileSetting ?? NEVER_ENCRYPTED);
    const finding = codec ? await examine({ ...listed, codec }) : 'unmerged';
    const known = before?.kept[name];
    const since = known?.size === size && known.finding === finding ? known.since : store.clock.now();
    const isAbandoned = finding === 'unreadable' && size !== null && hasPassed(DAY, since, store.clock.now());
    if (finding === 'redundant' || isAbandoned || (choice === 'remove' && finding !== 'stray')) {
      sync.report(total < FILES_WORTH_SHOWING ? null : { task: 'clearing', share: examined++ / total });
      return folder.inner.remove(name);
    }
    if (codec) kept[name] = { finding, size, since };
    if (finding !== 'stray') left[!fileSetting ? 'plain' : codec ? 'encrypted' : 'withoutKey']++;
  }

  for (const file of records) {
    const known = before?.kept[file.name];
    const isSettled = !choice && known?.size === file.size && !EXAMINED_AGAIN[depth].includes(known.finding);
    const terms = { isLate: !early.includes(file.name), isWanted: choice === 'merge' };
    await settle(file, async (old) => (isSettled ? known.finding : examineRecords(sync, old, terms)));
  }

  const isWrittenBack = Object.values(kept).some((one) => one?.finding === 'writtenBack');
  // Records that are not merged yet may name media that nothing here does.
  const mayBeNamed = choice === 'merge' || left.plain + left.encrypted + left.withoutKey > 0;
  const named = new Set(media.length > 0 ? await store.read(({ sql }) => readMediaToSync(sql)) : []);
  const present = new Set(fileIndex.all().map(({ name, state }) => state === 'media' && mediaHashIn(name)));
  for (const file of media) {
    await settle(file, async (old) => {
      const hash = mediaHashIn(await old.codec.decodeName(old.name))!;
      if (isWrittenBack || (mayBeNamed && !named.has(hash))) return 'unmerged';
      const finding = present.has(hash) || !named.has(hash) ? 'redundant' : await carryMedia(sync, old, hash);
      if (finding === 'redundant') present.add(hash);
      return finding;
    });
  }
  for (const file of backups) await settle(file, (old) => carryBackup(sync, old));

  const findings = { setting: { generation: setting.generation, keyId: setting.keyId }, early, kept };
  if (!dequal(findings, stored)) await store.write(({ sql }) => writeLocal(sql, FINDINGS, findings));
  sync.report(null);
  return left;
}
