import { axiosWeb } from './axios-web';
import type { Web } from './types';

/** A browser hides why a request failed. One that asks for no access is answered by any server that is there. */
function refusesBrowsers(address: string, signal: AbortSignal): Promise<boolean> {
  const url = Object.assign(new URL(address), { username: '', password: '' });
  return fetch(url, { mode: 'no-cors', credentials: 'omit', cache: 'no-store', signal }).then(
    () => true,
    () => false,
  );
}

/** Weather stations and older services answer in Latin-1, often without saying so. */
function decode(bytes: ArrayBuffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return new TextDecoder('latin1').decode(bytes);
  }
}

export const web: Web = axiosWeb({ adapter: 'fetch', decode, refusesBrowsers });
