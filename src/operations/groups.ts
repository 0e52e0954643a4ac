import { moveGroup, renameGroup } from '@/actions/organize-trackers';
import { translate } from '@/context/language';

import type { Operation } from './perform';

export const moveGroupOperation = (name: string, step: -1 | 1): Operation<void> => ({
  name: { key: 'trackers.operations.moveGroup' },
  write: (tx) => moveGroup(tx, name, step),
});

export const ungroupOperation = (name: string): Operation<void> => ({
  name: { key: 'trackers.operations.ungroup' },
  write: (tx) => renameGroup(tx, name, null),
  notice: () => translate('trackers.notices.groupRemoved', { group: name }),
});
