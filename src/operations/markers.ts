import { removeMarker, saveMarker } from '@/actions/markers';
import { translate } from '@/context/language';
import type { DayMarker, MarkerDraft } from '@/lib/markers';

import type { Operation } from './perform';

export const saveMarkerOperation = (draft: MarkerDraft, id?: string): Operation<DayMarker> => ({
  name: { key: id ? 'markers.steps.change' : 'markers.steps.add' },
  write: (tx) => saveMarker(tx, draft, id),
  notice: ({ label }) => translate('markers.saved', { label }),
});

export const removeMarkerOperation = ({ id, label }: DayMarker): Operation<void> => ({
  name: { key: 'markers.steps.remove' },
  write: (tx) => removeMarker(tx, id),
  notice: () => translate('markers.removed', { label }),
});
