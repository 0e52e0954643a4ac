import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { EMPTY_CATALOG } from '@/lib/catalog';
import { localeFor } from '@/lib/text/locale';
import { previewOf } from '@/lib/trackers/form/draft';
import { formsFor } from '@/lib/trackers/form/offers';

import { readTrackerLine } from './tracker-line';

const contextFor = (tag) => ({ catalog: EMPTY_CATALOG, locale: localeFor(tag) });

/** The name and each understood part, joined by bars. */
function summary(text, tag = 'en-US', dismissed = []) {
  const { name, understood } = readTrackerLine(text, contextFor(tag), dismissed);
  const { kind, unit, range, goal, usual, aggregation, meter } = understood;
  const own = unit?.newUnit;
  return [
    name,
    kind && [kind.kind, kind.stars, kind.options?.join('+')].filter(Boolean).join(' '),
    own ? `${own.singular}/${own.plural}${own.size ? ` of ${own.size.value} ${own.size.unitId}` : ''}` : unit?.unitId,
    range && `${range.min}..${range.max}`,
    goal?.direction === 'target'
      ? `reach ${goal.value}`
      : goal &&
        `${goal.direction === 'atMost' ? '≤' : '≥'}${goal.value}${goal.upTo ? ` ≤${goal.upTo}` : ''} a ${goal.per}`,
    usual && `usually ${usual}`,
    aggregation,
    meter && 'meter',
  ]
    .filter(Boolean)
    .join(' | ');
}

const lines = (table) => table.trim().split(/\s*\n\s*/);
const cases = (table) => lines(table).map((row) => row.split(' → '));

