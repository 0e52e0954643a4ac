import { useEffect, useEffectEvent, useState } from 'react';

import { incomingFromBrowserFile } from '@/platform/file-picker/from-browser-file';
import type { IncomingFile } from '@/platform/file-picker/types';

/** Takes files dropped or pasted anywhere in the window, ahead of the rest of the app. True while some hover. */
export function useDroppedFiles(onFiles: (files: IncomingFile[]) => void): boolean {
  const [hovering, setHovering] = useState(false);
  const take = useEffectEvent(({ files }: DataTransfer) => onFiles([...files].map(incomingFromBrowserFile)));

  useEffect(() => {
    const claim = (event: Event, carried: DataTransfer | null): carried is DataTransfer => {
      if (!carried?.types.includes('Files')) return false;
      event.preventDefault();
      event.stopPropagation();
      return true;
    };
    const hover = (event: DragEvent): void => setHovering(claim(event, event.dataTransfer));
    const leave = (event: DragEvent): void => {
      if (claim(event, event.dataTransfer) && !event.relatedTarget) setHovering(false);
    };
    const drop = (event: DragEvent): void => {
      setHovering(false);
      if (claim(event, event.dataTransfer)) take(event.dataTransfer);
    };
    const paste = (event: ClipboardEvent): void => {
      // Office apps copy a picture of the text along with it, and the text is what was meant.
      const isText = ['text/plain', 'text/html'].every((type) => event.clipboardData?.types.includes(type));
      if (!isText && claim(event, event.clipboardData)) take(event.clipboardData);
    };
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('dragenter', hover, options);
    window.addEventListener('dragover', hover, options);
    window.addEventListener('dragleave', leave, options);
    window.addEventListener('drop', drop, options);
    window.addEventListener('paste', paste, options);
    return () => listening.abort();
  }, []);

  return hovering;
}
