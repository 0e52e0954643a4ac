export interface Prompt {
  reason: string;
  cancel: string;
}

/** The system's own check of who is there: a face, a fingerprint or the device's passcode. */
export interface DeviceLock {
  isAvailable(): Promise<boolean>;
  /** Checks the owner for the first time. Returns what `verify` needs, or null if they don't pass. */
  enroll(prompt: Prompt): Promise<string | null>;
  verify(prompt: Prompt, credential: string): Promise<boolean>;
  /** Keeps the app's content off its card in the app switcher. Desktops have no such thing. */
  coverInSwitcher?(covered: boolean): Promise<void>;
}
