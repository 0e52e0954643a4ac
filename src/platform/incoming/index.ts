import { requireOptionalNativeModule } from 'expo';

import { PHONE_LOG_LINK } from '@/lib/incoming/addresses';

import { isShareWaiting, takeOpenedFile, takeShared } from './phone-files';
import { systemLinks } from './system-links';
import type { Incoming } from './types';

// Only Android has it. On iOS the App Shortcuts name each tracker.
const launcher = requireOptionalNativeModule<{ replace: NonNullable<Incoming['setShortcuts']> }>('LauncherShortcuts');

export const incoming: Incoming = {
  linkStart: PHONE_LOG_LINK,
  listen({ onLink, onContent, onFailure }) {
    let isShareTaken = false;
    const stop = systemLinks.open((link) => {
      isShareTaken ||= link.kind === 'share';
      if (link.kind === 'log') onLink(link.query);
      else (link.kind === 'file' ? takeOpenedFile(link.uri) : takeShared()).then(onContent, onFailure);
    });
    // Android sends no link when a share restores the app, so check for a pending share.
    if (!isShareTaken && isShareWaiting()) systemLinks.post({ kind: 'share' });
    return stop;
  },
  setShortcuts: launcher && ((shortcuts) => launcher.replace(shortcuts)),
};
