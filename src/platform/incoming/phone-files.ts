import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { Platform } from 'react-native';

import { incomingFromUri } from '@/platform/file-picker/from-uri';
import type { IncomingFile } from '@/platform/file-picker/types';

import type { IncomingContent } from './types';

let copies = 0;

/** The sender's file may be gone, or closed to us, by the time that a form reads it. */
async function keepCopy(uri: string, mimeType?: string): Promise<IncomingFile> {
  // A file path from another Android app could point at our private files, so accept only content URIs.
  if (Platform.OS === 'android' && !uri.startsWith('content:')) throw new Error('Only content can be opened');
  const folder = new Directory(Paths.cache, 'incoming');
  if (copies === 0 && folder.exists) folder.delete();
  folder.create({ idempotent: true });
  const source = new File(uri);
  const copy = new File(folder, String(++copies));
  await source.copy(copy);
  return incomingFromUri(copy.uri, source.name, mimeType ?? source.type ?? '');
}

export async function takeOpenedFile(uri: string): Promise<IncomingContent> {
  const file = await keepCopy(uri);
  // iOS leaves its own copy in our Documents, for us to remove.
  if (Platform.OS === 'ios' && /\/Data\/Application\/[^/]+\/Documents\/Inbox\/[^/]+$/.test(uri)) new File(uri).delete();
  return { files: [file], texts: [] };
}

// Android also reports a shared CSV file as text, with its content URI as the value.
const isWords = ({ shareType, value }: SharePayload): boolean =>
  shareType === 'url' || (shareType === 'text' && !value.startsWith('content://'));

export const isShareWaiting = (): boolean => getSharedPayloads().length > 0;

/** It leaves the payloads unresolved, since resolving one fetches a shared link. */
export async function takeShared(): Promise<IncomingContent> {
  const payloads = getSharedPayloads();
  const sent = payloads.filter((payload) => !isWords(payload));
  try {
    const files = await Promise.all(sent.map(({ value, mimeType }) => keepCopy(value, mimeType)));
    return { files, texts: payloads.filter(isWords).map(({ value }) => value) };
  } finally {
    clearSharedPayloads();
  }
}
