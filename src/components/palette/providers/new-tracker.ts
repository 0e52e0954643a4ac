import type { PaletteItem, PaletteProvider, Search } from '@/components/palette/types';
import type { Tracker } from '@/lib/catalog';
import { freeTrackerSlots } from '@/lib/purchases';
import { previewOf, type CheckedForm } from '@/lib/trackers/form/draft';
import { describeOffer, formsFor } from '@/lib/trackers/form/offers';
import { isTwoValues } from '@/lib/units/two-values';
import { createTrackerOperation } from '@/operations/create-tracker';
import { openNewTracker } from '@/operations/navigation';
import { openTracker } from '@/operations/open-tracker';
import { perform } from '@/operations/perform';

import { namesASet, setCreations, setsIn } from './sets';

/** Makes the tracker on Enter, or opens the editor where it needs more: a choice may lack its options. */
function creation({ query, app, format }: Search, form: CheckedForm): Pick<PaletteItem, 'save' | 'run'> {
  if (Object.keys(form.problems).length > 0) return { run: () => openNewTracker(format.catalog, query) };
  let created: Tracker | undefined;
  return {
    async save() {
      created = await perform(app, createTrackerOperation(app, form.draft));
      return created;
    },
    run: () => created && openTracker(created.id),
  };
}

function offers(search: Search): PaletteItem[] {
  const { query, format, readings } = search;
  const { t, catalog } = format;
  const [best, ...others] = formsFor(query, { ...format, today: search.calendar.today });
  // "water 2" is a log, so it isn't offered as a tracker's name.
  const onlyLogs =
    best.draft.name === query.trim() && readings.some(({ entry, problem }) => !problem || entry.value !== null);
  if (onlyLogs || best.problems.name) return [];

  const { icon, color, name } = previewOf(best);
  const offer = { id: 'create', icon, color, title: t('palette.create', { name }) };
  const openEditor = (): void => openNewTracker(catalog, query);
  if (freeTrackerSlots(catalog) === 0) return [{ ...offer, detail: t('palette.atLimit'), run: openEditor }];

  const words = describeOffer(format, best);
  const alternatives = others
    .filter(({ problems }) => Object.keys(problems).length === 0)
    .map((form, index): PaletteItem => {
      const { title, ...reading } = describeOffer(format, form);
      return {
        ...reading,
        ...creation(search, form),
        id: `create-${index}`,
        title: t('editor.readings.as', { reading: title }),
      };
    });
  return [
    { ...offer, ...creation(search, best), detail: `${words.title} · ${words.detail}` },
    ...alternatives,
    { id: 'set-up', icon: 'options-outline', title: t('palette.setUp'), run: openEditor },
  ];
}

function withSets(search: Search): PaletteItem[] {
  if (setsIn(search).length > 0 || search.readings.some(({ problem }) => problem && isTwoValues(problem))) return [];
  const [single, sets] = [offers(search), setCreations(search)];
  const setUp = single.filter(({ id }) => id === 'set-up');
  return namesASet(search)
    ? [...sets, ...setUp]
    : [...single.filter((item) => !setUp.includes(item)), ...sets, ...setUp];
}

export const offerNewTracker: PaletteProvider = (search) => ({
  title: search.format.t('common.newTracker'),
  items: search.query ? withSets(search) : [],
});
