import { ChartwrenError, type SignedIn, type User } from '@chartwren/core';
import type { AuditLog } from '../audit/auditLog';
import type { Caller } from '../http/handler';
import type { Owner } from '../storage/owner';
import type { Storage } from '../storage/storage';
import {
  markDeviceSeen,
  registerDevice,
  unnamedDevice,
  type DeviceClaim,
} from './devices';
import { passwordMatches } from './passwords';
import { RateLimits, secondFactorOf, type Subjects } from './rateLimits';
import { hasSecondFactor, spendCode } from './secondFactor';
import { Tokens, type Holder } from './tokens';
import { readProfile, Users } from './users';

/** Who is calling: passwords are traded for tokens, and tokens for a Caller. */
export class Sessions {
  readonly users: Users;
  readonly tokens: Tokens;
  readonly limits: RateLimits;

  constructor(
    private readonly storage: Storage,
    private readonly auditLog: AuditLog,
    private readonly defaultTemplateId: (owner: Owner) => string,
  ) {
    this.users = new Users(storage);
    this.tokens = new Tokens(storage.db);
    this.limits = new RateLimits(storage.db, storage.serverCipher);
  }

  authenticate(accessToken: string): Caller {
    return this.#caller(this.tokens.holderOf(accessToken));
  }

  /** Signs in a device of a clinician who has proved who they are. */
  begin(owner: Owner, device: DeviceClaim = unnamedDevice()): SignedIn {
    const holder = { userId: owner.userId, deviceId: device.id };
    return owner.transaction(() => {
      registerDevice(owner, device);
      this.#caller(holder).audit('sign-in');
      return { ...this.tokens.begin(holder), user: this.user(owner) };
    });
  }

  refresh(refreshToken: string): SignedIn {
    const { userId, deviceId, ...pair } = this.tokens.refresh(refreshToken);
    const owner = this.storage.owners.of(userId);
    markDeviceSeen(owner, deviceId);
    return { ...pair, user: this.user(owner) };
  }

  user(owner: Owner): User {
    return {
      id: owner.userId,
      ...readProfile(owner),
      defaultTemplateId: this.defaultTemplateId(owner),
    };
  }

  /** An unknown, a disabled and a mistyped account all look the same. */
  async findByPassword(
    email: string,
    password: string,
    address?: string,
  ): Promise<Owner | undefined> {
    const subjects: Subjects = { password: email };
    if (address) subjects.passwordFromAddress = address;
    // Counted before the slow hash, or guesses sent at once would all be tried.
    this.limits.spend(subjects);
    const hash = this.users.find(email)?.passwordHash;
    if (!(await passwordMatches(password, hash))) return undefined;

    // The password may have been reset while it was being hashed.
    const user = this.users.find(email);
    if (!user || user.disabledAt || user.passwordHash !== hash) {
      return undefined;
    }
    this.limits.refund(subjects);
    return this.storage.owners.of(user.id);
  }

  async requirePassword(owner: Owner, password: string): Promise<void> {
    if (await this.findByPassword(readProfile(owner).email, password)) return;
    throw new ChartwrenError('wrong_password', 'That password is not right');
  }

  /** Passes at once for an account that has none. */
  requireSecondFactor(owner: Owner, code: string | undefined): void {
    if (!hasSecondFactor(owner)) return;
    if (code) return this.requireCode(owner, code);
    throw new ChartwrenError(
      'second_factor_needed',
      'Enter the code from your authenticator app, or a recovery code',
    );
  }

  /** Call it outside a transaction, or a refusal would undo its own count. */
  requireCode(owner: Owner, code: string): void {
    const subjects = secondFactorOf(owner.userId);
    this.limits.spend(subjects);
    if (spendCode(owner, code)) return this.limits.refund(subjects);
    throw new ChartwrenError(
      'bad_second_factor',
      'That code is wrong, or has already been used',
    );
  }

  #caller({ userId, deviceId }: Holder): Caller {
    return {
      ...this.storage.owners.of(userId),
      deviceId,
      audit: (action, recordId) =>
        this.auditLog.append({
          userId,
          deviceId,
          action,
          recordId: recordId ?? null,
        }),
    };
  }
}
