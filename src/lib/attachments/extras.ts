import type { Fields, Stored } from '@/lib/records';

export const EXTRA_TYPES = ['attachment', 'place', 'weather', 'calendarNote'] as const;
export type ExtraType = (typeof EXTRA_TYPES)[number];

/** What an entry or a check-in session holds beside its own fields. */
export type StoredExtras = { [Type in ExtraType]: Stored<Type>[] };

export type AttachmentContent = Omit<Fields<'attachment'>, 'ownerId'>;
export type Attachment = AttachmentContent & { id: string };
export type Weather = Pick<Fields<'weather'>, 'tempC' | 'symbol'>;

/** What a row of entries shows an icon for. */
export type ExtraKind = Attachment['kind'] | Exclude<ExtraType, 'attachment'>;

/** What a form has done to the extras since it opened. */
export interface ExtraChanges {
  /** Their ids last only as long as the form. */
  added: readonly Attachment[];
  removed: readonly { type: ExtraType; id: string }[];
  /** The edited text of saved text and link attachments, by id. */
  reworded: Readonly<Record<string, string>>;
  weather: Weather | null;
}

export const NO_EXTRAS: StoredExtras = { attachment: [], place: [], weather: [], calendarNote: [] };
export const NO_CHANGES: ExtraChanges = { added: [], removed: [], reworded: {}, weather: null };
