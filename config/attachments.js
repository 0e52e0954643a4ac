/** @type {import('./types').FeatureConfig} */
module.exports = {
  plugins: ['expo-image-picker', ['expo-audio', { enableBackgroundPlayback: false }]],
  usage: {
    NSCameraUsageDescription: {
      en: 'Notchbook uses the camera for photos that you attach to an entry.',
      es: 'Notchbook usa la cámara para las fotos que adjuntas a una entrada.',
    },
    NSMicrophoneUsageDescription: {
      en: 'Notchbook uses the microphone for voice notes that you attach to an entry.',
      es: 'Notchbook usa el micrófono para las notas de voz que adjuntas a una entrada.',
    },
  },
};
