import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { linkHost, playTime } from './content';
import { withoutTags } from './jpeg';
import { encodeWav } from './wav';

const geotagged = readFileSync('test/fixtures/geotagged.jpg');
const picture = (jpeg) => jpeg.subarray(jpeg.indexOf(Buffer.from([0xff, 0xdb])));

test('a JPEG loses its Exif and XMP, and none of its picture', () => {
  const clean = Buffer.from(withoutTags(geotagged));
  for (const tag of ['Exif', 'GPSLatitude'])
    expect([geotagged.includes(tag), clean.includes(tag)]).toEqual([true, false]);
  expect(picture(clean)).toEqual(picture(geotagged));
});

test('what is not a whole JPEG is refused', () => {
  for (const bytes of [Buffer.alloc(0), Buffer.from('GIF89a'), geotagged.subarray(0, 90)])
    expect(withoutTags(bytes)).toBeNull();
});

test.each([
  ['https://example.com/a?b=c#d', 'example.com'],
  ['HTTP://Example.com:8080', 'example.com:8080'],
  ['https://bank.example@other.example/', 'other.example'],
  ['https://other.example\\@bank.example', undefined],
  ['javascript:alert(1)//https://example.com', undefined],
  ['file:///notes.txt', undefined],
  ['notchbook://log/water', undefined],
  ['see https://example.com', undefined],
  ['https://example.com\nmore', undefined],
  ['https://', undefined],
])('%j links to %s', (text, host) => expect(linkHost(text)).toBe(host));

test('a play time rounds to whole seconds', () => {
  expect([0, 7.4, 59.6, 300].map(playTime)).toEqual(['0:00', '0:07', '1:00', '5:00']);
});

test('a recording becomes 16-bit mono PCM, with loud samples clipped', () => {
  const wav = Buffer.from(encodeWav(Float32Array.of(0, 1, -3), 16_000));
  expect(wav.toString('hex')).toBe(
    '524946462a00000057415645666d74201000000001000100803e0000007d00000200100064617461060000000000ff7f0180',
  );
});
