// Nothing holds a keyboard's focus on a phone.

import type { Direction } from '@/lib/neighbours';

import type { Subject } from './types';

export const focusedSubject = (): Subject | undefined => undefined;

export const moveFocus: (direction: Direction) => boolean = () => false;
