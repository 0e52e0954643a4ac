import { createStore } from 'zustand';

import { createEmitter } from '@/lib/async/emitter';

import type { Installation, InstallationState, Launch } from './types';

interface InstallPrompt extends Event {
  prompt(): Promise<unknown>;
}

declare global {
  interface Window {
    launchQueue?: {
      setConsumer(consume: (launch: { targetURL?: string; files: FileSystemFileHandle[] }) => void): void;
    };
  }
}

const ownWindow = window.matchMedia('(display-mode: standalone)');
const state = createStore<InstallationState>(() => ({
  installed: ownWindow.matches,
  canInstall: false,
  updateReady: false,
  storageKept: false,
}));
const launches = createEmitter<Launch>();
let installPrompt: InstallPrompt | undefined;
let starting: Promise<void> | undefined;

const keepStorage = async (): Promise<void> => state.setState({ storageKept: await navigator.storage.persist() });

// The browser sends this once, often before the app has started.
window.addEventListener('beforeinstallprompt', (event) => {
  event.preventDefault();
  installPrompt = event as InstallPrompt;
  state.setState({ canInstall: true });
});

window.addEventListener('appinstalled', () => {
  state.setState({ installed: true, canInstall: false });
  void keepStorage();
});

async function startWorker(): Promise<void> {
  const { Workbox } = await import('workbox-window');
  const started = new Workbox('/service-worker.js');
  started.addEventListener('waiting', () => state.setState({ updateReady: true }));
  // Both calls fail if the server isn't running, and the installed version just keeps working.
  started.register().catch(() => undefined);
  window.addEventListener('focus', () => void started.update().catch(() => undefined));
}

export const installation: Installation | null = {
  start() {
    starting ??= startWorker().catch(() => undefined);
    void keepStorage();
    let opening = true;
    // The browser hands over waiting launches during this call, the window's own first, and again after a reload.
    window.launchQueue?.setConsumer(async ({ targetURL = '/', files: handles }) => {
      const { pathname, search, hash } = new URL(targetURL, location.origin);
      const fragment = opening ? '' : hash;
      opening = false;
      const files = await Promise.all(handles.map((handle) => handle.getFile()));
      launches.emit({ path: pathname + search, fragment, files });
    });
    opening = false;
  },
  state: state.getState,
  subscribe: state.subscribe,
  async install() {
    state.setState({ canInstall: false });
    await installPrompt?.prompt();
  },
  update(path) {
    const leave = (): void =>
      location.replace(`/restart.html#${path}${location.pathname === path ? location.search : ''}`);
    // A form that has just closed may still be navigating back, which would cancel this, so retry on popstate.
    window.addEventListener('popstate', leave);
    leave();
  },
  restart: () => location.reload(),
  onLaunch: launches.subscribe,
  askBeforeClosing() {
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },
};
