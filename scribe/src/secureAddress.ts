import { BlockList, isIP } from 'node:net';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

/** Takes a name or an address, with or without a URL's brackets. */
export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[(.*)]$/, '$1').toLowerCase();
  const version = isIP(bare);
  if (version === 0) return bare === 'localhost';
  return LOOPBACK.check(bare, version === 4 ? 'ipv4' : 'ipv6');
}

/** It uses TLS (the scheme `plain` with an "s"), or stays on this machine. */
export function isSecureAddress(address: string, plain = 'http'): boolean {
  const { protocol, hostname } = new URL(address);
  return protocol === `${plain}s:` || isLoopback(hostname);
}
