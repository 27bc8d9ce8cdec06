import { OK, type Handlers, type Stranger } from '../http/handler';
import type { MailQueue } from '../mail/mailQueue';
import type { Settings } from '../settings';
import type { Storage } from '../storage/storage';
import { badCode, EmailCodes } from './emailCodes';
import { alreadySignedUpMail, resetMail, signUpMail } from './mails';
import { hashPassword, passwordMatches } from './passwords';
import type { Sessions } from './sessions';
import { requireMaySignUp } from './signUpPolicy';
import { savePasswordHash } from './users';

interface Dependencies {
  settings: Settings;
  storage: Storage;
  sessions: Sessions;
  mail: MailQueue;
}

/**
 * Sign-up and reset. Each answers alike whether or not the address has an
 * account: only whoever reads the mailbox learns which.
 */
export function emailCodeHandlers(dependencies: Dependencies): Handlers {
  const { settings, storage, sessions, mail } = dependencies;
  const { db, owners, serverCipher } = storage;
  const { users, tokens, limits } = sessions;
  const codes = new EmailCodes(db, serverCipher);

  function allowMail(email: string, { address }: Stranger): void {
    mail.requireMailServer();
    limits.spend({ mail: email, mailDaily: email, mailFromAddress: address });
  }

  return {
    signUp: async ({ body }, stranger) => {
      const { email, displayName = email.replace(/@.*/, '') } = body;
      requireMaySignUp(settings, email);
      allowMail(email, stranger);
      const passwordHash = await hashPassword(body.password);
      db.transaction(() => {
        // Issued even if never sent, so that confirming takes the same time.
        const code = codes.issue('signUp', email, {
          passwordHash,
          displayName,
        });
        mail.send(
          users.find(email)
            ? alreadySignedUpMail(email)
            : signUpMail(email, code),
        );
      });
      return OK;
    },

    confirmSignUp: async ({ body: { email, code, password, device } }) => {
      requireMaySignUp(settings, email);
      const { passwordHash, displayName } = codes.redeem('signUp', email, code);
      const isOwnSignUp =
        !password || (await passwordMatches(password, passwordHash));
      if (!isOwnSignUp || users.find(email)) throw badCode();
      const profile = { email, displayName, lastPatientKey: null };
      return db.transaction(() =>
        sessions.begin(users.create(profile, passwordHash), device),
      );
    },

    requestReset: ({ body: { email } }, stranger) =>
      db.transaction(() => {
        allowMail(email, stranger);
        const user = users.find(email);
        const code = codes.issue('reset', email, { userId: user?.id ?? null });
        if (user && !user.disabledAt) mail.send(resetMail(email, code));
        return OK;
      }),

    confirmReset: async ({ body }) => {
      const { email, code, password, secondFactor, device } = body;
      // A mailbox alone must not open an account that has a second factor.
      const { userId } = codes.redeem('reset', email, code, (reset) => {
        if (!reset.userId) return;
        sessions.requireSecondFactor(owners.of(reset.userId), secondFactor);
      });
      const passwordHash = await hashPassword(password);
      const user = users.find(email);
      if (user?.id !== userId || user.disabledAt) throw badCode();
      const owner = owners.of(user.id);
      return db.transaction(() => {
        savePasswordHash(owner, passwordHash);
        tokens.revokeAll(user.id);
        limits.clear({ password: email });
        return sessions.begin(owner, device);
      });
    },
  };
}
