import { expect, test } from 'vitest';

import { charting } from '../../../test/support/charts';

test('a yes/no heatmap is spoken as its days with a yes', async () => {
  const { track, chart } = await charting();
  const heatmap = await chart('heatmap', [await track({ kind: 'yesno' }, [1, 0, null, [1, 1]])]);
  expect(heatmap?.gist).toBe('Logged on 3 of 28 days. Days with a yes: 2');
});
