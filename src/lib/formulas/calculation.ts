import type { Catalog, Tracker } from '@/lib/catalog';
import { converted } from '@/lib/catalog/values';
import { loggedTogether } from '@/lib/checkins/occasions';
import { withPartner } from '@/lib/checkins/pairs';
import { idsOf } from '@/lib/collections';
import { hasFormula, kindOf, measureOf } from '@/lib/kinds';
import { withoutCancellation } from '@/lib/numbers/precision';
import type { Message } from '@/lib/text/problem';

import { unitReadBy, type Calculated } from './references';
import { formulaProblem, inputProblem } from './rules';
import { hoursBetween, hoursOf } from './times';
import { countsDays, inputsIn, treeOf, type Input, type Operator, type Tree, type Use } from './tree';

/** Something that a formula takes from entries, itself or through other formulas. */
export interface Operand {
  tracker: Tracker;
  use: Use;
  /** For a time of day that is subtracted from another: that one's tracker. The time that led up to it is meant. */
  before?: Tracker;
  /** The formula's inputs that share a check-in with this one, itself included. They are read together. */
  together?: Tracker[];
}

export const operandKey = ({ tracker, use, before, together = [] }: Operand): string =>
  [use, tracker.id, before?.id, ...idsOf(together)].join(' ');

/** An operand's value in its tracker's unit or in days, or null if it has none. */
type ValueOf = (operand: Operand) => number | null;

/** A number, or the reason that there is none. */
export type Result = number | Message;

export const resultNumber = (result: Result): number | null => (typeof result === 'number' ? result : null);

export interface Calculation {
  /** The distinct operands. Empty if there is a fault. */
  operands: Operand[];
  /** Set if the formula is broken, so that no entries could give it a result. */
  fault: Message | undefined;
  run(valueOf: ValueOf): Result;
}

/** From here on, numbers are written with an exponent. */
const TOO_LARGE = 1e21;

// Removes the float error left when terms cancel, which would otherwise be shown or used as a divisor.
const add = (a: number, b: number): number =>
  a * b < 0 ? withoutCancellation(a + b, Math.max(Math.abs(a), Math.abs(b))) : a + b;

const OPERATIONS: Record<Operator, (a: number, b: number) => Result> = {
  '+': add,
  '-': (a, b) => add(a, -b),
  '*': (a, b) => a * b,
  '/': (a, b) => (b === 0 ? { key: 'formulas.reason.zero' } : a / b),
};

function bounded(result: Result): Result {
  if (typeof result !== 'number') return result;
  return Math.abs(result) < TOO_LARGE ? result + 0 : { key: 'formulas.reason.tooLarge' };
}

/** The use to show in text. For a number tracker, "yes" is described as "above zero". */
export const displayedUse = ({ tracker, use }: Operand): Use | 'daysSinceAboveZero' =>
  use === 'daysSinceYes' && measureOf(tracker) !== 'yes' ? 'daysSinceAboveZero' : use;

function missingValueReason({ tracker, use }: Operand): Message {
  const ofValue = tracker.meter ? 'noRise' : 'noValue';
  const lacks = {
    value: ofValue,
    latest: ofValue,
    daysSince: 'noValue',
    daysSinceYes: 'noYes',
    daysSinceAboveZero: 'noneAboveZero',
  } as const;
  const lack = lacks[displayedUse({ tracker, use })];
  return { key: `formulas.reason.${lack}`, params: { name: tracker.name } };
}

/** Computes one number from the results of earlier instructions. */
type Instruction = (valueOf: ValueOf, earlier: readonly Result[]) => Result;

function combined(left: Instruction, right: Instruction, operate: (a: number, b: number) => Result): Instruction {
  return (...given) => {
    const [a, b] = [left(...given), right(...given)];
    if (typeof a !== 'number') return a;
    return typeof b === 'number' ? bounded(operate(a, b)) : b;
  };
}

const trees = new WeakMap<Calculated, Tree | null>();

/** In a chain, each formula is compiled again for every one that builds on it. */
function parsedFormula(tracker: Calculated): Tree | null {
  if (!trees.has(tracker)) trees.set(tracker, treeOf(tracker.formula));
  return trees.get(tracker)!;
}

/** Compiles a formula and its nested formulas to instructions, so that each is evaluated only once. */
class Plan {
  readonly instructions: Instruction[] = [];
  readonly operands: Operand[] = [];
  fault: Message | undefined;
  private readonly places = new Map<string, number>();

  /** The formulas that are being compiled, by id. Meeting one of them again is a cycle. */
  private readonly open = new Map<string, Calculated>();

  constructor(private readonly catalog: Catalog) {}

