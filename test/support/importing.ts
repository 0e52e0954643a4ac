import type { Store } from '@/db/store';
import { optionOf } from '@/lib/catalog/values';
import { withoutNoise } from '@/lib/numbers/precision';
import { checkFields } from '@/lib/records/version';
import { localeFor, type Locale } from '@/lib/text/locale';
import { wallTime } from '@/lib/time/days';
import { openImportFile } from '@/transfer/import/open';
import { planImport, type Choices } from '@/transfer/import/plan';
import { runImport } from '@/transfer/import/run';
import { Job } from '@/transfer/job';

import { incoming } from '../fakes/files';
import { memoryMedia } from '../fakes/media';
import { openStore } from './store';
import { translatorFor } from './translator';

interface Options extends Choices {
  locale?: string | Locale;
}

/** The preview of pasted text or of a file's bytes. */
export async function planFor(
  store: Store,
  content: string | Uint8Array,
  { locale: given = 'en-US', ...choices }: Options = {},
) {
  const locale = typeof given === 'string' ? localeFor(given) : given;
  const t = translatorFor(locale);
  const importFile = await openImportFile(typeof content === 'string' ? content : incoming(content, 'history.csv'), t);
  return planImport(store, importFile, choices, { t, locale });
}

export const importJob = (store: Store) => new Job('import', store, memoryMedia());

export async function importInto(store: Store, content: string | Uint8Array, options?: Options) {
  const plan = await planFor(store, content, options);
  const receipt = await runImport(importJob(store), plan);
  return { plan, receipt, added: receipt.count };
}

/** Each living entry as "Tracker | local time | value unit | note", by tracker and then by time. */
export function entryLines(store: Store) {
  return store.read(async ({ sql, catalog }) => {
    const rows = await sql.all<{ body: string }>('SELECT body FROM entries WHERE deleted_at IS NULL ORDER BY at, id');
    const entries = rows.map(({ body }) => checkFields('entry', JSON.parse(body)));
    return catalog.trackers.flatMap((tracker) =>
      entries
        .filter(({ trackerId }) => trackerId === tracker.id)
        .map((entry) => {
          const time = new Date(wallTime(entry)).toISOString().slice(0, 16).replace('T', ' ');
          const label = optionOf(tracker, entry.optionId)?.label ?? entry.color ?? entry.text;
          const unit = catalog.units.get(entry.unitId);
          const amount = [withoutNoise(entry.value ?? 0), unit?.custom ? unit.names.en.plural : unit?.id]
            .join(' ')
            .trim();
          return [tracker.name, time, label ?? amount, entry.note].filter(Boolean).join(' | ');
        }),
    );
  });
}

/** What importing into an empty database gives. */
export async function importAfresh(content: string | Uint8Array, options?: Options) {
  const store = await openStore();
  const { plan } = await importInto(store, content, options);
  const errors = plan.badRows.listed.map(({ line, reason }) => `${line} ${reason.key.split('.').pop()}`);
  return { store, plan, errors, entries: await entryLines(store), trackers: store.catalog.trackers };
}
