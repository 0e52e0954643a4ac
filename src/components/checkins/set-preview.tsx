import type { ReactNode } from 'react';

import { ListCard, PAST_ICON } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useFormatContext } from '@/hooks';
import { plannedCatalog } from '@/lib/checkins/adoption';
import type { SetOffer } from '@/lib/library/set-offers';

import { FormPreview } from './form-preview';
import { describeRow } from './planned-row';

/** The trackers that a set will have, in place of the Tracker Editor's settings. */
export function SetTrackers({ offer: { adoption, plan } }: { offer: SetOffer }): ReactNode {
  const format = useFormatContext();
  const planned = plannedCatalog(adoption.definition, plan);
  return (
    <Section title={format.t('sets.create.together')}>
      <ListCard inset={PAST_ICON}>
        {plan.rows.map((row) => (
          <ListRow
            key={row.tracker.id}
            icon={row.tracker.icon}
            color={row.tracker.color}
            title={row.name}
            detail={describeRow(format, { row, planned, onForm: true })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function SetPreview({ offer: { adoption, plan } }: { offer: SetOffer }): ReactNode {
  const { trackers, units } = plannedCatalog(adoption.definition, plan);
  return <FormPreview trackers={trackers} units={units} />;
}
