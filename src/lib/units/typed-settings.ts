import type { Catalog, Tracker } from '@/lib/catalog';
import { editableNumber } from '@/lib/numbers/format';
import type { Amount } from '@/lib/records/fields';
import { AMOUNT_FIELDS, type AmountField } from '@/lib/records/trackers';
import type { Locale } from '@/lib/text/locale';

import { shownSetting, type UnitChange } from './change';
import { unitsWith, type UnitChoice } from './custom';
import { readAmount } from './read-amount';
import type { UnitTable } from './types';

/** The settings that were typed before another unit was chosen, each with the text that its field has held since. */
export type TypedBefore = Partial<Record<AmountField, { amount: Amount; text: string }>>;

interface TypedSettings extends Partial<Record<AmountField, string>> {
  unit?: UnitChoice;
  typedBefore?: TypedBefore;
}

function typedAmount(values: TypedSettings, field: AmountField): Amount | undefined {
  const typed = values.typedBefore?.[field];
  return typed?.text === values[field] ? typed?.amount : undefined;
}

/** Applies a change to a saved tracker's form. What was typed in one unit converts to the next, as saved settings do. */
export function withSettingsConverted<Values extends TypedSettings>(
  tracker: Tracker,
  earlier: Values,
  changes: Values,
  { catalog, locale }: { catalog: Catalog; locale: Locale },
): Values {
  if (!changes.unit) return { ...earlier, ...changes };
  const typedIn = catalog.units.get((earlier.unit ?? tracker).unitId);
  const units = unitsWith(catalog, changes.unit.newUnit);
  const texts: TypedSettings = {};
  const typedBefore: TypedBefore = {};
  for (const field of AMOUNT_FIELDS) {
    const reading = readAmount(earlier[field] ?? '', { units, locale, unit: typedIn });
    const isInOldUnit = reading.status === 'read' && reading.amount.unitId === typedIn?.id;
    const amount = typedAmount(earlier, field) ?? (isInOldUnit ? reading.amount : undefined);
    if (!amount) continue;
    const text = editableNumber(shownSetting(units, amount, field, changes.unit.unitId), locale);
    texts[field] = text;
    typedBefore[field] = { amount, text };
  }
  return { ...earlier, ...texts, typedBefore, ...changes };
}

/** The draft's settings that were typed before its unit was chosen. Each keeps its amount, or only its number. */
export function settingsTypedBefore(
  units: UnitTable,
  values: TypedSettings,
  draft: Partial<Pick<Tracker, AmountField | 'unitId'>>,
  change: UnitChange,
): Partial<Pick<Tracker, AmountField>> {
  const { unitId = null } = draft;
  const settings = AMOUNT_FIELDS.flatMap((field) => {
    const typed = typedAmount(values, field);
    if (!typed || !draft[field]) return [];
    const converts = change === 'convert' && units.conversion(typed.unitId, unitId);
    return [[field, { ...draft[field], ...(converts ? typed : { value: typed.value, unitId }) }]];
  });
  return Object.fromEntries(settings);
}
