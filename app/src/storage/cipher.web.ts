import { browserDatabase } from './browserDatabase';
import { tabs } from './tabs';
import type { Ciphers } from './types';
import { webCipher } from './webCipher';

async function loadKey(owner: string): Promise<CryptoKey> {
  const database = await browserDatabase();
  const stored = await database.get('keys', owner);
  if (stored) return stored;
  const extractable = false;
  const key = await crypto.subtle.generateKey(
    { name: 'AES-GCM', length: 256 },
    extractable,
    ['encrypt', 'decrypt'],
  );
  await database.add('keys', key, owner);
  return key;
}

export const ciphers: Ciphers = {
  async load(owner) {
    return webCipher(await tabs.exclusively('keys', () => loadKey(owner)));
  },

  async destroy(owner) {
    await (await browserDatabase()).delete('keys', owner);
  },
};
