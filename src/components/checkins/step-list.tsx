import type { ReactNode } from 'react';

import type { Step } from '@/actions/checkins';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { useWording } from '@/hooks/use-wording';
import type { Wording } from '@/lib/describe';
import { describeTracker } from '@/lib/describe-tracker';
import { movedTo } from '@/lib/ordering';
import { previewWording } from '@/lib/tracker-form/describe';
import { previewOf } from '@/lib/tracker-form/draft';

/** A step's row. A tracker that was erased meanwhile has none. */
export function describeStep(
  wording: Wording,
  step: Step,
): Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'color'> | undefined {
  if (typeof step === 'string') {
    const tracker = wording.catalog.trackerById.get(step);
    return (
      tracker && {
        title: tracker.name,
        icon: tracker.icon,
        color: tracker.color,
        detail: describeTracker(wording, tracker),
      }
    );
  }
  const form = { draft: step, problems: {} };
  const facts = describeTracker(previewWording(wording, form), previewOf(form));
  return {
    title: step.name,
    icon: step.icon,
    color: step.color,
    detail: `${wording.t('checkins.editor.isNew')} · ${facts}`,
  };
}

export function StepList({ steps, onChange }: { steps: readonly Step[]; onChange(steps: Step[]): void }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  return (
    <Field label={t('checkins.editor.steps')}>
      <Column>
        {steps.map((step, place) => {
          const row = describeStep(wording, step);
          if (!row) return null;
          const named = { name: row.title };
          const buttons = (
            <Row>
              <IconButton
                icon="chevron-up"
                label={t('checkins.editor.up', named)}
                disabled={place === 0}
                onPress={() => onChange(movedTo(steps, step, place - 1))}
              />
              <IconButton
                icon="chevron-down"
                label={t('checkins.editor.down', named)}
                disabled={place === steps.length - 1}
                onPress={() => onChange(movedTo(steps, step, place + 1))}
              />
              <IconButton
                icon="close"
                label={t('checkins.editor.remove', named)}
                onPress={() => onChange(steps.filter((other) => other !== step))}
              />
            </Row>
          );
          return <ListRow key={typeof step === 'string' ? step : step.name} {...row} stacks trailing={buttons} />;
        })}
      </Column>
    </Field>
  );
}
