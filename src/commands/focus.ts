import type { Subject } from './types';

/** Nothing holds a keyboard's focus on a phone. */
export const focusedSubject = (): Subject | undefined => undefined;
