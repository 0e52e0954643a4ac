import { keepItemNames, keepReading, mirrorDays } from '@/actions/source-entries';
import { loadSourceStates, saveSourceState } from '@/db/repos/sources';
import type { Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import type { DecimalMark } from '@/lib/numbers/read';
import type { DeviceConfig, WebConfig } from '@/lib/records/sources';
import { configOf } from '@/lib/sources/connected';
import type { DailyValues } from '@/lib/sources/daily';
import { numberAt } from '@/lib/sources/fields';
import { followNames, namesAlong } from '@/lib/sources/item-names';
import { fingerprintOf, historyBatches, needsWholeRead, type SourceState } from '@/lib/sources/schedule';
import { Problem } from '@/lib/text/problem';
import { todayOf } from '@/lib/time/calendar';
import { momentNow, type DayRange } from '@/lib/time/days';
import type { Services } from '@/platform/types';

interface SourceHost {
  store: Store;
  services: Pick<Services, 'web' | 'deviceSources'>;
}

interface ReadOptions {
  /** The region's, for a web source whose number comes as text. */
  decimalMark?: DecimalMark;
  /** Reads a device's whole history even if the recent days would do. */
  whole?: boolean;
  /** Called only while a whole history is read, with a share from 0 to 1. */
  onProgress?(share: number): void;
}

/** Commits unless the tracker has been deleted or reconfigured, and returns whether it did. */
type Write = (work: (tx: Transaction) => Promise<void>) => Promise<boolean>;

async function readWeb(
  { services }: SourceHost,
  id: string,
  config: WebConfig,
  write: Write,
  { decimalMark }: ReadOptions,
): Promise<void> {
  const tree = await services.web.read(config.address);
  const { names = namesAlong(tree, config.path) } = config;
  const path = followNames(tree, config.path, names);
  if (!path) throw new Problem('sources.problem.fieldGone');
  const value = numberAt(tree, path, decimalMark);
  await write(async (tx) => {
    await keepReading(tx, id, config, value);
    await keepItemNames(tx, id, { ...config, names });
  });
}

/** Returns whether the whole history was read. */
async function readDevice(
  { store, services }: SourceHost,
  id: string,
  config: DeviceConfig,
  write: Write,
  { whole, onProgress }: ReadOptions,
): Promise<boolean> {
  const source = services.deviceSources[config.measure];
  if (!source || (await source.permission.status()) !== 'granted') throw new Problem('sources.problem.refused');

  const batches = historyBatches(todayOf(store));
  const unwritten: [DayRange, DailyValues][] = [];
  // If denied access looks like empty data, delete nothing until some data proves that access is granted.
  let believed = !source.hidesRefusal;
  for (const [index, days] of batches.entries()) {
    if (whole) onProgress?.(index / batches.length);
    const values = await source.read(days, store.clock, config.skippedListIds);
    if (values === null) break;
    unwritten.push([days, values]);
    believed ||= values.size > 0;
    if (!believed) continue;
    for (const batch of unwritten.splice(0)) {
      if (!(await write((tx) => mirrorDays(tx, id, config, ...batch)))) return false;
    }
    if (!whole) return false;
  }
  if (!believed) throw new Problem('sources.problem.nothingShared');
  return true;
}

/** Brings a connected tracker up to date and notes how that went. A failure leaves its entries as they were. */
export async function readSource(host: SourceHost, id: string, options: ReadOptions = {}): Promise<void> {
  const { store } = host;
  const config = configOf(store.catalog, id);
  if (!config) return;
  const write: Write = async (work) => {
    const { result } = await store.write(async (tx) => {
      const present = configOf(tx.catalog, id);
      const stands = Boolean(present) && fingerprintOf(present!) === fingerprintOf(config);
      if (stands) await work(tx);
      return stands;
    });
    return result;
  };

  const before = (await store.read(loadSourceStates))[id];
  const now = momentNow(store.clock);
  const state: SourceState = { fingerprint: fingerprintOf(config), triedAt: now.at, read: before?.read };
  try {
    if (config.measure === 'web') {
      await readWeb(host, id, config, write, options);
    } else {
      // A full read that fails partway is retried until one finishes.
      if (!options.whole && before?.fingerprint === state.fingerprint) state.readWhole = before.readWhole;
      const whole = needsWholeRead(state.readWhole, store.clock);
      if (await readDevice(host, id, config, write, { ...options, whole })) state.readWhole = now;
    }
    state.read = now;
  } catch (error) {
    const { key, params } = error instanceof Problem ? error : new Problem('sources.problem.failed');
    state.failure = { key, params, inARow: (before?.failure?.inARow ?? 0) + 1 };
  }
  await write((tx) => saveSourceState(tx, id, state));
}
