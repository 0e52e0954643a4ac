import { dequal } from 'dequal';

import { countOutbox } from '@/db/repos/outbox';
import { MEDIA_TYPES } from '@/db/repos/sync-leftovers';
import { createEmitter } from '@/lib/async/emitter';
import { serialQueue } from '@/lib/async/serial-queue';
import { Problem } from '@/lib/text/problem';
import { FolderFailure, type FolderFile, type SyncFolder } from '@/platform/sync-folder/types';

import { clearOldFiles, type OldFileChoice } from './encryption/clear-old-files';
import { AwaitingUser, EncryptingFolder, forgetEncryption } from './encryption/encrypting-folder';
import { FileIndex } from './file-index';
import { reviewForeign } from './foreign';
import { compactSmallFiles, removeOldFiles, removeUnfinished, sweepErased } from './housekeeping';
import { LONG_OUTBOX } from './limits';
import type { Link, SyncDevice } from './link';
import { copyMedia, dropFolderMedia, dropLocalMedia } from './media';
import { mergeFiles, settleOrphans } from './merge';
import { publish } from './publish';
import { hasJoined, hasLostFiles, leaveFolder, queueEverything } from './repair';
import { NO_FOLDER, type SyncFailure, type SyncState } from './status';
import { describeFolder, surveyFolder, type Depth } from './survey';

function failureOf(error: unknown): SyncFailure {
  if (error instanceof AwaitingUser) return error.need;
  if (error instanceof FolderFailure) return error.reason;
  return error instanceof Problem && error.key === 'storage.full' ? 'deviceFull' : 'unexpected';
}

/** Keeps one device and one folder in step, a round at a time. It sets no timers: see `keepInSync`. */
export class SyncEngine {
  state: SyncState;
  folder: EncryptingFolder | null;
  private readonly states = createEmitter<SyncState>();
  readonly subscribe = this.states.subscribe;

  private readonly enqueue = serialQueue();
  private fileIndex: FileIndex | undefined;
  private hasFolderToForget = false;
  /** True at the start, since the last run may have ended between merging and settling them. */
  private mayHaveOrphans = true;
  /** The listing of media when there was last nothing to copy, or null if there may be something now. */
  private settledMedia: FolderFile[] | null = null;
  private readonly draftMedia = new Set<{ hash: string }>();

  /** `folder` is the one that this device was using when it last ran. */
  constructor(
    private readonly device: SyncDevice,
    folder: SyncFolder | null,
  ) {
    this.folder = folder && new EncryptingFolder(folder, device, device.store);
    this.state = { ...NO_FOLDER, folderName: folder?.name ?? null };
    device.store.subscribe(({ types }) => {
      if ([...types].some((type) => MEDIA_TYPES.includes(type))) this.settledMedia = null;
    });
  }

  /**
   * Changes to another folder, which the next round joins, or to none. No record is touched on either side. A folder
   * that directly replaces an encrypted one is encrypted too, since it may be the same one, emptied.
   */
  switchTo(folder: SyncFolder | null): Promise<void> {
    this.folder = folder && new EncryptingFolder(folder, this.device, this.device.store);
    this.update({ ...NO_FOLDER, folderName: folder?.name ?? null });
    return this.enqueue(async () => {
      this.settledMedia = null;
      this.hasFolderToForget = true;
      if (!folder) await forgetEncryption(this.device.store).catch(() => undefined);
      // If that fails, the next round tries again and shows why.
      await this.openFileIndex().catch(() => undefined);
    });
  }

  /** Protects an unsaved draft's media from being removed. Returns a function that ends the protection. */
  keepMedia(hash: string): () => void {
    const hold = { hash };
    this.draftMedia.add(hold);
    return () => void this.draftMedia.delete(hold);
  }

  /** Keeps the count of waiting changes true between rounds. */
  async recountWaiting(): Promise<void> {
    const waiting = await this.countWaiting();
    if (this.folder) this.update({ waiting });
  }

  /** Merges, publishes and tidies. A failure is both thrown and shown in the state, and loses nothing. */
  round(depth: Depth, oldFileChoice?: OldFileChoice): Promise<void> {
    return this.enqueue(async () => {
      const { folder } = this;
      let link: Link | undefined;
      try {
        const fileIndex = await this.openFileIndex();
        if (!folder) return await this.dropLocalMedia();
        link = this.linkTo(folder, fileIndex);
        await this.exchange(link, depth);
        await this.clearOldFiles(link, depth, oldFileChoice);
        await this.show(link, { failure: null, checkedAt: link.store.clock.now() });
      } catch (error) {
        if (this.folder !== folder) return;
        if (folder) this.update({ failure: failureOf(error), progress: null });
        if (link && error instanceof FolderFailure) {
          await this.dropLocalMedia();
          await this.show(link);
        }
        throw error;
      }
    });
  }

