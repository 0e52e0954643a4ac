import isUtf8 from 'isutf8';

import { axiosWeb } from './axios-web';
import type { Web } from './types';

/** Browsers hide why a request failed. If a no-cors request succeeds, the server is up and CORS blocked it. */
function isBlockedByCors(address: string, signal: AbortSignal): Promise<boolean> {
  const url = Object.assign(new URL(address), { username: '', password: '' });
  return fetch(url, { mode: 'no-cors', credentials: 'omit', cache: 'no-store', signal }).then(
    () => true,
    () => false,
  );
}

/** Weather stations and older services answer in Latin-1, often without saying so. */
const decode = (bytes: ArrayBuffer): string =>
  new TextDecoder(isUtf8(new Uint8Array(bytes)) ? 'utf-8' : 'latin1').decode(bytes);

export const web: Web = axiosWeb({ adapter: 'fetch', decode, isBlockedByCors });