test.each(
  cases(`
    Water cups → Water | cup_us
    Weight in kg → Weight | kg
    Weight (lb) → Weight | lb
    Weight (in kilos) → Weight | kg
    Weight [kg] → Weight | kg
    Weight, kg → Weight | kg
    Weight - lbs. → Weight | lb
    Weight: stone → Weight | st
    WEIGHT IN KG → WEIGHT | kg
    Coffee $ → Coffee | USD
    Groceries in euros → Groceries | EUR
    Rent CAD → Rent | CAD
    Battery% → Battery | percent
    Body fat percent → Body fat | percent
    Water oz → Water | floz_us
    Cheese oz → Cheese | oz
    Water fl oz → Water | floz_us
    Beer in UK pints → Beer | pint_uk
    Height in → Height | in
    Waist in inches → Waist | in
    Rain in in → Rain | in
    Fever F → Fever | fahrenheit
    Oven degrees celsius → Oven | celsius
    Glucose (mg/dL) → Glucose | mgdl
    Speed: km/h → Speed | kmh
    Wind miles per hour → Wind | mph
    Resting heart rate bpm → Resting heart rate | bpm
    Time in bed hours → Time in bed | h
    Sit in silence minutes → Sit in silence | min
    Sunlight in lux → Sunlight | lux
    Work in garden hours → Work in garden | h
    Lessons in half hours → Lessons | half hour/half hours
    Time in meetings in minutes → Time in meetings | min
    Vitamin B12 mcg → Vitamin B12 | mcg
    Vitamin A IU → Vitamin A | iu
    Omega 3 mg → Omega 3 | mg
    Zone 2 minutes → Zone 2 | min
    5k time minutes → 5k time | min
    Sugar g → Sugar | g
    Water cups per day → Water | cup_us
    💧 ml → 💧 | ml
    Steps → Steps | step
    Daily steps → Daily steps | step
    Cups of coffee → Cups of coffee | cup_us
    Number of pages → Number of pages | page
    Hours in meetings → Hours in meetings | h
    Energy drinks → Energy drinks | drink
    Sleep hours total → Sleep | h | sum
    Commute in minutes, average → Commute | min | avg
    Knitting in rows → Knitting | row/rows
    Knitting rows → Knitting | row/rows
    Knitting (stitches) → Knitting | stitch/stitches
    Knitting In Rows → Knitting | row/rows
    Knitting in Rows → Knitting | row/rows
    Baking in loaves → Baking | loaf/loaves
    Snacks in cookies → Snacks | cookie/cookies
    Moving in boxes → Moving | box/boxes
    Yoga in sun salutations → Yoga | sun salutation/sun salutations
    Stash in balls of yarn → Stash | ball of yarn/balls of yarn
    Pizza slices → Pizza | slice/slices
    Pace min/km → Pace | min/km/min/km
    Fuel price $/gal → Fuel price | $/gal/$/gal
    Pace (min/km) → Pace | min/km/min/km
    Protein in scoops of 30 g → Protein | scoop/scoops of 30 g
    Protein in scoops (30g) → Protein | scoop/scoops of 30 g
    Water in bottles of 1.5 L → Water | bottle/bottles of 1.5 l
    Water in 500 ml bottles → Water | bottle/bottles of 500 ml
    Swimming in laps of 25 m → Swimming | lap/laps of 25 m
    Focus in pomodoros of 25 minutes → Focus | pomodoro/pomodoros of 25 min
    Water 8 cups a day → Water | cup_us | ≥8 a day
    Knitting 20 rows a day → Knitting | row/rows | ≥20 a day
    Read 30 min daily → Read | min | ≥30 a day
    Run 20km/week → Run | km | ≥20 a week
    Run 5k a day → Run | km | ≥5 a day
    Walk 10k steps a day → Walk | step | ≥10000 a day
    10,000 steps a day → Steps | step | ≥10000 a day
    Steps 8000 per day → Steps | step | ≥8000 a day
    Pushups 50 a day → Pushups | ≥50 a day
    Do 50 pushups a day → Do pushups | pushup/pushups | ≥50 a day
    Drink 8 glasses of water a day → Drink water | glass | ≥8 a day
    Meditate for at least 10 minutes every day → Meditate | min | ≥10 a day
    Piano half an hour a day → Piano | h | ≥0.5 a day
    Study an hour and a half a day → Study | h | ≥1.5 a day
    Study 2 and a half hours a day → Study | h | ≥2.5 a day
    Walk a mile and a half a day → Walk | mi | ≥1.5 a day
    Read twenty five minutes a day → Read | min | ≥25 a day
    Walk ten thousand steps a day → Walk | step | ≥10000 a day
    Water .5 gallons a day → Water | gal_us | ≥0.5 a day
    Milk 1-1/2 cups a day → Milk | cup_us | ≥1.5 a day
    Milk 500 mil a day → Milk 500 mil a day
    Protein 120g+ daily → Protein | g | ≥120 a day
    Social media daily → Social media daily
    Social media minutes per day → Social media | min
    Tylenol every 6 hours → Tylenol every 6 hours
    Oil change every 5,000 miles → Oil change every 5,000 miles
    Ibuprofen 400 mg every 8 hours → Ibuprofen every 8 hours | mg | usually 400
    10k steps → Steps | step | ≥10000 a day
    Coffee $20 a week → Coffee | USD | ≤20 a week
    Car fund $200 a month → Car fund | USD | ≥200 a month
    Donations $50 a month → Donations | USD | ≥50 a month
    Sleep 7h30 a night → Sleep | h | ≥7.5 a day
    Gym 3 times a week → Gym | time | ≥3 a week
    Gym 3x/week → Gym | time | ≥3 a week
    Floss twice a day → Floss | time | ≥2 a day
    Read two books a month → Read | book/books | ≥2 a month
    Read 1 book a month → Read | book/books | ≥1 a month
    Coffee at most 2 cups a day → Coffee | cup_us | ≤2 a day
    Takeout under $50 a week → Takeout | USD | ≤50 a week
    Groceries $400 a month → Groceries | USD | ≤400 a month
    Screen time 2 hours a day → Screen time | h | ≤2 a day
    Savings $400 a month → Savings | USD | ≥400 a month
    Alcohol-free 4 days a week → Alcohol-free | day | ≥4 a week
    Budget $400 a month → Budget | USD | ≤400 a month
    Screen time 2 hours a day max → Screen time | h | ≤2 a day
    Sugar <25g a day → Sugar | g | ≤25 a day
    Alcohol no more than 7 drinks per week → Alcohol | drink | ≤7 a week
    Water (8 cups a day) → Water | cup_us | ≥8 a day
    Water in ml, 2 L a day → Water | ml | ≥2000 a day
    Water in cups, goal 8 → Water | cup_us | ≥8 a day
    Omega 3 2 pills a day → Omega 3 | pill | ≥2 a day
    Protein 2 scoops of 30 g a day → Protein | scoop/scoops of 30 g | ≥2 a day
    Sleep 7-9 hours a night → Sleep | h | ≥7 ≤9 a day
    Sleep 7-9 hours → Sleep | h | ≥7 ≤9 a day
    Wine 2 to 3 glasses → Wine | glass | ≤3 a day
    SAT 400-1600 points → SAT | point | 400..1600
    Spending goal $400 a month → Spending | USD | ≤400 a month
    Weight goal 70 kg → Weight | kg | reach 70
    Run 5 km 3 times a week → Run | km | ≥15 a week | usually 5
    Aspirin 100 mg twice a day → Aspirin | mg | ≥200 a day | usually 100
    Ibuprofen 400 mg up to 3 times a day → Ibuprofen | mg | ≤1200 a day | usually 400
    Couch to 5k 3 times a week → Couch to 5k | time | ≥3 a week
    Read 12 books a year → Read | book/books | ≥12 a year
    Swim 2 to 3 times a week → Swim | time | ≥2 a week
    Weight in kg (morning) → Weight (morning) | kg
    Height in feet and inches → Height | in
    Visitors in people → Visitors | person/people
    Pain (0 = none, 10 = worst) → Pain | 0..10
    Aspirin 100 mg → Aspirin | mg | usually 100
    Vitamin D 1000 IU → Vitamin D | iu | usually 1000
    Bus fare $2.75 → Bus fare | USD | usually 2.75
    Pain 0-10 → Pain | 0..10
    Energy 1 to 5 → Energy | 1..5
    Stress (1–10) → Stress | 1..10
    Mood from -5 to +5 → Mood | -5..5
    Anxiety on a scale of 1 to 7 → Anxiety | 1..7
    pH between 6.5 and 8 → pH | 6.5..8
    Focus out of 10 → Focus | 0..10
    Humidity 0-100% → Humidity | percent | 0..100
    Fever 35-42 °C → Fever | celsius | 35..42
    Weight in kg 40 to 150 → Weight | kg | 40..150
    Sleep 0 to 12 hours → Sleep | h | 0..12
    Did I floss → Did I floss | yesno
    Took meds? → Took meds | yesno
    Ran 5 km? → Ran 5 km | yesno
    Slept over 8 hours? → Slept over 8 hours | yesno
    Flossed yes/no → Flossed | yesno
    Flossed (y/n) → Flossed | yesno
    Gym? 3 times a week → Gym | yesno | ≥3 a week
    Mood 5 stars → Mood | rating 5
    Films out of 10 stars → Films | rating 10
    Sleep quality 1-5 stars → Sleep quality | rating 5
    Dinner ★★★ → Dinner | rating 3
    Books in stars → Books | rating
    Movie rating → Movie rating | rating
    Trigger: stress, wine, light → Trigger | choice stress+wine+light
    Commute: bike, bus or car → Commute | choice bike+bus+car
    Lunch: soup, fish and chips → Lunch | choice soup+fish and chips
    Side (left/right) → Side | choice left+right
    Weather sunny/cloudy/rainy → Weather | choice sunny+cloudy+rainy
    Drink: Tea or Coffee? → Drink | choice Tea+Coffee
    Shift: early; late; Early; → Shift | choice early+late
    Outfit (color) → Outfit | color
    Urine color → Urine color | color
    Dreams as text → Dreams | note
    Dream journal → Dream journal | note
    Journal pages → Journal | page
    Odometer km → Odometer | km | meter
    Electricity meter kWh → Electricity meter | kwh | meter
    Water meter → Water meter | meter
  `),
)('"%s" reads as %s', (text, expected) => {
  expect(summary(text)).toBe(expected);
});

