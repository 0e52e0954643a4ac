export interface Web {
  /** The JSON or XML at an address that the user typed, as a tree. It throws a `Problem` that says what went wrong. */
  read(address: string): Promise<unknown>;
}
