import { expect, onTestFinished, test, vi } from 'vitest';

import { directoryFolder } from './directory-folder';

test('a folder is looked at often until the browser begins to watch it, and once more then', async () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers().unstubAllGlobals());
  vi.stubGlobal(
    'FileSystemObserver',
    class {
      observe = () => new Promise((begin) => setTimeout(begin, 900));
    },
  );
  const looks = [];
  directoryFolder({}).watch(() => looks.push(Date.now()));
  await vi.advanceTimersByTimeAsync(60_000);
  expect(looks).toEqual([250, 500, 750, 900]);
});
