import type { ReactNode } from 'react';

import type { CheckinItem } from '@/actions/checkins';
import { Column, IconButton, Row } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useFormatContext } from '@/hooks';
import { movedTo } from '@/lib/collections/ordering';
import type { FormatContext } from '@/lib/text/format-context';
import { previewFormat } from '@/lib/trackers/form/describe';
import { previewOf } from '@/lib/trackers/form/draft';
import { describeTracker } from '@/lib/trackers/describe';

/** The list row for a check-in item, or undefined if its tracker has been erased. */
export function describeCheckinItem(
  format: FormatContext,
  item: CheckinItem,
): Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'color'> | undefined {
  if (typeof item === 'string') {
    const tracker = format.catalog.trackerById.get(item);
    return (
      tracker && {
        title: tracker.name,
        icon: tracker.icon,
        color: tracker.color,
        detail: describeTracker(format, tracker),
      }
    );
  }
  const form = { draft: item, problems: {} };
  const facts = describeTracker(previewFormat(format, form), previewOf(form));
  return {
    title: item.name,
    icon: item.icon,
    color: item.color,
    detail: `${format.t('checkins.editor.isNew')} · ${facts}`,
  };
}

export function ItemList({
  items,
  onChange,
}: {
  items: readonly CheckinItem[];
  onChange(items: CheckinItem[]): void;
}): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  return (
    <Field label={t('checkins.editor.steps')}>
      <Column>
        {items.map((item, place) => {
          const row = describeCheckinItem(format, item);
          if (!row) return null;
          const named = { name: row.title };
          const buttons = (
            <Row>
              <IconButton
                icon="chevron-up"
                label={t('checkins.editor.up', named)}
                disabled={place === 0}
                onPress={() => onChange(movedTo(items, item, place - 1))}
              />
              <IconButton
                icon="chevron-down"
                label={t('checkins.editor.down', named)}
                disabled={place === items.length - 1}
                onPress={() => onChange(movedTo(items, item, place + 1))}
              />
              <IconButton
                icon="close"
                label={t('checkins.editor.remove', named)}
                onPress={() => onChange(items.filter((other) => other !== item))}
              />
            </Row>
          );
          return <ListRow key={typeof item === 'string' ? item : item.name} {...row} stacks trailing={buttons} />;
        })}
      </Column>
    </Field>
  );
}
