import { expect, test } from 'vitest';

import { inflect } from './inflect';

const pairs = (language, table) => table.split(/,\s*/).map((pair) => [...pair.split('/'), language]);

test.each([
  ...pairs(
    'en',
    `headache/headaches, peach/peaches, cache/caches, stitch/stitches, quiche/quiches, excuse/excuses, birdie/birdies,
    nappy/nappies, loaf/loaves, dive/dives, tomato/tomatoes, domino/dominoes, glass/glasses, person/people`,
  ),
  ...pairs(
    'es',
    `baile/bailes, pañal/pañales, viaje/viajes, reloj/relojes, clase/clases, mes/meses, enlace/enlaces, raíz/raíces,
    sartén/sartenes, tren/trenes, atún/atunes, colibrí/colibríes, café/cafés, examen/exámenes, dosis/dosis,
    rompecabezas/rompecabezas, lavadora/lavadoras, flexión/flexiones`,
  ),
])('one is "%s" and many are "%s"', (singular, plural, language) => {
  expect([inflect(plural, language), inflect(singular, language)]).toEqual(Array(2).fill({ singular, plural }));
});
