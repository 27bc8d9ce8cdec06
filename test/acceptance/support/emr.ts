import { EMR_LOGINS, PRACTICE_ID } from '@chartwren/dev/emr/logins';
import { startEmrSite, type EmrSite } from '../../support/emr';
import { test as base, type App } from './fixtures';

/** The usual fixtures, with the server set up for the EMR stand-in. */
export const test = base.extend<{ site: EmrSite }>({
  async site({ serverOptions }, use) {
    const site = await startEmrSite(serverOptions);
    await use(site);
    await site.stop();
  },
  server: ({ site }, use) => use(site.server),
});

/** On the EMR's own page, which the app has just been left for. */
export async function signInAtEmr(app: App, login = EMR_LOGINS.clinician) {
  await app.heading('EMR stand-in').waitFor();
  await app.page.getByLabel('E-mail').fill(login.email);
  await app.page.getByLabel('Password').fill(login.password);
  await app.button('Sign in').click();
}

export async function startConnecting(app: App, practiceId = PRACTICE_ID) {
  await app.openTab('Settings');
  await app.field('Practice ID').fill(practiceId);
  await app.button('Connect to the EMR').click();
}
