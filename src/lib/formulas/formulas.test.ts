import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { describeUnit } from '@/lib/units/describe';

import { openNotebook } from '../../../test/support/formulas';
import { calculationOf } from './calculation';
import { completionAt, withSign } from './editing';
import { buildFormula, readFormula } from './read';
import { referenceTo } from './references';
import { aggregationFor } from './rules';
import { suggestFormulaUnit } from './suggest-unit';
import { bracketed, formulaText } from './text';

const book = await openNotebook();
const UNITS = { Cost: 'USD', Tips: 'USD', Fuel: 'gal_us', Run: 'km', Time: 'h', 'Café [2] ÷ x': null };
for (const [name, unitId] of Object.entries(UNITS)) await book.add(name, { unitId });
await book.add('Body weight', { unitId: 'kg', aggregation: 'avg' });
await book.add('Smoked', { kind: 'yesno', hidden: true });
await book.calculate('Price', '[Cost] / [Fuel]');

const { catalog } = book.store;
const [us, spain, france] = ['en-US', 'es-ES', 'fr-FR'].map((tag) => book.format(tag));
const owner = { id: '', name: 'New', formula: null };
const VALUES = { Cost: 40, Fuel: 10, Tips: 0 };
const run = (formula) => calculationOf(catalog, { ...owner, formula }).run(({ tracker }) => VALUES[tracker.name] ?? 2);
const atEnd = (text) => ({ text, selection: { start: text.length, end: text.length } });

test.each([
  ['[cost]/[ FUEL ]', 4],
  ['[Cost] ÷ [Fuel] × 2 − 1', 7],
  ['[Cost] - [Fuel] - 5', 25],
  ['2 + [Cost] x 3', 122],
  ['(2 + [Cost]) * -3', -126],
  ['[Cost] / [Fuel] / 2', 2],
  ['[Price] * [Price]', 16],
  ['[Café [2]] ÷ x] + DAYSSINCE([Cost]) + ultimo([Fuel])', 52],
  ['[Tips] + 0.1 + 0.2 - 0.3', 0],
  ['-[Tips]', 0],
  ['[Cost] / [Tips]', { key: 'formulas.reason.zero' }],
  ['[Cost] / (0.1 + 0.2 - 0.3)', { key: 'formulas.reason.zero' }],
  ['[Cost] * 1e300', { key: 'formulas.reason.tooLarge' }],
])('%s gives %j', (text, result) => expect(run(book.stored(text))).toEqual(result));

test.each([
  ['1,5', 15, 15],
  ['1.5', 15, 15],
  ['1.500', 15, 15000],
  ['1,500', 15000, 15],
])('%s is read by region', (number, inUs, inSpain) => {
  const results = [us, spain].map((where) => run(readFormula(`[Fuel] * ${number}`, where, owner).formula));
  expect(results).toEqual([inUs, inSpain]);
});

test.each([
  ['[Cost] / «[Fule]»', 'unknown'],
  ['[Cost] / «[]»', 'emptyName'],
  ['[Cost] / «[Fuel»', 'unclosedName'],
  ['«[Cost / [Fuel]»', 'unclosedName'],
  ['[Cost] / «Fuel»', 'word'],
  ['«alert»(1)', 'word'],
  ['[Cost] «^» 2', 'mark'],
  ['[Cost] * «1.2.3»', 'number'],
  ['[Cost] * «1e999»', 'number'],
  ['[Cost] «/»', 'valueMissing'],
  ['«*» [Cost]', 'valueMissing'],
  ['[Cost] «*»* 2', 'valueMissing'],
  ['[Cost] + «(»)', 'valueMissing'],
  ['[Cost] «[Fuel]»', 'operatorMissing'],
  ['1 + ([Cost] «2»)', 'operatorMissing'],
  ['2(«[Cost]» + 1)', 'operatorMissing'],
  ['2 * «(»([Cost] + 1)', 'unclosed'],
  ['[Cost]«)» + 1', 'unopened'],
  ['«daysSince»(3)', 'needsTracker'],
  ['«latest»([Cost] + 1)', 'needsTracker'],
  ['1 + «latest»', 'needsTracker'],
  ['daysSinceYes(«[Price]»)', 'notYesNo'],
  ['daysSince(«[Price]»)', 'noDays'],
  ['1 + «[New]»', 'cycle'],
])('%s is refused as %s', (marked, problem) => {
  expect(readFormula(marked.replace(/[«»]/g, ''), us, owner)).toMatchObject({
    problem: { key: `formulas.problem.${problem}` },
    at: { start: marked.indexOf('«'), end: marked.indexOf('»') - 1 },
  });
});

test('a formula past the limit is refused', () => {
  expect(readFormula('('.repeat(1e6), us, owner).problem.key).toBe('formulas.problem.tooLong');
});

test('a template is built over the trackers that it is given, in the units that it asks for', () => {
  const formula = buildFormula('[distance] * 0.5', () => referenceTo(catalog, book.named('Run'), 'm'));
  expect([formulaText(spain, formula), run(formula)]).toEqual(['[Run] × 0,5', 1000]);
});

