import { useState, type ReactNode } from 'react';

import type { CheckinItem } from '@/actions/checkins';
import { chooseFromField, ReadingList, type ReadingListProps } from '@/components/editor/reading-list';
import { matching } from '@/components/palette/providers/matching';
import { Chip, Column, Row } from '@/components/ui';
import { FieldError } from '@/components/ui/field';
import { ListRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import { knownIcon } from '@/constants/icons';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useFormatContext, useTheme } from '@/hooks';
import { isLocalOnly } from '@/lib/kinds';
import { freeTrackerSlots } from '@/lib/purchases';
import { nameProblem } from '@/lib/text/names';
import { describeOffer, formsFor } from '@/lib/trackers/form/offers';
import { trackersOnShow } from '@/lib/trackers/groups';
import { openPurchases } from '@/operations/refusals';

import { describeCheckinItem } from './item-list';

interface ItemAdderProps {
  items: readonly CheckinItem[];
  typed: string;
  onType(typed: string): void;
  onAdd(item: CheckinItem): void;
}

const MOST_OFFERED = 12;

/** One field that finds a tracker by name, or makes one from a line such as "Pages read 20 a day". */
export function ItemAdder({ items, typed, onType, onAdd }: ItemAdderProps): ReactNode {
  const theme = useTheme();
  const format = useFormatContext();
  const showHidden = usePreference(SHOW_HIDDEN);
  const { t, catalog } = format;
  const [picked, setPicked] = useState<{ line: string; index: number }>();
  const line = typed.trim();

  // A reading can't be corrected here, so only valid ones are offered. If none is, the first shows its problem.
  const all = formsFor(line, format);
  const valid = all.filter((form) => Object.keys(form.problems).length === 0);
  const forms = valid.length === 0 || all[0].problems.name ? all.slice(0, 1) : valid;
  const chosen = picked?.line === line && picked.index < forms.length ? picked.index : 0;
  const { draft, problems } = forms[chosen];
  const offered: ReadingListProps = {
    readings: forms.map((form) => describeOffer(format, form)),
    chosen,
    onChoose: (index) => setPicked({ line, index }),
  };
  const unused = trackersOnShow(catalog, showHidden || line !== '').filter(
    (tracker) => !isLocalOnly(tracker) && !items.includes(tracker.id),
  );
  const found = line ? matching(unused, line, ({ name }) => name) : unused;
  const newNames = items.flatMap((item) => (typeof item === 'string' ? [] : item.name));
  const problem = line ? (Object.values(problems).at(0) ?? nameProblem(draft.name, newNames)) : undefined;
  const offer = line && !problem ? describeCheckinItem(format, draft) : undefined;

  const add = (item: CheckinItem): void => {
    onType('');
    setPicked(undefined);
    onAdd(item);
  };
  const create = (): void => (freeTrackerSlots(catalog) > newNames.length ? add(draft) : openPurchases('unlimited'));
  const takeFirst = (): void => {
    // Choosing a reading means the new tracker, whatever else the name finds.
    if (line && found[0] && picked?.line !== line) add(found[0].id);
    else if (offer) create();
  };

  return (
    <Column gap="sm">
      <TextField
        label={t('checkins.editor.add')}
        placeholder={t('checkins.editor.addExample')}
        hint={t('checkins.editor.addHint')}
        value={typed}
        enterKeyHint="done"
        onChangeText={onType}
        onKeyPress={offer && chooseFromField(offered)}
        onSubmitEditing={takeFirst}
      />
      {found.length === 0 ? (
        <FieldError error={problem} />
      ) : (
        <Row wrap gap="sm">
          {found.slice(0, MOST_OFFERED).map(({ id, name, icon, color }) => (
            <Chip
              key={id}
              text={name}
              label={t('dashboard.addNamed', { name })}
              icon={knownIcon(icon)}
              trailingIcon="add"
              accent={theme.accent(color)}
              onPress={() => add(id)}
            />
          ))}
        </Row>
      )}
      {offer && (
        <ListRow
          {...offer}
          title={t('palette.create', { name: offer.title })}
          stacks
          trailing={<Chip icon="add" text={t('dashboard.add')} accent={theme.tint} />}
          onPress={create}
        />
      )}
      {offer && forms.length > 1 && <ReadingList {...offered} />}
    </Column>
  );
}
