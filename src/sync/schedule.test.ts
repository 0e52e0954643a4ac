import { expect, onTestFinished, test, vi } from 'vitest';

import { createEmitter } from '@/lib/async/emitter';

import { keepInSync } from './schedule';
import { NO_FOLDER } from './status';

function scheduled() {
  vi.useFakeTimers({ now: 0 });
  const [commits, changes, resumes, reconnects] = Array.from({ length: 4 }, createEmitter);
  const rounds = [];
  const engine = {
    state: NO_FOLDER,
    failing: false,
    folder: { watch: changes.subscribe },
    recountWaiting: async () => undefined,
    async round(depth) {
      rounds.push([Date.now(), depth]);
      if (engine.failing) throw new Error('The folder is away');
    },
  };
  const lifecycle = { onResume: resumes.subscribe, onReconnect: reconnects.subscribe };
  const schedule = keepInSync(engine, { store: commits, lifecycle, onFault: vi.fn() });
  onTestFinished(() => {
    schedule.stop();
    vi.useRealTimers();
  });
  const commit = (type = 'entry') => commits.emit({ types: new Set([type]) });
  return { engine, rounds, commit, changes, resumes, reconnects };
}

test('rounds run at the start, after commits, on changes, on returning, on reconnecting and on a poll', async () => {
  const { rounds, commit, changes, resumes, reconnects } = scheduled();
  const triggers = [
    () => [commit(), commit()],
    () => commit('connectedEntry'),
    changes.emit,
    resumes.emit,
    reconnects.emit,
  ];
  for (const trigger of triggers) {
    trigger();
    await vi.advanceTimersByTimeAsync(1000);
  }
  await vi.advanceTimersByTimeAsync(60_000);
  expect(rounds).toEqual([
    [0, 'full'],
    [200, 'quick'],
    [2040, 'quick'],
    [3000, 'full'],
    [4000, 'full'],
    [34_000, 'poll'],
    [64_000, 'poll'],
  ]);
});

test('a failing folder is tried ever more slowly, up to five minutes, and logging does not hurry it', async () => {
  const { engine, rounds, commit } = scheduled();
  engine.failing = true;
  for (let second = 0; second < 1200; second += 10) {
    commit();
    await vi.advanceTimersByTimeAsync(10_000);
  }
  const waits = rounds.slice(2).map(([at], index) => (at - rounds[index + 1][0]) / 1000);
  expect(waits).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);

  engine.failing = false;
  await vi.advanceTimersByTimeAsync(300_000);
  commit();
  await vi.advanceTimersByTimeAsync(200);
  expect(rounds.at(-1)).toEqual([1_500_200, 'quick']);
});

test('a folder that comes back while a round is looking for it is watched', async () => {
  const { engine, rounds, changes, resumes } = scheduled();
  await vi.advanceTimersByTimeAsync(1000);
  let isAway = true;
  engine.folder.watch = (listener) => (isAway ? () => undefined : changes.subscribe(listener));
  vi.spyOn(engine, 'round').mockImplementationOnce(async () => void (isAway = false));
  resumes.emit();
  await vi.advanceTimersByTimeAsync(1000);
  changes.emit();
  await vi.advanceTimersByTimeAsync(1000);
  expect(rounds.at(-1)).toEqual([2040, 'quick']);
});

test('a folder that was long missing is found within a poll', async () => {
  const { engine, rounds } = scheduled();
  Object.assign(engine, { failing: true, state: { ...NO_FOLDER, failure: 'gone' } });
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(rounds.at(-1)[0] - rounds.at(-2)[0]).toBe(30_000);
});
