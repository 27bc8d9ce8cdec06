import { ChartwrenError } from '@chartwren/core';
import { isLoopback } from '@chartwren/scribe/secureAddress';
import envPaths from 'env-paths';
import { closest, distance } from 'fastest-levenshtein';
import { isAbsolute, join, relative, sep } from 'node:path';
import { z } from 'zod';
import {
  addressOf,
  filePath,
  list,
  onOff,
  secureAddressOf,
  webAddress,
  wholeNumber,
} from './settingTypes';

const userFolders = envPaths('chartwren', { suffix: '' });

const signUpRule = z
  .string()
  .toLowerCase()
  .regex(
    /^(anyone|nobody|([^@*]*@)?[a-z\d-]+(\.[a-z\d-]+)+)$/,
    'must list e-mail domains or addresses, or be "anyone" or "nobody"',
  );

const proxyAddress = z.union(
  [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list the addresses or subnets of the proxy, or be "loopback"',
);

/**
 * Each key is read from a variable: `smtpUrl` from CHARTWREN_SMTP_URL, and
 * `dataFolder` from CHARTWREN_DATA_DIR.
 */
const settingsSchema = z.object({
  host: z.string().default('127.0.0.1'),
  port: wholeNumber(0, 65535).default(4400),
  publicUrl: webAddress.optional(),
  tlsCert: filePath.optional(),
  tlsKey: filePath.optional(),
  trustProxy: list.pipe(z.array(proxyAddress)).optional(),
  dataFolder: filePath.default(userFolders.data),
  keyFile: filePath.default(join(userFolders.config, 'master.key')),
  // Mail that leaves this machine on smtp:// must upgrade with STARTTLS.
  smtpUrl: addressOf('smtp').optional(),
  mailFrom: z.string().includes('@', 'must hold an e-mail address').optional(),
  signUp: list.pipe(z.array(signUpRule)).optional(),
  modelsFolder: filePath.optional(),
  modelsHub: webAddress.optional(),
  modelServerUrl: webAddress.optional(),
  modelServerModel: z.string().optional(),
  modelServerKey: z.string().optional(),
  modelServerTimeoutSeconds: wholeNumber(1, 600).default(20),
  threads: wholeNumber(1, 256).optional(),
  stepTimeoutSeconds: wholeNumber(1, 3600).default(180),
  codesFolder: filePath.optional(),
  codesDownload: onOff.default(true),
  codesOrderUrl: webAddress.default(
    'https://www.cms.gov/files/zip/YEAR-code-descriptions-tabular-order.zip',
  ),
  codesIndexUrl: webAddress.default(
    'https://www.cms.gov/files/zip/YEAR-code-tables-tabular-index.zip',
  ),
  codesRxnormUrl: webAddress.default(
    'https://download.nlm.nih.gov/rxnorm/RxNorm_full_prescribe_current.zip',
  ),
  queueUrl: secureAddressOf('redis').optional(),
  queueSecret: z.string().min(32, 'must be at least 32 characters').optional(),
  emrPracticeId: z.string().max(64, 'must be at most 64 characters').optional(),
  emrUrl: webAddress.optional(),
  emrClientId: z.string().optional(),
  emrClientSecret: z.string().optional(),
  emrTimeoutSeconds: wholeNumber(1, 15).default(7),
  metricsToken: z
    .string()
    .regex(/^\S{32,}$/, 'must be at least 32 characters, with no spaces')
    .optional(),
  logLevel: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

const PREFIX = 'CHARTWREN_';
const KEYS = settingsSchema.keyof().options;

export function settingName(key: keyof Settings): string {
  const words = key.replace(/Folder$/, 'Dir').replace(/[A-Z]/g, '_$&');
  return PREFIX + words.toUpperCase();
}

export const SETTING_NAMES = KEYS.map(settingName);

/** Other machines can reach the server, directly or through a proxy. */
export function isExposed({ host, trustProxy, publicUrl }: Settings): boolean {
  const hosts = publicUrl ? [host, new URL(publicUrl).hostname] : [host];
  return trustProxy !== undefined || !hosts.every(isLoopback);
}

export function settingsError(problems: string[]): ChartwrenError {
  return new ChartwrenError('invalid_input', problems.join('\n'));
}

/** Throws an error that names each wrong setting, but never its value. */
export function readSettings(env: Environment = process.env): Settings {
  const given = KEYS.map((key) => [key, tidy(env[settingName(key)])]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  const problems = [
    ...misspellings(env),
    ...(error?.issues ?? []).map(
      ({ path, message }) =>
        `${settingName(path[0] as keyof Settings)}: ${message}`,
    ),
    ...(data ? conflicts(data) : []),
  ];
  if (!data || problems.length > 0) throw settingsError([...new Set(problems)]);
  return data;
}

/** Some tools pass on the quotes and line ends of an environment file. */
function tidy(value: string | undefined): string | undefined {
  return value?.trim().replace(/^(["'])(.*)\1$/, '$2') || undefined;
}

function misspellings(env: Environment): string[] {
  return Object.keys(env)
    .filter((name) => name.toUpperCase().startsWith(PREFIX))
    .filter((name) => !SETTING_NAMES.includes(name))
    .map((name) => ({
      name,
      meant: closest(name.toUpperCase(), SETTING_NAMES),
    }))
    .filter(({ name, meant }) => distance(name.toUpperCase(), meant) <= 2)
    .map(({ name, meant }) => `${name}: no such setting. Is it ${meant}?`);
}

function conflicts(settings: Settings): string[] {
  const problems: string[] = [];
  const need = (key: keyof Settings, reason: string): void => {
    if (settings[key] !== undefined) return;
    problems.push(`${settingName(key)}: must be set ${reason}`);
  };

  if (settings.tlsCert) need('tlsKey', 'with the certificate');
  if (settings.tlsKey) need('tlsCert', 'with its key');
  if (settings.queueUrl) need('queueSecret', 'to encrypt what is queued');
  if (settings.modelServerUrl) need('modelServerModel', 'with its address');
  const emr = [
    'emrPracticeId',
    'emrUrl',
    'emrClientId',
    'emrClientSecret',
  ] as const;
  if (emr.some((key) => settings[key])) {
    for (const key of emr) need(key, 'with the other EMR settings');
  }
  if (isExposed(settings)) {
    const reason = 'when other machines can reach the server';
    if (!settings.trustProxy) {
      need('tlsCert', `${reason}, or else ${settingName('trustProxy')}`);
    }
    need('smtpUrl', reason);
    need('mailFrom', reason);
  }
  if (contains(settings.dataFolder, settings.keyFile)) {
    problems.push(`${settingName('keyFile')}: must be outside the data folder`);
  }
  return problems;
}

export function contains(folder: string, path: string): boolean {
  const way = relative(folder, path);
  return !way.startsWith(`..${sep}`) && !isAbsolute(way);
}
