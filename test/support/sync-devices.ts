import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';

import { FakeClock } from '../fakes/clock';
import { memoryMedia } from '../fakes/media';
import { nodeEngine, nodeFolder } from './node-folder';
import { act, nodeCrypto, openStore } from './store';
import { readSyncFile } from './sync-files';

export function temporaryDirectory() {
  const path = mkdtempSync(join(tmpdir(), 'notchbook-'));
  onTestFinished(() => rmSync(path, { recursive: true, force: true }));
  return path;
}

async function syncedDevice(name, path, clock) {
  const store = await openStore({ clock });
  const [folder, media] = [nodeFolder(path), memoryMedia()];
  const engine = nodeEngine(store, folder, { media, name: () => name, onNameTaken: (free) => (name = free) });
  const rows = (sql) => store.read((reader) => reader.sql.all(sql));
  return {
    store,
    folder,
    media,
    engine,
    rows,
    sync: (depth = 'poll') => engine.round(depth),
    track: async (name) => (await act(store, createTracker, { name, kind: 'number' })).id,
    log: async (trackerId, value, note) => (await act(store, logEntry, { trackerId, value, note })).id,
    values: async () =>
      (await rows('SELECT value FROM entries WHERE deleted_at IS NULL ORDER BY 1')).map(({ value }) => value),
    async attach(ownerId, text) {
      const mediaHash = await nodeCrypto.sha256(Buffer.from(text));
      await media.write(mediaHash, Buffer.from(text));
      if (ownerId) await store.write((tx) => tx.create('attachment', { ownerId, kind: 'photo', mediaHash }));
      return mediaHash;
    },
  };
}

/** A phone and a laptop that share a real directory and a clock. */
export async function twoDevices() {
  const [path, clock] = [temporaryDirectory(), new FakeClock()];
  const another = (name = 'Tablet', ownClock = clock) => syncedDevice(name, path, ownClock);
  const names = (ending = '') => readdirSync(path).filter((name) => name.endsWith(ending));
  const records = () => names('.nbsync').flatMap((name) => readSyncFile(readFileSync(join(path, name)))?.records ?? []);
  return { path, clock, names, records, another, phone: await another('Phone'), laptop: await another('Laptop') };
}

export async function syncEach(...devices) {
  for (const device of devices) await device.sync();
}
