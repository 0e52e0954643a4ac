export type Unsubscribe = () => void;

export interface Lifecycle {
  onResume(listener: () => void): Unsubscribe;
  onReconnect(listener: () => void): Unsubscribe;
}
