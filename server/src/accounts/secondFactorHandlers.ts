import type { RouteRequest } from '@chartwren/core';
import { OK, type Caller, type Handlers } from '../http/handler';
import {
  countRecoveryCodes,
  hasSecondFactor,
  newRecoveryCodes,
  newSecret,
  removeSecondFactor,
} from './secondFactor';
import type { Sessions } from './sessions';
import { readProfile } from './users';

type BothFactors = RouteRequest<'removeSecondFactor'>;

export function secondFactorHandlers(sessions: Sessions): Handlers {
  /** A signed-in device is not enough to change how its owner signs in. */
  const withBothFactors =
    <Reply>(change: (caller: Caller) => Reply) =>
    async ({ body }: BothFactors, caller: Caller): Promise<Reply> => {
      await sessions.requirePassword(caller, body.password);
      sessions.requireCode(caller, body.secondFactor);
      return caller.transaction(() => change(caller));
    };

  return {
    getSecondFactor: (_request, caller) => ({
      enabled: hasSecondFactor(caller),
      recoveryCodesLeft: countRecoveryCodes(caller),
    }),

    beginSecondFactor: async ({ body }, caller) => {
      await sessions.requirePassword(caller, body.password);
      return newSecret(caller, readProfile(caller).email);
    },

    confirmSecondFactor: withBothFactors((caller) => {
      caller.audit('second-factor-on');
      return { recoveryCodes: newRecoveryCodes(caller) };
    }),

    renewRecoveryCodes: withBothFactors((caller) => ({
      recoveryCodes: newRecoveryCodes(caller),
    })),

    removeSecondFactor: withBothFactors((caller) => {
      removeSecondFactor(caller);
      caller.audit('second-factor-off');
      return OK;
    }),
  };
}
