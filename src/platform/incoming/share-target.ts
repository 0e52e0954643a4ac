import { incomingFromBrowserFile } from '@/platform/file-picker/from-browser-file';

import type { IncomingContent, Receiver } from './types';

/** Names both the cache and the channel that public/share-target.js writes to. */
const SHARES = 'notchbook.shares';

function contentOf(form: FormData): IncomingContent {
  const [title, text, url] = ['title', 'text', 'url'].map((name) => String(form.get(name) ?? ''));
  const files = form.getAll('files').filter((file): file is File => file instanceof File && file.size > 0);
  // When a file is shared, the title is just its name, so ignore it.
  return { files: files.map(incomingFromBrowserFile), texts: [text || (files.length > 0 ? '' : title), url] };
}

async function takeShares(onContent: Receiver['onContent']): Promise<void> {
  if (!(await caches.has(SHARES))) return;
  const cache = await caches.open(SHARES);
  for (const key of await cache.keys()) {
    const kept = await cache.match(key);
    // React Native's types give responses a FormData that can't be read.
    if (kept && (await cache.delete(key))) onContent(contentOf((await kept.formData()) as unknown as FormData));
  }
}

/** Takes what the system's share menu has posted to the service worker. */
export function watchShareTarget({ onContent, onFailure }: Receiver, signal: AbortSignal): void {
  const take = (): void => void takeShares(onContent).catch(onFailure);
  const channel = new BroadcastChannel(SHARES);
  channel.addEventListener('message', take);
  signal.addEventListener('abort', () => channel.close());
  take();
}
