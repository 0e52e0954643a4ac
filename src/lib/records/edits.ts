import { dequal } from 'dequal';

import {
  candidatesFor,
  compareSignatures,
  losersIn,
  partWithout,
  standingContent,
  type History,
  type Signature,
} from './history';
import { readHistory, versionWith } from './history-format';
import type { RecordType } from './index';
import { appearanceOf, membersOf, MERGE_RULES, partsOf, picked, valuesIn, type Values } from './merge-rules';
import { mergeVersions } from './merging';
import { checkFields, fieldsOf, nextStamp, toBody, withoutDefaults, type Version } from './version';

export interface Author {
  now: number;
  signer: string;
}

/** The app stamps what it writes by itself 0, or 1 to withdraw it. Once a person edits such a record, it beats both. */
export const ADOPTED = 2;

export const differingFields = (a: Values, b: Values): string[] =>
  Object.keys({ ...a, ...b }).filter((field) => !dequal(a[field], b[field]));

/** The list only grows, even in an undo or a restore, because entries may have been logged for any kind in it. */
function kindHistoryAfter(before: Values, kind: unknown): unknown {
  if (kind === before.kind) return before.kindHistory;
  return [...new Set([...membersOf(before.kindHistory), before.kind, kind])];
}

/** A change that the user can't see, such as a restore of bookkeeping, leaves the part's review items as they are. */
function sparedBy(history: History, content: Values, part: string): Signature[] {
  const [before, after] = [history.content, content].map((values) => valuesIn(history.rules, values, part));
  const isUnseen = appearanceOf(before) === appearanceOf(after);
  return isUnseen ? losersIn(history).filter((loser) => loser.part === part) : [];
}

/** A part holds one edit for each signer, so a signer whose edit awaits review signs further ones with another digit. */
const freeSigner = (history: History, signer: string): string =>
  losersIn(history).some(({ by }) => by === signer) ? freeSigner(history, `${signer}0`) : signer;

/** Records the edits that turn a history's content into `content`. Each replaces all that its part has seen, or `only` one. */
function withEdits(history: History, content: Values, signature: Signature, only?: Signature): History {
  const { rules, base } = history;
  const { settings, lists = [] } = rules;
  const next = { rules, content, base: { ...base, at: Math.max(base.at, ADOPTED) }, parts: new Map(history.parts) };
  const changedSince = (earlier: Values): string[] => {
    const fields = differingFields(earlier, content);
    const names = new Set([earlier, content].flatMap((values) => partsOf(rules, values, fields)));
    return [...names].filter((name) => !dequal(valuesIn(rules, earlier, name), valuesIn(rules, content, name)));
  };
  const write = (name: string): void => {
    const spared = sparedBy(history, content, name);
    const isGone = (other: Signature): boolean =>
      only ? compareSignatures(other, only) === 0 : spared.every((loser) => compareSignatures(other, loser) !== 0);
    const { edits, ...part } = partWithout(history, name, isGone);
    const edit = {
      ...signature,
      values: valuesIn(rules, content, name),
      needs: settings?.names.includes(name) ? settings.needs(content) : undefined,
      settings: settings?.leader === name ? picked(content, settings.names) : undefined,
    };
    next.parts.set(name, { ...part, edits: [...edits.filter(({ by }) => by !== signature.by), edit] });
  };

  // A list's order is written only if its members alone don't give it, so that adding one never undoes a move.
  for (const name of changedSince(history.content)) if (!lists.includes(name)) write(name);
  if (settings || lists.length > 0) changedSince(standingContent(next)).forEach(write);
  return next;
}

const valuesOf = (type: RecordType, version: Version): Values =>
  Object.assign(fieldsOf(type, version), { deletedAt: version.deletedAt });

/** The version after a change to some of its fields, which are checked. It is the same one if they change nothing. */
export function editedVersion(type: RecordType, version: Version, patch: Values, author: Author): Version {
  const before = valuesOf(type, version);
  return changedVersion(type, version, before, { ...before, ...patch }, author);
}

function changedVersion(type: RecordType, version: Version, before: Values, after: Values, author: Author): Version {
  const { now, signer } = author;
  if (type === 'tracker') after.kindHistory = kindHistoryAfter(before, after.kind);
  if (differingFields(before, after).length === 0) return version;

  const { deletedAt, ...unchecked } = after;
  const fields = checkFields(type, unchecked);
  const at = nextStamp(now, version);
  const rules = MERGE_RULES[type];
  const stamp = { updatedAt: at, deviceId: signer, deletedAt: deletedAt as number | null };
  if (!rules) return { ...version, ...stamp, body: toBody(type, fields) };
  const content = withoutDefaults(type, { ...fields, deletedAt: deletedAt ?? undefined });
  const history = readHistory(type, rules, version);
  return versionWith(version.id, withEdits(history, content, { at, by: freeSigner(history, signer) }));
}

/**
 * Rewords the standing edit of one part on the app's own account. Its signature comes next after that edit's, so every
 * device writes the same, and it beats no edit that the other would have lost to.
 */
export function amendedVersion(type: RecordType, version: Version, part: string, patch: Values): Version {
  const history = readHistory(type, MERGE_RULES[type]!, version);
  const [standing] = candidatesFor(history, part);
  const content = withoutDefaults(type, { ...history.content, ...patch });
  return versionWith(version.id, withEdits(history, content, { at: standing.at, by: `${standing.by}+` }, standing));
}

/** Our record with a backup's content, as an edit that follows all that either has seen. */
export function restoredVersion(type: RecordType, ours: Version, theirs: Version, author: Author): Version {
  const merged = mergeVersions(type, ours, theirs);
  if (merged === theirs) return theirs;
  return changedVersion(type, merged, valuesOf(type, merged), valuesOf(type, theirs), author);
}
