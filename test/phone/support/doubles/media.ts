import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { useState } from 'react';

import { device, systemState } from '../device';
import { cached, contentAt, pick } from './storage';
import { permission } from './system';

const isIos = device.platform === 'ios';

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

export const media = systemState(() => ({
  /** The size of any picture that is decoded, and of the last one that was saved. */
  picture: { width: 640, height: 480 },
  saved: null,
  /** Native pictures and recorders that have not been released. */
  held: 0,
  allowsRecording: false,
  isOnCall: false,
}));

function hold(object) {
  media.held++;
  return Object.assign(object, { release: () => void media.held-- });
}

// On iOS it gives a bare path.
jest.doMock('react-native-view-shot', () => ({
  captureRef: async () => cached({ name: 'shot.png', content: ASSET }).slice(isIos ? 'file://'.length : 0),
}));

jest.doMock('expo-image-picker', () => ({
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync: permission,
  launchCameraAsync: () => (device.grantsPermissions ? pick() : Promise.reject(new Error('Missing camera permission'))),
  launchImageLibraryAsync: pick,
}));

// It gives a picture's bytes back as they came.
function manipulate(uri) {
  let size = media.picture;
  async function saveAsync() {
    media.saved = size;
    return { uri: cached({ name: 'redrawn.jpg', content: contentAt(uri) }) };
  }
  return hold({
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: size.width * scale, height: size.height * scale };
    },
    async renderAsync() {
      if (contentAt(uri).length === 0) throw new Error('Could not load the image');
      return hold({ ...size, saveAsync });
    },
  });
}

jest.doMock('expo-image-manipulator', () => ({ SaveFormat: {}, ImageManipulator: { manipulate } }));

// After expo-audio's AudioRecorder.swift and AudioRecorder.kt, which forget the length on stopping.
function AudioRecorder() {
  let startedAt = null;
  return hold({
    uri: null,
    async prepareToRecordAsync() {
      if (!device.grantsPermissions || media.isOnCall) throw new Error('Failed to prepare the recorder');
    },
    record() {
      if (isIos && !media.allowsRecording) throw new Error('Recording not allowed on iOS');
      startedAt = Date.now();
    },
    getStatus: () => ({ durationMillis: startedAt === null ? 0 : Date.now() - startedAt, metering: -20 }),
    async stop() {
      startedAt = null;
      this.uri = cached({ name: 'recording.m4a', content: 'sound' });
    },
  });
}

jest.doMock('expo-audio', () => ({
  AudioModule: { AudioRecorder },
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: permission,
  requestRecordingPermissionsAsync: permission,
  async setAudioModeAsync({ allowsRecording = false, playsInSilentMode }) {
    if (isIos && allowsRecording && !playsInSilentMode) throw new Error('Impossible audio mode');
    media.allowsRecording = allowsRecording;
  },
  useAudioPlayer: () => useState({ replace() {}, play() {}, pause() {} })[0],
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0 }),
}));
