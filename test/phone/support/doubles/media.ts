import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { useState } from 'react';

import { cached, contentAt, pick } from './storage';
import { permission } from './system';

/** Jest keeps no asset's bytes, so every asset is this photo. */
export const ASSET = readFileSync(join(__dirname, '../../../../dev/sample/river.jpg'));

jest.doMock('expo-asset', () => {
  const library = jest.requireActual('expo-asset');
  library.Asset.prototype.downloadAsync = async function () {
    return Object.assign(this, { downloaded: true, localUri: cached({ name: 'asset', content: ASSET }) });
  };
  return library;
});

// The "PDF" holds the HTML that the system would have printed.
jest.doMock('expo-print', () => ({
  printToFileAsync: async ({ html }) => ({ uri: cached({ name: 'printed.pdf', content: html }) }),
}));

jest.doMock('react-native-view-shot', () => ({ captureRef: async () => cached({ name: 'shot.png', content: ASSET }) }));

jest.doMock('expo-image-picker', () => ({
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync: permission,
  launchCameraAsync: pick,
  launchImageLibraryAsync: pick,
}));

// It gives a picture back as it came.
jest.doMock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate: (uri) => ({
      renderAsync: async () => ({
        width: 640,
        height: 480,
        saveAsync: async () => ({ uri: cached({ name: 'redrawn.jpg', content: contentAt(uri) }) }),
        release() {},
      }),
      release() {},
    }),
  },
}));

class AudioRecorder {
  uri = '';
  startedAt = 0;
  prepareToRecordAsync = async () => {};
  record = () => void (this.startedAt = Date.now());
  getStatus = () => ({ durationMillis: Date.now() - this.startedAt, metering: -20 });
  stop = async () => void (this.uri = cached({ name: 'recording.m4a', content: 'sound' }));
  release() {}
}

jest.doMock('expo-audio', () => ({
  AudioModule: { AudioRecorder },
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: permission,
  requestRecordingPermissionsAsync: permission,
  setAudioModeAsync: async () => {},
  useAudioPlayer: () => useState({ replace() {}, play() {}, pause() {} })[0],
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0 }),
}));
