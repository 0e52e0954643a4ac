// Nothing holds a keyboard's focus on a phone.

import type { Direction } from '@/lib/geometry/neighbours';

import type { CommandTarget } from './types';

export const focusedTarget = (): CommandTarget | undefined => undefined;

export const moveFocus: (direction: Direction) => boolean = () => false;
