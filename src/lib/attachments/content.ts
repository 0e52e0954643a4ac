import { cleanText } from '@/lib/entries/rules';
import { formatSixtieths } from '@/lib/numbers/sixtieths';

import type { AttachmentContent } from './extras';

export const MAX_ATTACHMENTS = 20;
export const MAX_PHOTO_MEGABYTES = 25;
export const MAX_PHOTO_SIDE = 2048;
export const MAX_VOICE_MINUTES = 5;
export const PHOTO_QUALITY = 0.85;
export const PHOTO_TYPE = 'image/jpeg';

const BLANK = { mediaHash: null, mimeType: null, text: null, durationSec: null };

/** The host of a text that is one http or https address and nothing else. No other text is ever opened. */
export function linkHost(text: string | null): string | undefined {
  return /^https?:\/\/(?:[^\s/\\?#]*@)?([^\s/\\?#@]+)(?:[/?#]\S*)?$/i.exec(text ?? '')?.[1].toLowerCase();
}

export function writtenContent(typed: string): AttachmentContent {
  const text = cleanText(typed);
  return { ...BLANK, kind: linkHost(text) ? 'link' : 'text', text };
}

export const photoContent = (mediaHash: string): AttachmentContent => ({
  ...BLANK,
  kind: 'photo',
  mediaHash,
  mimeType: PHOTO_TYPE,
});

export function voiceContent(mediaHash: string, mimeType: string, durationSec: number): AttachmentContent {
  return { ...BLANK, kind: 'voice', mediaHash, mimeType, durationSec };
}

/** "1:07" */
export const playTime = (seconds: number): string => formatSixtieths(Math.max(0, Math.round(seconds)));
