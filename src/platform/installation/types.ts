export interface InstallationState {
  installed: boolean;
  canInstall: boolean;
  updateReady: boolean;
  /** The browser has promised not to clear the app's storage to make room. */
  storageKept: boolean;
}

/** What the system hands an app that is already open: a launcher shortcut's address, or files. */
export interface Launch {
  path: string;
  /** With its "#". Empty for the launch that opened the window, whose address the page has already read. */
  fragment: string;
  files: File[];
}

/** Installs and updates the desktop web app. On phones, the app stores do this. */
export interface Installation {
  /** Makes the app work offline, and starts looking for updates. */
  start(): void;
  state(): InstallationState;
  subscribe(listener: () => void): () => void;
  install(): Promise<void>;
  /** Restarts into the update that is ready, on the page at `path`. */
  update(path: string): void;
  restart(): void;
  onLaunch(listener: (launch: Launch) => void): () => void;
  /** Makes the browser confirm before closing the window, until the returned function is called. */
  askBeforeClosing(): () => void;
}
