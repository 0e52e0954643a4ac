import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { createCheckin, deleteCheckin } from '@/actions/checkins';
import { logSession } from '@/actions/sessions';
import { revert } from '@/actions/undo';
import { loadLaterStrings, setLanguage } from '@/context/language';
import { LOCK } from '@/context/lock';
import { setPreference } from '@/context/preferences';
import { useQuestions } from '@/context/questions';
import { countDeletedCheckins, loadDeletedCheckins } from '@/db/repos/sessions';
import { localeFor } from '@/lib/text/locale';

import { act, appWith, openStore } from '../../test/support/store';
import { shareCheckin } from './checkin-files';
import { duplicateCheckinOperation } from './checkins';

// Node cannot load these two.
vi.mock('expo-router', () => ({ router: {} }));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

beforeAll(() => setLanguage(null, localeFor('en-US')).then(loadLaterStrings));

async function withCheckin({ hidden = false } = {}) {
  const store = await openStore();
  const items = [{ name: 'Therapy', kind: 'yesno', hidden }] as const;
  const checkin = await act(store, createCheckin, { name: 'Evening', icon: 'moon', items });
  const app = appWith(store);
  const handOver = vi.fn();
  app.services.files = { handOver };
  const share = (answer) => {
    const sharing = shareCheckin(app, checkin);
    useQuestions.getState().open[0].answer(answer);
    return sharing;
  };
  return { app, store, checkin, handOver, share };
}

test('a check-in with nothing hidden is shared without a question', async () => {
  const { app, checkin, handOver } = await withCheckin();
  await shareCheckin(app, checkin);
  expect(handOver).toHaveBeenCalledOnce();
});

test('one with a hidden tracker is shared only if the user agrees, and passes the lock', async () => {
  const { app, handOver, share } = await withCheckin({ hidden: true });
  await share(null);
  expect(handOver).not.toHaveBeenCalled();
  await share('share');
  expect(handOver).toHaveBeenCalledOnce();

  setPreference(LOCK, { scope: 'hidden', afterMinutes: 1, check: { method: 'system', credential: '' } });
  onTestFinished(() => setPreference(LOCK, null));
  app.services.deviceLock = { verify: vi.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true) };
  await share('share');
  expect(handOver).toHaveBeenCalledOnce();
  await share('share');
  expect(handOver).toHaveBeenCalledTimes(2);
});

test('an undone copy is in Recently Deleted only if it was used', async () => {
  const { store, checkin } = await withCheckin();
  const duplicate = () => store.write(duplicateCheckinOperation(checkin).write);
  const [unused, used] = [await duplicate(), await duplicate()];
  await act(store, logSession, used.result.id, { values: { [checkin.trackerIds[0]]: { value: 1 } } });
  store.clock.advance(1000);
  for (const { changes } of [used, unused]) await act(store, revert, changes);
  await act(store, deleteCheckin, checkin.id);
  expect(await store.read(loadDeletedCheckins)).toMatchObject({
    listed: [{ name: 'Evening' }, { name: 'Evening (3)' }],
    undone: [{ name: 'Evening (2)' }],
  });
  expect(await store.read(countDeletedCheckins)).toBe(2);
});
