import type { App } from './app';

/** Called with each screen showing. */
export type Look = (screen: string) => Promise<void>;

function guide(app: App, look: Look) {
  const arrive = async (screen: string, words: string | RegExp) => {
    await app.text(words).waitFor();
    await look(screen);
  };
  const press = (name: string | RegExp) => app.button(name).last().click();
  return { arrive, press };
}

/** Between them they show every standalone screen. Each starts from Today. */
export const TOURS: Record<string, (app: App, look: Look) => Promise<void>> = {
  async recording(app, look) {
    const { arrive, press } = guide(app, look);
    await app.field('Patient identifier').fill('PT-0042');
    await app.button(/^PT-0036, Draft/).waitFor();
    await arrive('today', 'Selected patient');
    await press('New visit');
    await arrive('consent', 'Ask before you record');
    await app.agreeAndRecord();
    await app.recordUntil(3);
    await press('Finish');
    await app.button(/^(Resume|Finalise)$/).waitFor();
    await look('too-short');
    await press('Back');

    await app.startVisit('PT-0043');
    await arrive('recorder', 'Your lungs are clear.');
    app.page.once('dialog', (leaving) => void leaving.accept());
    await app.page.reload();
    await arrive('recovery', 'Your recording is saved');
    await press('Continue');
    await app.recordUntil(11);
    await app.page.context().setOffline(true);
    await arrive('recorder-offline', 'The transcript will catch up');
    await press('Finish');
    await arrive('waiting', 'Waiting for connection');
    await app.page.context().setOffline(false);
  },

  async review(app, look) {
    const { arrive, press } = guide(app, look);
    await press(/^PT-0036, Draft/);
    await arrive('note', 'Chart lists');
    await app.text('Cough began 2 weeks').click();
    await arrive('evidence', /^Source$/);
    await app.page.keyboard.press('Escape');
    await press(/to check, Review$/);
    await arrive('marked', 'Not found in the transcript');
    await press(/^Edit: /);
    await arrive('editing', /^Saved$/);
    await app.field('Objective').fill('BP 146/88. Lungs clear.');
    await press('Done');
    await press('Add an allergy');
    await arrive('list-item', 'Add an allergy');
    await press('Close');
    await press('Regenerate');
    await arrive('regenerate', 'Write the note again');
    await press('Regenerate');
    await arrive('offered', 'Newly written');
    await press('Finalise');
    await arrive('final', 'Next to sign');
    await press('More actions for PT-0036');
    await arrive('menu', 'Change patient');
    await press('Change patient');
    await arrive('change-patient', 'Now filed under');
    await press('Close');
    await press(/^Next to sign/);
    await app.heading('PT-0035').waitFor();
    await app.page.getByRole('tab').last().click();
    await press(/^Clinician, 00:00/);
    await arrive('correction', 'Correct this line');
    await press('Close');
    await look('transcript');
  },

  async lists(app, look) {
    const { arrive, press } = guide(app, look);
    await app.openTab('Visits');
    await arrive('visits', 'Final ·');
    await press('More actions for PT-0035');
    await press('Delete');
    await arrive('delete-visit', 'Delete the visit with');
    await press('Cancel');
    await app.page.getByRole('searchbox').fill('PT-0099');
    await arrive('no-match', 'No visits match');

    await app.openTab('Settings');
    await arrive('settings', 'Preferences');
    await press(/^Appearance/);
    await arrive('appearance', /^Dark$/);
    await press('Close');
    for (const [row, screen, words] of [
      [/^Account/, 'account', 'Account created'],
      ['Devices', 'devices', 'This device'],
      ['Access log', 'access-log', 'Noted consent'],
      ['Delete account', 'delete-account', 'This can’t be undone'],
    ] as const) {
      await press(row);
      await arrive(screen, words);
      await press('Back');
    }
  },

  async entry(app, look) {
    const { arrive, press } = guide(app, look);
    await app.openTab('Settings');
    await press('Lock now');
    await arrive('lock', 'Chartwren is locked');
    await press('Sign out');
    await arrive('sign-in', 'You listen.');
    await press('Create account');
    await app.field('Display name').waitFor();
    await press('Create account');
    await arrive('sign-up', 'Enter your name');
    await press('Back');
    await press('Forgot password?');
    await arrive('reset', 'Reset your password');
    await app.field('E-mail').fill('r.ellery@clinic.example');
    await press('Send code');
    await arrive('code', 'Check your e-mail');
  },
};
