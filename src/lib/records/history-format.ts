import { dequal } from 'dequal';
import * as v from 'valibot';

import { compareSignatures, losersIn, partIn, type Edit, type History, type Part, type Signature } from './history';
import type { RecordType } from './index';
import { partsOf, picked, valuesIn, type MergeRules, type Values } from './merge-rules';
import { HISTORY_FIELD, order, withoutDefaults, type Version } from './version';

/** A body holds this text if an edit in it has lost. An index finds such records by it. */
export const REVIEW_MARK = '"_review":true';

const VALUES = v.custom<Values>((input) => typeof input === 'object' && input !== null);
const SIGNATURE = { at: v.pipe(v.number(), v.safeInteger()), by: v.string(), needs: v.optional(v.array(v.string())) };
const EDIT = v.object({ ...SIGNATURE, values: v.nullish(VALUES), settings: v.optional(VALUES) });
const PART = v.object({ original: v.optional(VALUES), over: v.array(v.string()), edits: v.array(EDIT) });
const STORED = v.object({ ...SIGNATURE, parts: v.record(v.string(), PART) });

export const hasHistory = ({ body }: Version): boolean => body.includes(`"${HISTORY_FIELD}":`);

function latestIn({ base, parts }: History): Signature {
  const edits = [...parts.values()].flatMap((part): Signature[] => part.edits);
  return edits.reduce((latest, edit) => (compareSignatures(edit, latest) > 0 ? edit : latest), base);
}

function parsed(rules: MergeRules, content: Values, stored: unknown): History | undefined {
  const result = stored !== undefined && v.safeParse(STORED, stored);
  if (!result || !result.success) return undefined;
  const { parts, ...base } = result.output;
  const unpacked = Object.entries(parts).map(([name, { original = null, over, edits }]): [string, Part] => {
    const standing = valuesIn(rules, content, name);
    return [name, { original, over, edits: edits.map(({ values = standing, ...edit }) => ({ ...edit, values })) }];
  });
  return { rules, base, parts: new Map(unpacked), content };
}

/** A version whose history doesn't end with its own stamp was written whole, by a program that only carried it along. */
export function readHistory(type: RecordType, rules: MergeRules, version: Version): History {
  const { [HISTORY_FIELD]: stored, ...fields } = JSON.parse(version.body);
  const content = withoutDefaults(type, { ...fields, deletedAt: version.deletedAt ?? undefined });
  const signature = { at: version.updatedAt, by: version.deviceId, needs: rules.settings?.needs(content) };
  const kept = parsed(rules, content, stored);
  const isCurrent = kept && compareSignatures(latestIn(kept), signature) === 0;
  const history = isCurrent ? kept : { rules, base: signature, parts: new Map(), content };

  // An edit of another part can change what these hold.
  const dependent = [...(rules.settings?.names ?? []), ...(rules.lists ?? [])];
  for (const name of partsOf(rules, content, dependent)) history.parts.set(name, partIn(history, name));
  return history;
}

/** Values that the record's fields hold are not repeated. */
function packed({ original, over, edits }: Part, standing: Values): object | undefined {
  if (edits.length === 0 && over.length === 0 && dequal(original, standing)) return undefined;
  const packedEdit = ({ at, by, needs, settings, values }: Edit): object => ({
    at,
    by,
    needs,
    settings,
    values: dequal(values, standing) ? undefined : values,
  });
  return {
    original: original ?? undefined,
    over: [...new Set(over)].sort(),
    edits: [...edits].sort(compareSignatures).map(packedEdit),
  };
}

/** Everything is sorted, so that devices with the same history write the same text. */
export function versionWith(id: string, history: History): Version {
  const { rules, base, content } = history;
  const { deletedAt = null, ...fields } = content;
  const parts = [...history.parts]
    .sort(([a], [b]) => order(a, b))
    .map(([name, part]) => [name, packed(part, valuesIn(rules, content, name))]);
  const stored = {
    at: base.at,
    by: base.by,
    needs: base.needs,
    parts: Object.fromEntries(parts),
    _review: losersIn(history).length > 0 || undefined,
  };
  const body = JSON.stringify({ ...picked(fields, Object.keys(fields).sort()), [HISTORY_FIELD]: stored });
  const { at, by } = latestIn(history);
  return { id, updatedAt: at, deviceId: by, deletedAt: deletedAt as number | null, erasure: null, body };
}
