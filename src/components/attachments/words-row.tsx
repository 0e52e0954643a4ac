import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { IconButton } from '@/components/ui';
import { notifyFailure } from '@/context/notices';
import { useT } from '@/hooks';
import { linkHost } from '@/lib/attachments/content';

import { ExtraContent, ExtraRow } from './extra-row';
import { WordsSheet } from './words-sheet';

interface WordsRowProps {
  text: string;
  onChange(text: string): void;
  onRemove(): void;
}

/** A text or link attachment. The content decides which, since a synced record's kind can't be trusted. */
export function WordsRow({ text, onChange, onRemove }: WordsRowProps): ReactNode {
  const t = useT();
  const [editing, setEditing] = useState(false);
  const host = linkHost(text);
  return (
    <ExtraRow kind={host ? 'link' : 'text'} onRemove={onRemove}>
      {host ? (
        <>
          <ExtraContent
            role="link"
            icon="link"
            title={host}
            detail={text}
            onPress={() => void Linking.openURL(text).catch(notifyFailure)}
          />
          <IconButton icon="create-outline" label={t('attachments.editLink')} onPress={() => setEditing(true)} />
        </>
      ) : (
        <ExtraContent icon="document-text" title={text} onPress={() => setEditing(true)} />
      )}
      {editing && <WordsSheet initial={text} onDone={onChange} onClose={() => setEditing(false)} />}
    </ExtraRow>
  );
}