  private async exchange(link: Link, depth: Depth): Promise<void> {
    if (depth === 'full') {
      link.fileIndex.retryRefused();
      this.settledMedia = null;
    }
    const listing = await surveyFolder(link, depth);
    await this.mergeFolder(link, listing.records);
    await removeUnfinished(link);
    await link.folder.announce();

    const waiting = await this.countWaiting();
    // Files that are still downloading probably contain most of a long outbox, so publishing waits for them.
    const downloading = link.fileIndex.arriving().some(({ size }) => size === null);
    if (!downloading || waiting <= LONG_OUTBOX) await publish(link, waiting);

    await sweepErased(link);
    await this.dropLocalMedia();
    await dropFolderMedia(link, listing.media);
    if (depth !== 'quick') {
      await removeOldFiles(link);
      await compactSmallFiles(link);
    }
    await this.exchangeMedia(link, listing.media);
  }

  private async mergeFolder(link: Link, files: readonly FolderFile[]): Promise<void> {
    if (!(await hasJoined(link))) {
      this.settledMedia = null;
      await queueEverything(link);
    }
    const hadOrphans = this.mayHaveOrphans;
    this.mayHaveOrphans = true;
    const merged = await mergeFiles(link, files);
    const lost = await hasLostFiles(link);
    if (lost) {
      await queueEverything(link);
      await mergeFiles(link, files);
    }
    if (hadOrphans || merged || lost) await settleOrphans(link.store);
    this.mayHaveOrphans = false;
  }

  private async exchangeMedia(link: Link, files: FolderFile[]): Promise<void> {
    const isRetryDue = (file: FolderFile): boolean => !!link.fileIndex.get(file.name) && link.fileIndex.isDue(file);
    const mustRetry = this.state.arrivingMedia > 0 && files.some(isRetryDue);
    if (dequal(files, this.settledMedia) && !mustRetry) return link.report(null);
    this.settledMedia = files;
    const { arriving, work } = await copyMedia(link, files).catch((error: unknown) => {
      this.settledMedia = null;
      throw error;
    });
    link.report(work === 'unfinished' ? (this.state.progress ?? { task: 'media', share: 1 }) : null);
    // The next round checks again, because an unchanged listing could mean that a new file was lost.
    if (work !== 'none') this.settledMedia = null;
    this.update({ arrivingMedia: arriving });
  }

  /** Files from before a change of encryption stay until the folder has everything without them. */
  private async clearOldFiles(link: Link, depth: Depth, choice?: OldFileChoice): Promise<void> {
    if (link.folder.leftOut.length === 0) return this.update({ oldFiles: NO_FOLDER.oldFiles });
    const isBehind = this.state.progress || link.fileIndex.intact('missing').length > 0;
    if (isBehind || (await this.countWaiting()) > 0 || !(await hasJoined(link))) return;
    this.update({ oldFiles: await clearOldFiles(link, depth, choice) });
  }

  private countWaiting(): Promise<number> {
    return this.device.store.read(({ sql }) => countOutbox(sql));
  }

  private dropLocalMedia(): Promise<void> {
    return dropLocalMedia(this.device, (hash) => [...this.draftMedia].some((hold) => hold.hash === hash));
  }

  private async openFileIndex(): Promise<FileIndex> {
    if (!this.fileIndex) await reviewForeign(this.device.store);
    this.fileIndex ??= await FileIndex.load(this.device.store);
    if (this.hasFolderToForget) await leaveFolder(this.fileIndex);
    this.hasFolderToForget = false;
    return this.fileIndex;
  }

  private linkTo(folder: EncryptingFolder, fileIndex: FileIndex): Link {
    const report: Link['report'] = (progress) => {
      if (this.folder !== folder) throw new FolderFailure('gone');
      this.update(progress ? { progress, failure: null } : { progress });
    };
    return { ...this.device, folder, fileIndex, report };
  }

  private async show(link: Link, outcome?: Partial<SyncState>): Promise<void> {
    const waiting = await this.countWaiting();
    if (this.folder === link.folder) this.update({ ...describeFolder(link), waiting, ...outcome });
  }

  private update(change: Partial<SyncState>): void {
    const next = { ...this.state, ...change };
    if (!dequal(next, this.state)) this.states.emit((this.state = next));
  }
}
