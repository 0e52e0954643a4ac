import type { KeyboardEvent } from 'react';

import { holdsText, takesAmounts } from '@/lib/kinds';
import { cellCount, only, type Place } from '@/lib/week/selection';

import { cellTarget, fillWith, openCell } from './cell-actions';
import type { SheetControl } from './sheet-control';

type Key = KeyboardEvent<HTMLElement>;

/** No value starts with these, so they keep their commands: the weeks, the palette and the list of shortcuts. */
const SHORTCUTS = '<>/?';

function stepOf({ key, ctrlKey, metaKey }: Key): Place | undefined {
  const far = ctrlKey || metaKey ? Infinity : 0;
  const steps: Record<string, Place> = {
    ArrowUp: { row: -1 - far, column: 0 },
    ArrowDown: { row: 1 + far, column: 0 },
    ArrowLeft: { row: 0, column: -1 - far },
    ArrowRight: { row: 0, column: 1 + far },
    Home: { row: -far, column: -Infinity },
    End: { row: far, column: Infinity },
  };
  return steps[key];
}

const advance = (control: SheetControl, { key, shiftKey }: Key): boolean =>
  control.advance(key === 'Tab' ? 'across' : 'down', shiftKey ? -1 : 1);

function type(control: SheetControl, { key, repeat }: Key): void {
  const { handlers = {} } = cellTarget(control, control.state.getState());
  const { tracker } = control.cursorCell.row;
  // In a number or a note, a dash may be the start of something, and skips the day only if nothing follows it.
  const mayGoOn = cellCount(control.range) === 1 && (takesAmounts(tracker) || holdsText(tracker));
  const act =
    key === ' '
      ? (handlers['cell.tick'] ?? (() => openCell(control)))
      : key === '-' && !mayGoOn && handlers['cell.skip'];
  if (!act) control.startDraft(key);
  else if (!repeat) act();
}

/** Moving and typing. The other keys are commands. After Escape, Tab leaves the sheet. Returns whether the key was used. */
export function answerSheetKey(control: SheetControl, event: Key, afterEscape: boolean): boolean {
  const { key } = event;
  const isPlain = !(event.ctrlKey || event.metaKey || event.altKey) || event.getModifierState('AltGraph');
  const step = event.altKey ? undefined : stepOf(event);
  if (step) control.move(step, event.shiftKey);
  else if (!isPlain) return false;
  else if (key === 'Tab') return !afterEscape && advance(control, event);
  else if (key === 'Enter') advance(control, event);
  else if (key.length === 1 && !SHORTCUTS.includes(key)) type(control, event);
  else {
    if (key === 'Escape') control.select(only(control.state.getState().selection.cursor));
    // An accent or an input method goes on in the field that this opens.
    if (key === 'Dead' || key === 'Process') control.startDraft('');
    return false;
  }
  return true;
}

/** The keys that end a draft. Mod+Enter puts it in every selected cell. Returns whether the key was used. */
export function answerDraftKey(control: SheetControl, event: Key): boolean {
  const { key } = event;
  const { draft } = control.state.getState();
  const step = key.startsWith('Arrow') && !event.shiftKey ? stepOf(event) : undefined;
  const moves = step && !(draft?.keepsArrows && step.row === 0);
  if (!draft || event.nativeEvent.isComposing || !(moves || ['Enter', 'Tab', 'Escape'].includes(key))) return false;

  const fills = key === 'Enter' && (event.ctrlKey || event.metaKey) && cellCount(control.range) > 1;
  if (key === 'Escape' || fills) {
    control.dropDraft();
    if (fills && draft.text.trim()) fillWith(control, draft.text.trim());
  } else if (!control.finishDraft()) return true;
  else if (step) control.move(step);
  else advance(control, event);
  control.focus();
  return true;
}
