import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { localeFor } from '@/lib/text/locale';
import { isoDate } from '@/lib/time/days';

import { DAYS, dice } from '../../test/links/years';
import { links } from './links';

test('links imports a file and lists what goes with a tracker over all its dates', async () => {
  const { random, normal } = dice(3);
  const [sleep, wine] = [DAYS.map(() => 7 + normal()), DAYS.map(() => random() < 0.3)];
  const rows = DAYS.map((day) =>
    [
      isoDate(18_000 + day),
      (40 + 6 * sleep[day] - (wine[day - 1] ? 8 : 0) + 4 * normal()).toFixed(1),
      sleep[day].toFixed(2),
      wine[day] ? 'yes' : '',
      (80 - day / 50 + normal() / 3).toFixed(1),
    ].join(),
  );
  const folder = await mkdtemp(join(tmpdir(), 'links-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'year.csv');
  await writeFile(path, ['Date,Energy,Sleep (h),Wine,Weight (kg)', ...rows].join('\n'));

  const locale = localeFor('en-US');
  expect(await links.run(path, { locale, tracker: 'energy' })).toEqual({
    links: [
      { tracker: 'Sleep', lag: 0, direction: 'higher' },
      { tracker: 'Wine', lag: 1, direction: 'lower' },
    ],
  });
  await expect(links.run(path, { locale, tracker: 'Mood' })).rejects.toThrow(
    'one of these: Energy, Sleep, Wine, Weight',
  );
});
