import { ChartwrenError } from '@chartwren/core';
import { OK, type Handlers } from '../http/handler';
import type { Owner } from '../storage/owner';
import { signedInDevices } from './devices';
import type { Sessions } from './sessions';
import { readProfile, saveProfile } from './users';

/** They remove what a deleted account has outside the database. */
interface DeletionHooks {
  before(owner: Owner): Promise<unknown>;
  after(owner: Owner): void;
}

export function accountHandlers(
  sessions: Sessions,
  deletion: DeletionHooks,
): Handlers {
  return {
    signIn: async ({ body }, { address }) => {
      const { email, password, secondFactor, device } = body;
      const owner = await sessions.findByPassword(email, password, address);
      if (!owner) {
        throw new ChartwrenError(
          'bad_credentials',
          'The e-mail address or the password is not right',
        );
      }
      sessions.requireSecondFactor(owner, secondFactor);
      return sessions.begin(owner, device);
    },

    refresh: ({ body }) => sessions.refresh(body.refreshToken),

    signOut: (_request, caller) => {
      sessions.tokens.revoke(caller);
      return OK;
    },

    getAccount: (_request, caller) => sessions.user(caller),

    updateAccount: ({ body }, caller) => {
      saveProfile(caller, { ...readProfile(caller), ...body });
      return sessions.user(caller);
    },

    checkPassword: async ({ body }, caller) => {
      await sessions.requirePassword(caller, body.password);
      return OK;
    },

    deleteAccount: async ({ body }, caller) => {
      await sessions.requirePassword(caller, body.password);
      await deletion.before(caller);
      caller.transaction(() => {
        caller.audit('delete', caller.userId);
        sessions.users.remove(caller);
      });
      deletion.after(caller);
      return OK;
    },

    listDevices: (_request, caller) => ({ devices: signedInDevices(caller) }),

    revokeDevice: ({ params }, { userId }) => {
      if (sessions.tokens.revoke({ userId, deviceId: params.id })) return OK;
      throw new ChartwrenError('not_found', 'No such device is signed in');
    },
  };
}
