import { greatest } from 'd3-array';

import { readLocal, removeLocal, writeLocal } from '@/db/repos/local-state';
import type { Store } from '@/db/store';
import { serialQueue } from '@/lib/async/serial-queue';
import { Problem } from '@/lib/text/problem';
import { FolderFailure, type FolderFile, type SyncFolder } from '@/platform/sync-folder/types';

import { encryptingCodec, PLAIN, type FileCodec } from './file-codec';
import { keyIdOf } from './key-text';
import { findKey, keepKey, type KeyTools } from './keyring';
import { announceOff, isAuthentic } from './off-notice';
import { compareSettings, NEVER_ENCRYPTED, settingIn, tagOf, type Setting } from './setting';

const SETTING = 'sync.encryption';

interface KnownSetting extends Setting {
  retiredKeyId?: string;
}

/** Sync has stopped until the user gives the key, or agrees to go on without encryption. */
export class AwaitingUser extends FolderFailure {
  constructor(readonly need: 'needsKey' | 'turnedOff') {
    super('permission');
  }
}

export async function forgetEncryption(store: Store): Promise<void> {
  await store.write(({ sql }) => removeLocal(sql, SETTING));
}

/**
 * Shows a folder's files as if they were plain, and follows its setting with each listing. Files of any other setting
 * are left out, so nothing above it can merge a plain file from an encrypted folder, or write one to it.
 */
export class EncryptingFolder implements SyncFolder {
  readonly name: string;
  readonly requestAccess: SyncFolder['requestAccess'];
  /** The latest setting that this device has seen. It never goes back, whatever happens to the files. */
  setting: KnownSetting = NEVER_ENCRYPTED;
  /** What the last listing left out, as it lies in the folder. */
  leftOut: FolderFile[] = [];

  private readonly enqueue = serialQueue();
  private readonly codecs = new Map([['', PLAIN]]);
  private readonly places = new Map<string, { storedName: string; codec: FileCodec }>();
  private readonly decodedNames = new Map<string, string>();
  private latestAnnounced = NEVER_ENCRYPTED;
  private isLoaded = false;

  /** With no store, the device remembers nothing of the folder, which suits a look before joining it. */
  constructor(
    readonly inner: SyncFolder,
    private readonly tools: KeyTools,
    private readonly store?: Store,
  ) {
    this.name = inner.name;
    this.requestAccess = inner.requestAccess;
  }

  async list(trusted: ReadonlyMap<string, number> = new Map()): Promise<FolderFile[]> {
    const storedSizes = Array.from(trusted, ([name, size]) => {
      const { storedName = name, codec = PLAIN } = this.places.get(name) ?? {};
      return [storedName, codec.encodeSize(size)] as const;
    });
    const stored = await this.inner.list(new Map(storedSizes));
    return this.inTurn(async () => {
      this.leftOut = [];
      await this.follow(stored);
      const codec = await this.currentCodec();
      const [files, leftOut]: FolderFile[][] = [[], []];
      for (const file of stored) {
        if (this.isCurrent(file.name)) files.push(await this.decodeEntry(file, codec));
        else leftOut.push(file);
      }
      this.leftOut = leftOut;
      return files;
    });
  }

  /** Also fails with a `BrokenSeal`. */
  async read(name: string): Promise<Uint8Array | null> {
    const place = this.places.get(name);
    const bytes = place && (await this.inner.read(place.storedName));
    return bytes ? place.codec.decode(bytes) : null;
  }

  write(name: string, bytes: Uint8Array): Promise<void> {
    return this.inTurn(async () => {
      const codec = await this.currentCodec();
      const storedName = await codec.encodeName(name);
      this.places.set(name, { storedName, codec });
      await this.inner.write(storedName, await codec.encode(bytes));
    });
  }

  async remove(name: string): Promise<void> {
    const place = this.places.get(name);
    if (place) await this.inner.remove(place.storedName);
  }

  watch(listener: () => void): () => void {
    return this.inner.watch(listener);
  }

