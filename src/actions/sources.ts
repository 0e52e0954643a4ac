import { visitConnectedEntries } from '@/db/repos/sources';
import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import type { Fields } from '@/lib/records';
import { configOf } from '@/lib/sources/connected';
import { sourceProblems, type SourceDraft } from '@/lib/sources/draft';
import { arrivingUnitId, SHOWN_DECIMALS, SOURCE_MEASURES } from '@/lib/sources/measures';
import { cleanName } from '@/lib/text/names';
import { Problem, refuseInvalid } from '@/lib/text/problem';
import { trackerFieldsOf } from '@/lib/trackers/rules';
import { amountsAfter, type UnitChange } from '@/lib/units/change';
import { NEW_UNIT_ID } from '@/lib/units/custom';

import { livingTracker } from './entries';
import { claimFeature } from './purchases';
import { ensureUnit } from './units';

type Settings = Pick<Fields<'connectedTracker'>, 'name' | 'aggregation' | 'unitId' | 'sourceConfig'>;

/** Validates a draft and creates its new unit, if it has one. */
async function checkedSettings(tx: Transaction, draft: SourceDraft, ownId?: string): Promise<Settings> {
  refuseInvalid(sourceProblems(tx.catalog, draft, ownId));
  const { name, aggregation, config, newUnit } = draft;
  const madeId = newUnit ? await ensureUnit(tx, newUnit) : null;
  const saved = (unitId: string | null): string | null => (unitId === NEW_UNIT_ID ? madeId : unitId);
  return {
    name: cleanName(name),
    aggregation,
    unitId: saved(draft.unitId),
    sourceConfig:
      config.measure === 'web' ? { ...config, address: config.address.trim(), unitId: saved(config.unitId) } : config,
  };
}

export async function connectSource(tx: Transaction, draft: SourceDraft): Promise<Tracker> {
  const { sourceConfig, ...settings } = await checkedSettings(tx, draft);
  await claimFeature(tx, 'connected');
  const { source, icon, color } = SOURCE_MEASURES[sourceConfig.measure];
  const decimals = SHOWN_DECIMALS[sourceConfig.measure] ?? null;
  const { id } = await tx.create('connectedTracker', {
    ...trackerFieldsOf({ ...settings, kind: 'connected', icon, color, decimals }, tx.now),
    source,
    sourceConfig,
  });
  return livingTracker(tx, id);
}

/** Where the source's own unit changes, `earlier` says whether its past readings convert or were only mislabelled. */
export async function editSource(
  tx: Transaction,
  id: string,
  draft: SourceDraft,
  earlier: UnitChange = 'convert',
): Promise<Tracker> {
  const tracker = livingTracker(tx, id);
  const before = configOf(tx.catalog, id);
  if (before?.measure !== draft.config.measure) throw new Problem('storage.recordGone');
  const settings = await checkedSettings(tx, draft, id);
  const [from, to] = [before, settings.sourceConfig].map(arrivingUnitId);
  const change = from === to || (earlier === 'convert' && tx.catalog.units.conversion(from, to)) ? 'convert' : 'keep';
  // Connected data must not sync and a relabel record would, so update the entries directly.
  if (change === 'keep') {
    await visitConnectedEntries(tx.sql, id, (ids) =>
      tx.updateMany('connectedEntry', ids, ({ unitId }) => (unitId === from ? { unitId: to } : {})),
    );
  }
  await tx.update('connectedTracker', id, {
    ...amountsAfter(tx.catalog.units, tracker, settings.unitId, change),
    ...settings,
  });
  return livingTracker(tx, id);
}
