import { useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { View } from 'react-native';

import type { EntryEdit } from '@/actions/entries';
import { Text } from '@/components/ui';
import { FieldError } from '@/components/ui/field';
import { RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { asProblem, notifyFailure } from '@/context/notices';
import { themedStyles } from '@/hooks';
import { useHeldDraft } from '@/hooks/use-leave-guard';
import type { Tracker } from '@/lib/catalog';
import type { Entry } from '@/lib/records';
import { Problem, type Message } from '@/lib/text/problem';
import { confirmMeterReading, confirmTime, editEntryOperation } from '@/operations/logging';
import { commit } from '@/operations/perform';

import { isUnfinished, keepsFocus } from './browser-grid';
import { useDeletionNotice } from './use-deletion-notice';

export interface EditedCell {
  tracker: Tracker;
  entry: Entry;
  /** If `columnSteps` is given, focus returns to the grid and moves by that many columns. */
  onEnd(columnSteps?: number): void;
}

interface CellFormProps extends EditedCell {
  /** What the field holds. Undefined while nothing was changed. */
  outcome: { edit: EntryEdit } | { problem: Message } | undefined;
  /** What to say of a date or time that is only partly typed. */
  unfinished?: Message;
  hint?: string;
  children: ReactNode;
}

/** A field over a cell. Enter, Tab or leaving it saves, and Escape doesn't. */
export function CellForm({ tracker, entry, onEnd, outcome, unfinished, hint, children }: CellFormProps): ReactNode {
  const app = useApp();
  const styles = useStyles();
  const [refusal, setRefusal] = useState<Message>();
  // Closing the editor blurs the field, which must not trigger a second save.
  const ending = useRef(false);
  const edited = outcome !== undefined;
  useHeldDraft(edited);
  useDeletionNotice(entry.id, outcome && 'edit' in outcome ? outcome.edit : undefined);

  const save = async (field: unknown): Promise<boolean> => {
    const problem = isUnfinished(field) ? unfinished : outcome && 'problem' in outcome ? outcome.problem : undefined;
    if (problem) throw new Problem(problem.key, problem.params);
    if (!outcome || 'problem' in outcome) return true;
    if (!(await confirmTime(app, outcome.edit.moment))) return false;
    const reading = { trackerId: tracker.id, moment: entry, ...outcome.edit };
    if ('value' in outcome.edit && !(await confirmMeterReading(app, reading, entry.id))) return false;
    await commit(app, editEntryOperation(entry.id, outcome.edit));
    return true;
  };

  const finish = async (field: unknown, onRefused: (error: unknown) => void, columnSteps?: number): Promise<void> => {
    if (ending.current) return;
    ending.current = true;
    if (await save(field).catch(onRefused)) onEnd(columnSteps);
    else ending.current = false;
  };

  const handleKey = (event: KeyboardEvent<HTMLElement>): void => {
    const { key, shiftKey, target } = event;
    // Tab goes from part to part of a date or time.
    const saves = (key === 'Enter' && !shiftKey) || (key === 'Tab' && !unfinished);
    if (event.nativeEvent.isComposing || (!saves && key !== 'Escape')) return setRefusal(undefined);
    event.preventDefault();
    event.stopPropagation();
    if (saves)
      return void finish(target, (error) => setRefusal(asProblem(error)), key === 'Enter' ? 0 : shiftKey ? -1 : 1);
    ending.current = true;
    onEnd(0);
  };

  return (
    <View
      onKeyDownCapture={handleKey}
      onBlur={({ target }) => keepsFocus(target) || void finish(target, notifyFailure)}
      style={styles.form}
    >
      {children}
      {(refusal ?? hint) !== undefined && (
        <View style={styles.above}>
          <View style={styles.bubble}>
            {refusal ? (
              <FieldError error={refusal} />
            ) : (
              <Text variant="label" aria-live="polite">
                {hint}
              </Text>
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  form: { minWidth: 140, marginTop: -2, marginHorizontal: -2 },
  above: { position: 'absolute', bottom: '100%', width: 260, alignItems: 'flex-start', paddingBottom: SPACE.sm },
  bubble: {
    maxWidth: '100%',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: theme.strongLine,
    backgroundColor: theme.card,
    boxShadow: SHADOW.high,
  },
}));
