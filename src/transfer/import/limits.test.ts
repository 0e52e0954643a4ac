import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { Problem } from '@/lib/text/problem';

import { importAfresh } from '../../../test/support/importing';
import {
  MAX_ENTRIES,
  MAX_FILE_MEGABYTES,
  MAX_LINE_LENGTH,
  MAX_TRACKERS,
  MAX_UNPACKED_MEGABYTES,
  MEGABYTE,
} from './limits';
import { openImportFile } from './open';

const LOOP = zipSync(
  {
    'Habits.csv': strToU8('Position,Name,Type,FrequencyDenominator,Unit,Target Value\n001,Swim,NUMERICAL,7,laps,20'),
    '001 Swim/Checkmarks.csv': strToU8('Date,Value,Notes\n2025-04-02,12000,cold\n2025-04-01,NO,'),
  },
  { level: 0, mtime: '2025-04-03T12:00' },
);

const FILES = [
  'tracker,timestamp,value,unit,note\nWater,2025-01-20 08:00,2,cups,"a, b"\nMeds,2025-01-21,yes,,\nWater,2025-01-22,1.5,ml,',
  'Fecha;Hora;Peso (kg);Gasto;Ánimo;Sueño;Nota\n13/01/2025;8:00;72,4;1.200 €;bien;7:15;x\n14/01/2025;9 pm;;3 €;mal;4/5;',
  'FeatureName,Timestamp,Value,Label,Note\nPiano,2024-06-05T18:00:00Z,25:30:00,a,\nJuice,2024-06-04T07:00+02:00,1.0:pear,,',
  'Habit,1 Mar,2 Mar,3 Mar\nFloss,x,,no\nRun (mm:ss),25:30,,\n\nPressure\nDate,BP,Arm\n14/12,120/80,left\n15/12,118/76,right',
  'full_date,time,mood,activities,note_title,note\n2024-02-10,12:05 am,good,read | walk,a,b',
  'tracker,timestamp,value,unit,note,utc_offset,kind,aggregation,unit_id,stars\n' +
    'A,2025-01-20 08:00:00,2,rows,,UTC-05:00,number,meter,,\nB,2025-01-20 08:00:00,3,,,UTC+01:00,rating,,,7\n' +
    "'=C,2025-01-20 08:00:00,#aabbcc,,,UTC+01:00,color,,,\nA,2025-01-21 08:00:00,2,kg,,UTC-05:00,number,meter,kg,",
].map((text) => strToU8(text));

test('a file past the size limit is refused without being read', async () => {
  const read = async (_, end) => (end ? new Uint8Array(end) : expect.unreachable());
  const file = { name: 'huge.csv', mimeType: '', size: MAX_FILE_MEGABYTES * MEGABYTE + 1, read };
  await expect(openImportFile(file)).rejects.toThrow('importing.problem.tooLarge');
});

test('too many rows, characters in a line, trackers or unpacked bytes are refused', async () => {
  await expect(importAfresh('a\n'.repeat(2 * MAX_ENTRIES + 1))).rejects.toThrow('tooManyRows');
  await expect(importAfresh(`date,Tea\n2025-01-20,1\n${'a'.repeat(MAX_LINE_LENGTH + 1)}`)).rejects.toThrow('longLine');
  const rows = Array.from({ length: MAX_TRACKERS + 1 }, (_, place) => `T${place},2025-01-20,1`);
  await expect(importAfresh(['tracker,timestamp,value', ...rows].join('\n'))).rejects.toThrow('tooManyTrackers');

  const zip = Buffer.from(LOOP);
  const unpackedSizeAt = zip.indexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(MAX_UNPACKED_MEGABYTES * MEGABYTE + 1, unpackedSizeAt);
  await expect(importAfresh(zip)).rejects.toThrow('unpacksTooLarge');
});

test('a damaged file is refused in words, or writes exactly what its preview promised', async () => {
  const scrap = fc.oneof(
    fc
      .constantFrom('"', ',', ';', '\n', '\0', '-', ':', '(', '0', '9e99', ' ', '__proto__', 'x'.repeat(70))
      .map((text) => strToU8(text)),
    fc.uint8Array({ maxLength: 4 }),
  );
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat(1000)), fc.nat(3), scrap), { minLength: 1, maxLength: 5 });
  const property = fc.asyncProperty(fc.constantFrom(...FILES, LOOP), edits, async (file, changes) => {
    const bytes = [...file];
    for (const [at, removed, added] of changes)
      bytes.splice(at % bytes.length, file === LOOP ? added.length : removed, ...added);
    const result = await importAfresh(Uint8Array.from(bytes)).catch((error) => error);
    if (result instanceof Problem) expect(result.key).toMatch(/^importing\.problem\./);
    else if (result instanceof Error) throw result;
    else expect(result.entries).toHaveLength(result.plan.additions.length);
  });
  await fc.assert(property, { seed: 9, numRuns: 200 });
});
