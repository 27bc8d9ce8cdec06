import { joinBytes, toBytes } from './bytes';
import type { Bytes, Cipher } from './types';

const IV_BYTES = 12;

function gcm(name: string, iv: Bytes): AesGcmParams {
  return { name: 'AES-GCM', iv, additionalData: toBytes(name) };
}

/** Lays bytes out as the phone's cipher does: IV, ciphertext, tag. */
export function webCipher(key: CryptoKey): Cipher {
  return {
    async seal(name, clear) {
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
      const sealed = await crypto.subtle.encrypt(gcm(name, iv), key, clear);
      return joinBytes([iv, new Uint8Array(sealed)]);
    },
    async open(name, sealed) {
      const params = gcm(name, sealed.subarray(0, IV_BYTES));
      return new Uint8Array(
        await crypto.subtle.decrypt(params, key, sealed.subarray(IV_BYTES)),
      );
    },
  };
}
