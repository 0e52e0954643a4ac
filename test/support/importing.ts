import { loadSessionPage } from '@/db/repos/sessions';
import type { Store } from '@/db/store';
import { optionOf } from '@/lib/catalog/values';
import { checkinsOf, trackersOf } from '@/lib/checkins/checkins';
import { exportedValue } from '@/lib/entries/cells';
import { withoutNoise } from '@/lib/numbers/precision';
import { checkFields } from '@/lib/records/version';
import { localeFor, type Locale } from '@/lib/text/locale';
import { wallTime } from '@/lib/time/days';
import { describeLeftOut } from '@/transfer/import/describe';
import { openImportFile } from '@/transfer/import/open';
import { planImport, type Choices } from '@/transfer/import/plan';
import { THIS_FILE_ONLY } from '@/transfer/import/questions';
import { runImport } from '@/transfer/import/run';
import { Job } from '@/transfer/job';

import { incoming } from '../fakes/files';
import { memoryMedia } from '../fakes/media';
import { openStore } from './store';
import { translatorFor } from './translator';

interface Options extends Choices {
  locale?: string | Locale;
  /** Makes text a file of this name. */
  name?: string;
}

/** The preview of pasted text or of a file's bytes. */
export async function planFor(
  store: Store,
  content: string | Uint8Array,
  { locale: given = 'en-US', name, ...choices }: Options = {},
) {
  const locale = typeof given === 'string' ? localeFor(given) : given;
  const t = translatorFor(locale);
  const importFile = await openImportFile(
    typeof content === 'string' && !name ? content : incoming(Buffer.from(content), name ?? 'history.csv'),
  );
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

/** Each living run of a check-in as "Check-in | its values | note", oldest first. */
export function pastCheckinLines(store: Store) {
  return store.read(async (reader) => {
    const lines = [];
    for (const checkin of checkinsOf(reader.catalog)) {
      for (const { session, entries } of (await loadSessionPage(reader, checkin.id, 100)).pastCheckins.reverse()) {
        const values = trackersOf(reader.catalog, checkin).flatMap((tracker) =>
          entries.filter(({ trackerId }) => trackerId === tracker.id).map((entry) => exportedValue(tracker, entry)),
        );
        lines.push([checkin.name, values.join(', '), session.note].filter(Boolean).join(' | '));
      }
    }
    return lines;
  });
}

/** What importing into an empty database gives. */
export async function importAfresh(content: string | Uint8Array, options?: Options) {
  const store = await openStore();
  const { plan } = await importInto(store, content, options);
  const errors = plan.badRows.listed.map(({ line, reason }) => `${line} ${reason.key.split('.').pop()}`);
  const leftOut = describeLeftOut(plan, translatorFor(localeFor('en-US')));
  const asked = plan.questions.map(({ id, assumed }) => `${id.split(' ')[0].replace(THIS_FILE_ONLY, '')} ${assumed}`);
  return { store, plan, errors, leftOut, asked, entries: await entryLines(store), trackers: store.catalog.trackers };
}
