import { isSecureAddress } from '@chartwren/scribe/secureAddress';
import { resolve } from 'node:path';
import { z } from 'zod';

/** A URL whose scheme is `plain`, or `plain` with the "s" that means TLS. */
export const addressOf = (plain: string) =>
  z.url({
    protocol: new RegExp(`^${plain}s?$`),
    hostname: /./,
    abort: true,
    error: `must be an address that starts with ${plain}s:// or ${plain}://`,
  });

/** The same, where only this machine may be reached without TLS. */
export const secureAddressOf = (plain: string) =>
  addressOf(plain).refine(
    (address) => isSecureAddress(address, plain),
    `must start with ${plain}s://, since it leaves this machine`,
  );

export const webAddress = secureAddressOf('http');

export const onOff = z.stringbool({ error: 'must be "on" or "off"' });

export const list = z
  .string()
  .transform((text) => text.split(/[\s,;]+/).filter(Boolean));

export const filePath = z.string().transform((path) => resolve(path));

export function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
}
