import type { Unit } from '@/lib/units/types';

import { presets } from './define';

export const COUNTS: Unit[] = presets('count', [
  ['time', null, 'time', 'vez|veces', null, 'count', { dimension: 'occasion' }],
  ['step', null, 'step', 'paso', null],
  ['rep', null, 'rep', 'repetición|repeticiones', null, 'repetition,repetitions'],
  ['set', null, 'set', 'serie', null],
  ['lap', null, 'lap', 'vuelta', null],
  ['floor', null, 'floor', 'piso', null],
  ['page', null, 'page', 'página', null, 'pp,pág,págs'],
  ['word', null, 'word', 'palabra', null],
  ['session', null, 'session', 'sesión|sesiones', null],
  ['item', null, 'item', 'artículo', null],
  ['point', null, 'point', 'punto', null, 'pts'],
  ['drink', null, 'drink', 'bebida', null],
]);

export const READINGS: Unit[] = [
  // mg/dL and mmol/L stay apart: their ratio depends on what is measured.
  ...presets('health', [
    ['bpm', 'bpm', 'beat per minute|beats per minute', 'latido por minuto|latidos por minuto', null, 'lpm,ppm,pulsaciones'],
    [
      'brpm',
      'br/min',
      'breath per minute|breaths per minute',
      'respiración por minuto|respiraciones por minuto',
      null,
      'breaths/min',
    ],
    [
      'mgdl',
      'mg/dL',
      'milligram per deciliter|milligrams per deciliter',
      'miligramo por decilitro|miligramos por decilitro',
      null,
      'mgdl',
    ],
    [
      'mmoll',
      'mmol/L',
      'millimole per liter|millimoles per liter',
      'milimol por litro|milimoles por litro',
      null,
      'mmol',
    ],
    ['lmin', 'L/min', 'liter per minute|liters per minute', 'litro por minuto|litros por minuto', null],
    ['iu', 'IU', 'international unit', 'unidad internacional|unidades internacionales', null, 'ui'],
    ['dose', null, 'dose', 'dosis|dosis', null],
    ['pill', null, 'pill', 'pastilla', null],
    ['drop', null, 'drop', 'gota', null],
    ['puff', null, 'puff', 'inhalación|inhalaciones', null],
  ]),
  ...presets('percent', [
    ['percent', '%', 'percent|percent', 'por ciento|por ciento', 10_000, 'per cent,pct,percentage,porcentaje'],
    ['ppm', 'ppm', 'part per million|parts per million', 'parte por millón|partes por millón', 1],
  ]),
  ...presets('other', [
    ['w', 'W', 'watt', 'vatio', 1, '', { dimension: 'power' }],
    ['kw', 'kW', 'kilowatt', 'kilovatio', 1000, '', { dimension: 'power' }],
    ['db', 'dB', 'decibel', 'decibelio', null, 'decibeles'],
    ['lux', 'lux', 'lux|lux', 'lux|lux', null, 'lx,luxes'],
    [
      'rpm',
      'rpm',
      'revolution per minute|revolutions per minute',
      'revolución por minuto|revoluciones por minuto',
      null,
    ],
    ['mpg', 'mpg', 'mile per gallon|miles per gallon', 'milla por galón|millas por galón', null],
    ['l100km', 'L/100 km', 'liter per 100 km|liters per 100 km', 'litro por 100 km|litros por 100 km', null, 'l/100km'],
  ]),
];
