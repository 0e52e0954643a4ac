import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, FailureBanner, Icon, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useServices } from '@/context/app';
import { useLayout } from '@/context/layout';
import { ask } from '@/context/questions';
import { themedStyles, useT, useTheme } from '@/hooks';
import { MAX_ATTACHMENTS, MAX_PHOTO_MEGABYTES } from '@/lib/attachments/content';
import { obtainPermission } from '@/operations/permissions';
import type { IncomingFile } from '@/platform/file-picker/types';
import type { Permission } from '@/platform/permissions/types';

import { AttachmentList } from './attachment-list';
import { Recorder } from './recorder';
import { useDroppedFiles } from './use-dropped-files';
import type { Extras } from './use-extras';
import { WordsSheet } from './words-sheet';

const LEAST_BUTTON_WIDTH = 64;

/** What a form has attached, over the Photo, Voice and Text buttons. */
export function AttachBar({ extras }: { extras: Extras }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const theme = useTheme();
  const { dense, textScale } = useLayout();
  const { photos, voice } = useServices();
  const { draft, recording, room } = extras;
  const [writing, setWriting] = useState(false);
  const addPhotos = (files: IncomingFile[]): void => draft.addPhotos(files, room);
  const hovering = useDroppedFiles(addPhotos);
  const limit = t('attachments.photoLimit', { max: MAX_PHOTO_MEGABYTES });

  const mayUse = (what: 'camera' | 'microphone', permission: Permission): Promise<boolean> =>
    obtainPermission(permission, { title: t(`attachments.${what}.title`), reason: t(`attachments.${what}.reason`) });

  const choosePhotos = async (): Promise<IncomingFile[]> => {
    const { camera } = photos;
    if (!camera) return photos.pick(room);
    const from = await ask({
      title: t('attachments.addPhoto'),
      message: limit,
      answers: [
        { value: 'camera', label: t('attachments.takePhoto') },
        { value: 'library', label: t('attachments.choosePhotos') },
      ],
    });
    if (from === 'library') return photos.pick(room);
    return from && (await mayUse('camera', camera.permission)) ? camera.take() : [];
  };

  const style = [styles.button, { flexBasis: LEAST_BUTTON_WIDTH * textScale }];
  const button = { size: dense ? 'medium' : 'small', disabled: room <= 0, style } as const;
  const hasPhotos = extras.attachments.some(({ kind }) => kind === 'photo');
  const hint = dense ? t('attachments.dropHint', { max: MAX_PHOTO_MEGABYTES }) : hasPhotos && limit;

  return (
    <Column gap="sm" role="group" aria-label={t('attachments.title')}>
      <AttachmentList extras={extras} />
      <FailureBanner failure={extras.failure} />
      {recording ? (
        <Recorder recording={recording} onKeep={draft.keepRecording} onDiscard={draft.discardRecording} />
      ) : (
        <Row gap="sm" wrap>
          <Button
            {...button}
            icon="camera-outline"
            label={t('attachments.photo')}
            onPress={() => void choosePhotos().then(addPhotos, draft.fail)}
          />
          <Button
            {...button}
            icon="mic-outline"
            label={t('attachments.voice')}
            onPress={() => void draft.startRecording(mayUse('microphone', voice.permission)).catch(draft.fail)}
          />
          <Button
            {...button}
            icon="document-text-outline"
            label={t('attachments.text')}
            onPress={() => setWriting(true)}
          />
        </Row>
      )}
      {(room <= 0 || hint) && (
        <Text variant="fine">{room <= 0 ? t('attachments.full', { max: MAX_ATTACHMENTS }) : hint}</Text>
      )}
      {hovering && (
        <Row gap="sm" style={styles.target}>
          <Icon name="images-outline" color={theme.tint.text} />
          <Text variant="strong" tone="tint">
            {t('attachments.dropHere')}
          </Text>
        </Row>
      )}
      {writing && <WordsSheet onDone={(text) => draft.addWords(text)} onClose={() => setWriting(false)} />}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  button: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  target: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: theme.tint.graphic,
    backgroundColor: theme.tint.wash,
    pointerEvents: 'none',
  },
}));
