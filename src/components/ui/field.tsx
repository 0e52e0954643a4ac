import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useT } from '@/hooks';
import type { Message } from '@/lib/text/problem';

import { Column } from './stack';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  hint?: string;
  error?: Message;
  /** Takes the room left in its row. */
  fill?: boolean;
}

export function FieldError({ error, id }: { error: Message | undefined; id?: string }): ReactNode {
  const t = useT();
  if (!error) return null;
  return (
    <Text id={id} role="alert" aria-live="assertive" variant="label" tone="danger">
      {t(error.key, error.params)}
    </Text>
  );
}

/** A label above a control, and its hint or error below. `noteId` lets the control point at that line. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  fill,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xs" fill={fill}>
      {!hideLabel && (
        <Text variant="label" tone="supporting" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      <FieldError id={noteId} error={error} />
      {!error && hint !== undefined && (
        <Text id={noteId} variant="fine">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** The outlined box of a text, choice or date field. */
export function useFieldBox({ focused, invalid }: { focused?: boolean; invalid?: boolean }): StyleProp<ViewStyle> {
  const styles = useStyles();
  const { dense } = useLayout();
  return [
    styles.box,
    dense && styles.dense,
    focused && styles.focused,
    invalid && styles.invalid,
    invalid && focused && styles.invalidFocused,
  ];
}

const useStyles = themedStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 50,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.fieldLine,
    backgroundColor: theme.card,
  },
  dense: { minHeight: 42 },
  focused: {
    borderColor: theme.tint.graphic,
    boxShadow: `0 0 0 1px ${theme.tint.graphic}, 0 0 0 4px ${theme.tint.wash}`,
  },
  invalid: { borderColor: theme.danger.graphic },
  invalidFocused: { boxShadow: `0 0 0 1px ${theme.danger.graphic}, 0 0 0 4px ${theme.danger.wash}` },
}));
