import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
export const KEY_BYTES = 32;
/** What sealing adds to a value's length. */
export const SEAL_BYTES = NONCE_BYTES + TAG_BYTES;

/** Encrypts and matches values, under two keys derived from one secret. */
export class Cipher {
  readonly #sealingKey: Buffer;
  readonly #matchingKey: Buffer;

  constructor(secret: Uint8Array | string) {
    const derive = (purpose: string): Buffer =>
      Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTES));
    this.#sealingKey = derive('chartwren seal');
    this.#matchingKey = derive('chartwren match');
  }

  /** The result is the nonce, the ciphertext and the tag. */
  sealBytes(clear: Uint8Array): Buffer {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, this.#sealingKey, nonce);
    const body = [cipher.update(clear), cipher.final()];
    return Buffer.concat([nonce, ...body, cipher.getAuthTag()]);
  }

  /** Throws if the bytes were changed, or sealed with another secret. */
  openBytes(sealed: Uint8Array): Buffer {
    const nonce = sealed.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(ALGORITHM, this.#sealingKey, nonce, {
      authTagLength: TAG_BYTES,
    });
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const clear = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    decipher.final();
    return clear;
  }

  /** Takes any value that JSON can hold. */
  seal(value: unknown): Buffer {
    return this.sealBytes(Buffer.from(JSON.stringify(value)));
  }

  open<T>(sealed: Uint8Array): T {
    return JSON.parse(this.openBytes(sealed).toString()) as T;
  }

  /** Equal for equal values, and tells nothing else about them. */
  match(value: string | Uint8Array): Buffer {
    return createHmac('sha256', this.#matchingKey).update(value).digest();
  }
}
