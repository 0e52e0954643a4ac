import type { EntryDraft } from '@/actions/entries';
import { logSession } from '@/actions/sessions';
import type { App } from '@/context/app';
import type { PickedCategory } from '@/lib/checkins/splits';
import type { Entry } from '@/lib/records';

import { logOperation } from './logging';
import type { Operation } from './perform';

/** Logs an amount with its category, as a run of the check-in that has both. It gives the amount's entry. */
export function logInCategoryOperation(app: App, draft: EntryDraft, picked: PickedCategory): Operation<Entry> {
  const { trackerId, value, unitId, moment, note, origin } = draft;
  const values = { [trackerId]: { value, unitId }, [picked.trackerId]: { optionId: picked.optionId } };
  return {
    ...logOperation(app, draft),
    write: async (tx) => (await logSession(tx, picked.checkinId, { values, moment, note, origin })).entries[0],
  };
}
