import { focusedItem } from './page-items';
import type { Subject } from './types';

export const focusedSubject = (): Subject | undefined => focusedItem()?.subject;
