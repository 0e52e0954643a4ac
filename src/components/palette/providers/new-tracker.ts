import { createTracker } from '@/actions/trackers';
import type { PaletteItem, PaletteProvider, Search } from '@/components/palette/types';
import type { Tracker } from '@/lib/catalog';
import { readTrackerLine } from '@/lib/phrases/tracker-line';
import { freeTrackerSlots } from '@/lib/purchases';
import { previewFormat } from '@/lib/tracker-form/describe';
import { checkForm, previewOf } from '@/lib/tracker-form/draft';
import { newValues } from '@/lib/tracker-form/values';
import { describeTracker } from '@/lib/trackers/describe';
import { openNewTracker } from '@/operations/navigation';
import { openTracker } from '@/operations/open-tracker';
import { perform } from '@/operations/perform';

function offers({ query, app, format, readings }: Search): PaletteItem[] {
  const { t, catalog } = format;
  const line = readTrackerLine(query, format);
  const values = newValues(line, {}, format);
  const form = checkForm(values, format);
  // A line like "water 2" is meant as a log, so don't offer it as a tracker name.
  const onlyLogs =
    line.highlights.length === 0 && readings.some(({ entry, problem }) => !problem || entry.value !== null);
  if (onlyLogs || form.problems.name) return [];

  const preview = previewOf(form);
  const offer = {
    id: 'create',
    icon: preview.icon,
    color: preview.color,
    title: t('palette.create', { name: preview.name }),
  };
  const openEditor = (): void => openNewTracker(catalog, query);
  if (freeTrackerSlots(catalog) === 0) return [{ ...offer, detail: t('palette.atLimit'), run: openEditor }];

  const setUp = { id: 'set-up', icon: 'options-outline', title: t('palette.setUp'), run: openEditor };
  const [problem] = Object.values(form.problems);
  if (problem) return [{ ...offer, problem: t(problem.key, problem.params) }, setUp];

  let created: Tracker | undefined;
  const create: PaletteItem = {
    ...offer,
    detail: describeTracker(previewFormat(format, form), preview),
    async save() {
      created = await perform(app, {
        name: { key: 'editor.operations.create' },
        write: (tx) => createTracker(tx, form.draft),
        notice: ({ name }) => t('editor.created', { name }),
      });
      return created;
    },
    run: () => created && openTracker(created.id),
  };
  return [create, setUp];
}

export const offerNewTracker: PaletteProvider = (search) => ({
  title: search.format.t('common.newTracker'),
  items: search.query ? offers(search) : [],
});
