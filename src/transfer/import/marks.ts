/** A set of whole numbers from 0 to `last`, at a bit each. */
export class Marks {
  private readonly bits: Uint8Array;

  constructor(readonly last: number) {
    this.bits = new Uint8Array((last >> 3) + 1);
  }

  add(number: number): void {
    this.bits[number >> 3] |= 1 << (number & 7);
  }

  has(number: number): boolean {
    return (this.bits[number >> 3] & (1 << (number & 7))) !== 0;
  }
}
