import { router } from 'expo-router';

import { moveGroup, renameGroup } from '@/actions/organize-trackers';

import { translate } from './language';
import type { Deed } from './perform';

export const openGroupEditor = (name: string): void => router.push({ pathname: '/group', params: { name } });

export const moveGroupDeed = (name: string, step: -1 | 1): Deed<void> => ({
  name: { key: 'trackers.deeds.moveGroup' },
  write: (tx) => moveGroup(tx, name, step),
});

export const ungroupDeed = (name: string): Deed<void> => ({
  name: { key: 'trackers.deeds.ungroup' },
  write: (tx) => renameGroup(tx, name, null),
  notice: () => translate('trackers.notices.groupRemoved', { group: name }),
});
