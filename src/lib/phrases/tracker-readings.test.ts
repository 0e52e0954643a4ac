import { expect, test } from 'vitest';

import { EMPTY_CATALOG } from '@/lib/catalog';
import { localeFor } from '@/lib/text/locale';
import { typeOfMetric } from '@/lib/topics/metrics';
import { formsFor } from '@/lib/trackers/form/offers';

import { readingsOf } from './tracker-readings';

const contextFor = (tag) => ({ catalog: EMPTY_CATALOG, locale: localeFor(tag) });
const cases = (table) =>
  table
    .trim()
    .split(/\s*\n\s*/)
    .map((row) => row.split(' → '));

/** The tracker that Enter would save. Its name is given where it isn't the line. */
function saved(text, tag) {
  const [{ draft, problems }] = formsFor(text, contextFor(tag));
  const { name, kind, unitId, newUnit, meter, min, max, goal, defaultValue, options } = draft;
  expect(problems).toEqual({});
  return [
    name !== text && `"${name}"`,
    ...(kind === 'number'
      ? [
          newUnit ? `${newUnit.singular}/${newUnit.plural}` : unitId,
          meter ? 'meter' : draft.aggregation,
          draft.captureStyle,
        ]
      : [kind, options?.map(({ label }) => label).join('+')]),
    min && `${min.value}..${max.value}`,
    defaultValue && `+${defaultValue.value}`,
    goal && `${goal.direction === 'atMost' ? '≤' : '≥'}${goal.value}/${goal.per}`,
    draft.blankDays,
  ]
    .filter(Boolean)
    .join(' ');
}

test.each(
  cases(`
    Floss → yesno none
    Make bed → yesno none
    Walk the dog → yesno none
    Hacer la cama → yesno none
    Mood → rating unknown
    Anxiety → avg dial 0..10 unknown
    Energy level → avg dial 0..10 unknown
    Sleep → h avg stepper unknown
    Weight → lb avg dial unknown
    Pulse → bpm avg dial unknown
    Emma's temperature → fahrenheit avg dial unknown
    Body fat → percent avg dial unknown
    Odometer → mi meter stepper unknown
    Groceries → USD sum stepper none
    Net worth → USD avg stepper unknown
    Guitar practice → min sum timer none
    Leo nap → min sum timer none
    Meditation → min sum timer none
    Screen time → h sum stepper unknown
    Beers → beer/beers sum tally +1 none
    Pomodoros → pomodoro/pomodoros sum tally +1 none
    Cafés → café/cafés sum tally +1 none
    Eggs collected → egg/eggs sum tally +1 none
    Egg count → egg/eggs sum tally +1 none
    Headaches → headache/headaches sum tally +1 none
    Calories → kcal sum tally unknown
    8 glasses of water → "Water" glass sum tally +1 ≥8/day unknown
    drink 2l water → "drink water" l sum tally +0.25 ≥2/day unknown
    10k steps → "Steps" step sum stepper ≥10000/day unknown
    50 pushups → "Pushups" pushup/pushups sum tally ≥50/day none
    Run 5 km → "Run" km sum stepper +5 ≥5/day none
    Apply to 3 jobs → "Apply to jobs" job/jobs sum tally +1 ≥3/day none
    Aspirin 100 mg → "Aspirin" mg sum stepper +100 none
    How many cups of tea? → "Cups of tea" cup_us sum tally +1 none
    Percent of homework done → percent avg dial unknown
    Diapers wet/dirty → "Diapers" choice wet+dirty unknown
    Office or home → choice Office+Home unknown
    Weather → choice Sunny+Cloudy+Rainy+Stormy+Snowy unknown
    Bedtime → time unknown
    Wake up time → time unknown
    Chess rating → avg dial unknown
    Sugar 25 g a day → "Sugar" g sum tally ≤25/day unknown
    Eggs in boxes of 12 eggs → "Eggs" box of 12 eggs/boxes of 12 eggs sum tally +1 none
  `),
)('"%s" makes %s', (text, expected) => {
  expect(saved(text, 'en-US')).toBe(expected);
});

test.each(
  cases(`
    Estado de ánimo → rating unknown
    Mi peso → kg avg dial unknown
    Temperatura de Emma → celsius avg dial unknown
    Cuentakilómetros → km meter stepper unknown
    Súper → EUR sum stepper none
    Bailes → baile/bailes sum tally +1 none
    Beber 2 litros de agua → "Beber agua" l sum tally +0.25 ≥2/day unknown
    ¿Cuántos cafés? → café/cafés sum tally +1 none
    Hora de acostarse → time unknown
    Tiempo de pantalla → h sum stepper unknown
    Weight → kg avg dial unknown
  `),
)('in Spain, "%s" makes %s', (text, expected) => {
  expect(saved(text, 'es-ES')).toBe(expected);
});

test.each(
  cases(`
    yesno → Descale the kettle · Polished boots · Kettle descaled · No quinoa · Podar el seto · Engrasé la cadena
    count → Widgets · Hedgehogs spotted · Missed buses · Number of yawns · Bostezos · Setas recogidas
    duration → Zorbing · Bagpipe practice · Time in the shed · Horas de gaita · Rato de charla
    scale → Grogginess · Chaos level · Nivel de caos · Lucidez
    level → Bridge score · Wieght · Puntuación de bridge
    money → Spent on stamps · Canal fee · Gasto en sellos
    time → What time I left · First feed · Hora del recreo
  `).flatMap(([type, names]) => names.split(' · ').map((name) => [name, type])),
)('the form of "%s" makes it a %s', (text, type) => {
  for (const tag of ['en-US', 'es-MX'])
    expect(typeOfMetric(readingsOf(text, contextFor(tag))[0].metric, EMPTY_CATALOG)).toBe(type);
});

test.each([
  ['Guitar', ['duration Guitar', 'yesno Guitar', 'count Guitar']],
  ['Weight', ['level Weight']],
  ['Run 5 km', ['distance Run', 'yesno Run 5 km']],
  ['Gym 3x/week', ['yesno Gym', 'count Gym']],
  ['Pray 10 times a week', ['count Pray', 'yesno Pray']],
  ['Takeout max 2 times a week', ['count Takeout', 'yesno Takeout']],
  ['Pain 0-10', ['scale Pain']],
])('"%s" is offered as %j', (text, expected) => {
  const readings = readingsOf(text, contextFor('en-US'));
  expect(readings.map(({ metric, name }) => `${typeOfMetric(metric, EMPTY_CATALOG)} ${name}`)).toEqual(expected);
});

test.each([
  ['Weight in kg', 'unit', { unit: { unitId: null }, aggregation: 'avg' }],
  ['Steps', 'unit', { kind: 'number', unit: { unitId: null } }],
  ['Odometer km', 'meter', { unit: { unitId: 'km' }, meter: false }],
  ['Took meds?', 'kind', { kind: 'number' }],
] as const)('in "%s", a dismissed %s is not guessed again', (text, part, metric) => {
  expect(readingsOf(text, contextFor('en-US'), [part])[0].metric).toMatchObject(metric);
});
