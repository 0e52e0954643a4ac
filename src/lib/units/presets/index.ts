import type { Unit } from '@/lib/units/types';

import { COUNTS, READINGS } from './counts';
import { CURRENCIES } from './currencies';
import { MEASURES } from './measures';

/** Entries store these ids, so none may ever change or go. */
export const PRESET_UNITS: readonly Unit[] = [...COUNTS, ...MEASURES, ...READINGS, ...CURRENCIES];
