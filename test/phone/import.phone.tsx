import { dateCell, timeCell, workbookOf } from '../support/workbooks';
import { device, launch, open, shown, stored, tap } from './support';

const words = () => shown().join(' | ');

test('a workbook opens with no worker, and an undone import waits whole in Recently Deleted', async () => {
  const content = workbookOf({
    Steps: [
      ['Date', 'Steps'],
      ...Array.from({ length: 8000 }, (_, day) => [{ days: 10_000 + day, style: 1 }, day % 7]),
    ],
    Runs: [
      ['Date', 'Distance (km)', 'Time'],
      [dateCell('2026-10-05'), 5, timeCell(0, 25, 30)],
      [dateCell('2026-10-07'), 10.5, timeCell(1, 3)],
    ],
  });
  device.fileToPick = { name: 'fitness.xlsx', content };
  await launch('/settings/data');
  await tap(/^Import CSV/);
  expect(words()).toContain('The sheet Runs is left out.');
  await tap('Runs', 'radio');
  expect(words()).toContain('What is “0:25:30” under Time?');
  await tap('Import 4 entries');
  expect((await stored('entry')).map(({ value, unitId }) => `${value} ${unitId}`)).toEqual([
    '5 km',
    '0.425 h',
    '10.5 km',
    '1.05 h',
  ]);

  await tap('Undo');
  await open('/deleted');
  expect(words()).toMatch(/Distance \| Deleted [^|]*2 entries/);
});
