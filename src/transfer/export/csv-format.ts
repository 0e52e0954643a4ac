import * as v from 'valibot';

import { pairFields } from '@/lib/records/checkins';
import { AMOUNT_FIELDS, trackerFields } from '@/lib/records/trackers';
import { nameProblem } from '@/lib/text/names';

export const CSV_COLUMNS = [
  'tracker',
  'timestamp',
  'value',
  'unit',
  'note',
  'utc_offset',
  'kind',
  'aggregation',
  'unit_id',
  'stars',
  'style',
  'blank_days',
  'overnight',
  'checkin',
  'checkin_run',
  'settings',
] as const;

const name = v.pipe(
  v.string(),
  v.check((text) => !nameProblem(text, [])),
);

/** The fields of a tracker that are written as they are stored. */
export const CARRIED_FIELDS = ['icon', 'color', 'group', 'hidden', 'decimals', 'schedule', ...AMOUNT_FIELDS] as const;

/** Stands for the tracker's own unit in its limits and goal, since a custom unit's id means nothing elsewhere. */
export const OWN_UNIT = 'own';

const settings = v.partial(
  v.object({
    ...v.pick(v.object(trackerFields), CARRIED_FIELDS).entries,
    unit: v.string(),
    unitId: v.string(),
    options: v.array(name),
    half: v.object({ notation: pairFields.notation, place: v.picklist([0, 1]) }),
  }),
);

/** What the rows of a tracker's entries don't show. Its first row holds this as JSON. */
export type CsvSettings = v.InferOutput<typeof settings>;

/** A cell that was emptied or damaged gives no settings, and the tracker is made from its rows. */
export const readCsvSettings = (cell: string): CsvSettings =>
  v.parse(v.fallback(v.pipe(v.string(), v.parseJson(), settings), {}), cell);
