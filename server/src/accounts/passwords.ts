import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import pLimit from 'p-limit';

interface Cost {
  N: number;
  r: number;
  p: number;
}

/** One of the equal-strength settings that OWASP lists for scrypt. */
const COST: Cost = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTES = 16;
const HASH_BYTES = 32;

// Node's four pool threads also write audio, so hashing may not take them all.
const hashing = pLimit(2);

function derive(password: string, salt: string, cost: Cost): Promise<Buffer> {
  // Keyboards differ in how they compose an accented letter.
  const text = password.normalize('NFKC');
  return hashing(
    () =>
      new Promise<Buffer>((resolve, reject) => {
        scrypt(text, salt, HASH_BYTES, cost, (error, hash) =>
          error ? reject(error) : resolve(hash),
        );
      }),
  );
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES).toString('base64');
  const hash = (await derive(password, salt, COST)).toString('base64');
  return ['scrypt', COST.N, COST.r, COST.p, salt, hash].join('$');
}

/** Takes as long with no stored hash, so timing reveals no account. */
export async function passwordMatches(
  password: string,
  stored: string | undefined,
): Promise<boolean> {
  if (stored === undefined) {
    await hashPassword(password);
    return false;
  }
  const [, N, r, p, salt = '', hash = ''] = stored.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const derived = await derive(password, salt, cost);
  return timingSafeEqual(derived, Buffer.from(hash, 'base64'));
}
