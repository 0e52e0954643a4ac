import { useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { FieldError } from '@/components/ui/field';
import { RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { asProblem, notifyFailure } from '@/context/notices';
import { themedStyles } from '@/hooks';
import { useHeldDraft } from '@/hooks/use-leave-guard';
import type { Message } from '@/lib/text/problem';

import { keepsFocus } from './browser-grid';

interface InPlaceFormProps {
  edited: boolean;
  /** Resolves to false if the user backs out, and throws what is refused. */
  save(field: unknown): Promise<boolean>;
  /** If `columnSteps` is given, focus returns to the grid and moves by that many columns. */
  onEnd(columnSteps?: number): void;
  /** Tab goes from part to part of a date or time. */
  keepsTab?: boolean;
  hint?: string;
  children: ReactNode;
}

/** A field over a cell. Enter, Tab or leaving it saves, and Escape doesn't. */
export function InPlaceForm({ edited, save, onEnd, keepsTab, hint, children }: InPlaceFormProps): ReactNode {
  const styles = useStyles();
  const [refusal, setRefusal] = useState<Message>();
  // Closing the editor blurs the field, which must not trigger a second save.
  const ending = useRef(false);
  useHeldDraft(edited);

  const finish = async (field: unknown, onRefused: (error: unknown) => void, columnSteps?: number): Promise<void> => {
    if (ending.current) return;
    ending.current = true;
    if (await save(field).catch(onRefused)) onEnd(columnSteps);
    else ending.current = false;
  };

  const handleKey = (event: KeyboardEvent<HTMLElement>): void => {
    const { key, shiftKey, target } = event;
    const saves = (key === 'Enter' && !shiftKey) || (key === 'Tab' && !keepsTab);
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
