import type { RecordType } from './index';
import { AMOUNT_FIELDS } from './trackers';

/** Fields by name, with `deletedAt` among them. Those that hold their default are left out. */
export type Values = Record<string, unknown>;

/** How a record divides into parts, each of which wins or loses by itself in sync, restore and undo. */
export interface MergeRules {
  /** Fields that only make sense together form one part, named after the first. Any other field is a part alone. */
  together?: readonly (readonly string[])[];
  /** In these lists each member is a part, and so is the order. */
  lists?: readonly string[];
  /** Fields whose meaning depends on the `leader` part. An edit of one stands only while the leader has what it `needs`. */
  settings?: { leader: string; names: readonly string[]; needs(leader: Values): string[] };
}

/** A type that is not here wins or loses whole. */
export const MERGE_RULES: Partial<Record<RecordType, MergeRules>> = {
  setting: { together: [['value', 'deletedAt']], lists: ['value'] },
  unit: {
    together: [
      ['singular', 'plural'],
      ['symbol', 'symbolBefore'],
    ],
  },
  tracker: {
    together: [['kind', 'alsoReads', 'unitId', 'formerUnitIds', 'relabelIds']],
    lists: ['kindHistory'],
    settings: {
      leader: 'kind',
      names: [...AMOUNT_FIELDS, 'pastPlans', 'captureStyle', 'aggregation', 'meter', 'formula'],
      needs: ({ kind, relabelIds }) => [String(kind), ...membersOf(relabelIds)],
    },
  },
  option: {},
  marker: {},
  merge: { lists: ['seenEdits'] },
  checkin: { lists: ['trackerIds'] },
  card: { together: [['kind', 'trackerIds', 'checkinId', 'chartType']] },
  automation: {
    together: [
      ['trigger', 'cron', 'place', 'sourceTrackerId', 'condition'],
      ['action', 'targetTrackerId', 'amount', 'optionId', 'color', 'text'],
    ],
  },
  theme: { together: [['texture', 'mediaHash']] },
  timer: {
    together: [
      ['at', 'utcOffset'],
      ['pausedAt', 'pausedFor'],
    ],
  },
  session: { together: [['at', 'utcOffset']] },
  entry: {
    together: [
      // An option or a relabel belongs to one tracker, so a value means something only there.
      ['value', 'unitId', 'writtenAt', 'optionId', 'color', 'text', 'kind', 'trackerId'],
      ['at', 'utcOffset'],
    ],
  },
  attachment: { together: [['text', 'kind', 'mediaHash', 'mimeType', 'durationSec', 'deletedAt']] },
};

/** The user never sees these, so two edits that differ only in them are no conflict. */
const BOOKKEEPING = [
  'alsoReads',
  'createdAt',
  'createdOffset',
  'formerUnitIds',
  'importKey',
  'kindHistory',
  'pastPlans',
  'replacedBy',
  'seenEdits',
  'writtenAt',
];

/** Equal for values that the user could not tell apart. */
export function appearanceOf({ deletedAt, relabelIds, ...values }: Values): string {
  const shown = Object.entries(values).filter(([field]) => !BOOKKEEPING.includes(field));
  return JSON.stringify([shown, deletedAt !== undefined, membersOf(relabelIds).length]);
}

export const membersOf = (list: unknown): string[] => (isList(list) ? list : []);

export const isList = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every((member) => typeof member === 'string');

export const partOf = (rules: MergeRules, field: string): string =>
  rules.together?.find((fields) => fields.includes(field))?.[0] ?? field;

export const fieldsIn = (rules: MergeRules, part: string): readonly string[] =>
  rules.together?.find(([first]) => first === part) ?? [part];

/** The part of a list's member is named "list/member". */
export function memberIn(rules: MergeRules, part: string): { list: string; member: string } | undefined {
  const list = rules.lists?.find((name) => part.startsWith(`${name}/`));
  return list === undefined ? undefined : { list, member: part.slice(list.length + 1) };
}

/** The parts that these fields of a record fall into. */
export function partsOf(rules: MergeRules, content: Values, fields: readonly string[]): string[] {
  return fields.flatMap((field) => {
    const members = rules.lists?.includes(field) ? membersOf(content[field]) : [];
    return [partOf(rules, field), ...members.map((member) => `${field}/${member}`)];
  });
}

export function valuesIn(rules: MergeRules, content: Values, part: string): Values {
  const listed = memberIn(rules, part);
  if (listed) return membersOf(content[listed.list]).includes(listed.member) ? { listed: true } : {};
  return picked(content, fieldsIn(rules, part));
}

export function picked(values: object, fields: readonly string[]): Values {
  const present = fields.filter((field) => Object.hasOwn(values, field));
  return Object.fromEntries(present.map((field) => [field, (values as Values)[field]]));
}
