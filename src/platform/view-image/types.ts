export interface Png {
  bytes: Uint8Array;
  /** An address that an image can load. */
  uri: string;
}

export interface ViewImage {
  /** `view` is what a mounted view's ref holds. */
  capture(view: object): Promise<Png>;
  /** Null on phones, whose share sheet has its own Copy. */
  copy: ((png: Png) => Promise<void>) | null;
}
