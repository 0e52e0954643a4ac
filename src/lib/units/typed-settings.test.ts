import { expect, test } from 'vitest';

import { editTracker } from '@/actions/trackers';
import { describeGoal } from '@/lib/goals/words';
import { editOf } from '@/lib/trackers/form/draft';
import { savedValues, type ByHand } from '@/lib/trackers/form/values';

import { openNotebook } from '../../../test/support/formulas';
import { act } from '../../../test/support/store';
import { withSettingsConverted } from './typed-settings';

const choose = (unitId) => ({ unit: { unitId } });

test.each([
  [[{ goal: '30' }, choose('km')], 'convert', '48.28 km'],
  [[{ goal: '30' }, choose('km')], 'keep', '30 km'],
  [[{ goal: '30' }, choose('km'), choose(null), choose('m')], 'convert', '48,280.32 m'],
  [[{ goal: '30' }, choose('km'), choose('mi')], 'convert', '30 mi'],
  [[{ goal: '30' }, choose('km'), { goal: '50' }], 'convert', '50 km'],
  [[{ goal: '50 km' }, choose('km')], 'convert', '50 km'],
  [[choose('km'), { goal: '30' }], 'convert', '30 km'],
] as const)('on a tracker in miles, %j and %s save a goal of %s', async (steps, change, goal) => {
  const { store, add, format } = await openNotebook();
  const run = await add('Run', { unitId: 'mi', goal: { value: 20, unitId: 'mi', direction: 'atLeast', per: 'week' } });
  let byHand: ByHand = {};
  for (const step of steps) byHand = withSettingsConverted(run, byHand, step, format());
  const values = { ...savedValues(run, byHand.unit, format()), ...byHand };
  const saved = await act(store, editTracker, run.id, editOf(run, values, format(), change), change);
  expect(describeGoal(format(), saved)).toBe(`${goal} a week`);
});
