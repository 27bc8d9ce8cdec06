import { toBytes, toHex } from '../storage/bytes';
import { keyStore } from '../storage/keyStore';
import { newId } from './ids';
import type { OwnerCheck } from './types';

const NAME = 'passwordHash';
const ITERATIONS = 600_000;

async function hash(
  password: string,
  salt: string,
  iterations: number,
): Promise<string> {
  const key = await crypto.subtle.importKey(
    'raw',
    toBytes(password.normalize('NFKC')),
    'PBKDF2',
    false,
    ['deriveBits'],
  );
  const bits = await crypto.subtle.deriveBits(
    { name: 'PBKDF2', hash: 'SHA-256', salt: toBytes(salt), iterations },
    key,
    256,
  );
  return [iterations, salt, toHex(bits)].join(':');
}

/** Checks the password against a stored hash, so unlocking works offline. */
export const ownerCheck: OwnerCheck = {
  method: () => Promise.resolve('password'),

  async learn(password) {
    await keyStore.set(NAME, await hash(password, newId(), ITERATIONS));
  },

  forget: () => keyStore.remove(NAME),

  async passes(password = '') {
    const stored = await keyStore.get(NAME);
    const [iterations, salt] = stored?.split(':') ?? [];
    if (!salt) return false;
    return (await hash(password, salt, Number(iterations))) === stored;
  },
};
