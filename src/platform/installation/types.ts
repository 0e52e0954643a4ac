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

/** The desktop app's life as an installed web app. Phones have their stores for this. */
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
  /** Has the browser ask before the window closes, until what it returns is called. */
  askBeforeClosing(): () => void;
}
