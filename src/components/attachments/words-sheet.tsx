import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useT } from '@/hooks';
import { useHeldDraft } from '@/hooks/use-leave-guard';
import { linkHost } from '@/lib/attachments/content';
import { cleanText } from '@/lib/entries/rules';
import { textProblem } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';
import { confirmDiscard } from '@/operations/confirm-discard';

interface WordsSheetProps {
  initial?: string;
  onDone(text: string): void;
  onClose(): void;
}

/** A form for adding or editing a text or link attachment. */
export function WordsSheet({ initial = '', onDone, onClose }: WordsSheetProps): ReactNode {
  const t = useT();
  const [typed, setTyped] = useState(initial);
  const [error, setError] = useState<Message>();
  const text = cleanText(typed);
  const edited = text !== cleanText(initial);
  const host = linkHost(text);
  useHeldDraft(edited);

  const close = async (): Promise<void> => {
    if (!edited || (await confirmDiscard())) onClose();
  };

  const finish = (): void => {
    if (text === null || textProblem(text)) return setError(textProblem(text) ?? { key: 'attachments.problem.noText' });
    if (edited) onDone(text);
    onClose();
  };

  return (
    <Sheet
      title={t('attachments.words.title')}
      onClose={() => void close()}
      onSubmit={finish}
      footer={
        <Button kind="main" size="large" label={t(initial ? 'common.done' : 'attachments.attach')} onPress={finish} />
      }
    >
      <TextField
        multiline
        hideLabel
        autoFocus={!initial}
        label={t('attachments.words.title')}
        placeholder={t('attachments.words.placeholder')}
        hint={host ? t('attachments.words.isLink', { host }) : t('attachments.words.hint')}
        value={typed}
        error={error}
        onChangeText={(changed) => {
          setTyped(changed);
          setError(undefined);
        }}
        style={styles.words}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ words: { minHeight: 180 } });
