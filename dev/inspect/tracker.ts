import { EMPTY_CATALOG } from '@/lib/catalog';
import { readTrackerLine } from '@/lib/phrases/tracker-line';
import { fieldContextOf, checkForm } from '@/lib/tracker-form/draft';
import { newValues } from '@/lib/tracker-form/values';

import type { Subcommand } from './types';

/** The tracker that a new user would get by typing a line into the editor and pressing Enter. */
export const tracker: Subcommand = {
  usage: '"<line>"',
  run(line, { locale }) {
    const context = { catalog: EMPTY_CATALOG, locale };
    const values = newValues(readTrackerLine(line, context), {}, context);
    const { draft } = checkForm(values, context);
    const { unit } = fieldContextOf(values, context);
    return {
      name: draft.name,
      kind: draft.kind,
      unit: unit && { ...unit.names[locale.language], symbol: unit.symbol, custom: unit.custom },
      aggregation: draft.aggregation,
      min: draft.min?.value ?? null,
      max: draft.max?.value ?? null,
      options: draft.options?.map(({ label }) => label) ?? [],
    };
  },
};
