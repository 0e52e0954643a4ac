import type { ReactNode } from 'react';

import type { Step } from '@/actions/checkins';
import { matching } from '@/components/palette/sources/matching';
import { Chip } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field';
import { knownIcon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { openPurchases } from '@/context/refusals';
import { useTheme } from '@/hooks/use-theme';
import { useWording } from '@/hooks/use-wording';
import { nameProblem } from '@/lib/names';
import { readTrackerLine } from '@/lib/phrases/tracker-line';
import { freeTrackerSlots } from '@/lib/purchases';
import { checkForm } from '@/lib/tracker-form/draft';
import { newValues } from '@/lib/tracker-form/values';
import { trackersOnShow } from '@/lib/tracker-groups';

import { describeStep } from './step-list';

interface StepAdderProps {
  steps: readonly Step[];
  typed: string;
  onType(typed: string): void;
  onAdd(step: Step): void;
}

const MOST_OFFERED = 12;

/** One field that finds a tracker by name, or makes one from a line such as "Pages read 20 a day". */
export function StepAdder({ steps, typed, onType, onAdd }: StepAdderProps): ReactNode {
  const theme = useTheme();
  const wording = useWording();
  const showHidden = usePreference(SHOW_HIDDEN);
  const { t, catalog } = wording;
  const line = typed.trim();

  const { draft, problems } = checkForm(newValues(readTrackerLine(line, wording), {}, wording), wording);
  const unused = trackersOnShow(catalog, showHidden || line !== '').filter(
    ({ id, kind }) => kind !== 'connected' && !steps.includes(id),
  );
  const found = line ? matching(unused, line, ({ name }) => name) : unused;
  const newNames = steps.flatMap((step) => (typeof step === 'string' ? [] : step.name));
  const problem = line ? (Object.values(problems).at(0) ?? nameProblem(draft.name, newNames)) : undefined;
  const offer = line && !problem ? describeStep(wording, draft) : undefined;

  const add = (step: Step): void => {
    onType('');
    onAdd(step);
  };
  const create = (): void => (freeTrackerSlots(catalog) > newNames.length ? add(draft) : openPurchases('unlimited'));
  const takeFirst = (): void => {
    if (line && found[0]) add(found[0].id);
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
    </Column>
  );
}
