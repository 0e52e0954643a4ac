import { router } from 'expo-router';

import type { App } from '@/context/app';
import { translate } from '@/context/language';
import { asProblem, notify } from '@/context/notices';
import { useOpenedFile } from '@/context/opened-files';
import { confirmed } from '@/context/questions';
import { definitionOf, isShareable } from '@/lib/checkins/definition';
import { trackersOf, type Checkin } from '@/lib/checkins/checkins';
import type { IncomingFile } from '@/platform/file-picker/types';
import { CHECKIN_EXTENSION, checkinFileOf, readCheckinFile } from '@/transfer/checkin-file';

import { unlockFirst } from './lock';

/** Shows what a shared check-in would add, or what is wrong with the file. It writes nothing. */
export async function openCheckinFile(file: IncomingFile): Promise<void> {
  const read = await readCheckinFile(file).then(
    (definition) => ({ definition }),
    (error: unknown) => ({ problem: asProblem(error) }),
  );
  useOpenedFile.setState(({ revision }) => ({ revision: revision + 1, name: file.name, ...read }), true);
  router.navigate('/shared-checkin');
}

export async function pickCheckinFile({ services }: App): Promise<void> {
  const file = await services.filePicker.pick([`.${CHECKIN_EXTENSION}`, '.json']);
  if (file) await openCheckinFile(file);
}

async function agreesToShareHidden(app: App): Promise<boolean> {
  const agrees = await confirmed({
    title: translate('lock.hidden.share.title'),
    message: translate('lock.hidden.share.message'),
    label: translate('lock.hidden.share.action'),
  });
  return agrees && unlockFirst(app);
}

export async function shareCheckin(app: App, checkin: Checkin): Promise<void> {
  const { catalog } = app.store;
  const holdsHidden = definitionOf(catalog, checkin).trackers.some(({ name }) =>
    catalog.trackers.some((one) => one.hidden && one.name === name),
  );
  if (holdsHidden && !(await agreesToShareHidden(app))) return;
  await app.services.files.handOver(checkinFileOf(catalog, checkin));
  const names = trackersOf(catalog, checkin).flatMap((tracker) => (isShareable(catalog, tracker) ? [] : tracker.name));
  if (names.length > 0) notify({ text: translate('checkins.file.leftBehind', { names: names.join(', ') }) });
}
