import { clamp } from '@/lib/numbers/clamp';

const HEADER_SIZE = 44;
const SAMPLE_SIZE = 2;
const PCM = 1;
const CHANNELS = 1;

/** One channel of samples from -1 to 1, as a 16-bit WAV file. */
export function encodeWav(samples: Float32Array, sampleRate: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_SIZE + samples.length * SAMPLE_SIZE);
  const view = new DataView(bytes.buffer);
  const text = new TextEncoder();
  bytes.set(text.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(text.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true);
  view.setUint16(20, PCM, true);
  view.setUint16(22, CHANNELS, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * SAMPLE_SIZE, true);
  view.setUint16(32, SAMPLE_SIZE, true);
  view.setUint16(34, SAMPLE_SIZE * 8, true);
  bytes.set(text.encode('data'), 36);
  view.setUint32(40, bytes.length - HEADER_SIZE, true);
  samples.forEach((sample, index) =>
    view.setInt16(HEADER_SIZE + index * SAMPLE_SIZE, Math.round(clamp(sample, -1, 1) * 0x7fff), true),
  );
  return bytes;
}
