import { ChartwrenError, NOT_CONNECTED, type SignedIn } from '@chartwren/core';
import { OK, Records, type Handlers } from './records';

export const SAMPLE_LOGIN = {
  email: 'clinician@example.org',
  password: 'a sample password',
};

interface Login {
  email: string;
  password?: string;
  device?: { id: string };
}

/** Who has an account, and who signed in last. It sends no mail. */
export class Accounts {
  private readonly byEmail = new Map<string, Records>();
  current = this.add(SAMPLE_LOGIN);

  add({ email, password }: typeof SAMPLE_LOGIN, displayName = 'Sam Rivera') {
    const user = {
      id: `user-${this.byEmail.size + 1}`,
      email,
      displayName,
      defaultTemplateId: 'soap',
      lastPatientKey: null,
      createdAt: new Date().toISOString(),
    };
    const records = new Records(user, password);
    this.byEmail.set(email, records);
    return records;
  }

  handlers(): Handlers {
    const { current } = this;
    const checkPassword = ({ body }: { body: { password: string } }) => {
      if (body.password === current.password) return OK;
      throw new ChartwrenError('wrong_password', 'The password is incorrect');
    };
    const lastSeenAt = new Date().toISOString();

    return {
      signUp: ({ body }) => {
        if (!this.byEmail.has(body.email)) this.add(body, body.displayName);
        return OK;
      },
      confirmSignUp: ({ body }) => this.signIn(body),
      signIn: ({ body }) => this.signIn(body),
      requestReset: () => OK,
      confirmReset: ({ body }) => {
        const records = this.byEmail.get(body.email);
        if (records) records.password = body.password;
        return this.signIn(body);
      },
      signOut: () => OK,
      getAccount: () => current.user,
      updateAccount: ({ body }) =>
        (current.user = { ...current.user, ...body }),
      checkPassword,
      deleteAccount: (request) => {
        checkPassword(request);
        this.byEmail.delete(current.user.email);
        return OK;
      },
      listDevices: () => ({
        devices: [
          { id: current.deviceId, name: 'Phone', lastSeenAt, current: true },
        ],
      }),
      revokeDevice: () => OK,
      getSecondFactor: () => ({ enabled: false, recoveryCodesLeft: 0 }),
      listAccessLog: () => ({ entries: [], nextCursor: null }),
      getEmrConnection: () => NOT_CONNECTED,
    };
  }

  private signIn({ email, password, device }: Login): SignedIn {
    const records = this.byEmail.get(email);
    if (!records || records.password !== password) {
      throw new ChartwrenError(
        'bad_credentials',
        'E-mail or password is incorrect',
      );
    }
    records.deviceId = device?.id ?? records.deviceId;
    this.current = records;
    return {
      accessToken: 'access',
      refreshToken: 'refresh',
      user: records.user,
    };
  }
}
