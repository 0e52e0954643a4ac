import { expect, test } from 'vitest';

import { createRule } from '@/actions/automations/save';
import { createCheckin } from '@/actions/checkins';
import { editTracker } from '@/actions/trackers';

import { ruleOf } from '../../../test/support/automations';
import { openSets } from '../../../test/support/sets';
import { act } from '../../../test/support/store';
import { conditionFormOf, readCondition } from './conditions';
import { describeCondition } from './words';

async function following(sourceFields, form?) {
  const book = await openSets();
  const [source, pills] = [await book.add('Source', sourceFields), await book.add('Pills')];
  const { condition } = readCondition(book.format(), source.id, form);
  const fields = ruleOf({ sourceTrackerId: source.id, targetTrackerId: pills.id, condition });
  return { ...book, source, pills, rule: await act(book.store, createRule, fields) };
}

test('a rule that follows a yes/no waits for a yes, and leaves a filled target alone', async () => {
  const { store, format, type, figure, source, pills, rule } = await following({ kind: 'yesno' });
  expect(describeCondition(format(), rule)).toBe('When Source is Yes');
  await type('source no');
  expect(await figure('Pills')).toBe('—');
  await type('source yes');
  expect(await figure('Pills')).toBe('1');

  await act(store, createCheckin, { name: 'Morning', icon: 'sunny', items: [source.id, pills.id] });
  await type('morning yes 3');
  expect(await figure('Pills')).toBe('4');
});

test('a rule can take any answer', async () => {
  const { type, figure } = await following({ kind: 'yesno' }, { test: 'any', input: '' });
  await type('source no');
  expect(await figure('Pills')).toBe('1');
});

test('a limit keeps its meaning when the source’s unit is relabelled', async () => {
  const { store, format, type, figure, source, rule } = await following(
    { unitId: 'km' },
    { test: 'orMore', input: '10' },
  );
  await type('source 9', 'source 7 mi');
  expect(await figure('Pills')).toBe('1');
  await act(store, editTracker, source.id, { unitId: 'mi' }, 'keep');
  expect(describeCondition(format(), rule)).toBe('When Source is 10 mi or more');
  expect(conditionFormOf(format(), rule)).toEqual({ test: 'orMore', input: '10' });
});

test.each([
  [{ unitId: 'ml' }, 'orMore', 'When Source is … or more'],
  [{ kind: 'rating' }, 'orLess', 'When Source is … or less'],
  [{ kind: 'choice', options: [{ label: 'Tea' }, { label: 'Coffee' }] }, 'is', 'When Source is …'],
])('a condition that is not filled in yet leaves a gap: %j', async (fields, test: any, words) => {
  const { format, source, rule } = await following(fields);
  const { condition } = readCondition(format(), source.id, { test, input: '' });
  expect(describeCondition(format(), { ...rule, condition })).toBe(words);
});