test.each([
  ['[Cost] / [Fuel]', '$/gal', 'avg'],
  ['([Cost] + [Tips]) / [Run]', '$/km', 'avg'],
  ['[Run] / [Time]', 'km/h', 'avg'],
  ['[Body weight] / ([Run] * [Run])', 'kg/km²', 'avg'],
  ['[Cost] - [Tips]', '$', 'sum'],
  ['[Tips] / [Cost] * 100', '%', 'avg'],
  ['daysSince([Run])', 'days', 'avg'],
  ['[Cost] / daysSince([Run])', '$/day', 'avg'],
  ['[Body weight] - 70', 'kg', 'avg'],
  ['[Time] * 60', undefined, 'sum'],
  ['[Cost] + [Fuel]', undefined, 'sum'],
  ['1 / [Fuel]', undefined, 'avg'],
])('%s comes out in %s and is aggregated as %s', (text, unit, aggregation) => {
  const formula = book.stored(text);
  expect(describeUnit(us, suggestFormulaUnit(us, formula))?.short).toBe(unit);
  expect(aggregationFor(catalog, formula)).toBe(aggregation);
});

describe('completion', () => {
  const names = (text, ownId = '') => completionAt(us, atEnd(text), ownId).offers.map(({ name }) => name);

  test.each([
    ['[Cost] / [fu', '[Cost] / [Fuel]'],
    ['2 x body w', '2 x [Body weight]'],
    ['cafe', '[Café [2]] ÷ x]'],
    ['1 + days', '1 + daysSince('],
    ['daysSince(ru', 'daysSince([Run])'],
  ])('%s becomes %s', (text, completed) => {
    expect(completionAt(us, atEnd(text), '').offers[0].taken).toEqual(atEnd(completed));
  });

  test('replaces the whole name that the cursor is in', () => {
    const typing = { text: 'latest([Fule]) + 1', selection: { start: 10, end: 10 } };
    expect(completionAt(us, typing, '').offers[0].taken.text).toBe('latest([Fuel]) + 1');
  });

  test('leaves out what would be refused, and hidden trackers until they are asked for', () => {
    expect(names('[', book.named('Cost').id)).toEqual(['Tips', 'Fuel', 'Run', 'Time', 'Café [2] ÷ x', 'Body weight']);
    expect([names('daysSinceYes(sm'), names('daysSinceYes(pri')]).toEqual([['Smoked'], []]);
  });

  test('a key spaces an operator, but not the sign of a number', () => {
    expect(withSign(withSign(atEnd('[Cost] '), '*'), '-')).toEqual(atEnd('[Cost] × −'));
  });
});

describe('for any input', () => {
  const settings = { seed: 7, numRuns: 500 };
  const name = fc.constantFrom(...Object.keys(UNITS)).map(bracketed);
  const scraps = (...more) =>
    fc.array(fc.oneof(fc.constantFrom(...'+-*/(())', '2', 'latest', 'daysSince'), ...more), { maxLength: 12 });

  test('typed text gives a formula that can be run, or a fault inside the text', () => {
    const anything = scraps(name, name, fc.string({ unit: 'binary', maxLength: 3 })).map((parts) => parts.join(''));
    const property = fc.property(anything, fc.nat(40), (text, cursor) => {
      const { formula, problem, at } = readFormula(text, us, owner);
      completionAt(us, { text, selection: { start: cursor, end: cursor } }, '');
      if (problem) expect(text.slice(at?.start, at?.end).trim() !== '').toBe(text.trim() !== '');
      else expect(run(formula)).not.toEqual({ key: 'formulas.problem.unreadable' });
    });
    fc.assert(property, settings);
  });

  test('a stored formula gives a finite number or a reason', () => {
    const property = fc.property(scraps(name.map(book.stored), fc.constantFrom('1e+999', '[a||0]', '?')), (words) => {
      const result = run(words.join(' '));
      expect(typeof result === 'number' ? Number.isFinite(result) : result.key.startsWith('formulas.')).toBe(true);
    });
    fc.assert(property, { ...settings, numRuns: 200 });
  });

  test('the text shown for a formula reads back as that formula, in every region', () => {
    const { sum } = fc.letrec<{ sum: string }>((tie) => ({
      sum: fc.oneof(
        { maxDepth: 4 },
        name,
        fc
          .oneof(
            fc.double({ min: 0, noNaN: true, noDefaultInfinity: true }),
            fc.nat(99_999).map((n) => n / 1000),
          )
          .map(String),
        fc.tuple(fc.constantFrom('latest', 'daysSince'), name).map(([call, input]) => `${call}(${input})`),
        tie('sum').map((inner) => `-(${inner})`),
        fc.tuple(tie('sum'), fc.constantFrom(...'+-*/−×÷'), tie('sum')).map((parts) => parts.join('')),
      ),
    }));
    const property = fc.property(sum, (text) => {
      const { formula } = readFormula(text, us, owner);
      expect(formula).not.toBeNull();
      for (const where of [us, spain, france])
        expect(readFormula(formulaText(where, formula), where, owner)).toEqual({ formula });
    });
    fc.assert(property, settings);
  });
});
