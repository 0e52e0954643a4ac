/** In points, of which an inch has 72. */
export interface Paper {
  width: number;
  height: number;
}

export interface Printer {
  /** Inter as a `data:` address, so that a page to be printed needs nothing from outside. */
  font(): Promise<string>;
  /** Null in the browser, where only the print dialog can make a PDF. */
  toPdf: ((html: string, paper: Paper) => Promise<Uint8Array>) | null;
}
