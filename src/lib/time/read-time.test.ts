import { range } from 'd3-array';
import { expect, test } from 'vitest';

import { localeFor } from '@/lib/text/locale';

import { readTimes } from './read-time';
import { DAY_MINUTES, formatTimeOfDay, isoTimeOfDay } from './time-of-day';

test.each(
  Object.entries({
    '23:30': [
      '11:30 pm',
      '11:30PM',
      '1130p',
      '11.30 p. m.',
      '2330',
      '23h30',
      '23:30 h',
      '23:30:00',
      '11 y media de la noche',
    ],
    '00:00': ['midnight', '12am', '24:00', '0', 'medianoche', '12 de la noche'],
    '12:00': ['noon', '12 pm', 'al mediodía'],
    '07:15': ['07:15', '0715', 'a las 7 y cuarto de la mañana', 'quarter past 7 am'],
    '02:00': ['2 at night', '2 de la madrugada'],
    '07:30 19:30': ['7:30', '730', 'half past 7'],
    '06:45 18:45': ['7 menos cuarto', 'quarter to 7'],
    '12:15 00:15': ['12:15'],
    '': ['', '25:00', '24:01', '7:60', '13 am', '7:5', '12345', '7 cups', '-1', 'now'],
  }).flatMap(([times, texts]) => texts.map((text) => [text, times])),
)('“%s” may mean “%s”', (text, times) => {
  expect(readTimes(text).map(isoTimeOfDay).join(' ')).toBe(times);
});

test.each(['en-US', 'en-GB', 'es-ES', 'es-MX'])('every minute reads back as it is written in %s', (tag) => {
  const locale = localeFor(tag);
  expect(range(DAY_MINUTES).filter((time) => readTimes(formatTimeOfDay(time, locale))[0] !== time)).toEqual([]);
});
