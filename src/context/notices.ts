import { create } from 'zustand';

import { Problem } from '@/lib/text/problem';

import { say } from './language';

export interface Notice {
  text: string;
  failure?: boolean;
  action?: { label: string; run(): void };
}

/** What the bar at the foot of the window shows. There is one notice at a time. */
export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

/** How far above a page's foot a row must be to clear that bar, or 0 while there is none. */
export const useNoticeReach = create<number>(() => 0);

export const notify = (notice: Notice | null): void => useNotice.setState({ notice });

/** Converts anything thrown to a `Problem` that can be shown to the user, and logs unexpected errors. */
export function asProblem(error: unknown): Problem {
  if (error instanceof Problem && error.key !== 'storage.failed') return error;
  console.error(error instanceof Problem ? error.cause : error);
  return error instanceof Problem ? error : new Problem('common.unexpected', undefined, { cause: error });
}

export const notifyFailure = (error: unknown): void => notify({ text: say(asProblem(error)), failure: true });
