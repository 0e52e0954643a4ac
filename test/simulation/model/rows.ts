// The model works out what the devices should end up with from what each user saw and did. It shares no code with the
// app, and never reads the history that the app keeps in a record.

export interface Row {
  table: string;
  id: string;
  updated_at: number;
  device_id: string;
  deleted_at: number | null;
  erasure: string | null;
  body: string;
}

/** What the user meant by an action, where the rows alone don't say. */
export interface Intent {
  /** A number was typed for this entry, on a tracker of this kind and unit. */
  typed?: { entryId: string; kind: string; value: number; unitId: string | null };
  /** "Keep the numbers" on these merged trackers. */
  kept?: string[];
  /** An earlier state was brought back, by an undo, a restore or the review list. */
  returns?: boolean;
  /** A value in the review list was taken or dismissed. */
  reviews?: boolean;
  /** Only this record was meant to change. */
  only?: string;
}

/** One acknowledged action. */
export interface Step extends Intent {
  /** A clone is another writer with the same device id. */
  writer: object;
  /** The hashes of the photos that the writer had. */
  photos?: string[];
  before: Row[];
  after: Row[];
}

export const fieldsIn = (row: Row) => ({ ...JSON.parse(row.body), deletedAt: row.deleted_at });

export const keyOf = (row: Row) => `${row.table}/${row.id}`;

/** Each row that a step wrote, with what it replaced. */
export function changesIn({ before, after }: Step): [Row | undefined, Row][] {
  const earlier = new Map(before.map((row) => [keyOf(row), row]));
  const pairs = after.map((row): [Row | undefined, Row] => [earlier.get(keyOf(row)), row]);
  return pairs.filter(([was, row]) => was?.body !== row.body || was.updated_at !== row.updated_at);
}

export function append<Value>(lists: Map<string, Value[]>, key: string, ...values: Value[]) {
  lists.set(key, [...(lists.get(key) ?? []), ...values]);
}

/** A tracker that the app made for entries of another kind has a version 5 UUID. */
export const isMadeByApp = (trackerId: string) => trackerId[14] === '5';

/** The app makes this for the entries of an erased tracker, from whatever a device still knows of that. */
export const isRecovered = (trackerId: string) => trackerId.endsWith('-r');
