import { router } from 'expo-router';

import { connectSource, editSource } from '@/actions/sources';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave, type Saving } from '@/hooks/use-save';
import type { Tracker } from '@/lib/catalog';
import type { SourceDraft } from '@/lib/sources/draft';
import type { UnitChange } from '@/lib/units/change';
import { goBack } from '@/operations/navigation';
import { openTracker } from '@/operations/open-tracker';

interface SourceSave extends Pick<Saving, 'errors' | 'failure' | 'clear'> {
  save(draft: SourceDraft, earlier?: UnitChange): void;
}

/** A new source leads on to its tracker, which fills as the user watches. */
export function useSourceSave(saved: Tracker | undefined, edited: boolean): SourceSave {
  const t = useT();
  const saving = useSave();
  const release = useLeaveGuard(edited);
  const { wide } = useLayout();

  const leave = ({ id }: Tracker): void => {
    release();
    if (!saved && !wide) return router.replace({ pathname: '/trackers/[id]', params: { id } });
    goBack('/sources');
    if (!saved) openTracker(id);
  };

  return {
    ...saving,
    save: (draft, earlier) =>
      saving.save(
        {
          name: { key: saved ? 'sources.operations.edit' : 'sources.operations.connect' },
          write: (tx) => (saved ? editSource(tx, saved.id, draft, earlier) : connectSource(tx, draft)),
          notice: ({ name }) => t(saved ? 'editor.saved' : 'sources.operations.connected', { name }),
        },
        leave,
      ),
  };
}
