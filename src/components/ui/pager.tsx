import type { ReactNode } from 'react';

import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';

import { Button } from './button';
import { Row } from './stack';
import { Text } from './text';

interface PagerProps<Cursor> {
  /** Where each page before this one ended. */
  passed: readonly Cursor[];
  /** Where this one ends: null on the last page, and undefined while it loads. */
  next: Cursor | null | undefined;
  size: number;
  total: number;
  onChange(passed: Cursor[]): void;
}

/** Newer and Older, for a list that pages by key. A single page needs neither. */
export function Pager<Cursor>({ passed, next, size, total, onChange }: PagerProps<Cursor>): ReactNode {
  const t = useT();
  const { wide } = useLayout();
  if (total <= size && passed.length === 0) return null;
  const first = passed.length * size + 1;
  return (
    <Row gap="sm">
      <Button
        size="small"
        {...(!wide && { icon: 'chevron-back', iconOnly: true })}
        label={t('trackers.deleted.newer')}
        disabled={passed.length === 0}
        onPress={() => onChange(passed.slice(0, -1))}
      />
      <Text variant="fine" center fill aria-live="polite">
        {t('trackers.deleted.page', { first, last: Math.min(total, first + size - 1), total })}
      </Text>
      <Button
        size="small"
        {...(!wide && { icon: 'chevron-forward', iconOnly: true })}
        label={t('trackers.deleted.older')}
        disabled={next === null}
        onPress={() => next && onChange([...passed, next])}
      />
    </Row>
  );
}
