import assert from 'node:assert/strict';

import { formatKey, parseKey } from '@/sync/encryption/key-text';
import type { Depth } from '@/sync/survey';

import { readKey } from '../support/encrypted-files';
import type { Device } from './device';
import type { Dice } from './dice';

/** The user, who changes encryption on a whim, saves every key, and gives a device what it asks for. */
export class KeyHolder {
  readonly keys: string[] = [];

  constructor(private readonly dice: Dice) {}

  async changeSetting({ engine }: Device) {
    const key = engine.state.encrypted && this.dice.chance(0.4) ? null : this.dice.bytes(32);
    if (key) this.keys.push(formatKey(key));
    await engine.folder.changeKey(key);
  }

  async answer({ engine: { state, folder } }: Device) {
    const { keyId } = folder.setting;
    if (state.failure === 'turnedOff') await folder.changeKey(null);
    if (state.failure === 'needsKey' && keyId)
      await folder.enterKey(parseKey(this.keys.find((text) => readKey(text).id === keyId)));
  }

  async syncAndAnswer(device: Device, depth: Depth) {
    await device.sync(depth);
    if (device.engine.state.failure) await this.answer(device).then(() => device.sync(depth));
  }

  /** Nobody was asked to merge or remove an old file, so the devices must have cleared them all by themselves. */
  check(devices: Device[], files: [string, Uint8Array][]) {
    const { keyId } = devices[0].engine.folder.setting;
    for (const { engine } of devices) {
      assert.equal(engine.folder.setting.keyId, keyId, 'two devices have different keys');
      assert.deepEqual(engine.state.oldFiles, { plain: 0, encrypted: 0, withoutKey: 0 }, 'old files are left');
    }
    const hashes = devices.flatMap(({ media }) => [...media.keys()]);
    const header = `{"format":"notchbook-sync","version":3,"key":"${keyId}"`;
    for (const [name, bytes] of keyId ? files : []) {
      const start = Buffer.from(bytes.subarray(15, 15 + header.length)).toString();
      assert.ok(name.includes(keyId) && header.startsWith(start), `${name} is not under the folder's key`);
      assert.ok(!hashes.some((hash) => name.includes(hash)), `${name} gives away a hash`);
    }
  }
}
