import { expect, test } from 'vitest';

import { localeFor } from '@/lib/text/locale';

import { oneDevice, ruleOf } from '../../../test/support/automations';
import { formatContextFor } from '../../../test/support/translator';
import { formOf, readForm } from './form';
import { coordinatesText, readCoordinates } from './places';
import { fromCron } from './schedule';
import { describeRule } from './words';

const place = { name: 'Casa', lat: 40.4168, lon: -3.7038, radiusM: 250 };

test.each([
  [
    { cron: '0 9 * * 1,2,3,4,5', action: 'remind' },
    'Weekdays at 9:00 AM, remind me to log Water',
    'Entre semana a las 09:00, recuérdame anotar Water',
  ],
  [
    { cron: '5 1 * * 0,1,4\n30 18 * * 0,1,4' },
    'Every Sunday, Monday and Thursday at 1:05 AM and 6:30 PM, log 1 to Water',
    'Cada lunes, jueves y domingo a la 01:05 y 18:30, anota 1 en Water',
  ],
  [
    { cron: '0 20 L * *' },
    'On the last day of each month at 8:00 PM, log 1 to Water',
    'El último día de cada mes a las 20:00, anota 1 en Water',
  ],
  [
    { cron: '0 0 15 * *' },
    'On day 15 of each month at 12:00 AM, log 1 to Water',
    'El día 15 de cada mes a las 00:00, anota 1 en Water',
  ],
  [
    { trigger: 'leave', place, action: 'remind', onlyIfUnlogged: true },
    'When I leave Casa, remind me to log Water if I haven’t yet',
    'Al salir de Casa, recuérdame anotar Water si aún no lo he hecho',
  ],
])('a rule reads as a sentence and comes through the editor unchanged: %j', async (fields, ...sentences) => {
  const { store, water } = await oneDevice();
  const rule = ruleOf({ ...fields, targetTrackerId: water });
  const wordings = ['en-US', 'es-ES'].map((tag) => formatContextFor(store, tag));
  expect(wordings.map((format) => describeRule(format, rule).replace(/\s/g, ' '))).toEqual(sentences);
  for (const format of wordings) expect(readForm(format, formOf(format, rule))).toEqual({ fields: rule, unread: {} });
});

test('a rule that is not filled in yet still reads as a sentence', async () => {
  const { store, water } = await oneDevice();
  const rule = { ...ruleOf({ trigger: 'arrive', action: 'remind', targetTrackerId: water }), targetTrackerId: '' };
  expect(['en-US', 'es-ES'].map((tag) => describeRule(formatContextFor(store, tag), rule))).toEqual([
    'When I arrive at a place, remind me to log a tracker',
    'Al llegar a un lugar, recuérdame anotar un seguimiento',
  ]);
});

test.each([
  [{ kind: 'number', unitId: 'km' }, '500 m', '0.5 km', { value: 500, unitId: 'm' }],
  [{ kind: 'yesno' }, '0', 'No', { value: 0 }],
  [{ kind: 'rating' }, '4', '4 of 5', { value: 4 }],
  [{ kind: 'color' }, '#123456', '#123456', { color: '#123456' }],
  [{ kind: 'note' }, 'Rest day', '“Rest day”', { text: 'Rest day' }],
  [{ kind: 'choice', options: [{ label: 'Bus' }, { label: 'Bike' }] }, null, 'Bike', { optionId: expect.any(String) }],
])('a rule logs to %j', async (draft, input, said, logged) => {
  const { store, track, addRule, runAt, entries } = await oneDevice();
  const id = await track('Day', draft);
  const format = formatContextFor(store);
  const value = { input: input ?? store.catalog.trackerById.get(id).options[1].id, touched: true };
  const { fields } = readForm(format, { ...formOf(format, { targetTrackerId: id }), action: 'log', value });
  expect(describeRule(format, fields).replace(/\s/g, ' ')).toBe(`Every day at 9:00 AM, log ${said} to Day`);
  await addRule(fields);
  await runAt('2026-10-29T09:00:00-04:00');
  expect((await entries(id)).map(({ body }) => JSON.parse(body))).toMatchObject([{ ...logged, origin: 'automation' }]);
});

test('coordinates are read however they are written', () => {
  const spellings = [
    '40.4168, -3.7038',
    '40,4168; −3,7038',
    ' 40,4168  -3,7038',
    '40.4168° N, 3.7038° W',
    '40.4168n 3.7038o',
  ];
  for (const text of [...spellings, coordinatesText(place, localeFor('es-ES'))]) {
    expect(readCoordinates(text)).toEqual({ lat: place.lat, lon: place.lon });
  }
  for (const text of ['', 'Madrid', '91, 0', '0, 181', '40.4168']) expect(readCoordinates(text)).toBeNull();
});

test('text that is no schedule reads as none', () => {
  for (const cron of [null, '', 'soon', '99 9 * * *', '* * * * * *']) expect(fromCron(cron)).toBeNull();
});
