import assert from 'node:assert/strict';

import { EMPTY_CATALOG } from '@/lib/catalog';
import { RECORDS } from '@/lib/records';
import { Problem } from '@/lib/text/problem';
import { DAY, HOUR, MINUTE } from '@/lib/time/days';
import { DEPTHS } from '@/sync/survey';

import { memoryMedia } from '../fakes/media';
import { withBackups } from '../support/backups';
import { readEncryptedFile } from '../support/encrypted-files';
import { readSyncFile } from '../support/sync-files';
import { actAtRandom, FIRST_UNIT } from './actions';
import { Cloud } from './cloud';
import { Device, type World } from './device';
import { diceFor } from './dice';
import { KeyHolder } from './key-holder';
import { EditModel } from './model/edits';
import { ErasureModel } from './model/erasures';
import { MeaningModel } from './model/meanings';
import { fieldsIn, keyOf, type Row, type Step } from './model/rows';
import { offersFor, placeOn, readEveryEntry } from './observe';

const STEPS = 30;
const MOST_DEVICES = 5;
const SETTLING_PASSES = 12;
const USERS_FILE = 'shopping list.txt';
const { units } = EMPTY_CATALOG;
const VOLUMES = units.offered.map(({ id }) => id).filter((id) => id !== FIRST_UNIT && units.conversion(id, FIRST_UNIT));

class Simulation implements World {
  readonly dice;
  readonly cloud;
  time = Date.UTC(2026, 9, 28);
  readonly devices: Device[] = [];
  actions = 0;
  readonly unusedUnits = [...VOLUMES];
  private readonly user;
  private readonly edits = new EditModel(offersFor);
  private readonly erasures = new ErasureModel();
  private readonly meanings = new MeaningModel((unitId) => units.get(unitId)?.scale ?? 1);

  constructor(
    seed: number,
    private readonly isEncrypted: boolean,
  ) {
    this.dice = diceFor(seed);
    this.cloud = new Cloud(this.dice);
    this.user = new KeyHolder(this.dice);
  }

  async run() {
    const { dice, devices } = this;
    this.cloud.files.set(USERS_FILE, Buffer.from('milk'));
    for (let count = 3 + dice.below(2); count > 0; count--) devices.push(await new Device(this).start());
    devices.forEach((device) => this.setClockWrong(device));
    if (dice.chance(0.7)) await this.startAlike();
    const events = this.events().flatMap(([weight, event]) => Array(weight).fill(event));
    for (let step = 0; step < STEPS; step++) {
      this.time += dice.pick([0, 0, 1, 1000, 1000, MINUTE, 10 * MINUTE, 9 * HOUR]);
      await dice.pick(events)(dice.pick(devices));
    }
    await this.settle();
    await this.check();
  }

  private events(): [weight: number, event: (device: Device) => unknown][] {
    const { dice, cloud, devices } = this;
    return [
      [40, (device) => this.actOften(device, 1 + dice.below(3))],
      [3, (device) => this.backUpOrRestore(device)],
      [30, (device) => this.sync(device)],
      [6, (device) => this.syncWhileEditing(device)],
      [8, (device) => device.crashDuring(() => this.sync(device), dice.below(dice.pick([40, 150])))],
      [2, (device) => device.crashDuring(() => this.act(device), dice.below(10))],
      [2, (device) => this.syncOnFullDisk(device)],
      [7, () => cloud.damage(dice.pick(['lose', 'cut', 'duplicate', 'rename'] as const), USERS_FILE)],
      [1, () => [...cloud.files.keys()].forEach((name) => name === USERS_FILE || cloud.files.delete(name))],
      [2, (device) => this.setClockWrong(device)],
      [1, (device) => this.pileUpFilesToFold(device)],
      [1, (device) => device.engine.switchTo(device.engine.folder.inner)],
      [this.isEncrypted ? dice.pick([6, 16]) : 0, (device) => this.changeEncryption(device)],
      [1, async (device) => devices.length < MOST_DEVICES && devices.push(await device.clone())],
    ];
  }

  private setClockWrong(device: Device) {
    device.clockError = this.dice.pick([0, 0, -HOUR, 2 * DAY, -5 * DAY]);
  }

  /** Gives the devices records in common, which they can then change apart. */
  private async startAlike() {
    await this.actOften(this.devices[0], 8);
    for (const device of this.devices) {
      this.cloud.deliverAll(device.replica);
      await device.sync('quick');
    }
  }

  private acknowledge(step: Step) {
    for (const model of [this.edits, this.erasures, this.meanings]) model.acknowledge(step);
  }

  private async act(device: Device) {
    const write = async (tx) => {
      const before = await device.rows();
      const intent = await actAtRandom(tx, this, device, before);
      return { ...intent, writer: device, photos: [...device.media.keys()], before, after: await device.rows() };
    };
    try {
      const { result, changes } = await device.store.write(write, { beyondLimit: true });
      if (changes.length > 0) device.undoStack.push(changes);
      this.acknowledge(result);
    } catch (error) {
      // The app may refuse an action, as it would a user's.
      if (!(error instanceof Problem) || error.key === 'storage.failed') throw error;
    }
  }

