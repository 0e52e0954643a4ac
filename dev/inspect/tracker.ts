import { EMPTY_CATALOG } from '@/lib/catalog';
import type { Locale } from '@/lib/text/locale';
import { dayOf, isoDate, momentNow, type Day } from '@/lib/time/days';
import type { CheckedForm } from '@/lib/tracker-form/draft';
import { formsFor } from '@/lib/tracker-form/offers';
import { unitsWith } from '@/lib/units/custom';
import { clock } from '@/platform/clock';

import type { Subcommand } from './types';

const dateOf = (day: Day | undefined): string | undefined => (day === undefined ? undefined : isoDate(day));

function fieldsOf({ draft }: CheckedForm, { language }: Locale): object {
  const unit = unitsWith(EMPTY_CATALOG, draft.newUnit).get(draft.unitId ?? null);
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
    return { ...best, otherReadings };
  },
};
