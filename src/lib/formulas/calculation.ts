import type { Catalog, Tracker } from '@/lib/catalog';
import { converted } from '@/lib/catalog/values';
import { hasFormula, measureOf } from '@/lib/kinds';
import { withoutCancellation } from '@/lib/numbers/precision';
import type { Message } from '@/lib/text/problem';

import { unitReadBy, type Calculated } from './references';
import { formulaProblem } from './rules';
import { countsDays, treeOf, type Input, type Operator, type Tree, type Use } from './tree';

/** Something that a formula takes from entries, itself or through other formulas. */
export interface Operand {
  tracker: Tracker;
  use: Use;
}

export const operandKey = ({ tracker, use }: Operand): string => `${use} ${tracker.id}`;

/** A source's number in its tracker's own unit, or in days. Null where it has none. */
type ValueOf = (operand: Operand) => number | null;

/** A number, or the reason that there is none. */
export type Result = number | Message;

export const resultNumber = (result: Result): number | null => (typeof result === 'number' ? result : null);

export interface Calculation {
  /** Each once. None where there is a fault. */
  operands: Operand[];
  /** Set where nothing that is logged could give a result. */
  fault: Message | undefined;
  run(valueOf: ValueOf): Result;
}

/** From here on, numbers are written with an exponent. */
const TOO_LARGE = 1e21;

// Noise left by terms that cancel would be shown, or divided by.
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

/** What a use is called. For a number, a yes is a value above zero. */
export const wordedUse = ({ tracker, use }: Operand): Use | 'daysSinceAboveZero' =>
  use === 'daysSinceYes' && measureOf(tracker) !== 'yes' ? 'daysSinceAboveZero' : use;

function lackOf({ tracker, use }: Operand): Message {
  const ofValue = tracker.meter ? 'noRise' : 'noValue';
  const lacks = {
    value: ofValue,
    latest: ofValue,
    daysSince: 'noValue',
    daysSinceYes: 'noYes',
    daysSinceAboveZero: 'noneAboveZero',
  } as const;
  const lack = lacks[wordedUse({ tracker, use })];
  return { key: `formulas.reason.${lack}`, params: { name: tracker.name } };
}

/** Works out one number from those of the steps before it. */
type Instruction = (valueOf: ValueOf, earlier: readonly Result[]) => Result;

/** Lays a formula and those under it out as steps, so that each is worked out once however often it is named. */
class Plan {
  readonly instructions: Instruction[] = [];
  readonly operands: Operand[] = [];
  fault: Message | undefined;
  private readonly places = new Map<string, number>();

  constructor(private readonly catalog: Catalog) {}

  /** `plain` is what a bare `[name]` takes: inside `latest(…)`, it too is carried forward. */
  formula(tracker: Calculated, plain: Use): Instruction {
    const fault = (this.fault ??= formulaProblem(this.catalog, tracker));
    return fault ? () => fault : this.branch(treeOf(tracker.formula)!, plain);
  }

  private branch(tree: Tree, plain: Use): Instruction {
    if (tree.type === 'number') return () => tree.value;
    if (tree.type === 'input') return this.input(tree, plain);
    const [left, right] = [this.branch(tree.left, plain), this.branch(tree.right, plain)];
    return (...given) => {
      const [a, b] = [left(...given), right(...given)];
      if (typeof a !== 'number') return a;
      return typeof b === 'number' ? bounded(OPERATIONS[tree.operator](a, b)) : b;
    };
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
    const lack = lackOf(operand);
    return (valueOf) => valueOf(operand) ?? lack;
  }
}

export function calculationOf(catalog: Catalog, tracker: Calculated): Calculation {
  const plan = new Plan(catalog);
  const last = plan.formula(tracker, 'value');
  const { fault, instructions, operands } = plan;
  if (fault) return { fault, operands: [], run: () => fault };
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

/** Where a tracker's numbers come from: its own entries, or a formula's sources. */
export const operandsOf = (catalog: Catalog, tracker: Tracker): Operand[] =>
  hasFormula(tracker) ? calculationOf(catalog, tracker).operands : [{ tracker, use: 'value' }];

/** Whether entries under any of these ids count in a tracker's numbers. */
export const readsEntriesOf = (catalog: Catalog, reader: Tracker, trackerIds: ReadonlySet<string>): boolean =>
  trackerIds.size > 0 &&
  operandsOf(catalog, reader).some(({ tracker }) => tracker.memberIds.some((id) => trackerIds.has(id)));

/** Whether a tracker's numbers change with no entry being logged. */
export const movesWithTime = (catalog: Catalog, tracker: Tracker): boolean =>
  operandsOf(catalog, tracker).some(({ use }) => countsDays(use));
