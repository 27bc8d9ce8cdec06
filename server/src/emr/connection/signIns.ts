import {
  ChartwrenError,
  EMR_FINISH_MARK,
  EMR_PHONE_RETURN,
  type EmrReturn,
} from '@chartwren/core';
import { randomBytes } from 'node:crypto';
import type { Owner } from '../../storage/owner';
import type { Connections } from './connections';
import type { SignInChecks, Smart } from './smart';

export const SIGN_IN_MS = 10 * 60_000;
export const START_PATH = '/emr/start';
export const CALLBACK_PATH = '/emr/callback';

interface SignIn {
  smart: Smart;
  returnTo: EmrReturn;
  expiresAt: number;
  emrUrl: URL;
  checks: SignInChecks;
  callback: URL;
  /** Each step spends this secret, and issues the one for the next. */
  next: { step: 'link' | 'cookie' | 'code'; secret: string };
}

const newSecret = (): string => randomBytes(32).toString('base64url');

/**
 * EMR sign-ins under way, one per account. The app opens a link, the browser
 * returns from the EMR with a cookie, and the app hands in a code. The last
 * step is why a link that is forwarded cannot connect its recipient's EMR
 * account to the sender: the code reaches only the recipient's app.
 */
export class SignIns {
  readonly #byUser = new Map<string, SignIn>();

  constructor(
    private readonly smart: Smart | undefined,
    private readonly connections: Connections,
    private readonly address: () => string,
  ) {}

  /** Returns the link to open. */
  async start(owner: Owner, practiceId: string, returnTo: EmrReturn) {
    const { smart } = this;
    if (smart?.practice.id.toLowerCase() !== practiceId.toLowerCase()) {
      throw new ChartwrenError(
        'invalid_input',
        smart
          ? 'This server knows no practice with that ID.'
          : 'This server has no EMR set up. Ask whoever runs it.',
      );
    }
    const callback = new URL(CALLBACK_PATH, this.address());
    const { url, checks } = await smart.beginSignIn(callback.href);
    const secret = newSecret();
    this.#byUser.set(owner.userId, {
      smart,
      returnTo,
      expiresAt: Date.now() + SIGN_IN_MS,
      emrUrl: url,
      checks,
      callback,
      next: { step: 'link', secret },
    });
    return new URL(`${START_PATH}?link=${secret}`, this.address()).href;
  }

  openLink(link: string | null) {
    const signIn = this.#awaiting('link', link);
    if (!signIn) return undefined;
    signIn.next = { step: 'cookie', secret: newSecret() };
    return { emrUrl: signIn.emrUrl.href, cookie: signIn.next.secret };
  }

  /** Returns the app's address, with the code that finishes the sign-in. */
  receiveCallback(cookie: string | undefined, query: URLSearchParams) {
    const signIn = this.#awaiting('cookie', cookie);
    if (!signIn || query.get('state') !== signIn.checks.expectedState) return;
    signIn.callback.search = query.toString();
    signIn.next = { step: 'code', secret: newSecret() };
    const app =
      signIn.returnTo === 'phone'
        ? EMR_PHONE_RETURN
        : new URL('/', this.address()).href;
    return app + EMR_FINISH_MARK + signIn.next.secret;
  }

  async finish(owner: Owner, code: string): Promise<void> {
    const signIn = this.#awaiting('code', code);
    if (!signIn || signIn !== this.#byUser.get(owner.userId)) {
      throw new ChartwrenError(
        'bad_code',
        'That EMR sign-in has expired, or was started by another account. Connect again.',
      );
    }
    this.#byUser.delete(owner.userId);
    const { smart, callback, checks } = signIn;
    const { providerId, tokens } = await smart.finishSignIn(callback, checks);
    const { id: practiceId, baseUrl } = smart.practice;
    const connectedAt = new Date().toISOString();
    const details = { practiceId, baseUrl, providerId, connectedAt };
    this.connections.connect(owner, details, tokens);
  }

  #awaiting(step: SignIn['next']['step'], secret?: string | null) {
    return [...this.#byUser.values()].find(
      ({ next, expiresAt }) =>
        next.step === step && next.secret === secret && expiresAt > Date.now(),
    );
  }
}
