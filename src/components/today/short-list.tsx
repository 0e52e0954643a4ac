import { useState, type ReactNode } from 'react';

import { Button, ListCard, PAST_ICON } from '@/components/ui';
import { useT } from '@/hooks';

const STEP = 100;

interface ShortListProps<Item> {
  items: readonly Item[];
  /** How many rows it starts with. */
  most: number;
  children(item: Item): ReactNode;
}

/** A card of rows that shows the rest on request. A button never stands in for a single row. */
export function ShortList<Item>({ items, most, children }: ShortListProps<Item>): ReactNode {
  const t = useT();
  const [limit, setLimit] = useState(most);
  const shown = items.length > limit + 1 ? items.slice(0, limit) : items;
  const count = Math.min(STEP, items.length - shown.length);
  return (
    <ListCard inset={PAST_ICON}>
      {shown.map(children)}
      {count > 0 && (
        <Button kind="plain" label={t('today.showMore', { count })} onPress={() => setLimit(limit + STEP)} />
      )}
    </ListCard>
  );
}
