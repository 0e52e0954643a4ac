import { describe, expect, test } from 'vitest';

import { importAfresh, pastCheckinLines } from '../../../test/support/importing';

const CLEAN = `tracker,timestamp,value,note
Café,2025-05-13 08:00,1250.5,€2 a cup
Weight,2025-05-14 19:10,72.4,
`;
const ENTRIES = ['Café | 2025-05-13 08:00 | 1250.5 | €2 a cup', 'Weight | 2025-05-14 19:10 | 72.4'];
/** Keeps the region from suggesting units. */
const IN_NO_UNIT = new Map(
  ['café', 'weight', 'water', 'walk', 'peso', 'diesel'].map((id) => [id, { unit: { unitId: null } }]),
);
const SEMICOLONS = CLEAN.replaceAll(',', ';');

const oneValue = async (cell) => {
  const { entries, errors } = await importAfresh(`Date\tThing\n2025-01-20\t2.5\n2025-01-21\t${cell}`);
  return errors[0] ?? entries[1].split(' | ')[2];
};

describe.each(['en-US', 'es-ES'])('in %s, a file reads like the clean one', (locale) => {
  test.each(
    Object.entries({
      'as it is': Buffer.from(CLEAN),
      'with a BOM and Windows line ends': Buffer.from(`\ufeff${CLEAN.replaceAll('\n', '\r\n')}`),
      'in UTF-16 with tabs': Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
      'in Windows-1252': Buffer.from(CLEAN.replace('€', '\x80'), 'latin1'),
      'with accents stored apart': CLEAN.normalize('NFD'),
      'with decimal commas and thousands points': SEMICOLONS.replace('1250.5', '1.250,5').replace('72.4', '72,4'),
      'with thousands spaces': SEMICOLONS.replace('1250.5', '1\u00a0250,5').replace('72.4', '72,4'),
      'with thousands commas': CLEAN.replace('1250.5', '"1,250.5"'),
      'with spaces before quotes': CLEAN.replaceAll(',', ', ').replace('€2 a cup', '"€2 a cup"'),
      'under a title': `sep=;\nMy log, 2025;;;\nExported;2025-06-01\n;;;\n${SEMICOLONS}`,
      'with blank rows and totals': `${CLEAN.replace('Weight', '\n , ,,\nWeight')}Total,,1322.9,\n,,,\n`,
      'with its header repeated': CLEAN.replace('Weight', 'tracker,timestamp,value,note\nWeight'),
      'in Spanish, reordered, with the time apart':
        'NOTAS;Valor;Hora;Fecha;Seguimiento\n€2 a cup;1250,5;8:00;13/05/25;Café\n;72,4;7:10 p. m.;14/05/25;Weight',
    }),
  )('%s', async (_, content) => {
    const { entries, errors, asked } = await importAfresh(content, { locale, targets: IN_NO_UNIT });
    expect({ entries, errors }).toEqual({ entries: ENTRIES, errors: [] });
    expect(asked).toEqual([]);
  });
});

test.each([
  ['2025-03-14', '2025-03-14 12:00'],
  ['2025/3/14 7:05', '2025-03-14 07:05'],
  ['2025-03-14T23:40:10.120+05:30', '2025-03-14 23:40'],
  ['20250314', '2025-03-14 12:00'],
  ['14.03.2025 18.30', '2025-03-14 18:30'],
  ['3/14/25, 12:05\u202fAM', '2025-03-14 00:05'],
  ['14-Mar-25', '2025-03-14 12:00'],
  ['Mar 14, 2025 at 7pm', '2025-03-14 19:00'],
  ['Friday, March 14th, 2025', '2025-03-14 12:00'],
  ['Fri Mar 14 2025 08:00:00 GMT+0100 (Central European Standard Time)', '2025-03-14 08:00'],
  ['mar., 11 mar. 2025', '2025-03-11 12:00'],
  ['miércoles, 3 de septiembre de 2025', '2025-09-03 12:00'],
  ['marzo de 2025', '2025-03-01 12:00'],
  ['45730.75', '2025-03-14 18:00'],
  ['1741953600', '2025-03-14 08:00'],
  ['2024-02-29', '2024-02-29 12:00'],
  ['2025-03-09 02:30', '2025-03-09 02:30'],
  ['2025-02-29', '2 noSuchDay'],
  ['30 February 2025', '2 noSuchDay'],
  ['2025-03-14 25:00', '2 notADate'],
  ['14 March', '2026-03-14 12:00'],
  ['2025-03-14 evening', '2025-03-14 19:00'],
  ['', '2 noDate'],
])('the timestamp "%s" gives %s', async (cell, expected) => {
  const { entries, errors } = await importAfresh(`tracker,timestamp,value\nWater,"${cell}",1`);
  expect(errors[0] ?? entries[0].split(' | ')[1]).toBe(expected);
});

