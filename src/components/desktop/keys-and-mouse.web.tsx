import { useEffect, type ReactNode } from 'react';

import { listenForRightClicks } from '@/components/menus/item-menus';
import { usePlace } from '@/components/nav/place';
import { useApp } from '@/context/app';

import { followPlace, keepFocusInLists } from './keys/keep-focus';
import { listenForKeys } from './keys/listen-for-keys';
import { Tooltips } from './tooltips';

export function KeysAndMouse(): ReactNode {
  const app = useApp();

  useEffect(() => {
    const listening = new AbortController();
    listenForKeys(app, listening.signal);
    listenForRightClicks(listening.signal);
    keepFocusInLists(listening.signal);
    return () => listening.abort();
  }, [app]);

  useEffect(() => usePlace.subscribe(followPlace), []);

  return <Tooltips />;
}
