import type { ReactNode } from 'react';

import { Picker } from '@/components/ui/picker';
import { useApp } from '@/context/app';
import { useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { moveTargets } from '@/lib/entries/facts';
import { unitLabel } from '@/lib/units/format';
import { moveEntriesTo } from '@/operations/move-entries';

interface MovePickerProps {
  source: Tracker;
  ids: readonly string[];
  onClose(): void;
}

export function MovePicker({ source, ids, onClose }: MovePickerProps): ReactNode {
  const app = useApp();
  const { t, catalog, locale } = useFormatContext();
  const choices = moveTargets(catalog, source).map((target) => {
    const unit = catalog.units.get(target.unitId);
    const detail = unit ? unitLabel(unit, locale) : undefined;
    return { value: target, label: target.name, detail, icon: target.icon, color: target.color };
  });
  return (
    <Picker
      title={t('table.move.title', { count: ids.length })}
      choices={choices}
      onPick={(target) => void moveEntriesTo(app, ids, target)}
      onClose={onClose}
    />
  );
}