  /** Sets a new key, or turns encryption off. It needs no earlier key, since the device then writes all that it has. */
  changeKey(key: Uint8Array | null): Promise<void> {
    return this.inTurn(async () => {
      const latest = greatest([this.setting, this.latestAnnounced], compareSettings)!;
      const generation = latest.generation + (key || latest.keyId ? 1 : 0);
      if (key) await keepKey(this.tools, key, generation);
      await this.adopt({ generation, keyId: key && keyIdOf(key) });
    });
  }

  /** Takes the folder's key, or that of files which were left out. Any other is refused. */
  enterKey(key: Uint8Array): Promise<void> {
    return this.inTurn(async () => {
      const id = keyIdOf(key);
      const wanted = [this.setting, ...this.leftOut.map(({ name }) => settingIn(name))].find(
        (one) => one?.keyId === id,
      );
      const held = await findKey(this.tools, id);
      if (held?.generation && held.generation !== wanted?.generation) throw new Problem('encryption.key.replaced');
      if (!wanted) throw new Problem('encryption.key.wrong');
      await keepKey(this.tools, key, wanted.generation);
    });
  }

  /** Tells the other devices that encryption is off, if it is and nothing in the last listing said so. */
  announce(): Promise<void> {
    return this.inTurn(async () => {
      const { setting } = this;
      if (setting.generation > 0 && setting.keyId === null)
        await announceOff(this.tools, this.inner, this.leftOut, setting, setting.retiredKeyId);
    });
  }

  /**
   * Null if this device lacks the key. A key is good for one generation, so a forged name can't bring an old one back.
   */
  async codecFor(setting: Setting): Promise<FileCodec | null> {
    const tag = tagOf(setting);
    const key = !this.codecs.has(tag) && (await findKey(this.tools, setting.keyId!));
    if (key && key.generation === setting.generation)
      this.codecs.set(tag, encryptingCodec(this.tools.crypto, key, tag));
    return this.codecs.get(tag) ?? null;
  }

  private async currentCodec(): Promise<FileCodec> {
    const codec = await this.codecFor(this.setting);
    if (!codec) throw new AwaitingUser('needsKey');
    return codec;
  }

  private isCurrent(storedName: string): boolean {
    const setting = settingIn(storedName);
    return this.setting.keyId === null ? !setting : !!setting && compareSettings(setting, this.setting) === 0;
  }

  private async decodeEntry({ name: storedName, size }: FolderFile, codec: FileCodec): Promise<FolderFile> {
    const name = this.decodedNames.get(storedName) ?? (await codec.decodeName(storedName));
    this.decodedNames.set(storedName, name);
    this.places.set(name, { storedName, codec });
    return { name, size: size && codec.decodeSize(size) };
  }

  private async follow(files: readonly FolderFile[]): Promise<void> {
    const announced = files.flatMap(({ name }) => settingIn(name) ?? []);
    const latestOf = (settings: Setting[]): Setting => greatest(settings, compareSettings) ?? NEVER_ENCRYPTED;
    const latest = (this.latestAnnounced = latestOf(announced));
    // A key that was replaced has no say in turning encryption off.
    if (this.setting.keyId !== null) await this.adopt(latestOf(announced.filter(({ keyId }) => keyId !== null)));
    const { keyId } = this.setting;
    const endsEncryption = keyId !== null && compareSettings(latest, this.setting) > 0;
    if (endsEncryption && !(await isAuthentic(this.tools, this.inner, files, latest, keyId)))
      throw new AwaitingUser('turnedOff');
    await this.adopt(latest);
  }

  private async adopt(next: Setting): Promise<void> {
    if (compareSettings(next, this.setting) <= 0) return;
    const setting = { ...next, retiredKeyId: this.setting.keyId ?? undefined };
    await this.store?.write(({ sql }) => writeLocal(sql, SETTING, setting));
    this.setting = setting;
    this.places.clear();
  }

  /** The setting can't change under a write, so no plain file follows the moment that encryption starts. */
  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      if (!this.isLoaded)
        this.setting = (await this.store?.read(({ sql }) => readLocal<KnownSetting>(sql, SETTING))) ?? NEVER_ENCRYPTED;
      this.isLoaded = true;
      return work();
    });
  }
}
