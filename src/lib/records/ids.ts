import { v7 } from 'uuid';

const RANDOM_BYTES_AN_ID = 16;
const IDS_A_REFILL = 64;

/** Makes UUIDv7 ids that rise even within a millisecond. Random bytes come in blocks, since each call is a native one. */
export function idMaker(now: () => number, randomBytes: (count: number) => Uint8Array): () => string {
  let block: Uint8Array = new Uint8Array();
  let sequence = 0;
  return () => {
    if (block.length === 0) block = randomBytes(RANDOM_BYTES_AN_ID * IDS_A_REFILL);
    const random = block.subarray(0, RANDOM_BYTES_AN_ID);
    block = block.subarray(RANDOM_BYTES_AN_ID);
    return v7({ msecs: now(), seq: sequence++, random });
  };
}
