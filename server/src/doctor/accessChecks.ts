import dayjs from 'dayjs';
import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { checkServerIdentity } from 'node:tls';
import { urlToHttpOptions } from 'node:url';
import { signUpRules } from '../accounts/signUpPolicy';
import { createHttpServer } from '../http/listen';
import { isExposed, settingName, type Settings } from '../settings';
import { fail, ok, warn, type Verdict } from './verdict';

const RENEW_WITHIN_DAYS = 21;

export function checkSignUp(settings: Settings): Verdict {
  const rules = signUpRules(settings);
  const name = settingName('signUp');
  if (isExposed(settings) && rules.includes('anyone')) {
    return warn(`Anyone who reaches the server may sign up. Narrow ${name}.`);
  }
  return isExposed(settings) && !settings.signUp
    ? warn(`Nobody can sign up until ${name} lists who may.`)
    : ok(`Valid. Sign-up is open to: ${rules.join(', ')}`);
}

export function checkTls(settings: Settings): Verdict {
  const { tlsCert, trustProxy, publicUrl } = settings;
  if (!tlsCert) {
    return trustProxy
      ? ok("Left to the proxy. Watch its certificate's expiry there.")
      : ok('None is needed: only this machine is served.');
  }
  // It throws unless the certificate and the key belong together.
  createHttpServer(settings);
  const certificate = new X509Certificate(readFileSync(tlsCert));
  const host = publicUrl && urlToHttpOptions(new URL(publicUrl)).hostname;
  if (host && checkServerIdentity(host, certificate.toLegacyObject())) {
    return fail(`The certificate is not for ${host}.`);
  }
  const expiry = dayjs(certificate.validTo);
  const date = expiry.format('YYYY-MM-DD');
  if (expiry.isBefore()) return fail(`The certificate expired on ${date}.`);
  return expiry.diff(dayjs(), 'day') < RENEW_WITHIN_DAYS
    ? warn(`The certificate expires on ${date}. Renew it, and restart.`)
    : ok(`The certificate is good until ${date}.`);
}
