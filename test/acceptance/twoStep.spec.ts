import { authenticatorCode } from '../support/authenticator';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('two-step sign-in is set up, guards sign-in and reset, and is turned off', async ({
  app,
  page,
  server,
  user,
}, testInfo) => {
  async function arrive(screen: string, words: string) {
    await expect(app.text(words)).toBeVisible();
    await expectAccessible(page, screen);
    await page.screenshot({ path: testInfo.outputPath(`${screen}.png`) });
  }
  async function enterCode(code: string, button: string) {
    await app.field('Authenticator code').fill(code);
    await app.button(button).click();
  }
  async function signOut() {
    await app.openTab('Settings');
    await app.button('Sign out').click();
    await page.getByRole('button', { name: 'Sign out' }).last().click();
    await expect(app.button('Sign in')).toBeVisible();
  }

  await app.openTab('Settings');
  await app.button('Two-step sign-in, Off').click();
  await arrive('begin', 'Protect your account');
  await app.field('Password').fill(user.password);
  await app.button('Set up').click();
  await arrive('scan', 'Scan this');
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  const key = await app.text(/^(\w{4} ){7}\w{4}$/).innerText();
  const secret = key.replaceAll(' ', '');
  await enterCode(authenticatorCode(secret), 'Turn on');
  await arrive('codes', 'Save your recovery codes');
  await app.button('Copy').click();
  await expect(app.text('Copied')).toBeVisible();
  const recoveryCodes = (await app.clipboard()).split('\n');
  await app.button('I’ve saved them').click();
  await expect(app.text('10 recovery codes left')).toBeVisible();
  await app.button('Back').click();

  await signOut();
  await app.field('E-mail').fill(user.email);
  await app.field('Password').fill(user.password);
  await app.button('Sign in').click();
  await enterCode('12345', 'Sign in');
  await arrive('ask', 'That code is wrong');
  await enterCode(authenticatorCode(secret, 1), 'Sign in');

  await signOut();
  const password = 'an entirely new password';
  await app.text('Forgot password?').click();
  await expect(app.heading('Reset your password')).toBeVisible();
  await app.field('E-mail').fill(user.email);
  await app.button('Send code').click();
  await app.field('Code').fill(await server.codeFor(user.email));
  await app.field('New password').fill(password);
  await app.button('Confirm').click();
  await enterCode(recoveryCodes[0], 'Sign in');

  await app.openTab('Settings');
  await app.button('Two-step sign-in, On').click();
  await arrive('manage', '9 recovery codes left');
  await app.button('Turn off').click();
  await arrive('remove', 'Your password alone');
  await app.field('Password').fill(password);
  await enterCode(recoveryCodes[1], 'Turn off');
  await expect(app.button('Set up')).toBeVisible();
});