test.each(
  cases(`
    Agua vasos → Agua | glass
    Peso en kg → Peso | kg
    Café € → Café | EUR
    Fiebre ºC → Fiebre | celsius
    Sueño en horas → Sueño | h
    Pulso ppm → Pulso | bpm
    Cloro ppm → Cloro | ppm
    Estudiar en casa horas → Estudiar en casa | h
    Glucosa en ayunas mg/dl → Glucosa en ayunas | mgdl
    Altura en pies → Altura | ft
    Horas de sueño → Horas de sueño | h
    Páginas leídas → Páginas leídas | page
    Fruta en raciones → Fruta | ración/raciones
    Pan en rebanadas → Pan | rebanada/rebanadas
    Merienda en nueces → Merienda | nuez/nueces
    Jardín en flores → Jardín | flor/flores
    Tabaco en paquetes → Tabaco | paquete/paquetes
    Colada en calcetines → Colada | calcetín/calcetines
    Arroz en platos hondos → Arroz | plato hondo/platos hondos
    Proteína en cacitos de 30 g → Proteína | cacito/cacitos of 30 g
    Agua en botellas de 1,5 l → Agua | botella/botellas of 1.5 l
    Correr 20 km por semana → Correr | km | ≥20 a week
    Correr 5 km tres veces por semana → Correr | km | ≥15 a week | usually 5
    Ibuprofeno 400 mg como mucho 3 veces al día → Ibuprofeno | mg | ≤1200 a day | usually 400
    Dormir de 7 a 9 horas → Dormir | h | ≥7 ≤9 a day
    Leer 12 libros al año → Leer | libro/libros | ≥12 a year
    Agua: 1,5 litros al día → Agua | l | ≥1.5 a day
    Caminar 10.000 pasos diarios → Caminar | step | ≥10000 a day
    Beber dos litros de agua al día → Beber agua | l | ≥2 a day
    Leer media hora al día → Leer | h | ≥0.5 a day
    Beber litro y medio de agua al día → Beber agua | l | ≥1.5 a day
    Estudiar dos horas y media al día → Estudiar | h | ≥2.5 a day
    Meditar un cuarto de hora al día → Meditar | h | ≥0.25 a day
    Leer treinta y cinco páginas al día → Leer | page | ≥35 a day
    Caminar 10 mil pasos al día → Caminar | step | ≥10000 a day
    Ahorrar 2 mil al mes → Ahorrar | ≥2000 a month
    Súper 300 € al mes → Súper | EUR | ≤300 a month
    Paracetamol 1 g cada ocho horas → Paracetamol cada ocho horas | g | usually 1
    Nadar al menos 3 veces a la semana → Nadar | time | ≥3 a week
    Café máximo 2 tazas al día → Café | cup | ≤2 a day
    Ocio menos de 100 € al mes → Ocio | EUR | ≤100 a month
    Inglés 3 lecciones por semana → Inglés | lección/lecciones | ≥3 a week
    Ibuprofeno 400 mg → Ibuprofeno | mg | usually 400
    Dolor del 0 al 10 → Dolor | 0..10
    Energía de 1 a 5 → Energía | 1..5
    Estrés entre 1 y 10 → Estrés | 1..10
    ¿Tomé la pastilla? → Tomé la pastilla | yesno
    Gimnasio sí/no → Gimnasio | yesno
    Ánimo 5 estrellas → Ánimo | rating 5
    Cena de 1 a 5 estrellas → Cena | rating 5
    Transporte: metro, bici o coche → Transporte | choice metro+bici+coche
    Diario de sueños → Diario de sueños | note
    Color del cielo → Color del cielo | color
    Cuentakilómetros km → Cuentakilómetros | km | meter
    Contador de la luz en kWh → Contador de la luz | kwh | meter
    Knitting in stitches → Knitting | stitch/stitches
  `),
)('in Spain, "%s" reads as %s', (text, expected) => {
  expect(summary(text, 'es-ES')).toBe(expected);
});

