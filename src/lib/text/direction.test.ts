import { expect, test } from 'vitest';

import { describeFormula } from '@/lib/formulas/text';
import { inventedUnit } from '@/lib/units/custom';
import { formatAmount } from '@/lib/units/format';

import { openNotebook } from '../../../test/support/formulas';
import { factsInOrder } from './direction';

const marked = (text) => text.replaceAll('\u200e\u2068', '<').replaceAll('\u2069', '>');
const [WATER, COFFEE] = ['מים', 'قهوة'];

test.each([
  ['Water · 3 cups', 'Water · 3 cups'],
  [WATER, WATER],
  [`${WATER} · 3 cups`, `<${WATER}> · 3 cups`],
  [`${WATER} → ${COFFEE}`, `<${WATER}> → <${COFFEE}>`],
  ['a\u202eb · Today', '<a\u202eb> · Today'],
])('the facts of %j keep their order', (line, expected) => {
  expect(marked(factsInOrder(line))).toBe(expected);
});

test('right-to-left words are set apart in sentences, amounts and formulas', async () => {
  const { store, add, calculate, format } = await openNotebook();
  const { unitId } = await add(WATER, inventedUnit(COFFEE, 'en'));
  const { formula } = await calculate('Half', `[${WATER}] / 2`);
  const { t, locale } = format();
  expect(marked(t('entries.logged', { value: '3', tracker: WATER }))).toBe(`Logged 3 · <${WATER}>`);
  expect(marked(formatAmount(-3, store.catalog.units.get(unitId), locale))).toBe(`−3 <${COFFEE}>`);
  expect(marked(describeFormula(format(), formula))).toBe(`[<${WATER}>] ÷ 2`);
});
