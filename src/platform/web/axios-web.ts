import axios, { isAxiosError } from 'axios';

import { addressProblem } from '@/lib/sources/address';
import { readDocument } from '@/lib/sources/document';
import { Problem, refuse } from '@/lib/text/problem';

import type { Web } from './types';

const MOST_MEGABYTES = 1;
const MOST_BYTES = MOST_MEGABYTES * 1_000_000;

interface Transport {
  adapter: 'fetch' | 'xhr';
  seconds?: number;
  /** A custom decoder, for an adapter that would otherwise treat every response as UTF-8. */
  decode?(bytes: ArrayBuffer): string;
  /** After a request that failed with no answer: whether the server is there, and only refuses browsers. */
  isBlockedByCors?(address: string, signal: AbortSignal): Promise<boolean>;
}

/** axios refuses an answer that declares too great a length, but leaves its connection open. */
async function fetchWithinLimit(input: URL | Request | string, init?: RequestInit): Promise<Response> {
  const response = await fetch(input, init);
  if (Number(response.headers.get('Content-Length')) > MOST_BYTES) await response.body?.cancel();
  return response;
}

async function download(
  address: string,
  { adapter, seconds = 10, decode, isBlockedByCors }: Transport,
): Promise<string> {
  const request = new AbortController();
  const tooLarge = new Problem('sources.problem.tooLarge', { megabytes: MOST_MEGABYTES });
  let stoppedFor: Problem | undefined;
  const stop = (reason: Problem): void => {
    stoppedFor ??= reason;
    request.abort();
  };
  // On iOS a request's own timeout starts again with each byte, so a trickle would never end.
  const deadline = setTimeout(() => stop(new Problem('sources.problem.timeout', { seconds })), seconds * 1000);

  try {
    const { data } = await axios.get<string>(address, {
      adapter,
      signal: request.signal,
      ...(decode ? { responseType: 'arraybuffer', transformResponse: decode } : { responseType: 'text' }),
      headers: { Accept: 'application/json, application/xml, text/xml, */*' },
      withCredentials: false,
      fetchOptions: { cache: 'no-store' },
      maxContentLength: MOST_BYTES,
      env: { fetch: fetchWithinLimit },
      // Only the fetch adapter counts bytes by itself.
      onDownloadProgress: ({ loaded, total = 0 }) => Math.max(loaded, total) > MOST_BYTES && stop(tooLarge),
    });
    if (data.length <= MOST_BYTES) return data;
  } catch (error) {
    if (stoppedFor) throw stoppedFor;
    if (!isAxiosError(error)) throw error;
    if (error.message.includes('maxContentLength')) throw tooLarge;
    if (error.response) throw new Problem('sources.problem.status', { status: error.response.status });
    const refused = await isBlockedByCors?.(address, request.signal);
    throw new Problem(refused ? 'sources.problem.cors' : 'sources.problem.unreachable');
  } finally {
    clearTimeout(deadline);
    // The answer to `isBlockedByCors` would otherwise go on arriving.
    request.abort();
  }
  throw tooLarge;
}

export const axiosWeb = (transport: Transport): Web => ({
  async read(address) {
    refuse(addressProblem(address));
    return readDocument(await download(address.trim(), transport));
  },
});
