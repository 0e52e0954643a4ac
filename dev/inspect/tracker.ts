import { EMPTY_CATALOG } from '@/lib/catalog';
import { plannedCatalog } from '@/lib/checkins/adoption';
import { draftOf } from '@/lib/checkins/definition';
import { setOffersFor } from '@/lib/library/set-offers';
import type { Locale } from '@/lib/text/locale';
import { dayOf, isoDate, momentNow, type Day } from '@/lib/time/days';
import type { CheckedForm } from '@/lib/trackers/form/draft';
import { formsFor } from '@/lib/trackers/form/offers';
import { unitsWith } from '@/lib/units/custom';
import { clock } from '@/platform/clock';

import { translatorFor } from '../../test/support/translator';
import type { Subcommand } from './types';

const dateOf = (day: Day | undefined): string | undefined => (day === undefined ? undefined : isoDate(day));

function fieldsOf({ draft }: Pick<CheckedForm, 'draft'>, { language }: Locale, catalog = EMPTY_CATALOG): object {
  const unit = unitsWith(catalog, draft.newUnit).get(draft.unitId ?? null);
  const { goal } = draft;
  return {
    name: draft.name,
    kind: draft.kind,
    unit: unit && { ...unit.names[language], symbol: unit.symbol, custom: unit.custom },
    aggregation: draft.aggregation,
    min: draft.min?.value ?? null,
    max: draft.max?.value ?? null,
    options: draft.options?.map(({ label }) => label).filter(Boolean) ?? [],
    captureStyle: draft.captureStyle,
    defaultValue: draft.defaultValue?.value ?? null,
    meter: draft.meter,
    goal: goal ? { ...goal, unitId: undefined, since: dateOf(goal.since), by: dateOf(goal.by) } : null,
    schedule: draft.schedule ?? null,
    blankDays: draft.blankDays,
  };
}

/** The tracker that a new user would get by typing a line into the editor and pressing Enter, and the others on offer. */
export const tracker: Subcommand = {
  usage: '"<line>"',
  run(line, { locale }) {
    const today = dayOf(momentNow(clock), 0);
    const [best, ...otherReadings] = formsFor(line, { catalog: EMPTY_CATALOG, locale, today }).map((form) =>
      fieldsOf(form, locale),
    );
    const sets = setOffersFor(line, { catalog: EMPTY_CATALOG, locale, t: translatorFor(locale) });
    const readings = [best, ...otherReadings];
    const checkins = sets.map(({ adoption, plan }) => ({
      name: plan.name,
      kind: 'checkin',
      template: adoption.templateId ?? null,
      pair: adoption.definition.checkin.pair?.notation ?? null,
      places: plan.added,
      trackers: plan.rows.map((row) =>
        fieldsOf({ draft: draftOf(row.tracker) }, locale, plannedCatalog(adoption.definition, plan)),
      ),
    }));
    const [first, ...others] = sets[0]?.leads ? [...checkins, ...readings] : [...readings, ...checkins];
    return { ...first, otherReadings: others };
  },
};
