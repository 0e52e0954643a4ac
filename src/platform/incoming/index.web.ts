import { logQueryInFragment } from '@/lib/incoming/addresses';
import { incomingFromBrowserFile } from '@/platform/file-picker/from-browser-file';
import { installation } from '@/platform/installation';

import { watchDropAndPaste } from './drop-and-paste';
import { createMailbox } from './mailbox';
import { watchShareTarget } from './share-target';
import type { Incoming } from './types';

const links = createMailbox<string>();

function takeLinkFromAddress(): void {
  const query = logQueryInFragment(location.hash);
  if (query === null) return;
  history.replaceState(history.state, '', location.pathname + location.search);
  links.post(query);
}

// Both run before the router reads the URL, so a reload or Back doesn't follow the link again.
takeLinkFromAddress();
window.addEventListener('popstate', takeLinkFromAddress);

export const incoming: Incoming = {
  // A fragment is never sent to a server.
  linkStart: `${location.origin}/#log`,
  listen(receiver) {
    const listening = new AbortController();
    watchDropAndPaste(receiver, listening.signal);
    watchShareTarget(receiver, listening.signal);
    const stopLinks = links.open(receiver.onLink);
    const stopLaunches = installation?.onLaunch(({ files, fragment }) => {
      const query = logQueryInFragment(fragment);
      if (query !== null) receiver.onLink(query);
      if (files.length > 0) receiver.onContent({ files: files.map(incomingFromBrowserFile), texts: [] });
    });
    return () => {
      listening.abort();
      stopLinks();
      stopLaunches?.();
    };
  },
  setShortcuts: null,
};
