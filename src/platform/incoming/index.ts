import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { takeOpenedFile, takeShared } from './phone-files';
import { systemLinks } from './system-links';
import type { Incoming, LauncherShortcut } from './types';

function followShortcut(action: QuickActions.Action | undefined): void {
  const query = action?.params?.query;
  if (typeof query === 'string') systemLinks.post({ kind: 'log', query });
}

const setShortcuts = (shortcuts: readonly LauncherShortcut[]): Promise<void> =>
  QuickActions.setItems(
    shortcuts.map(({ id, title, query }) => ({ id, title, icon: 'shortcut_log', params: { query } })),
  );

let listenedBefore = false;

export const incoming: Incoming = {
  linkStart: 'notchbook://log',
  listen({ onLink, onParcel, onFailure }) {
    if (!listenedBefore) {
      followShortcut(QuickActions.initial);
      QuickActions.addListener(followShortcut);
    }
    listenedBefore = true;
    return systemLinks.open((link) => {
      if (link.kind === 'log') onLink(link.query);
      else (link.kind === 'file' ? takeOpenedFile(link.uri) : takeShared()).then(onParcel, onFailure);
    });
  },
  // On iOS the App Shortcuts name each tracker.
  setShortcuts: Platform.OS === 'android' ? setShortcuts : null,
};
