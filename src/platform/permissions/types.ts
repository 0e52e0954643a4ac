/** `blocked` means permanently denied, which only the system settings can change. */
export type PermissionStatus = 'granted' | 'askable' | 'blocked';

export interface Permission {
  status(): Promise<PermissionStatus>;
  /** Shows the system's prompt. */
  request(): Promise<PermissionStatus>;
}
