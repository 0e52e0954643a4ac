// Phones have no keyboard focus.

import type { Direction } from '@/lib/geometry/neighbours';

import type { CommandTarget } from './types';

export const focusedTarget = (): CommandTarget | undefined => undefined;

export const moveFocus: (direction: Direction) => boolean = () => false;
