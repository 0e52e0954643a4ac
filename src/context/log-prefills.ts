import { create } from 'zustand';

import type { EntryDraft } from '@/actions/entries';
import type { IncomingFile } from '@/platform/file-picker/types';

/** What Quick Log starts with, where a link, a widget or another app opens it. */
export interface LogPrefill extends Partial<Pick<EntryDraft, 'trackerId' | 'note' | 'moment' | 'origin'>> {
  /** As a capture control holds it. */
  input?: string;
  /** For a check-in's form, by tracker id. */
  inputs?: Record<string, string>;
  photos?: readonly IncomingFile[];
  texts?: readonly string[];
}

// Files don't fit in an address, and private words don't belong in the browser's history.
const usePrefills = create<{ kept: LogPrefill[] }>(() => ({ kept: [] }));
export const prefillOf = (key: string | undefined): LogPrefill | undefined =>
  usePrefills.getState().kept[Number(key) - 1];

/** Gives the key that stands for the prefill in Quick Log's address. */
export function keepPrefill(prefill: LogPrefill): string {
  const kept = [...usePrefills.getState().kept, prefill];
  usePrefills.setState({ kept });
  return String(kept.length);
}

/** For a tracker whose value is text: shared words are the entry itself, and not attachments to it. */
export const withTextsAsInput = ({ texts = [], ...prefill }: LogPrefill): LogPrefill =>
  texts.length > 0 ? { ...prefill, input: texts.join('\n') } : prefill;
