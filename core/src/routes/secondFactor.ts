import { z } from 'zod';
import { currentPasswordSchema, typedCodeSchema } from '../accounts/account';
import { countSchema } from '../fields';
import { okReply, type RouteTable } from './route';

const password = z.object({ password: currentPasswordSchema });
const bothFactors = password.extend({ secondFactor: typedCodeSchema });
const recoveryCodes = z.object({ recoveryCodes: z.array(z.string()) });

/** Those that answer with a secret are repeatable, so that it is never stored. */
export const secondFactorRoutes = {
  getSecondFactor: {
    method: 'get',
    path: '/account/second-factor',
    summary: 'Whether signing in needs a code from an authenticator app',
    reply: z.object({ enabled: z.boolean(), recoveryCodesLeft: countSchema }),
  },
  beginSecondFactor: {
    method: 'post',
    path: '/account/second-factor',
    summary: 'Make a secret for an authenticator app. It counts once confirmed',
    repeatable: true,
    body: password,
    reply: z.object({ secret: z.string(), uri: z.string() }),
  },
  confirmSecondFactor: {
    method: 'post',
    path: '/account/second-factor/confirm',
    summary: 'Turn the second factor on with its first code',
    repeatable: true,
    body: bothFactors,
    reply: recoveryCodes,
  },
  renewRecoveryCodes: {
    method: 'post',
    path: '/account/second-factor/recovery-codes',
    summary: 'Replace the recovery codes',
    repeatable: true,
    body: bothFactors,
    reply: recoveryCodes,
  },
  removeSecondFactor: {
    method: 'post',
    path: '/account/second-factor/remove',
    summary: 'Turn the second factor off',
    body: bothFactors,
    reply: okReply,
  },
} as const satisfies RouteTable;
