import { groupBy } from '@/lib/collections';

import { compareVersions } from './compare-versions';
import { compareSignatures, digestOf, partIn, standingContent, type Edit, type History, type Part } from './history';
import { hasHistory, readHistory, versionWith } from './history-format';
import type { RecordType } from './index';
import { MERGE_RULES, partsOf } from './merge-rules';
import { isReadable, order, type Version } from './version';

/**
 * Different things can have one signature if a device and its copy both write a record whole. Any rule settles that.
 */
const either = <Value>(a: Value, b: Value): Value => (JSON.stringify(a) > JSON.stringify(b) ? a : b);

function laterEdit(a: Edit, b: Edit): Edit {
  const lead = order(a.at, b.at) || order(a.values === null, b.values === null);
  return lead === 0 ? either(a, b) : lead > 0 ? a : b;
}

function mergeHistories(a: History, b: History): History {
  const { rules } = a;
  const lead = compareSignatures(a.base, b.base);
  const names = [a, b].flatMap(({ parts, content }) => [
    ...parts.keys(),
    ...partsOf(rules, content, Object.keys(content)),
  ]);
  const mergePart = (name: string): [string, Part] => {
    const [first, second] = [partIn(a, name), partIn(b, name)];
    const over = [...first.over, ...second.over];
    const tied = first.original && second.original && either(first.original, second.original);
    const original = lead === 0 ? tied : (lead > 0 ? first : second).original;
    const isReplaced = original && over.length > 0 && over.includes(digestOf(original));
    const bySigner = groupBy([...first.edits, ...second.edits], ({ by }) => by);
    const edits = Array.from(bySigner.values(), (own) => own.reduce(laterEdit));
    return [name, { original: isReplaced ? null : original, over, edits }];
  };
  const base = lead === 0 ? either(a.base, b.base) : (lead > 0 ? a : b).base;
  const merged = { rules, base, parts: new Map([...new Set(names)].map(mergePart)), content: {} };
  return { ...merged, content: standingContent(merged) };
}

const isSame = (a: Version, b: Version): boolean => a.body === b.body && compareVersions(a, b) === 0;

/**
 * The version that holds the edits of both, which is `a` or `b` itself if that has them all. The order of the two
 * makes no difference. A foreign record cannot be divided into parts, so it wins or loses whole.
 */
export function mergeVersions(type: RecordType | 'foreign', a: Version, b: Version): Version {
  const latest = (): Version => (compareVersions(b, a) > 0 ? b : a);
  if (type === 'foreign' || a.erasure || b.erasure || isSame(a, b)) return latest();
  const rules = MERGE_RULES[type];
  if (!rules || !(hasHistory(a) || hasHistory(b))) return latest();

  const [edited, other] = hasHistory(b) ? [b, a] : [a, b];
  const history = readHistory(type, rules, edited);
  // Nearly always, an edit meets the version that it was made on.
  if (!hasHistory(other) && compareSignatures({ at: other.updatedAt, by: other.deviceId }, history.base) <= 0)
    return edited;
  const [first, second] = [a, b].map((version) => (version === edited ? history : readHistory(type, rules, version)));
  const merged = versionWith(a.id, mergeHistories(first, second));
  // Nothing has checked the values inside a history, so they may not make a valid record.
  return [a, b].find((version) => isSame(version, merged)) ?? (isReadable(type, merged) ? merged : latest());
}

export interface Verdict {
  /** The new version of each record that the incoming ones change. */
  won: Version[];
  /** Records whose new version combines edits, so that neither side had it. */
  combinedIds: Set<string>;
  /** Records of ours that hold nothing beyond an incoming version. */
  matchedIds: string[];
  /** Records of ours that hold something that an incoming version lacks. */
  keptIds: string[];
  /** Whether an incoming version holds content that was erased here. */
  holdsErased: boolean;
}

export function judgeVersions(
  type: RecordType | 'foreign',
  ours: ReadonlyMap<string, Version>,
  incoming: readonly Version[],
): Verdict {
  const winners = new Map<string, Version>();
  const verdict = { combinedIds: new Set<string>(), keptIds: [] as string[], holdsErased: false };
  const matchedIds = new Set<string>();
  for (const version of incoming) {
    const { id } = version;
    const held = winners.get(id) ?? ours.get(id);
    const merged = held ? mergeVersions(type, held, version) : version;
    if (merged !== held) winners.set(id, merged);
    if (!held) continue;
    if (isSame(merged, version)) {
      matchedIds.add(id);
      verdict.combinedIds.delete(id);
    } else if (merged === held) {
      verdict.keptIds.push(id);
      verdict.holdsErased ||= held.erasure !== null && !version.erasure;
    } else {
      verdict.keptIds.push(id);
      matchedIds.delete(id);
      verdict.combinedIds.add(id);
    }
  }
  return { ...verdict, won: [...winners.values()], matchedIds: [...matchedIds] };
}
