import { dequal } from 'dequal';

import { MEDIA_TYPES } from '@/db/repos/media';
import { countOutbox } from '@/db/repos/outbox';
import { createEmitter } from '@/lib/async/emitter';
import { serialQueue } from '@/lib/async/serial-queue';
import { Problem } from '@/lib/text/problem';
import { FolderFailure, type FolderFile, type SyncFolder } from '@/platform/sync-folder/types';

import type { SyncContext, SyncDevice } from './context';
import { clearOldFiles, type OldFileChoice } from './encryption/clear-old-files';
import { AwaitingUser, EncryptingFolder, forgetEncryption } from './encryption/encrypting-folder';
import { FileIndex } from './file-index';
import { reviewForeign } from './foreign';
import { compactSmallFiles, removeOldFiles, removeUnfinished } from './housekeeping';
import { LONG_OUTBOX } from './limits';
import { copyMedia, dropFolderMedia, dropLocalMedia, hasUnreadFiles, rescueMedia } from './media';
import { mergeFiles, settleOrphans } from './merge';
import { publish } from './publish';
import { hasJoined, hasLostFiles, leaveFolder, queueEverything } from './repair';
import { NO_FOLDER, type SyncFailure, type SyncState } from './status';
import { describeFolder, surveyFolder, type Depth } from './survey';
import { sweepErased } from './sweep-erased';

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
   * that directly replaces an encrypted one is encrypted too, since it may be the same folder after it was emptied.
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
      let sync: SyncContext | undefined;
      try {
        const fileIndex = await this.openFileIndex();
        if (!folder) return await this.dropLocalMedia().then(() => rescueMedia(this.device, []));
        sync = this.contextFor(folder, fileIndex);
        await this.exchange(sync, depth);
        await this.clearOldFiles(sync, depth, oldFileChoice);
        await this.show(sync, { failure: null, checkedAt: sync.store.clock.now() });
      } catch (error) {
        if (this.folder !== folder) return;
        if (folder) this.update({ failure: failureOf(error), progress: null });
        if (sync && error instanceof FolderFailure) {
          await this.dropLocalMedia();
          await this.show(sync);
        }
        throw error;
      }
    });
  }

  private async exchange(sync: SyncContext, depth: Depth): Promise<void> {
    if (depth === 'full') {
      sync.fileIndex.retryRefused();
      this.settledMedia = null;
    }
    const listing = await surveyFolder(sync, depth);
    await this.mergeFolder(sync, listing.records);
    if (!hasUnreadFiles(sync)) await rescueMedia(sync, listing.media);
    await removeUnfinished(sync);
    await sync.folder.announce();

    const waiting = await this.countWaiting();
    // Files that are still downloading probably contain most of a long outbox, so publishing waits for them.
    const downloading = sync.fileIndex.arriving().some(({ size }) => size === null);
    if (!downloading || waiting <= LONG_OUTBOX) await publish(sync, waiting);

    await sweepErased(sync);
    await this.dropLocalMedia();
    await dropFolderMedia(sync, listing.media);
    if (depth !== 'quick') {
      await removeOldFiles(sync);
      await compactSmallFiles(sync);
    }
    await this.exchangeMedia(sync, listing.media);
  }

  private async mergeFolder(sync: SyncContext, files: readonly FolderFile[]): Promise<void> {
    if (!(await hasJoined(sync))) {
      this.settledMedia = null;
      await queueEverything(sync);
    }
    const hadOrphans = this.mayHaveOrphans;
    this.mayHaveOrphans = true;
    const merged = await mergeFiles(sync, files);
    const lost = await hasLostFiles(sync);
    if (lost) {
      await queueEverything(sync);
      await mergeFiles(sync, files);
    }
    if (hadOrphans || merged || lost) await settleOrphans(sync.store);
    this.mayHaveOrphans = false;
  }

  private async exchangeMedia(sync: SyncContext, files: FolderFile[]): Promise<void> {
    const isRetryDue = (file: FolderFile): boolean => !!sync.fileIndex.get(file.name) && sync.fileIndex.isDue(file);
    const mustRetry = this.state.arrivingMedia > 0 && files.some(isRetryDue);
    if (dequal(files, this.settledMedia) && !mustRetry) return sync.report(null);
    this.settledMedia = files;
    const { arriving, work } = await copyMedia(sync, files).catch((error: unknown) => {
      this.settledMedia = null;
      throw error;
    });
    sync.report(work === 'unfinished' ? (this.state.progress ?? { task: 'media', share: 1 }) : null);
    // The next round checks again, because an unchanged listing could mean that a new file was lost.
    if (work !== 'none') this.settledMedia = null;
    this.update({ arrivingMedia: arriving });
  }

  /** Files from before a change of encryption stay until all that they hold has been written under the new setting. */
  private async clearOldFiles(sync: SyncContext, depth: Depth, choice?: OldFileChoice): Promise<void> {
    if (sync.folder.leftOut.length === 0) return this.update({ oldFiles: NO_FOLDER.oldFiles });
    const isBehind = this.state.progress || sync.fileIndex.intact('missing').length > 0;
    if (isBehind || (await this.countWaiting()) > 0 || !(await hasJoined(sync))) return;
    this.update({ oldFiles: await clearOldFiles(sync, depth, choice) });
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

  private contextFor(folder: EncryptingFolder, fileIndex: FileIndex): SyncContext {
    const report: SyncContext['report'] = (progress) => {
      if (this.folder !== folder) throw new FolderFailure('gone');
      this.update(progress ? { progress, failure: null } : { progress });
    };
    return { ...this.device, folder, fileIndex, report };
  }

  private async show(sync: SyncContext, outcome?: Partial<SyncState>): Promise<void> {
    const waiting = await this.countWaiting();
    if (this.folder === sync.folder) this.update({ ...describeFolder(sync), waiting, ...outcome });
  }

  private update(change: Partial<SyncState>): void {
    const next = { ...this.state, ...change };
    if (!dequal(next, this.state)) this.states.emit((this.state = next));
  }
}
