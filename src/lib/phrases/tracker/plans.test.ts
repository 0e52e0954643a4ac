import { expect, test } from 'vitest';

import { EMPTY_CATALOG } from '@/lib/catalog';
import { describePlan } from '@/lib/goals/words';
import { localeFor } from '@/lib/text/locale';
import { dayFromDate } from '@/lib/time/days';
import { previewFormat } from '@/lib/trackers/form/describe';
import { previewOf } from '@/lib/trackers/form/draft';
import { formsFor } from '@/lib/trackers/form/offers';

import { translatorFor } from '../../../../test/support/translator';

const english = localeFor('en-US');
const format = { t: translatorFor(english), locale: english, catalog: EMPTY_CATALOG };
const today = dayFromDate(2026, 10, 28);

function made(line, tag) {
  const [form] = formsFor(line, { catalog: EMPTY_CATALOG, locale: localeFor(tag), today });
  const facts = [
    form.draft.name,
    describePlan(previewFormat(format, form), previewOf(form)),
    ...Object.keys(form.problems),
  ];
  return `${line} → ${facts.filter(Boolean).join(' | ')}`.replace(/\s/g, ' ');
}

test.each([
  [
    'en-US',
    `Gym Mon Wed Fri → Gym | Mon, Wed, Fri
    Gym on Mondays, Wednesdays and Fridays → Gym | Mon, Wed, Fri
    Swim Tue/Thu → Swim | Tue, Thu
    Guitar on weekdays → Guitar | Mon to Fri
    Guitar 20 min Mon-Fri → Guitar | 20 min a day · Mon to Fri
    Run 5 km on weekends → Run | 5 km a day · Sun, Sat
    Vitamin D on Sundays → Vitamin D | Every Sunday
    Call mom every Sunday → Call mom | Every Sunday
    Flea treatment every 3 months → Flea treatment | Every 3 months
    Water plants every other day → Water plants | Every 2 days
    Change sheets every two weeks → Change sheets | Every 2 weeks
    Vacuum every week → Vacuum | Every week
    Meditate every day → Meditate | Every day
    Meatless Monday → Meatless Monday
    Sunday roast → Sunday roast
    Time in the sun → Time in the sun
    Tylenol every 6 hours → Tylenol every 6 hours
    Amoxicillin 500 mg every 8 hours → Amoxicillin | 1,500 mg a day
    In bed by 23:00 → In bed | By 11:00 PM
    Up by 6 on weekdays → Up by 6 | By 6:00 AM · Mon to Fri
    Floss daily → Floss | Every day
    Pills at 8am daily → Pills at 8am | Every day
    Glucose 4 times a day → Glucose | 4 times a day
    Weight morning and night on weekdays → Weight | Mon to Fri, twice a day
    Weight daily → Weight | Every day
    Metoprolol 25mg morning and evening → Metoprolol | 50 mg a day
    Brush teeth morning and night → Brush teeth | 2 times a day
    Lisinopril 10mg every morning → Lisinopril | Every day
    Amlodipine 5mg → Amlodipine | Every day
    Ibuprofen 400mg → Ibuprofen
    Aspirin 100 mg as needed → Aspirin
    Bisoprolol 1 tablet a day → Bisoprolol | 1 tablet a day
    Methotrexate weekly → Methotrexate | Every week
    Shift: morning and night → Shift: morning and night
    5 fruit and veg → Fruit and veg | 5 servings a day
    12 books a year → Books | 12 books a year
    Read 12 books a year → Read | 12 books a year
    Sleep 7-9 hours → Sleep | 7 h to 9 h a day
    Water between 6 and 8 glasses a day → Water | 6 to 8 glasses a day
    No smoking → No smoking | Quitting
    No alcohol → No alcohol | Quitting
    Quit vaping → Quit vaping | Quitting
    Stop biting nails → Stop biting nails | Quitting
    Days sober → Days sober | Quitting
    Smoke-free since March 3 → Smoke-free | Quitting from Mar 3, 2026
    Sober since December → Sober | Quitting from Dec 1, 2025
    No meetings → No meetings
    Alcohol-free days → Alcohol-free days
    Lose 10 lbs → Weight | Lose 10 lb
    Gain 3 kg in 6 months → Weight | Gain 3 kg by Apr 28, 2027
    Weight goal 75 kg → Weight | Reach 75 kg
    Target weight 160 lb by June 1 → Weight | Reach 160 lb by Jun 1, 2027
    Save $5000 by December → Save | Reach $5,000.00 by Dec 31, 2026
    Run 500 km by the end of the year → Run | Reach 500 km by Dec 31, 2026
    Save $200 a month → Save | $200.00 a month
    Steps goal 10000 → Steps | 10,000 steps a day`,
  ],
  [
    'es-ES',
    `Regar las plantas cada 3 días → Regar las plantas | Every 3 days
    Gimnasio lunes, miércoles y viernes → Gimnasio | Mon, Wed, Fri
    Guitarra de lunes a viernes → Guitarra | Mon to Fri
    Piano entre semana → Piano | Mon to Fri
    Vitamina D los domingos → Vitamina D | Every Sunday
    Yoga los martes → Yoga | Every Tuesday
    Pipeta cada tres meses → Pipeta | Every 3 months
    Glucosa mañana y noche → Glucosa | Twice a day
    Estirar por las mañanas → Estirar | Every day
    Agua de mar → Agua de mar
    Leer 12 libros al año → Leer | 12 libros a year
    Dormir entre 7 y 9 horas al día → Dormir | 7 h to 9 h a day
    Dejar de fumar → Dejar de fumar | Quitting
    Días sin alcohol desde el 1 de enero → Días sin alcohol | Quitting from Jan 1, 2026
    Sin azúcar → Sin azúcar | Quitting
    Perder 5 kilos → Peso | Lose 5 kg
    Peso objetivo 75 kg → Peso | Reach 75 kg
    Ahorrar 3000 € para diciembre → Ahorrar | Reach €3,000.00 by Dec 31, 2026`,
  ],
])('goals and schedules are read from a tracker’s line in %s', (tag, table) => {
  const rows = table.split(/\n\s*/);
  expect(rows.map((row) => made(row.split(' → ')[0], tag))).toEqual(rows);
});

