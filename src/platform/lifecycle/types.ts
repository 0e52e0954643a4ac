export type Unsubscribe = () => void;

export interface Lifecycle {
  /** The user came back to the app. */
  onResume(listener: () => void): Unsubscribe;
  onReconnect(listener: () => void): Unsubscribe;
}
