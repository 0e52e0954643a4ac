import { useId, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useServices } from '@/context/app';
import { notifyFailure } from '@/context/notices';
import { useT } from '@/hooks';
import { capped, MAX_LABEL_LENGTH } from '@/lib/text/letters';

import { Field, useFieldBox, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';
import { Box } from './primitives';

export interface TextFieldProps extends FieldProps, InputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

function BoxedInput({ hideLabel, hint, error, fill, leading, trailing, style, ...input }: TextFieldProps): ReactNode {
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ focused, invalid: error !== undefined });
  return (
    <Field {...{ hideLabel, hint, error, fill, noteId }} label={input.label}>
      <Box style={box}>
        {leading}
        <Input
          {...input}
          aria-invalid={error !== undefined}
          aria-describedby={error || hint ? noteId : undefined}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </Box>
    </Field>
  );
}

/** A field with more than this would freeze the screen. */
const MAX_EDITABLE_LENGTH = 50_000;

/** Shows only the start of the text. The form still holds all of it, so saving loses nothing. */
function OverlongText({ value = '', ...field }: TextFieldProps): ReactNode {
  const t = useT();
  const { clipboard } = useServices();
  const [copied, setCopied] = useState(false);
  const copy = (): void => void clipboard.copyText(value).then(() => setCopied(true), notifyFailure);
  return (
    <BoxedInput
      {...field}
      readOnly
      value={capped(value, MAX_LABEL_LENGTH)}
      hint={t('common.overlong.hint', { length: value.length })}
      trailing={
        <>
          <IconButton icon={copied ? 'checkmark' : 'copy-outline'} label={t('common.overlong.copy')} onPress={copy} />
          <IconButton
            icon="trash-outline"
            label={t('common.overlong.clear')}
            onPress={() => field.onChangeText?.('')}
          />
        </>
      }
    />
  );
}

export function TextField(props: TextFieldProps): ReactNode {
  return (props.value?.length ?? 0) > MAX_EDITABLE_LENGTH ? <OverlongText {...props} /> : <BoxedInput {...props} />;
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch' },
  multiline: { minHeight: 88, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});
