import { router } from 'expo-router';

import type { App } from '@/context/app';
import { translate } from '@/context/language';
import { asProblem, notify } from '@/context/notices';
import { useOpenedFile } from '@/context/opened-files';
import { isShareable } from '@/lib/checkins/blueprint';
import { trackersOf, type Checkin } from '@/lib/checkins/checkins';
import type { IncomingFile } from '@/platform/file-picker/types';
import { CHECKIN_EXTENSION, checkinFileOf, readCheckinFile } from '@/transfer/checkin-file';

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
