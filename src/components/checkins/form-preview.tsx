import { useState, type ReactNode } from 'react';

import { CaptureControl } from '@/components/capture/capture-control';
import { Card } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { useT } from '@/hooks';
import type { CaptureDraft } from '@/lib/capture/draft';
import type { Tracker } from '@/lib/catalog';
import { isLoggable } from '@/lib/kinds';
import type { UnitTable } from '@/lib/units/types';

/** The controls that a check-in will have, to be tried out. Nothing set on them is saved. */
export function FormPreview({ trackers, units }: { trackers: readonly Tracker[]; units: UnitTable }): ReactNode {
  const t = useT();
  const [drafts, setDrafts] = useState<ReadonlyMap<string, CaptureDraft>>(new Map());
  if (!trackers.some(isLoggable)) return null;
  return (
    <Section title={t('editor.preview')} note={t('checkins.adopt.trial')}>
      <Card>
        {trackers.filter(isLoggable).map((tracker) => (
          <Field key={tracker.id} label={tracker.name}>
            <CaptureControl
              compact
              label={tracker.name}
              tracker={tracker}
              units={units}
              draft={drafts.get(tracker.id)}
              onChange={(draft) => setDrafts(new Map(drafts).set(tracker.id, draft))}
            />
          </Field>
        ))}
      </Card>
    </Section>
  );
}
