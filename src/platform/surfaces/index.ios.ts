import { requireNativeModule, type NativeModule } from 'expo';
import { Directory } from 'expo-file-system';

import type { Frame } from '@/lib/surfaces/snapshot';

import { appleFiles, encodeForSwift } from './apple-files';
import { inboxIn } from './inbox-folder';
import type { Surfaces } from './types';

declare class SurfacesModule extends NativeModule<{ onInbox(): void }> {
  inboxUri(): string;
  /** Writes the changed files and then the index, and removes those that aren't named. */
  publish(index: string, watch: string, changed: Record<string, string>, names: string[]): Promise<void>;
  beginWork(): Promise<number>;
  endWork(task: number): Promise<void>;
}

const native = (): SurfacesModule => requireNativeModule('Surfaces');

let written = new Map<string, Frame[]>();

async function stayAwake(work: () => Promise<void>): Promise<void> {
  const task = await native().beginWork();
  await work().finally(() => native().endWork(task));
}

export const surfaces: Surfaces | null = {
  inbox: {
    ...inboxIn(() => new Directory(native().inboxUri())),
    watch: (listener) => void native().addListener('onInbox', listener),
  },
  publish: (snapshot, framesOf) =>
    stayAwake(async () => {
      const { index, watch, frames } = await appleFiles(snapshot, framesOf);
      const changed = [...frames]
        .filter(([name, present]) => written.get(name) !== present)
        .map(([name, present]) => [name, encodeForSwift(present)]);
      await native().publish(index, watch, Object.fromEntries(changed), [...frames.keys()]);
      written = frames;
    }),
  stayAwake,
  offerWidget: null,
};