test('a time keeps its own offset, and otherwise takes the one in force here that day', async () => {
  const { plan } = await importAfresh('date,Water\n2025-01-10 08:00,1\n2025-07-10 08:00,1\n2025-08-10 08:00+0530,1');
  expect(plan.additions.map(({ utcOffset }) => utcOffset)).toEqual([-300, -240, 330]);
});

test.each([
  ['$1,234.50', '1234.5 USD'],
  ['-4,50 €', '-4.5 EUR'],
  ['($3.00)', '-3 USD'],
  ['1.5E+03', '1500'],
  ['12%', '12 percent'],
  ['７２．５', '72.5'],
  ['7:15', '7.25 h'],
  ['7h 30m', '7.5 h'],
  ['1 1/2', '1.5'],
  ['10k', '10000'],
  ['120/80', '3 notANumber'],
  ['5-7', '3 notANumber'],
  ['about 2', '3 notANumber'],
  ['#DIV/0!', '3 notANumber'],
  ['1.2.3', '3 notANumber'],
  ['12 or so', '3 unknownUnit'],
  ['1e99', '3 tooLarge'],
])('the value "%s" gives %s', async (cell, expected) => {
  expect(await oneValue(cell)).toBe(expected);
});

test('bad rows are listed by the file’s own line, and the rest import', async () => {
  const { entries, errors } = await importAfresh(
    `My log

tracker,timestamp,value,note
Water,2025-01-20,1,"two
lines"
Water,2025-02-30,2,
Water,2025-01-22,3,"never closed
Water,2025-01-23,4,"Big" day
,2025-01-24,5,
Water,2025-01-25,,
Water,2025-01-26,1,5,
Total cholesterol,,180,
Water,2025-01-27,7,"fine, again"`,
    { targets: IN_NO_UNIT },
  );
  expect(errors).toEqual(['6 noSuchDay', '7 openQuote', '9 noTracker', '10 noValue', '11 extraCells', '12 noDate']);
  expect(entries).toEqual([
    'Water | 2025-01-20 12:00 | 1 | two\nlines',
    'Water | 2025-01-23 12:00 | 4 | "Big" day',
    'Water | 2025-01-27 12:00 | 7 | fine, again',
  ]);
});

test('what the file can’t settle is asked, and the answer goes for every row', async () => {
  const sheet = 'Date;Walk\n03/04/2025;1.250\n05/04/2025;980';
  const assumed = await importAfresh(sheet, { targets: IN_NO_UNIT });
  expect(assumed.asked).toEqual(['dayOrder mdy', 'decimalMark ,']);
  expect(assumed.entries).toEqual(['Walk | 2025-03-04 12:00 | 1250', 'Walk | 2025-05-04 12:00 | 980']);
  const answered = await importAfresh(sheet, { answers: { dayOrder: 'dmy', decimalMark: '.' }, targets: IN_NO_UNIT });
  expect(answered.entries).toEqual(['Walk | 2025-04-03 12:00 | 1.25', 'Walk | 2025-04-05 12:00 | 980']);
});

test('a date in the other order is an error, not another day', async () => {
  const { errors } = await importAfresh('Date,Walk\n13/04/2025,1\n14/04/2025,1\n04/15/2025,1');
  expect(errors).toEqual(['4 otherOrder']);
});

