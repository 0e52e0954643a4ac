/** `blocked` is refused for good: only the system's own settings can change it. */
export type PermissionStatus = 'granted' | 'askable' | 'blocked';

export interface Permission {
  status(): Promise<PermissionStatus>;
  /** Shows the system's prompt. */
  request(): Promise<PermissionStatus>;
}
