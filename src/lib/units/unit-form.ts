import { editableNumber } from '@/lib/numbers/format';
import type { FormatContext } from '@/lib/text/format-context';
import type { Language } from '@/lib/text/locale';
import type { FieldMessages } from '@/lib/text/problem';

import { cleanUnit, type UnitDraft } from './custom';
import { inflect } from './inflect';
import { readAmount, type AmountContext } from './read-amount';
import { findUnit } from './spellings';
import type { UnitNames } from './types';

export interface UnitValues {
  singular: string;
  plural: string;
  symbol: string;
  symbolBefore: boolean;
  size: string;
  sizeUnitId: string | null;
}

type Context = Pick<FormatContext, 'catalog' | 'locale'>;

/** Derives one form of the name from the other. Editing a saved plural keeps the singular, as it may be irregular. */
function namesOf(saved: UnitDraft | undefined, byHand: Partial<UnitValues>, language: Language): UnitNames {
  const keepsName = saved && (byHand.singular ?? saved.singular) === saved.singular;
  return keepsName ? saved : inflect(byHand.singular ?? byHand.plural ?? '', language);
}

export function unitValues(
  saved: UnitDraft | undefined,
  byHand: Partial<UnitValues>,
  { catalog, locale }: Context,
): UnitValues {
  const { singular, plural } = namesOf(saved, byHand, locale.language);
  const typedMeasure = findUnit(byHand.size?.replace(/^[\d\s.,/½¼¾]+|[\d\s.,]+$/g, '') ?? '', {
    units: catalog.units,
    region: locale.region,
  });
  return {
    singular,
    plural,
    symbol: saved?.symbol ?? '',
    symbolBefore: saved?.symbolBefore ?? false,
    size: saved?.size ? editableNumber(saved.size.value, locale) : '',
    sizeUnitId: saved?.size?.unitId ?? typedMeasure?.id ?? null,
    ...byHand,
  };
}

export const sizeContextOf = ({ sizeUnitId }: UnitValues, { catalog: { units }, locale }: Context): AmountContext => ({
  units,
  locale,
  unit: units.get(sizeUnitId),
});

export function readUnitValues(values: UnitValues, context: Context): { draft: UnitDraft; unread: FieldMessages } {
  const reading = readAmount(values.size, sizeContextOf(values, context));
  return {
    draft: cleanUnit({ ...values, size: reading.status === 'read' ? reading.amount : null }),
    unread: reading.status === 'refused' ? { size: reading.problem } : {},
  };
}
