import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

/** What a clinician does in the app, by the names that they see. */
export class App {
  constructor(readonly page: Page) {}

  button(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  heading(name: Name): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  field(name: Name): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** The first place where these words can be seen. */
  text(words: Name): Locator {
    return this.page.getByText(words).filter({ visible: true }).first();
  }

  async openTab(name: 'Today' | 'Visits' | 'Dictate' | 'Settings') {
    await this.page.getByRole('tab', { name }).click();
  }

  async signIn({ email, password }: { email: string; password: string }) {
    await this.field('E-mail').fill(email);
    await this.field('Password').fill(password);
    await this.button('Sign in').click();
    await expect(this.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  }

  async agreeAndRecord() {
    await this.page.getByRole('checkbox', { name: /agreed/ }).click();
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: 'Start recording' })
      .click();
    await expect(this.button('Pause')).toBeVisible();
  }

  /** From Today, up to a running Recorder. */
  async startVisit(identifier: string) {
    await this.field('Patient identifier').fill(identifier);
    await this.button('New visit').click();
    await this.agreeAndRecord();
  }

  async timerSeconds(): Promise<number> {
    const shown = await this.page.getByRole('timer').innerText();
    return shown.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
  }

  async recordUntil(seconds: number) {
    await expect
      .poll(() => this.timerSeconds(), {
        intervals: [250],
        timeout: (seconds * 2 + 30) * 1000,
      })
      .toBeGreaterThanOrEqual(seconds);
  }

  /** From Today, through the microphone, up to the draft. */
  async recordDraft(identifier: string, seconds = 13) {
    await this.startVisit(identifier);
    await this.recordUntil(seconds);
    await this.button('Finish').click();
    await expect(this.button('Finalise')).toBeVisible();
  }

  /** Opens a visit that was made through the API, as by `user.draft()`. */
  async openNote({ id }: { id: string }) {
    await this.page.goto(`/app/notes/${id}`);
    await expect(this.button('Copy')).toBeVisible();
  }

  async editSection(title: string, text: string) {
    await this.button(`Edit ${title}`).click();
    await this.field(title).fill(text);
    await this.button(/^Done/).click();
    await expect(this.field(title)).toBeHidden();
  }

  /** Waits until the browser holds the files that the app needs offline. */
  async untilInstalled() {
    const isKept = "caches.match('/index.html').then(Boolean)";
    await expect.poll(() => this.page.evaluate(isKept)).toBe(true);
  }

  clipboard(): Promise<string> {
    return this.page.evaluate('navigator.clipboard.readText()');
  }
}
