import type { ReactNode } from 'react';

import { ChipChoice } from '@/components/checkins/chip-choice';
import { useCatalog } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { offeredOptions } from '@/lib/catalog/values';
import { categoryFor, type PickedCategory } from '@/lib/checkins/splits';

interface CategoryChoiceProps {
  tracker: Tracker;
  picked: PickedCategory | undefined;
  onChange(picked: PickedCategory | undefined): void;
}

/** What an amount of money went on, where a check-in keeps the two together. A second press takes the pick back. */
export function CategoryChoice({ tracker, picked, onChange }: CategoryChoiceProps): ReactNode {
  const found = categoryFor(useCatalog(), tracker);
  if (!found) return null;
  const { checkinId, by } = found;
  return (
    <ChipChoice
      label={by.name}
      choices={offeredOptions(by).map(({ id, label }) => ({ value: id, label }))}
      value={picked?.optionId ?? ''}
      onChange={(optionId) =>
        onChange(optionId === picked?.optionId ? undefined : { checkinId, trackerId: by.id, optionId })
      }
    />
  );
}