test.each(
  lines(`
    Walk in the park · Time in bed · Time in meetings · Check in · Check in calls · Sleep in · Screen time · Leg day · Protein bar
    Vitamin C · Vitamin D · Vitamin K · Vitamin B12 · Plan B · Omega 3 · Covid-19 · Couch to 5k · 7 minute workout
    Top 10 movies · Work 9-5 · Taxes 2024-2025 · Resting HR · Call Bob · Insulin pen · Kidney stone · Pelvic floor
    Sore feet · Apple pies · TV series · Batting average · Weight (morning) · Lunch in Athens · Pain in legs
    Arrived in time · Work in progress · Invest in bonds · Wake up 6:30 · Project: Apollo · Push/pull · Word count
    Parking meter · How was today? · Barbell rows · Time with Miles · Step class · 5 stars · Once a day · Gym ⭐
    Peso · Paseo en el parque · Glucosa en ayunas · Gasto en libros · Gasto en bares · Dolor de pies · Gasto diario
    Viaje en metro · Ir en bici · Leer en inglés · Dolor en las rodillas · Tiempo en redes sociales · Llegar en hora
  `).flatMap((row) => row.split(' · ')),
)('"%s" is only a name', (text) => {
  expect([summary(text), summary(text, 'es-MX')]).toEqual([text, text]);
});

