import { isLoopback } from '@chartwren/scribe/secureAddress';
import { unescape } from 'node:querystring';
import { createTransport, type Transporter } from 'nodemailer';

const TIMEOUT_MS = 15_000;

/** Built field by field, so that no option in the URL can switch TLS off. */
export function smtpOptions(smtpUrl: string) {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const local = isLoopback(hostname);
  return {
    host: hostname.replace(/^\[|]$/g, ''),
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !local,
    // A relay on this machine seldom has a certificate that would pass.
    ignoreTLS: local,
    auth: username
      ? { user: unescape(username), pass: unescape(password) }
      : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
}

export const smtpTransport = (smtpUrl: string): Transporter =>
  createTransport(smtpOptions(smtpUrl));
