import { dequal } from 'dequal';

import { groupBy } from '@/lib/collections';

import { ADOPTED, differingFields } from './edits';
import { candidatesFor, compareSignatures, losersIn, partWithout, standingContent, type Candidate } from './history';
import { hasHistory, readHistory, versionWith } from './history-format';
import type { RecordType, Stored } from './index';
import { appearanceOf, fieldsIn, MERGE_RULES, picked, valuesIn, type Values } from './merge-rules';
import { fieldsOf, toRecord, type Version } from './version';

/** A value that lost to an edit made without seeing it. */
export interface Conflict<T extends RecordType = RecordType> {
  type: T;
  /** The record whose history holds the lost edit. */
  id: string;
  kept: Stored<T>;
  /** The record as it would be had the edit won. */
  lost: Stored<T>;
  /** The lost edit, followed by its equals and by the settings that lost with it. */
  edits: Candidate[];
}

export const lostFields = ({ kept, lost }: Conflict): Values => picked(lost, differingFields({ ...kept }, { ...lost }));

export const keyOfEdit = ({ part, at, by }: Candidate): string => `${part} ${at} ${by}`;

export function conflictsIn(type: RecordType, version: Version): Conflict[] {
  const rules = MERGE_RULES[type];
  if (!rules) return [];
  const history = readHistory(type, rules, version);
  const kept = toRecord(type, version);
  const isLeader = ({ part }: Candidate): number => Number(part === rules.settings?.leader);
  const losers = losersIn(history)
    .filter(({ at }) => at > ADOPTED)
    .sort((a, b) => isLeader(b) - isLeader(a));

  const conflicts: Conflict[] = [];
  for (const equals of groupBy(losers, ({ part, values }) => part + appearanceOf(values)).values()) {
    const [edit] = equals;
    if (conflicts.some(({ edits }) => edits.includes(edit))) continue;
    const content = standingContent(history, edit);
    const followers = losers.filter(
      ({ part, values }) => part !== edit.part && dequal(values, valuesIn(rules, content, part)),
    );
    const lost = { ...kept, deletedAt: null, ...fieldsOf(type, { body: JSON.stringify(content) }) };
    if (!dequal(lost, kept)) conflicts.push({ type, id: version.id, kept, lost, edits: [...equals, ...followers] });
  }
  return conflicts;
}

/** The version without these lost edits. Its stamp stays, since no value changes. */
export function dismissedVersion(type: RecordType, version: Version, edits: readonly Candidate[]): Version {
  const history = readHistory(type, MERGE_RULES[type]!, version);
  for (const edit of edits)
    history.parts.set(
      edit.part,
      partWithout(history, edit.part, (other) => compareSignatures(other, edit) === 0),
    );
  return versionWith(version.id, history);
}

/** The latest edit of each part of a tracker. */
export function latestEditsIn(version: Version): Candidate[] {
  if (!hasHistory(version)) return [];
  const history = readHistory('tracker', MERGE_RULES.tracker!, version);
  return [...history.parts].flatMap(([part, { edits }]) =>
    edits.length > 0 ? candidatesFor(history, part).slice(0, 1) : [],
  );
}

/** A merge sets aside the name and settings of one tracker. Edits of them that it had not seen have lost to it. */
export function conflictsWithMerge(absorbed: Version, kept: Stored<'tracker'>, seen: readonly string[]): Conflict[] {
  const theirs = fieldsOf('tracker', absorbed);
  const { leader, names } = MERGE_RULES.tracker!.settings!;
  return latestEditsIn(absorbed).flatMap((edit): Conflict[] => {
    const { part } = edit;
    if (seen.includes(keyOfEdit(edit)) || (theirs.kind !== kept.kind && [leader, ...names].includes(part))) return [];
    // Its relabels still apply to its entries, so only the unit that they are shown in was lost.
    const values = picked(theirs, part === leader ? ['unitId'] : fieldsIn(MERGE_RULES.tracker!, part));
    if (appearanceOf(values) === appearanceOf(picked(kept, Object.keys(values)))) return [];
    return [{ type: 'tracker', id: absorbed.id, kept, lost: { ...kept, ...values }, edits: [edit] }];
  });
}

/** False for a setting that was chosen for another kind of tracker, such as a maximum of 200 for what is now a rating. */
export function canBeTaken({ lost, edits: [{ needs }] }: Conflict): boolean {
  return !needs || needs.includes((lost as Stored<'tracker'>).kind);
}
