import * as v from 'valibot';

import { attachmentFields, calendarNoteFields, placeFields, weatherFields } from './attachments';
import { automationFields, firingFields } from './automations';
import { cardFields } from './cards';
import { checkinFields, sessionFields } from './checkins';
import { entryFields } from './entries';
import { pauseFields } from './goals';
import { markerFields } from './markers';
import { freeTryFields, ownershipFields } from './purchases';
import { connectedTrackerFields } from './sources';
import { themeFields } from './themes';
import { timerFields } from './timers';
import { mergeFields, optionFields, relabelFields, trackerFields, unitFields } from './trackers';

interface Declaration {
  table: string;
  fields: v.ObjectEntries;
  /** The fields that the table also has as columns, in snake case. */
  columns?: readonly string[];
  /** Few enough to be held in memory, in the catalog. */
  resident?: true;
  /** Deleted ones pile up and nothing shows them, so start-up doesn't load them. */
  fleeting?: true;
  /** Never synced, backed up or shared. */
  localOnly?: true;
  /**
   * Erasing the record that `column` names, in one of `tables`, strips this one too. With `onlyIfSeen`, one that the
   * erasing device never had is spared.
   */
  parent?: { column: string; tables: readonly string[]; onlyIfSeen?: boolean };
}

const ofTracker = { column: 'tracker_id', tables: ['trackers'], onlyIfSeen: true };
const owned = { columns: ['ownerId'], parent: { column: 'owner_id', tables: ['entries', 'sessions'] } };
const entries = {
  fields: entryFields,
  columns: Object.keys(entryFields).filter((name) => !['origin', 'kind'].includes(name)),
};

/** Every record type, parents first. Types, sync, backup and export all derive from this. */
const DECLARATIONS = {
  /** The id is the setting's name. */
  setting: { table: 'settings', fields: { value: v.unknown() }, resident: true },
  ownership: { table: 'ownerships', fields: ownershipFields, resident: true },
  freeTry: { table: 'free_tries', fields: freeTryFields, resident: true },
  unit: { table: 'units', fields: unitFields, resident: true },
  tracker: { table: 'trackers', fields: trackerFields, resident: true },
  option: { table: 'options', fields: optionFields, columns: ['trackerId'], resident: true, parent: ofTracker },
  merge: { table: 'merges', fields: mergeFields, resident: true },
  relabel: { table: 'relabels', fields: relabelFields, resident: true },
  /** A fractional key that orders the record of the same id in its list. */
  position: { table: 'positions', fields: { key: v.string() }, resident: true },
  checkin: { table: 'checkins', fields: checkinFields, resident: true },
  card: { table: 'cards', fields: cardFields, resident: true },
  automation: { table: 'automations', fields: automationFields, resident: true },
  firing: { table: 'firings', fields: firingFields, resident: true, parent: { column: 'id', tables: ['automations'] } },
  theme: { table: 'themes', fields: themeFields, resident: true },
  timer: {
    table: 'timers',
    fields: timerFields,
    columns: ['trackerId'],
    resident: true,
    fleeting: true,
    parent: ofTracker,
  },
  pause: { table: 'pauses', fields: pauseFields, columns: ['trackerId'], resident: true, parent: ofTracker },
  marker: { table: 'markers', fields: markerFields, columns: ['trackerId'], resident: true, parent: ofTracker },
  session: { table: 'sessions', fields: sessionFields, columns: ['checkinId', 'at'] },
  entry: { table: 'entries', ...entries, parent: ofTracker },
  attachment: { table: 'attachments', fields: attachmentFields, ...owned },
  place: { table: 'places', fields: placeFields, ...owned },
  weather: { table: 'weather', fields: weatherFields, ...owned },
  calendarNote: { table: 'calendar_notes', fields: calendarNoteFields, ...owned },
  connectedTracker: { table: 'connected_trackers', fields: connectedTrackerFields, resident: true, localOnly: true },
  connectedEntry: { table: 'connected_entries', ...entries, localOnly: true },
} as const satisfies Record<string, Declaration>;

type Declarations = typeof DECLARATIONS;
export type RecordType = keyof Declarations;
export type ResidentType = { [T in RecordType]: Declarations[T] extends { resident: true } ? T : never }[RecordType];

export const RECORDS: Record<RecordType, Declaration> = DECLARATIONS;
export const RECORD_TYPES = Object.keys(RECORDS) as RecordType[];
export const SYNCED_TYPES = RECORD_TYPES.filter((type) => !RECORDS[type].localOnly);

export const isRecordType = (type: string): type is RecordType => Object.hasOwn(RECORDS, type);
export const isResident = (type: RecordType): type is ResidentType => RECORDS[type].resident === true;
export const RESIDENT_TYPES = RECORD_TYPES.filter(isResident);

/** What every version of every record carries. */
export interface Stamp {
  id: string;
  updatedAt: number;
  deviceId: string;
  deletedAt: number | null;
  /** Set on a bare tombstone: the record itself was erased, or its parent was. */
  erasure: 'self' | 'parent' | null;
}

/** Removes the index signature that allows fields from later releases, so that a misspelt field is a type error. */
type Known<T> = T extends readonly unknown[]
  ? T
  : T extends object
    ? { [Key in keyof T as string extends Key ? never : Key]: Known<T[Key]> }
    : T;

type Output<Entries extends v.ObjectEntries> = Known<v.InferOutput<v.ObjectSchema<Entries, undefined>>>;
type Input<Entries extends v.ObjectEntries> = Known<v.InferInput<v.ObjectSchema<Entries, undefined>>>;
type FieldsByType = { [T in RecordType]: Output<Declarations[T]['fields']> };
type DraftsByType = { [T in RecordType]: Input<Declarations[T]['fields']> };

export type Fields<T extends RecordType> = FieldsByType[T];
/** The fields of a new record, where those with a default may be left out. */
export type NewFields<T extends RecordType> = DraftsByType[T];
export type Stored<T extends RecordType> = Stamp & Fields<T>;

export type Entry = Stored<'entry'>;
export type Goal = NonNullable<Fields<'tracker'>['goal']>;
export type TrackerSchedule = NonNullable<Fields<'tracker'>['schedule']>;
