import { useEffect, type ReactNode } from 'react';

import { useApp } from '@/context/app';
import { useCurrentPage } from '@/context/current-page';

import { followPage, keepFocusInLists } from './keys/keep-focus';
import { listenForKeys } from './keys/listen-for-keys';
import { Tooltips } from './tooltips';

export function KeysAndMouse(): ReactNode {
  const app = useApp();

  useEffect(() => {
    const listening = new AbortController();
    listenForKeys(app, listening.signal);
    keepFocusInLists(listening.signal);
    return () => listening.abort();
  }, [app]);

  useEffect(() => useCurrentPage.subscribe(followPage), []);

  return <Tooltips />;
}
