import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { takeFile } from '@/platform/media/take-file';
import { expoPermission } from '@/platform/permissions/expo-permission';

import type { Voice } from './types';

// AAC in an .m4a file. The low-quality preset is AMR on Android, which nothing else plays.
const { ios, android, extension, sampleRate } = RecordingPresets.HIGH_QUALITY;
const SPEECH = {
  extension,
  sampleRate,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  ...(Platform.OS === 'ios' ? ios : android),
};

export const voice: Voice = {
  permission: expoPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  async record() {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    const recorder = new AudioModule.AudioRecorder(SPEECH);
    const letGo = (): Promise<void> => {
      recorder.release();
      return setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    };
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await letGo();
      throw error;
    }
    return {
      progress() {
        const { durationMillis, metering = -Infinity } = recorder.getStatus();
        return { seconds: durationMillis / 1000, decibels: metering };
      },
      async stop() {
        try {
          const durationSec = recorder.getStatus().durationMillis / 1000;
          await recorder.stop();
          return { bytes: await takeFile(recorder.uri!), mimeType: 'audio/mp4', durationSec };
        } finally {
          await letGo();
        }
      },
    };
  },
};
