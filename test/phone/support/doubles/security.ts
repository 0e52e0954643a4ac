import { createHash, randomFillSync, randomUUID } from 'node:crypto';

import { nodeCipher } from '../../../fakes/cipher';
import { device, systemState } from '../device';
import { emit } from './react-native';

// These stand for the Swift and Kotlin alone, so the libraries' own JavaScript runs with its checks.

export const security = systemState(() => ({
  hasPasscode: true,
  /** How the next checks end: `passed`, or one of the library's errors, such as `user_cancel` or `lockout`. */
  answer: 'passed',
  /** The reason that each check showed. */
  prompts: [] as string[],
  isCoveredInSwitcher: false,
  /** A locked iPhone gives out only what was stored for use after its first unlock. */
  isPhoneLocked: false,
  keychain: new Map<string, { value: string; keychainAccessible?: number }>(),
}));

const isIos = device.platform === 'ios';
const double = (path: string, module: object) => jest.doMock(path, () => ({ __esModule: true, default: module }));

double('expo-local-authentication/build/ExpoLocalAuthentication', {
  getEnrolledLevelAsync: async () => (security.hasPasscode ? 1 : 0),
  async authenticateAsync({ promptMessage }) {
    if (!security.hasPasscode) return { success: false, error: isIos ? 'passcode_not_set' : 'not_enrolled' };
    security.prompts.push(promptMessage);
    // Android's passcode screen is another activity, and the answer comes before the app is back in front.
    emit('change', isIos ? 'inactive' : 'background');
    await new Promise((resolve) => setTimeout(resolve, 50));
    setTimeout(() => emit('change', 'active'), 50);
    return security.answer === 'passed' ? { success: true } : { success: false, error: security.answer };
  },
});

const cover = (covered: boolean) => async () => void (security.isCoveredInSwitcher = covered);
double(
  'expo-screen-capture/build/ExpoScreenCapture',
  isIos
    ? { enableAppSwitcherProtection: cover(true), disableAppSwitcherProtection: cover(false) }
    : { preventScreenCapture: cover(true), allowScreenCapture: cover(false) },
);

const AFTER_FIRST_UNLOCK = 0;
double('expo-secure-store/build/ExpoSecureStore', {
  ...(isIos && { AFTER_FIRST_UNLOCK }),
  setValueWithKeyAsync: async (value, name, options) => void security.keychain.set(name, { value, ...options }),
  async getValueWithKeyAsync(name) {
    const item = security.keychain.get(name);
    if (item && isIos && security.isPhoneLocked && item.keychainAccessible !== AFTER_FIRST_UNLOCK)
      throw new Error('User interaction is not allowed.');
    return item?.value ?? null;
  },
});

double('expo-crypto/build/ExpoCrypto', {
  digest: (_algorithm, output, bytes) => output.set(createHash('sha256').update(bytes).digest()),
  getRandomValues: randomFillSync,
  randomUUID,
});

class SealedData {
  constructor(readonly message: Uint8Array) {
    if (message.length < 28) throw new Error('Invalid SealedData config');
  }
  static fromCombined = (message) => new SealedData(message);
  combined = async () => this.message;
}

double('expo-crypto/build/aes/ExpoCryptoAES', {
  SealedData,
  EncryptionKey: class {
    static import = nodeCipher;
  },
  encryptAsync: async (content, key, { additionalData }) =>
    new SealedData(await key.encrypt(content, Buffer.from(additionalData, 'base64'))),
  async decryptAsync({ message }, key, { additionalData }) {
    const content = await key.decrypt(message, Buffer.from(additionalData, 'base64'));
    if (!content) throw new Error('AES decryption failed');
    // Android sizes its buffer with Cipher.getOutputSize, which may count the tag too.
    return new Uint8Array(Buffer.concat([content, Buffer.alloc(isIos ? 0 : 16)]));
  },
});
