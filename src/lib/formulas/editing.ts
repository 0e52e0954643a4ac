import type { Tracker } from '@/lib/catalog';
import { isConcealed } from '@/lib/catalog/concealment';
import { fold } from '@/lib/text/names';

import { cycleThrough, referenceTo } from './references';
import { inputProblem } from './rules';
import { functionNamed, nameIn, piecesOf, signNamed, type Stretch } from './scan';
import { FUNCTIONS, storeTokens, type FunctionName, type Sign } from './stored';
import { bracketed, FUNCTION_SPELLINGS, SIGN_SPELLINGS, type FormulaContext } from './text';

/** A formula being typed. An empty selection is the cursor. */
export interface Typing {
  text: string;
  selection: Stretch;
}

function replaced(text: string, { start, end }: Stretch, insertion: string): Typing {
  const cursor = start + insertion.length;
  return { text: text.slice(0, start) + insertion + text.slice(end), selection: { start: cursor, end: cursor } };
}

export function withSign({ text, selection }: Typing, sign: Sign): Typing {
  const [shown] = SIGN_SPELLINGS[sign];
  const before = text.slice(0, selection.start).trimEnd();
  if (sign === '(' || !/[\])\d]$/.test(before)) return replaced(text, selection, shown);
  return replaced(text, { ...selection, start: before.length }, sign === ')' ? shown : ` ${shown} `);
}

/** The name that is being typed at the cursor, with or without its bracket. */
function begunAt({ text, selection }: Typing): Stretch & { name: string | null } {
  const pieces = piecesOf(text.slice(0, selection.start));
  const last = pieces.at(-1);
  if (last?.kind === 'openName') {
    const rest = /^[^[\]]*\]/.exec(text.slice(selection.end))?.[0] ?? '';
    return { start: last.start, end: selection.end + rest.length, name: nameIn(last) };
  }
  const inName = pieces.map(({ kind, text: word }) => kind === 'word' && !signNamed(word));
  const first = pieces.at(inName.lastIndexOf(false) + 1);
  return first
    ? { start: first.start, end: selection.end, name: text.slice(first.start, selection.start) }
    : { ...selection, name: null };
}

export interface Offer {
  name: string;
  /** Absent for a function. */
  tracker?: Tracker;
  taken: Typing;
}

export interface Completion {
  /** Whether a name has been begun, so that Enter should finish it. */
  begun: boolean;
  /** The function whose tracker is being chosen. */
  within: FunctionName | undefined;
  /** Those that start with what was typed come first. */
  offers: Offer[];
}

/** The trackers and functions that could stand at the cursor, leaving out any that would be refused. */
export function completionAt({ catalog, locale }: FormulaContext, typing: Typing, ownId: string): Completion {
  const { text } = typing;
  const begun = begunAt(typing);
  const before = piecesOf(text.slice(0, begun.start));
  const within = before.at(-1)?.text === '(' ? functionNamed(before.at(-2)?.text ?? '') : undefined;
  const closing = within ? (/^\s*\)/.exec(text.slice(begun.end))?.[0] ?? '') : '';
  const place = { start: begun.start, end: begun.end + closing.length };

  const fits = (tracker: Tracker): boolean => {
    const reference = referenceTo(catalog, tracker);
    const trial = { id: ownId, name: '', formula: storeTokens([{ type: 'reference', reference }]) };
    return !inputProblem(catalog, { reference, use: within ?? 'value' }) && cycleThrough(catalog, trial) === undefined;
  };
  const trackers = catalog.trackers.filter(fits).map((tracker) => ({
    name: tracker.name,
    tracker,
    taken: replaced(text, place, bracketed(tracker.name) + (within ? ')' : '')),
  }));
  const isBracketed = begun.name !== null && text[begun.start] === '[';
  const functions = (within || isBracketed ? [] : FUNCTIONS)
    .map((name) => FUNCTION_SPELLINGS[name][locale.language])
    .map((name) => ({ name, taken: replaced(text, place, `${name}(`) }));

  const typed = fold(begun.name ?? '').trim();
  const foundAt = ({ name }: Offer): number => fold(name).indexOf(typed);
  // A hidden tracker is offered only to someone who asks for it.
  const offers = [
    ...trackers.filter(({ tracker }) => !isConcealed(tracker) && (typed || !tracker.hidden)),
    ...functions,
  ]
    .filter((offer) => foundAt(offer) >= 0)
    .sort((a, b) => (typed ? foundAt(a) - foundAt(b) || a.name.length - b.name.length : 0));
  return { begun: begun.name !== null, within, offers };
}
