import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { dequal } from 'dequal';

import {
  appearanceOf,
  fieldsIn,
  isList,
  memberIn,
  membersOf,
  valuesIn,
  type MergeRules,
  type Values,
} from './merge-rules';
import { order } from './version';

// An edited record remembers each signer's last edit of each part. That tells an edit that replaced another from one
// that was made without seeing it, so devices reach the same result in whatever order versions arrive.

export interface Signature {
  at: number;
  /** A device's id, or one of its signers. */
  by: string;
  /** For a setting, what it needs of its leader. */
  needs?: string[];
}

export interface Edit extends Signature {
  /** Null once a device that had seen this edit replaced or dismissed it. */
  values: Values | null;
  /** For a leader, its settings at the time. They stand in for edits that don't suit it. */
  settings?: Values;
}

export interface Part {
  /** The base's values, or null if an edit has replaced them. */
  original: Values | null;
  /** Digests of the base values that edits replaced. They show whether a later base changed this part at all. */
  over: string[];
  edits: Edit[];
}

export interface History {
  rules: MergeRules;
  /** The latest version that was written whole: the record's creation, or an edit by release 1.0. */
  base: Signature;
  /** A part that is not here has never been edited. */
  parts: Map<string, Part>;
  content: Values;
}

/** An edit that nothing has replaced. The base's values count as one. */
export interface Candidate extends Edit {
  part: string;
  values: Values;
}

export const compareSignatures = (a: Signature, b: Signature): number => order(a.at, b.at) || order(a.by, b.by);

export function digestOf(values: Values): string {
  const text = JSON.stringify(values);
  return text === '{}' ? '' : bytesToHex(sha256(utf8ToBytes(text)).subarray(0, 4));
}

export const partIn = ({ rules, parts, content }: History, name: string): Part =>
  parts.get(name) ?? { original: valuesIn(rules, content, name), over: [], edits: [] };

/** The part with its original and its edits replaced, as far as `isGone` picks them. */
export function partWithout(history: History, name: string, isGone: (signature: Signature) => boolean): Part {
  const { original, over, edits } = partIn(history, name);
  const left = edits.map((edit): Edit => (isGone(edit) ? { at: edit.at, by: edit.by, values: null } : edit));
  if (!original || !isGone(history.base)) return { original, over, edits: left };
  return { original: null, over: [...over, digestOf(original)], edits: left };
}

/** Latest first, after `preferred`. */
export function candidatesFor(history: History, part: string, preferred?: Candidate): Candidate[] {
  const { original, edits } = partIn(history, part);
  const isPreferred = (edit: Edit): boolean => preferred?.part === part && compareSignatures(edit, preferred) === 0;
  return [...edits, { ...history.base, values: original }]
    .flatMap(({ values, ...edit }) => (values ? [{ ...edit, part, values }] : []))
    .sort((a, b) => order(isPreferred(b), isPreferred(a)) || compareSignatures(b, a));
}

/** The latest edit stands, except that a setting loses with a leader that it was written with or for. */
function standingValues(history: History, part: string, preferred?: Candidate): Values {
  const { rules } = history;
  const candidates = candidatesFor(history, part, preferred);
  const latest = candidates[0]?.values ?? {};
  if (!rules.settings?.names.includes(part) || preferred?.part === part) return latest;

  const [leader, ...others] = candidatesFor(history, rules.settings.leader, preferred);
  if (!leader) return latest;
  const losers = others.filter(({ values }) => appearanceOf(values) !== appearanceOf(leader.values));
  const present = rules.settings.needs(leader.values);
  const suits = ({ needs = [], ...edit }: Candidate): boolean =>
    needs.every((need) => present.includes(need)) && losers.every((loser) => compareSignatures(loser, edit) !== 0);
  return candidates.find(suits)?.values ?? (leader.settings ? valuesIn(rules, leader.settings, part) : latest);
}

/** A list's members in the given order. Those that the order doesn't know follow, as they were added. */
function standingMembers(history: History, list: string, ordered: readonly string[], preferred?: Candidate): string[] {
  const listed = [...history.parts.keys()]
    .filter((part) => memberIn(history.rules, part)?.list === list)
    .flatMap((part) => candidatesFor(history, part, preferred).slice(0, 1))
    .filter(({ values }) => values.listed)
    .sort((a, b) => compareSignatures(a, b) || order(a.part, b.part))
    .map(({ part }) => memberIn(history.rules, part)!.member);
  return [
    ...ordered.filter((member) => listed.includes(member)),
    ...listed.filter((member) => !ordered.includes(member)),
  ];
}

/** The record that a history's edits make, or would make if `preferred` had won. */
export function standingContent(history: History, preferred?: Candidate): Values {
  const { rules } = history;
  const content = new Map(Object.entries(history.content));
  for (const part of history.parts.keys()) {
    if (memberIn(rules, part)) continue;
    const values = standingValues(history, part, preferred);
    for (const field of fieldsIn(rules, part)) {
      const value = values[field];
      if (!Object.hasOwn(values, field)) content.delete(field);
      else
        content.set(
          field,
          rules.lists?.includes(field) && isList(value) ? standingMembers(history, field, value, preferred) : value,
        );
    }
  }
  return Object.fromEntries(content);
}

/** Two orders of a list disagree only about the members that both have. */
function sharedWith(rules: MergeRules, part: string, values: Values, other: Values): Values {
  if (!rules.lists?.includes(part) || !isList(values[part])) return values;
  return { ...values, [part]: values[part].filter((member) => membersOf(other[part]).includes(member)) };
}

/** The edits that lost to one made without seeing them, and that the user could tell from it. */
export function losersIn(history: History): Candidate[] {
  const { rules, parts, content } = history;
  return [...parts.keys()].flatMap((part) => {
    const standing = valuesIn(rules, content, part);
    return candidatesFor(history, part).filter(
      ({ values }) =>
        !dequal(values, standing) &&
        appearanceOf(sharedWith(rules, part, values, standing)) !==
          appearanceOf(sharedWith(rules, part, standing, values)),
    );
  });
}
