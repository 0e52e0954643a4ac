import { useState, useTransition, type ReactNode } from 'react';

import { Button, Column } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { asProblem } from '@/context/notices';
import { useT } from '@/hooks';
import type { Message } from '@/lib/text/problem';
import { parseKey } from '@/sync/encryption/key-text';

import { KeyField } from './key-field';

export function KeyForm({ label, onKey }: { label: string; onKey(key: Uint8Array): Promise<void> }): ReactNode {
  const t = useT();
  const { wide } = useLayout();
  const [text, setText] = useState('');
  const [error, setError] = useState<Message>();
  const [checking, startChecking] = useTransition();

  const check = async (): Promise<void> => onKey(parseKey(text));
  const submit = (): void => startChecking(() => check().catch((failure: unknown) => setError(asProblem(failure))));

  return (
    <Column gap="md">
      <KeyField
        label={label}
        hint={t('encryption.key.hint')}
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        enterKeyHint="done"
        blurOnSubmit
        onSubmitEditing={submit}
      />
      <Button
        kind="main"
        icon="key"
        label={t('encryption.key.use')}
        busy={checking}
        onPress={submit}
        style={wide && { alignSelf: 'flex-start' }}
      />
    </Column>
  );
}
