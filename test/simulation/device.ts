import type { Driver } from '@/db/driver';
import { Store } from '@/db/store';
import { Transaction } from '@/db/transaction';
import type { Change } from '@/db/transaction';
import { idMaker } from '@/lib/records/ids';
import { localeFor } from '@/lib/text/locale';
import { FolderFailure } from '@/platform/sync-folder/types';
import type { SyncEngine } from '@/sync/engine';
import type { Depth } from '@/sync/survey';

import { memoryMedia } from '../fakes/media';
import { memorySecrets } from '../fakes/secrets';
import { nodeEngine } from '../support/node-folder';
import { sqliteDriver } from '../support/sqlite-driver';
import { nodeCrypto } from '../support/store';
import type { Cloud, Replica } from './cloud';
import type { Dice } from './dice';
import type { Row } from './model/rows';

const LOCALE = localeFor('en-US');
const ALL_ROWS = 'settings trackers merges relabels positions checkins cards entries attachments foreign_records'
  .split(' ')
  .map((table) => `SELECT '${table}' AS "table", id, updated_at, device_id, deleted_at, erasure, body FROM ${table}`)
  .join(' UNION ALL ');

/** Emptying a database is much quicker than making one. */
const spareDatabases: Driver[] = [];

export interface World {
  dice: Dice;
  cloud: Cloud;
  time: number;
  /** How many actions have been drawn. */
  actions: number;
  unusedUnits: string[];
}

/** The real store and engine on real SQLite, with a wrong clock and a power cord that can be pulled. */
export class Device {
  readonly database = spareDatabases.pop() ?? sqliteDriver(':memory:');
  readonly media = new Map<string, Uint8Array>();
  readonly secrets = new Map<string, string>();
  readonly replica: Replica = new Map();
  readonly undoStack: (readonly Change[])[] = [];
  backup: Uint8Array | undefined;
  store!: Store;
  engine!: SyncEngine;
  clockError = 0;
  diskFull = false;
  /** Runs before each call to the folder, when the database is free for an edit. */
  meanwhile: (() => Promise<void>) | undefined;
  private stepsLeft = Infinity;

  constructor(private readonly world: World) {}

  async start() {
    const { dice, cloud } = this.world;
    const { database } = this;
    const driver: Driver = {
      ...database,
      all: async (...query) => this.step(() => database.all(...query)),
      run: async (...query) => this.step(() => database.run(...query)),
      exec: async (script) => this.step(() => database.exec(script)),
    };
    const clock = { now: () => this.world.time + this.clockError, offsetAt: () => 0 };
    const newId = idMaker(clock.now, dice.bytes);
    const context = { clock, randomHex: (length: number) => newId().slice(-length), locale: () => LOCALE };
    this.store = await Store.open(driver, context, async () => ({ Transaction, newId }));
    const around = async <Result>(call: () => Result) => {
      await this.meanwhile?.();
      return this.step(call);
    };
    this.engine = nodeEngine(
      this.store,
      cloud.folderOn(this.replica, around, () => this.diskFull),
      {
        crypto: { ...nodeCrypto, randomBytes: dice.bytes },
        media: memoryMedia(this.media),
        secrets: memorySecrets(this.secrets),
      },
    );
    return this;
  }

  rows() {
    return this.database.all<Row>(`${ALL_ROWS} ORDER BY 1, 2`);
  }

  async sync(depth: Depth) {
    await this.engine.round(depth).catch((error) => {
      if (!(error instanceof FolderFailure)) throw error;
    });
  }

  /** Lets `work` make so many calls to the database or the folder, then cuts the power and starts again. */
  async crashDuring(work: () => Promise<void>, steps: number) {
    this.stepsLeft = steps;
    await work().catch((error) => {
      if (this.stepsLeft >= 0) throw error;
    });
    // A read that was under way must die with the rest.
    await new Promise(setImmediate);
    await this.database.exec('ROLLBACK').catch(() => undefined);
    this.stepsLeft = Infinity;
    await this.start();
  }

  /** A copy of this device, such as a browser profile on another computer. It has the same device id. */
  async clone() {
    const twin = await new Device(this.world).start();
    await twin.wipe();
    for (const { name } of await this.tables()) {
      const columns = (await this.database.all<{ name: string }>(`PRAGMA table_info(${name})`)).map(
        (column) => column.name,
      );
      for (const row of await this.database.all<object>(`SELECT ${columns} FROM ${name}`))
        await twin.database.run(
          `INSERT INTO ${name} (${columns}) VALUES (${columns.map(() => '?')})`,
          Object.values(row),
        );
    }
    this.media.forEach((bytes, hash) => twin.media.set(hash, bytes));
    twin.clockError = this.clockError;
    return twin.start();
  }

  async retire() {
    await this.wipe();
    spareDatabases.push(this.database);
  }

  private tables() {
    return this.database.all<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'");
  }

  private async wipe() {
    for (const { name } of await this.tables()) await this.database.run(`DELETE FROM ${name}`);
  }

  private step<Result>(call: () => Result): Result {
    if (--this.stepsLeft < 0) throw new Error('The power is off');
    return call();
  }
}
