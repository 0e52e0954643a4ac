import { concatBytes } from '@noble/hashes/utils.js';

const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const FIRST_APPLICATION_SEGMENT = 0xe0;
/** JFIF, the colour profile and Adobe's colour transform, which say how to draw the picture. */
const DRAWING_SEGMENTS = [0xe0, 0xe2, 0xee];

/** A JPEG without its Exif, XMP, IPTC and comments, any of which can hold a place. Null if it isn't a JPEG. */
export function withoutTags(jpeg: Uint8Array): Uint8Array | null {
  if (jpeg[0] !== MARKER || jpeg[1] !== START_OF_IMAGE) return null;
  const kept = [jpeg.subarray(0, 2)];
  for (let start = 2; start + 4 <= jpeg.length && jpeg[start] === MARKER;) {
    const segment = jpeg[start + 1];
    if (segment === START_OF_SCAN) return concatBytes(...kept, jpeg.subarray(start));
    const end = start + 2 + jpeg[start + 2] * 256 + jpeg[start + 3];
    if (segment < FIRST_APPLICATION_SEGMENT || DRAWING_SEGMENTS.includes(segment)) kept.push(jpeg.subarray(start, end));
    start = end;
  }
  return null;
}
