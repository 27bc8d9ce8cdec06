import { fromBytes, toBytes } from './bytes';
import { ciphers } from './cipher';
import { files } from './files';
import type { KeyStore } from './types';

const FOLDER = 'secrets';

export const keyStore: KeyStore = {
  async get(name) {
    const sealed = await files.read(`${FOLDER}/${name}`);
    if (!sealed) return null;
    const cipher = await ciphers.load(FOLDER);
    return fromBytes(await cipher.open(name, sealed));
  },

  async set(name, secret) {
    const cipher = await ciphers.load(FOLDER);
    const sealed = await cipher.seal(name, toBytes(secret));
    await files.write(`${FOLDER}/${name}`, sealed);
  },

  remove: (name) => files.remove(`${FOLDER}/${name}`),
};
