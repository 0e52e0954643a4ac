import { expect, test } from 'vitest';

import { noTotals } from '@/lib/stats/totals';

import { theme } from '../../../test/support/charts';
import { sparklineMarks } from './sparkline';

function sparkline(tracker, values) {
  const buckets = values.map((value, day) => ({ from: day, to: day, value, totals: noTotals() }));
  return sparklineMarks(theme, { kind: 'number', color: '#2563eb', ...tracker }, buckets, { width: 60, height: 42 });
}

test('the bars of a sum are as tall as their values, from zero', () => {
  const [, bars] = sparkline({ aggregation: 'sum' }, [100, null, 50]);
  expect([...bars.d.matchAll(/M[\d.]+,([\d.]+)/g)].map(([, top]) => 41 - Number(top))).toEqual([40, 20]);
});

test('an average’s line breaks at a gap, and a small change stays small', () => {
  const [line] = sparkline({ aggregation: 'avg' }, [72.4, 72.5, null, 72.5, 72.4]);
  expect(line.d.replace(/[^A-Z]/gi, '')).toBe('MLML');
  const heights = [...line.d.matchAll(/,([\d.]+)/g)].map(([, y]) => Number(y));
  expect(Math.max(...heights) - Math.min(...heights)).toBeLessThan(2);
});

test('yes, no and a blank are three kinds of dot', () => {
  expect(sparkline({ kind: 'yesno' }, [1, 0, null, 1])).toHaveLength(3);
});