test('a wide sheet makes a tracker of each column, with its kind and unit', async () => {
  const { store, trackers, entries, errors, leftOut } =
    await importAfresh(`Coche;Fecha;Añadido;Cuentakilómetros (km);Litros;Importe (€);Lleno;Marca;Trato;Notas
Seat;03/01/2025;2025-03-01;120.450;41,20;63,45;sí;Norte;4/5;Año nuevo
Seat;17/01/2025;2025-03-01;121.102;-;61,37;NO;Sur;;
Seat;02/02/2025;2025-03-01;121.760;;58,10;;norte;;
;03/02/2025;;;;;;;;solo una nota`);
  expect(trackers.map(({ name, kind, unitId, meter }) => [name, kind, unitId, meter])).toEqual([
    ['Cuentakilómetros', 'number', 'km', true],
    ['Litros', 'number', 'l', false],
    ['Importe', 'number', 'EUR', false],
    ['Lleno', 'yesno', null, false],
    ['Marca', 'choice', null, false],
    ['Trato', 'rating', null, false],
  ]);
  expect(entries.filter((entry) => entry.includes('02-02'))).toEqual([
    'Cuentakilómetros | 2025-02-02 12:00 | 121760 km',
    'Importe | 2025-02-02 12:00 | 58.1 EUR',
    'Marca | 2025-02-02 12:00 | Norte',
  ]);
  expect((await pastCheckinLines(store))[0]).toContain('120450, 41.2, 63.45, true, Norte, 4 | Año nuevo');
  expect(leftOut.slice(0, 2)).toEqual(['The column Añadido is left out.', 'The tracker Coche is left out.']);
  expect([entries.length, errors]).toEqual([13, ['5 onlyNote']]);
});

test('units come from a row under the header, and two columns of one name stay apart', async () => {
  const { entries } = await importAfresh('Day,Knitting,Run (km),Run (min)\n,rows,-,-\n2025-01-20,12,5,30');
  expect(entries).toEqual([
    'Knitting | 2025-01-20 12:00 | 12 rows',
    'Run (km) | 2025-01-20 12:00 | 5 km',
    'Run (min) | 2025-01-20 12:00 | 30 min',
  ]);
});

test.each([
  ['FECHA,PESO,Pasos', '2025-01-20,72,900', ['Peso 72', 'Pasos 900 step']],
  ['Date,Km,Time,Pace (min/km)', '2025-01-20,5,0:25:30,5:06', ['Km 5 km', 'Time 0.425 h', 'Pace 5.1 min/km']],
  ['Date,Type,Amount', '2025-01-20,Diesel,50', ['Diesel 50']],
  ['Date,Type,Amount,Litres', '2025-01-20,Diesel,50,40', ['Type Diesel', 'Amount 50', 'Litres 40 l']],
  ['Tracker,Date,Value (kg)', 'Rex,2025-01-20,12', ['Rex 12 kg']],
])('under "%s", the row "%s" gives %j', async (header, row, expected) => {
  const { entries } = await importAfresh(`${header}\n${row}`, { targets: IN_NO_UNIT });
  expect(entries.map((entry) => entry.replace(' | 2025-01-20 12:00 |', ''))).toEqual(expected);
});

test.each([
  ['2025-01-20\t08:15\t72.4', 'Column 3 | 2025-01-20 08:15 | 72.4'],
  ['Weight\t2025-01-20\t72.4', 'Weight | 2025-01-20 12:00 | 72.4'],
])('cells pasted without a header lose no row: %j', async (cells, entry) => {
  expect((await importAfresh(cells, { targets: IN_NO_UNIT })).entries).toEqual([entry]);
});

test.each([
  [' \n', 'empty'],
  ['tracker,timestamp,value\n', 'noRows'],
  ['Dear diary, today was fine.', 'noTable'],
  ['tracker,value\nWater,2', 'noTable'],
  ['tracker,timestamp\nWater,2025-01-20', 'noValues'],
])('%j is refused as %s', async (content, problem) => {
  await expect(importAfresh(content)).rejects.toThrow(`importing.problem.${problem}`);
});

test.each([
  ['Kilómetros', (day) => `${12 + day}.480`, 1, true],
  ['Kilómetros', (day) => `${12 + day}.480`, -1, true],
  ['Luz (kWh)', (day) => (day === 9 ? 50 : 5000 + 11 * day), 1, true],
  ['Kilómetros', (day) => 5000 - day, 1, false],
  ['Kilómetros', (day) => 1000 + ((day * 7) % 5), 1, false],
  ['Flexiones', (day) => 10 + day, 1, false],
  ['Sueldo (€)', (day) => 1500 + day, 1, false],
  ['Peso (g)', (day) => 3000 + 30 * day, 1, false],
])('a column of %s going %s, in order %i, is a meter: %s', async (name, valueOn, order, meter) => {
  const rows = Array.from({ length: 20 }, (_, day) => `${day + 1}/01/2025;${valueOn(day)}`);
  const file = [`Fecha;${name}`, ...(order > 0 ? rows : rows.reverse())].join('\n');
  expect((await importAfresh(file, { locale: 'es-ES' })).trackers[0].meter).toBe(meter);
});
