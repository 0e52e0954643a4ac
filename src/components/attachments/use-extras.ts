import { dequal } from 'dequal';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/context/app';
import { useLiveQuery } from '@/hooks';
import { withChanges, type ShownExtras } from '@/lib/attachments/changes';
import { MAX_ATTACHMENTS } from '@/lib/attachments/content';
import { NO_CHANGES, NO_EXTRAS, type StoredExtras } from '@/lib/attachments/extras';
import { extrasQuery } from '@/queries/entries';

import { ExtrasDraft, type DraftState } from './extras-draft';

export interface Extras extends ShownExtras, DraftState, Pick<ExtrasDraft, 'settle'> {
  ownerId: string | undefined;
  stored: StoredExtras;
  draft: ExtrasDraft;
  edited: boolean;
  /** How many more attachments it takes. */
  room: number;
}

/** The attachments and auto-captured data of a form's entry or session. `ownerId` is absent for a new one. */
export function useExtras(ownerId?: string): Extras {
  const app = useApp();
  const [draft] = useState(() => new ExtrasDraft(app));
  const state = useStore(draft.state);
  const { data: stored = NO_EXTRAS, error } = useLiveQuery(extrasQuery(ownerId));
  useEffect(() => draft.open(), [draft]);

  const shown = withChanges(stored, state.changes);
  const underWay = state.preparing + (state.recording ? 1 : 0);
  return {
    ...shown,
    ...state,
    failure: state.failure ?? error,
    ownerId,
    stored,
    draft,
    edited: underWay > 0 || !dequal(state.changes, NO_CHANGES),
    room: MAX_ATTACHMENTS - shown.attachments.length - underWay,
    settle: draft.settle,
  };
}
