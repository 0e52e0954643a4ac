import { encodeWav } from '@/lib/attachments/wav';
import { browserPermission } from '@/platform/permissions/browser-permission';

import type { Voice, VoiceNote } from './types';

const SAMPLE_RATE = 16_000;

const openMicrophone = (): Promise<MediaStream> => navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
const close = (microphone: MediaStream): void => microphone.getTracks().forEach((track) => track.stop());

/** Chromium records Opus in WebM, which an iPhone cannot play. */
async function asWav(recorded: Blob): Promise<VoiceNote> {
  const sound = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(await recorded.arrayBuffer());
  return { bytes: encodeWav(sound.getChannelData(0), SAMPLE_RATE), mimeType: 'audio/wav', durationSec: sound.duration };
}

export const voice: Voice = {
  permission: browserPermission('microphone', () => openMicrophone().then(close)),
  async record() {
    const microphone = await openMicrophone();
    const recorder = new MediaRecorder(microphone);
    // This event also fires if the microphone is unplugged, so the recording up to then is kept.
    const recorded = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
    const audio = new AudioContext();
    const meter = audio.createAnalyser();
    const samples = new Float32Array(meter.fftSize);
    audio.createMediaStreamSource(microphone).connect(meter);
    recorder.start();
    const startedAt = performance.now();
    return {
      progress() {
        meter.getFloatTimeDomainData(samples);
        const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
        return { seconds: (performance.now() - startedAt) / 1000, decibels: 10 * Math.log10(power) };
      },
      async stop() {
        recorder.stop();
        close(microphone);
        void audio.close();
        return asWav(await recorded);
      },
    };
  },
};
