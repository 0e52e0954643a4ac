import { router } from 'expo-router';
import { create } from 'zustand';

import { isShareable, type Blueprint } from '@/lib/checkins/blueprint';
import { trackersOf, type Checkin } from '@/lib/checkins/checkins';
import type { Message } from '@/lib/problem';
import type { IncomingFile } from '@/platform/file-picker/types';
import { CHECKIN_EXTENSION, checkinFileOf, readCheckinFile } from '@/transfer/checkin-file';

import type { App } from './app';
import { translate } from './language';
import { asProblem, notify } from './notices';

interface OpenedFile {
  /** Rises with each file, so that one opened over another starts a fresh preview. */
  revision: number;
  name?: string;
  blueprint?: Blueprint;
  problem?: Message;
}

export const useOpenedFile = create<OpenedFile>(() => ({ revision: 0 }));

/** Shows what a shared check-in would add, or what is wrong with the file. It writes nothing. */
export async function openCheckinFile(file: IncomingFile): Promise<void> {
  const read = await readCheckinFile(file).then(
    (blueprint) => ({ blueprint }),
    (error: unknown) => ({ problem: asProblem(error) }),
  );
  useOpenedFile.setState(({ revision }) => ({ revision: revision + 1, name: file.name, ...read }), true);
  router.navigate('/shared-checkin');
}

export async function pickCheckinFile({ services }: App): Promise<void> {
  const file = await services.filePicker.pick([`.${CHECKIN_EXTENSION}`, '.json']);
  if (file) await openCheckinFile(file);
}

export async function shareCheckin({ services, store: { catalog } }: App, checkin: Checkin): Promise<void> {
  await services.files.handOver(checkinFileOf(catalog, checkin));
  const names = trackersOf(catalog, checkin).flatMap((tracker) => (isShareable(catalog, tracker) ? [] : tracker.name));
  if (names.length > 0) notify({ text: translate('checkins.file.leftBehind', { names: names.join(', ') }) });
}
