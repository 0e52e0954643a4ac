import { FolderFailure, type SyncFolder } from '@/platform/sync-folder/types';

import type { Dice } from './dice';

/** One device's copy of the cloud folder. Null content is a placeholder. */
export type Replica = Map<string, Uint8Array | null>;

/** A drive that takes each write at once, and hands files to the other devices late, in any order or in part. */
export class Cloud {
  readonly files = new Map<string, Uint8Array>();
  private copies = 0;

  constructor(private readonly dice: Dice) {}

  /** `around` runs each call that reaches the disk, so that a device can crash or edit in the middle of it. */
  folderOn(
    replica: Replica,
    around: <Result>(call: () => Result) => Promise<Result>,
    isFull: () => boolean,
  ): SyncFolder {
    const put = (name: string, bytes: Uint8Array) => [replica, this.files].forEach((files) => files.set(name, bytes));
    return {
      name: 'Cloud',
      list: () => around(() => Array.from(replica, ([name, bytes]) => ({ name, size: bytes?.length ?? null }))),
      read: (name) => around(() => replica.get(name) ?? null),
      write: async (name, bytes) => {
        if (this.files.has(name)) throw new Error(`${name} was written twice`);
        if (isFull()) throw new FolderFailure('full');
        await around(() => put(name, bytes.subarray(0, this.dice.below(bytes.length))));
        await around(() => put(name, bytes));
      },
      remove: (name) => around(() => [replica, this.files].forEach((files) => files.delete(name))),
      watch: () => () => undefined,
    };
  }

  deliverSome(replica: Replica) {
    for (const name of new Set([...this.files.keys(), ...replica.keys()])) {
      const bytes = this.files.get(name);
      if (bytes === replica.get(name) || this.dice.chance(0.3)) continue;
      if (!bytes) replica.delete(name);
      else if (this.dice.chance(0.9)) replica.set(name, bytes);
      else replica.set(name, this.dice.pick([null, bytes.subarray(0, this.dice.below(bytes.length))]));
    }
  }

  deliverAll(replica: Replica) {
    replica.clear();
    for (const [name, bytes] of this.files) replica.set(name, bytes);
  }

  damage(fault: 'lose' | 'cut' | 'duplicate' | 'rename', spared: string) {
    const name = this.dice.pick([...this.files.keys()].filter((other) => other !== spared));
    if (!name) return;
    const bytes = this.files.get(name)!;
    if (fault === 'cut') this.files.set(name, bytes.subarray(0, this.dice.below(bytes.length)));
    if (fault === 'lose' || fault === 'rename') this.files.delete(name);
    if (fault === 'duplicate' || fault === 'rename')
      this.files.set(name.replace('.', ` (conflicted copy ${++this.copies}).`), bytes);
  }
}
