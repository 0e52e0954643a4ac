import { useState, type ReactNode } from 'react';

import { Column } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { SwitchRow } from '@/components/ui/switch';
import { useT } from '@/hooks';
import type { SourceList } from '@/platform/device-sources/types';

interface ListChoiceProps {
  label: string;
  /** Resolves to undefined if the lists couldn't be loaded. */
  load(): Promise<SourceList[] | undefined>;
  skippedIds: string[];
  onChange(skippedIds: string[]): void;
}

/** Which calendars or reminder lists count. Their names need access, so they are fetched when asked for. */
export function ListChoice({ label, load, skippedIds, onChange }: ListChoiceProps): ReactNode {
  const t = useT();
  const [lists, setLists] = useState<SourceList[]>();
  if (!lists) {
    const value = t(skippedIds.length > 0 ? 'sources.form.someLists' : 'sources.form.chooseLists');
    return <FieldButton label={label} value={value} onPress={() => void load().then(setLists)} />;
  }
  return (
    <Field label={label} hint={lists.length === 0 ? t('sources.form.noLists') : undefined}>
      <Column role="group" aria-label={label}>
        {lists.map(({ id, title }) => (
          <SwitchRow
            key={id}
            label={title}
            value={!skippedIds.includes(id)}
            onChange={(counts) => onChange(counts ? skippedIds.filter((other) => other !== id) : [...skippedIds, id])}
          />
        ))}
      </Column>
    </Field>
  );
}
