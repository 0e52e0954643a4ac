import { EMPTY_CATALOG } from '@/lib/catalog';
import { localeFor } from '@/lib/text/locale';
import type { CheckedForm } from '@/lib/trackers/form/draft';
import { formsFor } from '@/lib/trackers/form/offers';

export interface ScoredName {
  locale: string;
  text: string;
  answer: string;
  /** The label of each reading, best first. */
  labels: string[];
  /** Which reading is right, from 0, or -1 where none is. */
  place: number;
}

const KIND_LABELS: Record<string, string | undefined> = { rating: 'scale', time: 'clock' };
const TRAVELLED = ['km', 'mi', 'm', 'yd', 'nmi'];

function measureLabel({ draft }: CheckedForm): string {
  const { kind, meter, aggregation, unitId = null, min, max } = draft;
  if (kind !== 'number') return KIND_LABELS[kind] ?? kind;
  if (meter) return 'meter';
  const unit = EMPTY_CATALOG.units.get(unitId);
  const { id = '', category, symbol } = unit ?? {};
  if (category === 'length' && aggregation === 'sum' && TRAVELLED.includes(id)) return 'distance';
  if (category === 'money' || category === 'mass' || category === 'length') return `${category}:${aggregation}`;
  if (category === 'temperature' || id === 'percent') return category!;
  // Days that add up are counted, as in "Sick days", and milliseconds are a reading.
  if (category === 'time' && id !== 'ms' && (symbol || aggregation === 'avg')) return 'duration';
  if (aggregation === 'avg') return min && max && unitId === null ? 'scale' : 'level';
  return symbol && id !== 'iu' ? category! : 'count';
}

function labelOf(form: CheckedForm): string {
  const { goal } = form.draft;
  return measureLabel(form) + (goal ? ` ${goal.direction === 'atMost' ? 'limit' : 'goal'}=${goal.value}` : '');
}

/** "count|volume goal=8" is right as either, each with that goal. */
function rightLabels(answer: string): string[] {
  const [goal = ''] = / (?:goal|limit)=[\d.]+$/.exec(answer) ?? [];
  return answer.split('|').map((label) => (label.includes('=') ? label : label + goal));
}

/** Reads each name of a set. A reading is right when its measure and its goal, or its lack of one, both are. */
export function scoreSet(tsv: string): ScoredName[] {
  return tsv
    .trim()
    .split('\n')
    .map((row) => {
      const [locale, text, answer] = row.split('\t');
      const labels = formsFor(text, { catalog: EMPTY_CATALOG, locale: localeFor(locale) }).map(labelOf);
      const right = rightLabels(answer.trim());
      return { locale, text, answer, labels, place: labels.findIndex((label) => right.includes(label)) };
    });
}
