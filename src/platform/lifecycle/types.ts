export type Unsubscribe = () => void;

export interface Lifecycle {
  onResume(listener: () => void): Unsubscribe;
  onReconnect(listener: () => void): Unsubscribe;
  /** Any use of the keyboard or pointer. Phones leave it out, since they lock themselves when left alone. */
  onInput?(listener: () => void): void;
}
