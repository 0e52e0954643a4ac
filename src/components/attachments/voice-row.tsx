import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Column, IconButton, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useServices } from '@/context/app';
import { notifyFailure } from '@/context/notices';
import { themedStyles, useT } from '@/hooks';
import { useMediaUri } from '@/hooks/use-media-uri';
import { createEmitter } from '@/lib/async/emitter';
import { playTime } from '@/lib/attachments/content';
import { SOUND_EXTENSIONS } from '@/lib/attachments/extensions';
import type { AttachmentContent } from '@/lib/attachments/extras';
import { fileName } from '@/lib/files/file-name';

import { ExtraContent, ExtraRow } from './extra-row';

/** Emits the player that has just started, so that the others can pause. */
const starts = createEmitter<object>();

interface Sound {
  hash: string;
  mimeType: string;
}

function Unplayable({ hash, mimeType }: Sound): ReactNode {
  const t = useT();
  const { media, files } = useServices();
  const saveFile = async (): Promise<void> => {
    const bytes = await media.read(hash);
    const name = fileName(t('attachments.kinds.voice'), SOUND_EXTENSIONS.get(mimeType)?.slice(1) ?? 'bin');
    if (bytes) await files.handOver({ name, mimeType, bytes });
  };
  return (
    <>
      <ExtraContent icon="mic" title={t('attachments.unplayable')} detail={t('attachments.unplayableAdvice')} />
      <IconButton
        icon="download-outline"
        label={t('attachments.saveVoice')}
        onPress={() => void saveFile().catch(notifyFailure)}
      />
    </>
  );
}

function Player({ uri, length, ...sound }: Sound & { uri: string; length: number }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const player = useAudioPlayer(null, { updateInterval: 100 });
  const { playing, currentTime, duration, didJustFinish, error } = useAudioPlayerStatus(player);
  // A load error is reported only once, so load after subscribing to the status.
  useEffect(() => player.replace(uri), [player, uri]);
  useEffect(() => starts.subscribe((started) => started !== player && player.pause()), [player]);

  const ended = didJustFinish || (duration > 0 && currentTime >= duration);
  const played = ended ? 0 : currentTime;
  const isPlaying = playing && !ended;
  const play = async (): Promise<void> => {
    starts.emit(player);
    await setAudioModeAsync({ playsInSilentMode: true });
    if (ended) await player.seekTo(0);
    player.play();
  };

  if (error) return <Unplayable {...sound} />;
  return (
    <Row fill gap="sm">
      <IconButton
        kind="disc"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'attachments.pause' : 'attachments.play')}
        onPress={() => (isPlaying ? player.pause() : void play().catch(notifyFailure))}
        style={styles.button}
      />
      <Column fill gap="xs" style={styles.words}>
        <Row wrap style={styles.heading}>
          <Text variant="medium" numberOfLines={1}>
            {t('attachments.kinds.voice')}
          </Text>
          <Text variant="fine" tabular>
            {played > 0 ? `${playTime(played)} / ${playTime(length)}` : playTime(length)}
          </Text>
        </Row>
        <View style={styles.track}>
          <View style={[styles.played, { width: `${Math.min(1, played / (duration || 1)) * 100}%` }]} />
        </View>
      </Column>
    </Row>
  );
}

type VoiceRowProps = Pick<AttachmentContent, 'mediaHash' | 'mimeType' | 'durationSec'> & { onRemove(): void };

export function VoiceRow({ mediaHash, mimeType, durationSec, onRemove }: VoiceRowProps): ReactNode {
  const t = useT();
  const sound: Sound = { hash: mediaHash ?? '', mimeType: mimeType ?? '' };
  const uri = useMediaUri(sound.hash, sound.mimeType);
  const length = durationSec ?? 0;
  return (
    <ExtraRow kind="voice" onRemove={onRemove}>
      {uri ? (
        <Player {...sound} uri={uri} length={length} />
      ) : (
        <ExtraContent
          icon={uri === null ? 'cloud-download-outline' : 'mic'}
          title={t('attachments.kinds.voice')}
          detail={uri === null ? `${playTime(length)} · ${t('attachments.arriving')}` : playTime(length)}
        />
      )}
    </ExtraRow>
  );
}

const useStyles = themedStyles((theme) => ({
  button: { backgroundColor: theme.card },
  words: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
  heading: { justifyContent: 'space-between', columnGap: SPACE.sm },
  track: { height: SPACE.xs, overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: theme.strongLine },
  played: { height: '100%', backgroundColor: theme.tint.graphic },
}));
