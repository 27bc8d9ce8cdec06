import { EMR_FINISH_MARK, type EmrReturn } from '@chartwren/core';
import { EMR_LOGINS, PRACTICE_ID } from '@chartwren/dev/emr/logins';
import { startEmr } from '@chartwren/dev/emr/standIn';
import {
  startTestServer,
  type TestServerOptions,
  type TestUser,
} from './server';

type Form = Record<string, string>;

/** Follows redirects by hand and keeps cookies, as a browser would. */
export class TestBrowser {
  readonly cookies = new Map<string, string>();

  async open(url: string, form?: Form) {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: {
        Accept: 'text/html',
        Cookie: [...this.cookies.values()].join('; '),
      },
      redirect: 'manual',
    });
    for (const header of response.headers.getSetCookie()) {
      const [pair = ''] = header.split(';');
      this.cookies.set(pair.replace(/=.*/, ''), pair);
    }
    const location = response.headers.get('Location');
    return {
      status: response.status,
      headers: response.headers,
      text: await response.text(),
      next: location ? new URL(location, url).href : '',
    };
  }

  /** From Chartwren's link through the EMR's form, up to the callback. */
  async callbackFor(link: string, form: Form = EMR_LOGINS.clinician) {
    const authorize = (await this.open(link)).next;
    const page = (await this.open(authorize)).next;
    const resume = (await this.open(page, form)).next;
    return (await this.open(resume)).next;
  }

  async codeFor(link: string, form?: Form): Promise<string> {
    const { next } = await this.open(await this.callbackFor(link, form));
    return next.split(EMR_FINISH_MARK)[1] ?? '';
  }
}

export async function linkFor(user: TestUser, returnTo?: EmrReturn) {
  const body = { practiceId: PRACTICE_ID, returnTo };
  return (await user.call('startEmrSignIn', { body })).url;
}

export async function connect(user: TestUser, form?: Form) {
  const code = await new TestBrowser().codeFor(await linkFor(user), form);
  return user.call('finishEmrSignIn', { body: { code } });
}

export type EmrSite = Awaited<ReturnType<typeof startEmrSite>>;

/** The real server, set up for the EMR stand-in. */
export async function startEmrSite(options: TestServerOptions = {}) {
  const emr = await startEmr();
  const server = await startTestServer({ ...options, env: emr.env });
  emr.register(server.services.address());
  return {
    emr,
    server,
    async connectedUser() {
      const user = await server.signUp();
      await connect(user);
      return user;
    },
    async stop() {
      await server.stop();
      await emr.stop();
    },
  };
}

/** Marlo Quennell's appointment on the stand-in's sample day. */
export const QUENNELL = {
  patientKey: 'emr:quennell',
  displayLabel: 'Marlo Quennell',
  appointmentId: 'quennell-0945',
};

/** Against his chart, each list has one item that is new and one that is not. */
export const COUGH_VISIT = `
  patient: I have had a dry cough for 5 weeks. => reason: Dry cough for 5 weeks.
  patient: I take atorvastatin 20 mg daily. => medication: Takes atorvastatin 20 mg daily.
  patient: I am allergic to penicillin. => allergy: Allergic to penicillin.
  patient: I am allergic to latex, I get a rash. => allergy: Allergic to latex (rash).
  patient: My father had a heart attack at age 55. => family: Father: heart attack at age 55.
  patient: My mother has diabetes. => family: Mother: diabetes.
  doctor: Your hypertension is not controlled. => diagnosis/Hypertension: Not controlled.
  doctor: Stop lisinopril. => plan/Hypertension: Stop lisinopril.
  doctor: Start losartan 50 mg daily. => plan/Hypertension: Start losartan 50 mg daily.
  doctor: You also have gout. => diagnosis/Gout
  doctor: I will order a uric acid level. => plan/Gout: Order uric acid level.`;
