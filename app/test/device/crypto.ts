import * as crypto from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

const keyOf = (bytes) => ({
  bytes,
  encoded: async (encoding) => bytes.toString(encoding),
});

/** expo-crypto on Node's real AES-GCM. The mock that Expo ships is empty. */
export const cryptoModule = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  getRandomValues: (bytes) => crypto.randomFillSync(bytes),
  digest: async (algorithm, bytes) =>
    new Uint8Array(crypto.createHash(algorithm).update(bytes).digest()).buffer,
  AESEncryptionKey: {
    generate: async () => keyOf(crypto.randomBytes(32)),
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
  },
  AESSealedData: { fromCombined: (bytes) => bytes },

  async aesEncryptAsync(clear, key, { additionalData }) {
    const iv = crypto.randomBytes(IV_BYTES);
    const cipher = crypto.createCipheriv('aes-256-gcm', key.bytes, iv);
    cipher.setAAD(additionalData);
    const parts = [
      iv,
      cipher.update(clear),
      cipher.final(),
      cipher.getAuthTag(),
    ];
    return { combined: async () => new Uint8Array(Buffer.concat(parts)) };
  },

  async aesDecryptAsync(sealed, key, { additionalData }) {
    const iv = sealed.subarray(0, IV_BYTES);
    const decipher = crypto.createDecipheriv('aes-256-gcm', key.bytes, iv);
    decipher.setAAD(additionalData).setAuthTag(sealed.subarray(-TAG_BYTES));
    const clear = decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES));
    return new Uint8Array(Buffer.concat([clear, decipher.final()]));
  },
};
