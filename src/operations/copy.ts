import { notify, notifyFailure } from '@/context/notices';
import type { Clipboard } from '@/platform/clipboard/types';

export function copyAndSay(clipboard: Clipboard, copied: string, text: string): void {
  clipboard.copyText(copied).then(() => notify({ text }), notifyFailure);
}
