export interface Clock {
  now(): number;
  /** Minutes east of UTC that this device's zone has at an instant. */
  offsetAt(at: number): number;
}
