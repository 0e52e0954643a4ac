import { useId, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { stepWithArrows } from '@/components/ui/arrow-keys';
import { useFormatContext } from '@/hooks';
import { sizedUnitNamed } from '@/lib/phrases/tracker/unit-words';
import { ownUnitNamed, type UnitChoice } from '@/lib/units/custom';
import { searchUnits } from '@/lib/units/search';
import { findUnit } from '@/lib/units/spellings';

interface UnitSearch {
  text: string;
  most: number;
  /** Whether the last row makes a unit of the text. */
  invents: boolean;
  /** Enter takes the text as typed, unless the arrow keys chose a row: "rows" must not become "rupees". */
  literal?: boolean;
}

export interface UnitMatches {
  listId: string;
  rows: { id: string; choice: UnitChoice; title?: string; active: boolean }[];
  /** What Enter chooses. */
  active: UnitChoice | undefined;
  /** Makes a text input the combobox of these rows. */
  inputProps: TextInputProps;
}

export function useUnitMatches({ text: typed, most, invents, literal }: UnitSearch): UnitMatches {
  const { t, catalog, locale } = useFormatContext();
  const listId = useId();
  const [moved, setMoved] = useState<{ text: string; index: number }>();
  const text = typed.trim();

  const found = text ? searchUnits(text, catalog, locale).slice(0, most) : [];
  const invented =
    text && invents && (sizedUnitNamed(text, { catalog, locale }) ?? ownUnitNamed(catalog, text, locale.language));
  const invention = invented ? [{ choice: invented, title: t('units.invent', { text }) }] : [];
  const offers = [...found.map(({ id }) => ({ choice: { unitId: id } })), ...invention];
  const isNew = literal && !findUnit(text, { units: catalog.units, region: locale.region });
  const index = moved?.text === text ? moved.index : isNew ? offers.length - 1 : 0;
  const rows = offers.map((offer, place) => ({ ...offer, id: `${listId}-${place}`, active: place === index }));

  return {
    listId,
    rows,
    active: rows[index]?.choice,
    inputProps: {
      role: 'combobox',
      'aria-expanded': rows.length > 0,
      'aria-controls': rows.length > 0 ? listId : undefined,
      'aria-activedescendant': rows[index]?.id,
      autoCapitalize: 'none',
      autoCorrect: false,
      onKeyPress: (event) => stepWithArrows(event, index, rows.length, (next) => setMoved({ text, index: next })),
    },
  };
}
