import type { Catalog, Tracker } from '@/lib/catalog';
import { converted } from '@/lib/catalog/values';
import { withoutCancellation } from '@/lib/precision';
import type { Message } from '@/lib/problem';

import { unitReadBy, type Calculated } from './references';
import { formulaProblem } from './rules';
import { countsDays, treeOf, type Input, type Operator, type Tree, type Use } from './tree';

/** Something that a formula takes from entries, itself or through other formulas. */
export interface Source {
  tracker: Tracker;
  use: Use;
}

export const sourceKey = ({ tracker, use }: Source): string => `${use} ${tracker.id}`;

/** A source's number in its tracker's own unit, or in days. Null where it has none. */
type ValueOf = (source: Source) => number | null;

/** A number, or the reason that there is none. */
export type Result = number | Message;

export const resultNumber = (result: Result): number | null => (typeof result === 'number' ? result : null);

export interface Calculation {
  /** Each once. None where there is a fault. */
  sources: Source[];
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
export const wordedUse = ({ tracker, use }: Source): Use | 'daysSinceAboveZero' =>
  use === 'daysSinceYes' && tracker.kind !== 'yesno' ? 'daysSinceAboveZero' : use;

function lackOf({ tracker, use }: Source): Message {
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
type Step = (valueOf: ValueOf, earlier: readonly Result[]) => Result;

/** Lays a formula and those under it out as steps, so that each is worked out once however often it is named. */
class Plan {
  readonly steps: Step[] = [];
  readonly sources: Source[] = [];
  fault: Message | undefined;
  private readonly places = new Map<string, number>();

  constructor(private readonly catalog: Catalog) {}

  /** `plain` is what a bare `[name]` takes: inside `latest(…)`, it too is carried forward. */
  formula(tracker: Calculated, plain: Use): Step {
    const fault = (this.fault ??= formulaProblem(this.catalog, tracker));
    return fault ? () => fault : this.branch(treeOf(tracker.formula)!, plain);
  }

  private branch(tree: Tree, plain: Use): Step {
    if (tree.type === 'number') return () => tree.value;
    if (tree.type === 'input') return this.input(tree, plain);
    const [left, right] = [this.branch(tree.left, plain), this.branch(tree.right, plain)];
    return (...given) => {
      const [a, b] = [left(...given), right(...given)];
      if (typeof a !== 'number') return a;
      return typeof b === 'number' ? bounded(OPERATIONS[tree.operator](a, b)) : b;
    };
  }

  private input({ reference, use }: Input, plain: Use): Step {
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

  private placeOf(source: Source): number {
    const key = sourceKey(source);
    const place = this.places.get(key) ?? this.steps.push(this.stepFor(source)) - 1;
    this.places.set(key, place);
    return place;
  }

  private stepFor(source: Source): Step {
    if (source.tracker.kind === 'calculated') return this.formula(source.tracker, source.use);
    this.sources.push(source);
    const lack = lackOf(source);
    return (valueOf) => valueOf(source) ?? lack;
  }
}

export function calculationOf(catalog: Catalog, tracker: Calculated): Calculation {
  const plan = new Plan(catalog);
  const last = plan.formula(tracker, 'value');
  const { fault, steps, sources } = plan;
  if (fault) return { fault, sources: [], run: () => fault };
  return {
    fault,
    sources,
    run(valueOf) {
      const results: Result[] = [];
      for (const step of steps) results.push(step(valueOf, results));
      return last(valueOf, results);
    },
  };
}

/** Where a tracker's numbers come from: its own entries, or a formula's sources. */
export const sourcesOf = (catalog: Catalog, tracker: Tracker): Source[] =>
  tracker.kind === 'calculated' ? calculationOf(catalog, tracker).sources : [{ tracker, use: 'value' }];

/** Whether entries under any of these ids count in a tracker's numbers. */
export const readsEntriesOf = (catalog: Catalog, reader: Tracker, trackerIds: ReadonlySet<string>): boolean =>
  trackerIds.size > 0 &&
  sourcesOf(catalog, reader).some(({ tracker }) => tracker.memberIds.some((id) => trackerIds.has(id)));

/** Whether a tracker's numbers change with no entry being logged. */
export const movesWithTime = (catalog: Catalog, tracker: Tracker): boolean =>
  sourcesOf(catalog, tracker).some(({ use }) => countsDays(use));
