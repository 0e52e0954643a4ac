import type { App } from '@/context/app';
import { translate } from '@/context/language';
import { notify } from '@/context/notices';
import { cleanText } from '@/lib/entries/rules';
import type { IncomingContent } from '@/platform/incoming/types';
import { isCells, recogniseFile } from '@/transfer/recognise';

import { openCheckinFile } from './checkin-files';
import { previewImport } from './importing';
import { openPrefilledLog } from './open-log';
import { openBackupFile } from './restoring';

/** Opens the form or preview that fits what arrived. Nothing is saved until the user says so there. */
export async function openContent(app: App, { files, texts }: IncomingContent): Promise<void> {
  const kinds = await Promise.all(files.map(recogniseFile));
  const place = kinds.findIndex((kind) => kind !== 'photo');
  if (place >= 0) {
    const file = files[place];
    if (files.length > 1) notify({ text: translate('incoming.oneFile', { name: file.name }) });
    if (kinds[place] === 'checkin') return openCheckinFile(file);
    return kinds[place] === 'backup' ? openBackupFile(app, file) : previewImport(file);
  }

  const cells = files.length === 0 && texts.find(isCells);
  if (cells) return previewImport(cells);
  const words = [...new Set(texts.flatMap((text) => cleanText(text) ?? []))];
  if (files.length + words.length > 0) openPrefilledLog({ photos: files, texts: words, origin: 'share' });
  else notify({ text: translate('incoming.problem.unreadable'), failure: true });
}
