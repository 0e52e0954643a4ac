import { dequal } from 'dequal';
import type { ReactNode } from 'react';

import type { CheckinDraft } from '@/actions/checkins';
import { SelectField } from '@/components/ui/select-field';
import { useFormatContext } from '@/hooks';
import type { Pair } from '@/lib/catalog';
import { trackersOf, type Checkin } from '@/lib/checkins/checkins';
import { joinPair } from '@/lib/checkins/pairs';
import { idsOf } from '@/lib/collections';
import { takesAmounts } from '@/lib/kinds';

interface PairFieldProps {
  draft: CheckinDraft;
  /** The pair as it is saved, which may have been worked out and not chosen. */
  saved: Pair | undefined;
  onChange(pair: Checkin['pair']): void;
}

const NOTATIONS = ['over', 'times'] as const;

/** Offers to read two neighbouring amounts as one. */
export function PairField({ draft, saved, onChange }: PairFieldProps): ReactNode {
  const { t, catalog } = useFormatContext();
  const trackerIds = draft.items.filter((item) => typeof item === 'string');
  const amounts = trackersOf(catalog, { trackerIds }).filter((tracker) => takesAmounts(tracker) && !tracker.meter);
  const couples = amounts.slice(1).map((second, place) => [amounts[place], second]);
  const choices = couples.flatMap((couple) =>
    NOTATIONS.map((notation) => {
      const [first, second] = couple.map(({ name }) => ({ figure: name, unit: '' }));
      return { value: { notation, trackerIds: idsOf(couple) }, label: joinPair({ notation }, first, second).figure };
    }),
  );
  if (choices.length === 0) return null;
  const none = { value: { notation: NOTATIONS[0], trackerIds: [] }, label: t('sets.pair.none') };
  const chosen = draft.pair ?? (saved && { notation: saved.notation, trackerIds: idsOf([saved.first, saved.second]) });
  return (
    <SelectField<Checkin['pair']>
      label={t('sets.pair.label')}
      hint={t('sets.pair.hint')}
      choices={[none, ...choices]}
      value={(choices.find(({ value }) => dequal(value, chosen)) ?? none).value}
      onChange={onChange}
    />
  );
}