test.each([
  ['Amlodipine 5 mg daily', { unitId: 'mg', icon: 'medkit', defaultValue: { value: 5 } }],
  ['Hydrochlorothiazide', { kind: 'yesno', icon: 'medkit' }],
  ['Amoxicillin every 8 hours', { name: 'Amoxicillin', unitId: 'time', icon: 'medkit', goal: { value: 3 } }],
  ['Amoxicilina cada doce horas', { name: 'Amoxicilina', unitId: 'time', icon: 'medkit', goal: { value: 2 } }],
  ['left on the mortgage', { unitId: 'USD', aggregation: 'avg' }],
  ['what I have left to do', { kind: 'note' }],
  ['Honda mileage', { meter: true }],
  ['Losartan', { kind: 'yesno', icon: 'medkit' }],
  ['Clonazepam', { kind: 'yesno', icon: 'medkit' }],
  ['Quetiapina', { kind: 'yesno', icon: 'medkit' }],
  ['today’s win', { kind: 'note' }],
  ['kids asleep by', { kind: 'time' }],
  ['bizums', { unitId: 'USD' }],
])('“%s” is tracked as it is meant', (line, draft) => {
  expect(formsFor(line, { catalog: EMPTY_CATALOG, locale: english })[0].draft).toMatchObject(draft);
});

const draftsFor = (line) => formsFor(line, { catalog: EMPTY_CATALOG, locale: english }).map(({ draft }) => draft);

test.each([
  ['in bed by 23:00', 23],
  ['In bed by 11 every night', 23],
  ['Bedtime before 11 daily', 23],
  ['Go to bed before midnight', 0],
  ['Wake up at 6:30 on weekdays', 6.5],
  ['up by 7', 7],
  ['Leave home by 8', 8],
  ['Leave work by 6', 18],
  ['Acostarme antes de las 11', 23],
  ['Cenar antes de las 9', 21],
])('“%s” is a time of day with that goal, or else a yes/no', (line, hour) => {
  expect(draftsFor(line).slice(0, 2)).toMatchObject([
    { kind: 'time', goal: { direction: 'byTime', value: hour * 60 } },
    { kind: 'yesno', goal: null },
  ]);
});

test.each(['Pills at 8am', 'Make bed by 8', 'No screens after 9pm', 'In bed by 11?', 'Finish thesis by 2027'])(
  '“%s” is something to tick off',
  (line) => expect(draftsFor(line)[0].kind).toBe('yesno'),
);

test.each([
  ['Ramipril 5 mg', { name: 'Ramipril 5 mg', goal: null }],
  ['Metformin 500 mg twice a day', { name: 'Metformin 500 mg', goal: { value: 2, per: 'day' } }],
  ['Run 5 km 3 times a week', { name: 'Run 5 km', goal: { value: 3, per: 'week' } }],
])('“%s” can be ticked off instead, as often as it says', (line, draft) => {
  expect(draftsFor(line)[1]).toMatchObject({ kind: 'yesno', ...draft });
});
