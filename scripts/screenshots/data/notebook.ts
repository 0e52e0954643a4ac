import { readFile } from 'node:fs/promises';

import type { Transaction } from '@/db/transaction';
import { readFormula } from '@/lib/formulas/read';

import { FakeClock } from '../../../test/fakes/clock';
import { memoryMedia } from '../../../test/fakes/media';
import { nodeEngine, nodeFolder } from '../../../test/support/node-folder';
import { act, nodeCrypto, openStore } from '../../../test/support/store';

/** The tour's evening, late in a month so that its charts are full. */
export const EVENING = new FakeClock('2026-10-28T19:30:00-04:00');

/** Record ids, by the names that stops write as `:name` in their paths. */
export type Ids = Record<string, string>;

/** The hashes of a photo, and of a file that is neither picture nor sound. */
export type Media = Record<'photo' | 'garbled', string>;

export type AddData = (tx: Transaction, media: Media) => Promise<Ids>;

export const idsByName = (records: Record<string, { id: string }>): Ids =>
  Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));

export function formulaOf({ catalog, locale }: Transaction, text: string): string {
  const { formula } = readFormula(text, { catalog, locale }, { id: '', name: '', formula: null });
  if (!formula) throw new Error(`${text} is not a formula`);
  return formula;
}

/** Has a phone add the data and save it to a sync folder. */
export async function publish(folder: string, data: AddData[]): Promise<Ids> {
  const store = await openStore({ clock: EVENING });
  const files = new Map<string, Uint8Array>();
  const keep = async (bytes: Uint8Array): Promise<string> => {
    const hash = await nodeCrypto.sha256(bytes);
    files.set(hash, bytes);
    return hash;
  };
  const media = { photo: await keep(await readFile('dev/sample/river.jpg')), garbled: await keep(new Uint8Array(64)) };
  const ids: Ids = {};
  for (const add of data) Object.assign(ids, await act(store, add, media));
  await nodeEngine(store, nodeFolder(folder), { media: memoryMedia(files) }).round('quick');
  return ids;
}