  /** `plain` is the use given to a bare `[name]`, so that `latest(…)` also applies inside a nested formula. */
  formula(tracker: Calculated, plain: Use): Instruction {
    const { catalog, open } = this;
    const tree = parsedFormula(tracker);
    const inputs = inputsIn(tree);
    const repeated = inputs.flatMap(
      ({ reference }) => open.get(catalog.trackerById.get(reference.trackerId)?.id ?? reference.trackerId) ?? [],
    );
    // Searching for a cycle walks every formula below this one, so it waits until something is known to be wrong.
    if (repeated.length > 0 || inputs.length === 0 || inputs.some((input) => inputProblem(catalog, input)))
      this.fault ??= formulaProblem(catalog, repeated.at(0) ?? tracker);
    const { fault } = this;
    if (fault) return () => fault;
    open.set(tracker.id, tracker);
    const instruction = this.branch(tree!, plain);
    open.delete(tracker.id);
    return instruction;
  }

  private branch(tree: Tree, plain: Use): Instruction {
    if (tree.type === 'number') return () => tree.value;
    if (tree.type === 'input') return this.input(tree, plain);
    const [end, start] = [this.timeIn(tree.left, plain), this.timeIn(tree.right, plain)];
    if (tree.operator !== '-' || !end || !start)
      return combined(this.branch(tree.left, plain), this.branch(tree.right, plain), OPERATIONS[tree.operator]);
    const before = end.use === 'value' && start.use === 'value' ? end.tracker : undefined;
    const [last, first] = [end, { ...start, before }].map((operand) => this.placeOf(operand));
    return combined(
      (_, earlier) => earlier[last],
      (_, earlier) => earlier[first],
      hoursBetween,
    );
  }

  /** The operand of a branch that is just a time of day. */
  private timeIn(tree: Tree, plain: Use): Operand | undefined {
    if (tree.type !== 'input' || countsDays(tree.use)) return undefined;
    const tracker = this.catalog.trackerById.get(tree.reference.trackerId)!;
    return kindOf(tracker).circular && { tracker, use: tree.use === 'value' ? plain : tree.use };
  }

  private input({ reference, use }: Input, plain: Use): Instruction {
    const { catalog } = this;
    const tracker = catalog.trackerById.get(reference.trackerId)!;
    const place = this.placeOf({ tracker, use: use === 'value' ? plain : use });
    const unitId = countsDays(use) ? tracker.unitId : unitReadBy(catalog, reference, tracker);
    const conversion = catalog.units.conversion(tracker.unitId, unitId)!;
    return (_, earlier) => {
      const result = earlier[place];
      return typeof result === 'number' ? bounded(converted(result, conversion)) : result;
    };
  }

  private placeOf(operand: Operand): number {
    const key = operandKey(operand);
    const place = this.places.get(key) ?? this.instructions.push(this.instructionFor(operand)) - 1;
    this.places.set(key, place);
    return place;
  }

  private instructionFor(operand: Operand): Instruction {
    if (hasFormula(operand.tracker)) return this.formula(operand.tracker, operand.use);
    this.operands.push(operand);
    const lack = missingValueReason(operand);
    const isTime = kindOf(operand.tracker).circular && !countsDays(operand.use);
    return (valueOf) => {
      const value = valueOf(operand);
      return value === null ? lack : isTime ? hoursOf(operand.tracker, value) : value;
    };
  }
}

export function calculationOf(catalog: Catalog, tracker: Calculated): Calculation {
  const plan = new Plan(catalog);
  const last = plan.formula(tracker, 'value');
  const { fault, instructions, operands } = plan;
  if (fault) return { fault, operands: [], run: () => fault };
  // Times of day have their own way of pairing up.
  const amounts = operands.filter((operand) => operand.use === 'value' && !kindOf(operand.tracker).circular);
  for (const group of loggedTogether(
    catalog,
    amounts.map((operand) => operand.tracker),
  ))
    for (const operand of amounts) if (group.includes(operand.tracker)) operand.together = group;
  return {
    fault,
    operands,
    run(valueOf) {
      const results: Result[] = [];
      for (const instruction of instructions) results.push(instruction(valueOf, results));
      return last(valueOf, results);
    },
  };
}

/** A formula's operands or, for any other tracker, the tracker itself. */
export const operandsOf = (catalog: Catalog, tracker: Tracker): Operand[] =>
  hasFormula(tracker) ? calculationOf(catalog, tracker).operands : [{ tracker, use: 'value' }];

/** A formula's inputs, where it takes nothing but values that one check-in holds. */
export function inputsLoggedTogether(catalog: Catalog, tracker: Tracker): Tracker[] | undefined {
  const operands = operandsOf(catalog, tracker);
  return operands.find(({ together }) => together?.length === operands.length)?.together;
}

/** Whether entries under any of these ids count in a tracker's numbers. */
export const readsEntriesOf = (catalog: Catalog, reader: Tracker, trackerIds: ReadonlySet<string>): boolean =>
  trackerIds.size > 0 &&
  operandsOf(catalog, reader)
    .flatMap(({ tracker }) => withPartner(catalog, tracker))
    .some(({ memberIds }) => memberIds.some((id) => trackerIds.has(id)));

/** Whether a tracker's numbers change with no entry being logged. */
export const isTimeDependent = (catalog: Catalog, tracker: Tracker): boolean =>
  operandsOf(catalog, tracker).some(({ use }) => countsDays(use));
