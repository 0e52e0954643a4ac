import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SELECT_ON_FOCUS } from '@/components/capture/assist';
import { Column, type Choice } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { Swatches } from '@/components/ui/swatches';
import { TextField } from '@/components/ui/text-field';
import { RADIUS } from '@/constants/tokens';
import { themedStyles, useT } from '@/hooks';
import { readColor } from '@/lib/capture/colors';

interface ColorChoiceProps {
  label: string;
  otherLabel: string;
  choices?: Choice<string>[];
  value: string;
  onChange(color: string): void;
}

export function ColorChoice({ otherLabel, ...swatches }: ColorChoiceProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [typed, setTyped] = useState<string | null>(null);
  const [refused, setRefused] = useState(false);

  const type = (text: string | null): void => {
    setTyped(text);
    setRefused(false);
  };
  const choose = (color: string): void => {
    type(null);
    swatches.onChange(color);
  };
  const submit = (): void => {
    const color = typed?.trim() ? readColor(typed, t) : swatches.value;
    if (color === null) setRefused(true);
    else if (color === swatches.value) type(null);
    else choose(color);
  };

  return (
    <Field label={swatches.label}>
      <Column gap="sm">
        <Swatches {...swatches} onChange={choose} />
        <TextField
          label={otherLabel}
          hideLabel
          value={typed ?? swatches.value}
          error={refused ? { key: 'themes.notAColor' } : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          {...SELECT_ON_FOCUS}
          onChangeText={type}
          onSubmitEditing={submit}
          onBlur={submit}
          leading={<View style={[styles.sample, { backgroundColor: readColor(typed ?? '', t) ?? swatches.value }]} />}
        />
      </Column>
    </Field>
  );
}

const useStyles = themedStyles((theme) => ({
  sample: { width: 20, height: 20, borderRadius: RADIUS.round, borderWidth: 1, borderColor: theme.strongLine },
}));
