import { EMPTY_CATALOG } from '@/lib/catalog';
import { withoutNoise } from '@/lib/numbers/precision';
import type { Message } from '@/lib/text/problem';
import { fieldContextOf } from '@/lib/trackers/form/draft';
import { readAmount } from '@/lib/units/read-amount';
import { unitNamed } from '@/lib/units/search';

import { translatorFor } from '../../test/support/translator';
import type { Subcommand } from './types';

/** How a number field in a unit reads a text. The unit is spelt as it would be in the editor's Unit field. */
export const amount: Subcommand = {
  usage: '"<text>" [--unit "<unit>"]',
  run(text, { locale, unit: spelling = '' }) {
    const unit = unitNamed(spelling, EMPTY_CATALOG.units, locale);
    const reading = readAmount(text, fieldContextOf({ kind: 'number', unit }, { catalog: EMPTY_CATALOG, locale }));
    if (reading.status === 'read') return { value: withoutNoise(reading.value) };
    const problem: Message = reading.status === 'refused' ? reading.problem : { key: 'entries.problem.numberMissing' };
    return { error: translatorFor(locale)(problem.key, problem.params) };
  },
};
