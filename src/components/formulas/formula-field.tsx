import { useId, useState, type ReactNode } from 'react';

import { stepWithArrows } from '@/components/ui/arrow-keys';
import { useFieldRef, type FieldsProps } from '@/components/editor/fields';
import { HighlightedField } from '@/components/editor/highlighted-field';
import { Column } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { useLayout } from '@/context/layout';
import { useFormatContext } from '@/hooks';
import { completionAt, withSign, type Completion, type Typing } from '@/lib/formulas/editing';
import { piecesOf, type Piece } from '@/lib/formulas/scan';
import { editableNumber } from '@/lib/numbers/format';
import { readNumber } from '@/lib/numbers/read';
import type { FormatContext } from '@/lib/text/format-context';
import { readFormulaField } from '@/lib/trackers/form/formula';

import { OfferList } from './offer-list';
import { OperatorKeys } from './operator-keys';
import { useTyping } from './use-typing';

const MOST_TRACKERS_WRAPPED = 10;

/** Explains the function being filled in, or says how a number that could be read two ways was read. */
function hintFor({ t, locale, catalog }: FormatContext, pieces: Piece[], { within }: Completion): string {
  if (catalog.trackers.length === 0) return t('formulas.noTrackers');
  if (within) return t(`formulas.functions.${within}`);
  const readings = pieces.flatMap(({ kind, text }) => {
    const reading = kind === 'numeral' && readNumber(text, locale);
    if (!reading || !reading.ambiguous) return [];
    const form = Number.isInteger(reading.value) ? 'whole' : 'decimal';
    return t(`formulas.readAs.${form}`, { text, value: editableNumber(reading.value, locale) });
  });
  return readings.join(' ') || t('formulas.hint');
}

/** The formula, with names that complete as they are typed and a mark under whatever is at fault. */
export function FormulaField({
  values,
  errors,
  set,
  onSubmit,
  ownId = '',
}: FieldsProps & { ownId?: string }): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const { dense } = useLayout();
  const listId = useId();
  const input = useFieldRef('formula');
  const text = values.formula;
  const { typing, apply, inputProps } = useTyping(text, (formula) => set({ formula }));
  const [focused, setFocused] = useState(false);
  const [moved, setMoved] = useState({ text, index: 0 });

  const completion = completionAt(format, typing, ownId);
  const offers = completion.offers.filter(({ tracker }, place) => !dense || !tracker || place < MOST_TRACKERS_WRAPPED);
  const index = moved.text === text && moved.index < offers.length ? moved.index : 0;
  const active = completion.begun ? offers.at(index) : undefined;

  // Hide parse errors while the field has focus, since a half-typed formula is usually invalid.
  const reading = readFormulaField(values, format, ownId);
  const error = errors.formula ?? (focused || text === '' ? undefined : reading.problem);
  const pieces = piecesOf(text);
  const highlights = pieces
    .map((piece) => ({ ...piece, faulty: error !== undefined && piece.start === reading.at?.start }))
    .filter(({ kind, faulty }) => faulty || kind === 'name');

  const insert = (next: Typing): void => {
    apply(next);
    input.current?.focus();
  };
  const list = <OfferList id={listId} offers={offers} active={active} onTake={({ taken }) => insert(taken)} />;

  return (
    <Field label={t('formulas.label')}>
      <Column gap="sm">
        {/* Under the field, a phone's keyboard would cover these. */}
        {!dense && list}
        {!dense && <OperatorKeys onSign={(sign) => insert(withSign(typing, sign))} />}
        <HighlightedField
          {...inputProps}
          ref={input}
          label={t('formulas.label')}
          hideLabel
          placeholder={t('formulas.placeholder')}
          value={text}
          highlights={highlights}
          error={error}
          hint={
            active && focused && dense
              ? t('formulas.completes', { name: active.name })
              : hintFor(format, pieces, completion)
          }
          role="combobox"
          aria-expanded={offers.length > 0}
          aria-controls={offers.length > 0 ? listId : undefined}
          aria-activedescendant={active && `${listId}-${index}`}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="done"
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onKeyPress={
            active &&
            ((event) => stepWithArrows(event, index, offers.length, (next) => setMoved({ text, index: next })))
          }
          onSubmitEditing={() => (active ? insert(active.taken) : onSubmit())}
        />
        {dense && list}
      </Column>
    </Field>
  );
}
