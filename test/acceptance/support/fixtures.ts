import { test as base, expect } from '@playwright/test';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
  type TestUser,
} from '../../support/server';
import { VISIT_SCRIPT } from '../../support/visitScript';
import { speechFile, type Turn } from '../../support/voice';
import { App } from './app';
import { Profile } from './chromium';

export { App, expect };

/** For flows that rest on what was captured, which a stalled machine can drop. */
export const REAL_TIME_AUDIO = { retries: 2 };

interface Fixtures {
  /** Options, for `test.use`. */
  serverOptions: TestServerOptions;
  speech: { turns: Turn[] };

  /** The real server, serving the built app. Each test has its own. */
  server: TestServer;
  /** A new account, confirmed by mail, on a second device that calls the API. */
  user: TestUser;
  profile: Profile;
  /** The app on Today, signed in as `user`. */
  app: App;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  speech: [{ turns: VISIT_SCRIPT }, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startTestServer({ ...serverOptions });
    await use(server);
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  user: async ({ server }, use) => use(await server.signUp()),

  async profile({ speech }, use) {
    const profile = new Profile(await speechFile(speech.turns));
    await use(profile);
    await profile.remove();
  },

  async context({ profile }, use) {
    const context = await profile.launch();
    const uncaught: Error[] = [];
    context.on('weberror', (failure) => uncaught.push(failure.error()));
    await use(context);
    expect(uncaught).toEqual([]);
  },

  page: ({ context }, use) => use(context.pages()[0]!),

  async app({ page, user }, use) {
    const app = new App(page);
    await page.goto('/');
    await app.signIn(user);
    await use(app);
  },
});

/** The clinician's visits as the server has them, oldest first. */
export async function visitsOf(user: TestUser) {
  const { visits } = await user.call('listVisits', {
    query: { order: 'oldest' },
  });
  return visits;
}
