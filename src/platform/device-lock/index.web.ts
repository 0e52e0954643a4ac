import { fromHex, toHex } from '@/lib/text/hex';
import { ignoreRefusal } from '@/platform/browser-errors';

import type { DeviceLock } from './types';

const IP_ADDRESS = /^[\d.]+$|^\[/;
const ALGORITHMS = { es256: -7, rs256: -257 };
const FLAGS_AT = 32;
const USER_VERIFIED = 0b100;

const randomBytes = (): Uint8Array<ArrayBuffer> => crypto.getRandomValues(new Uint8Array(32));

// There is no server to check a signature. The passkey only makes the browser ask the system who is there.
export const deviceLock: DeviceLock = {
  isAvailable: async () =>
    // A passkey belongs to a domain name.
    !IP_ADDRESS.test(location.hostname) &&
    'PublicKeyCredential' in globalThis &&
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),

  async enroll({ reason }) {
    const publicKey: PublicKeyCredentialCreationOptions = {
      challenge: randomBytes(),
      rp: { name: 'Notchbook' },
      // The same id each time, so that a new passkey replaces the last one.
      user: { id: new TextEncoder().encode('lock'), name: reason, displayName: reason },
      pubKeyCredParams: Object.values(ALGORITHMS).map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
    };
    const made = await navigator.credentials.create({ publicKey }).catch(ignoreRefusal);
    return made && toHex(new Uint8Array((made as PublicKeyCredential).rawId));
  },

  async verify(_prompt, credential) {
    const publicKey: PublicKeyCredentialRequestOptions = {
      challenge: randomBytes(),
      allowCredentials: [{ type: 'public-key', id: fromHex(credential), transports: ['internal'] }],
      userVerification: 'required',
    };
    const answer = await navigator.credentials.get({ publicKey }).catch(ignoreRefusal);
    if (!answer) return false;
    const { authenticatorData } = (answer as PublicKeyCredential).response as AuthenticatorAssertionResponse;
    return (new Uint8Array(authenticatorData)[FLAGS_AT] & USER_VERIFIED) !== 0;
  },
};
