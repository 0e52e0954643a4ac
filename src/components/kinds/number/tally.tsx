import { useId, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { announce, KEEP_FIELD_FOCUS } from '@/components/capture/assist';
import type { ControlProps } from '@/components/kinds/types';
import { Column, IconButton, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { amountContextOf } from '@/lib/capture/draft';
import { tallied, tallyKeys } from '@/lib/capture/steps';
import type { Amount } from '@/lib/records/fields';
import { amountParts, joinParts } from '@/lib/units/format';

import { ValueInput, ValueReading } from './value-input';

interface TallyKeyProps {
  control: ControlProps;
  amount: Amount;
  onTap(input: string): void;
}

function TallyKey({ control, amount, onTap }: TallyKeyProps): ReactNode {
  const { tracker, input, context, accent, compact } = control;
  const unit = context.units.get(amount.unitId);
  const parts = amountParts(amount.value, unit, context.locale);
  // The first tap replaces the default, so that +1 logs 1.
  const next = tallied(tracker, control.touched ? input : '', amount, amountContextOf(tracker, context));
  const namesUnit = Boolean(unit?.symbol) || amount.unitId !== tracker.unitId;
  return (
    <Touchable
      {...KEEP_FIELD_FOCUS}
      label={context.t('capture.add', { amount: joinParts(parts) })}
      disabled={next === null}
      pressedScale={0.94}
      onPress={() => next !== null && onTap(next)}
      style={[styles.key, compact ? styles.compactKey : styles.fullKey, { backgroundColor: accent.wash }]}
    >
      <Text variant={compact ? 'label' : 'title'} color={accent.text} center>
        +{namesUnit ? joinParts(parts) : parts.figure}
      </Text>
    </Touchable>
  );
}

export function TallyControl(control: ControlProps): ReactNode {
  const { tracker, input, onInput, context, compact } = control;
  const noteId = useId();
  const [trail, setTrail] = useState<string[]>([]);
  // The history of inputs produced by taps. Typing starts a new history.
  const inputs = trail.at(-1) === input ? trail : [input];

  const follow = (next: string[]): void => {
    const shown = next[next.length - 1];
    setTrail(next);
    onInput(shown);
    announce(shown || context.t('capture.blank'));
  };

  return (
    <Column gap="xs" style={!compact && styles.full}>
      <Row gap={compact ? 'sm' : 'md'}>
        {!compact && (
          <IconButton
            {...KEEP_FIELD_FOCUS}
            kind="disc"
            icon="backspace-outline"
            label={context.t('capture.clear')}
            disabled={input === ''}
            onPress={() => follow([...inputs, ''])}
          />
        )}
        <ValueInput control={control} noteId={noteId} style={styles.value} />
        <IconButton
          {...KEEP_FIELD_FOCUS}
          kind="disc"
          icon="arrow-undo-outline"
          label={context.t('capture.takeBack')}
          disabled={inputs.length === 1}
          onPress={() => follow(inputs.slice(0, -1))}
        />
      </Row>
      <ValueReading control={control} noteId={noteId} />
      <Row gap="sm" wrap>
        {tallyKeys(tracker, amountContextOf(tracker, context)).map((amount) => (
          <TallyKey key={amount.value} control={control} amount={amount} onTap={(next) => follow([...inputs, next])} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  full: { paddingTop: SPACE.sm },
  value: { flex: 1, minWidth: 0 },
  key: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACE.xs },
  fullKey: { flexBasis: '40%', minHeight: 64, borderRadius: RADIUS.card },
  compactKey: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, borderRadius: RADIUS.control },
});