  private async actOften(device: Device, times: number) {
    for (let count = 0; count < times; count++) await this.act(device);
  }

  private async backUpOrRestore(chosen: Device) {
    const device = this.devices.find(({ backup }) => backup) ?? chosen;
    const backups = withBackups({ store: device.store, media: memoryMedia(device.media) });
    if (!device.backup) return void (device.backup = await backups.backUp());
    const before = await device.rows();
    await backups.restore(device.backup, 'keep');
    this.acknowledge({ returns: true, writer: device, before, after: await device.rows() });
  }

  private async sync(device: Device) {
    if (this.isEncrypted && this.dice.chance(0.7)) await this.user.answer(device);
    this.cloud.deliverSome(device.replica);
    await device.sync(this.dice.pick(DEPTHS));
  }

  private async changeEncryption(device: Device) {
    const change = () => this.user.changeSetting(device).then(() => this.sync(device));
    await (this.dice.chance(0.5) ? change() : device.crashDuring(change, this.dice.below(250)));
  }

  private async syncWhileEditing(device: Device) {
    device.meanwhile = async () => (this.dice.chance(0.3) ? this.act(device) : undefined);
    await this.sync(device);
    device.meanwhile = undefined;
  }

  private async syncOnFullDisk(device: Device) {
    device.diskFull = true;
    await this.sync(device);
    device.diskFull = false;
  }

  private async pileUpFilesToFold(device: Device) {
    for (let count = 0; count < 16; count++) await this.act(device).then(() => device.sync('quick'));
    await device.crashDuring(() => device.sync('poll'), this.dice.below(150));
  }

  /** The faults stop and every file gets through. The devices must then fall silent by themselves. */
  private async settle() {
    const names = () => [...this.cloud.files.keys()].join();
    for (let pass = 0, quietPasses = 0; quietPasses < 2; pass++) {
      assert.ok(pass < SETTLING_PASSES, 'the devices never fell silent');
      const before = names();
      this.time += 8 * DAY;
      for (const device of this.devices) {
        this.cloud.deliverAll(device.replica);
        await this.user.syncAndAnswer(device, 'poll');
      }
      quietPasses = names() === before ? quietPasses + 1 : 0;
    }
  }

  private async check() {
    const rows = await this.devices[0].rows();
    this.edits.check(rows, this.erasures.wasErased);
    this.erasures.check(rows, (trackerId) => placeOn(this.devices[0], trackerId));
    const named = this.erasures.photosIn(rows);
    this.checkFolder(rows);

    // The folder alone must be enough for a device that has never seen the others.
    const newcomer = await new Device(this).start();
    this.devices.push(newcomer);
    this.cloud.deliverAll(newcomer.replica);
    await this.user.syncAndAnswer(newcomer, 'full');
    this.user.check(
      this.devices,
      [...this.cloud.files].filter(([name]) => name !== USERS_FILE),
    );

    const living = rows.filter((row) => row.table === 'entries' && row.deleted_at === null);
    const total = living.reduce((sum, row) => sum + fieldsIn(row).value, 0);
    for (const device of this.devices) {
      assert.deepEqual(await device.rows(), rows, 'two devices differ');
      const [{ sum }] = await device.database.all<{ sum: number }>('SELECT total(sum) AS sum FROM day_totals');
      assert.ok(Math.abs(sum - total) <= total * 1e-9, 'the day totals are wrong');
      assert.ok(
        named.every((hash) => device.media.has(hash)),
        'a photo was lost',
      );
      assert.equal(device.engine.state.waiting, 0, 'changes are still waiting');
    }
    const readings = await readEveryEntry(newcomer, rows);
    this.meanings.check(await newcomer.rows(), readings);
  }

  private checkFolder(rows: Row[]) {
    assert.ok(this.cloud.files.has(USERS_FILE), 'a file that is not ours was removed');
    const erased = new Set(rows.filter((row) => row.erasure).map(keyOf));
    const inFolder = [...this.cloud.files.values()].flatMap(
      (bytes) => readSyncFile(readEncryptedFile(bytes, this.user.keys) ?? bytes)?.records ?? [],
    );
    assert.ok(
      !inFolder.some(({ type, id, erasure }) => erased.has(`${RECORDS[type]?.table}/${id}`) && !erasure),
      'erased content is still in the folder',
    );
  }
}

/** Plays the schedule of one seed, and throws if it ends wrong. `encrypted` adds turning that on, off and new keys. */
export async function simulate(seed: number, { encrypted = false } = {}) {
  const simulation = new Simulation(seed, encrypted);
  try {
    await simulation.run();
  } catch (cause) {
    throw new Error(`Seed ${seed}: ${(cause as Error).message}`, { cause });
  } finally {
    for (const device of simulation.devices) await device.retire();
  }
}
