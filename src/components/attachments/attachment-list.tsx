import type { ReactNode } from 'react';

import { withoutAttachment, withWords } from '@/lib/attachments/changes';

import { PhotoGrid } from './photo-grid';
import type { Extras } from './use-extras';
import { VoiceRow } from './voice-row';
import { WordsRow } from './words-row';

export function AttachmentList({ extras: { attachments, preparing, draft } }: { extras: Extras }): ReactNode {
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const remove = (id: string): void => draft.change((changes) => withoutAttachment(changes, id));
  return (
    <>
      {photos.length + preparing > 0 && <PhotoGrid photos={photos} preparing={preparing} onRemove={remove} />}
      {attachments.map(({ id, kind, ...content }) =>
        kind === 'voice' ? (
          <VoiceRow key={id} {...content} onRemove={() => remove(id)} />
        ) : (
          kind !== 'photo' && (
            <WordsRow
              key={id}
              text={content.text ?? ''}
              onChange={(text) => draft.change((changes) => withWords(changes, id, text))}
              onRemove={() => remove(id)}
            />
          )
        ),
      )}
    </>
  );
}
