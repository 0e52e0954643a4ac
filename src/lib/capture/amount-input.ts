import { amountIn } from '@/lib/catalog/values';
import { decimalsFor, editableNumber } from '@/lib/numbers/format';
import { withoutNoise } from '@/lib/numbers/precision';
import { formatSixtieths } from '@/lib/numbers/sixtieths';
import type { Amount } from '@/lib/records/fields';
import { unitLabel } from '@/lib/units/format';
import { readAmount, type AmountContext } from '@/lib/units/read-amount';

const CENTS = 2;

function numberInput(value: number, { unit, locale }: AmountContext): string {
  const decimals = decimalsFor(value, 'exact');
  const sixtieths = withoutNoise(value * 60);
  if ((unit?.id === 'h' || unit?.id === 'min') && decimals > 0 && value > 0 && Number.isInteger(sixtieths)) {
    return formatSixtieths(sixtieths);
  }
  return editableNumber(value, locale, unit?.category === 'money' && decimals === 1 ? CENTS : 'exact');
}

/** An amount as a person would type it in this field: "4.50", "7:15" or, in another unit, "500 ml". */
export function amountInput(amount: Amount, context: AmountContext): string {
  const { units, unit, locale } = context;
  const own = units.get(amount.unitId);
  if (!own || own.id === unit?.id) return numberInput(amount.value, context);

  const label =
    own.symbol === null && amount.value === 1 ? own.names[locale.language].singular : unitLabel(own, locale);
  const withUnit = `${editableNumber(amount.value, locale)} ${label}`;
  const reading = readAmount(withUnit, context);
  const converted = amountIn(context, amount, unit?.id ?? null);
  // Check that the text parses back to the same unit, since names like "gallons" vary by region.
  const readsBack = reading.status === 'read' && reading.amount.unitId === own.id;
  return readsBack || converted === null ? withUnit : numberInput(converted, context);
}
