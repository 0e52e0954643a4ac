import type { IncomingFile } from '@/platform/file-picker/types';

/** What was shared, dropped, pasted or opened, in one go. */
export interface IncomingContent {
  files: IncomingFile[];
  texts: string[];
}

export interface Receiver {
  /** The query of a log link, without its question mark. */
  onLink(query: string): void;
  onContent(content: IncomingContent): void;
  /** Something from another app is being dragged over the window. */
  onHover(hovering: boolean): void;
  onFailure(cause: unknown): void;
}

export interface LauncherShortcut {
  id: string;
  title: string;
  link: string;
}

export interface Incoming {
  /** A log link on this device, up to its query. */
  linkStart: string;
  /** Also delivers, once, anything that arrived before there was a listener. Returns an unsubscribe function. */
  listen(receiver: Receiver): () => void;
  /** Null where the app's icon has no shortcuts that can change. */
  setShortcuts: ((shortcuts: readonly LauncherShortcut[]) => Promise<void>) | null;
}