test.each([
  ['Fuel gallons', 'en-GB', 'Fuel | gal_uk'],
  ['Rent pounds', 'en-GB', 'Rent | GBP'],
  ['Weight pounds', 'en-GB', 'Weight | lb'],
  ['Café $', 'es-MX', 'Café | MXN'],
  ['Tacos pesos', 'es-MX', 'Tacos | MXN'],
  ['Gastos en pesos', 'es-AR', 'Gastos | ARS'],
  ['Fruta en raciones', 'en-US', 'Fruta | ración/raciones'],
])('"%s" in %s reads as %s', (text, tag, expected) => {
  expect(summary(text, tag)).toBe(expected);
});

test.each([
  ['Knitting in rows', ['unit'], 'Knitting in rows'],
  ['Knitting 20 rows a day', ['goal'], 'Knitting 20 a day | row/rows'],
  ['Knitting 20 rows a day', ['unit'], 'Knitting rows | ≥20 a day'],
  ['Knitting 20 rows a day', ['unit', 'goal'], 'Knitting 20 rows a day'],
  ['¿Medité?', ['kind'], '¿Medité?'],
  ['Odometer km', ['meter'], 'Odometer | km'],
])('"%s" without its %s reads as %s', (text, dismissed, expected) => {
  expect(summary(text, 'en-US', dismissed)).toBe(expected);
});

describe('any line', () => {
  const pieces =
    'Water|in|en|of|de|a day|al mes|max|under|for|rows|kg|h|$|%|8|0-10|1,5|1/0|7:30|5k|stars|total|times|a year|7-9|?|¿|:|,|(|)|/|twice|an';
  const nearlyLines = fc
    .array(fc.tuple(fc.constantFrom(...pieces.split('|')), fc.constantFrom(' ', ' ', '')), { maxLength: 9 })
    .map((words) => words.flat().join(''));
  const context = contextFor('es-ES');

  test('gives a named tracker that can be previewed, with highlights that never overlap', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), nearlyLines, nearlyLines), (text) => {
        const line = readTrackerLine(text, context);
        const edges = line.highlights.flatMap(({ start, end }) => [start, end]);
        expect([0, ...edges, text.length]).toEqual([0, ...edges, text.length].sort((a, b) => a - b));
        for (const form of formsFor(text, context)) expect(previewOf(form).name === '').toBe(text.trim() === '');
      }),
      { seed: 3, numRuns: 3000 },
    );
  });
});
