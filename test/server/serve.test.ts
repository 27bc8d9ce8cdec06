import { expect, onTestFinished, test } from 'vitest';
import { chartwren } from '../support/processes';
import { freePort, Site } from '../support/site';

test('serve names the key at first start, outlives a kill, and stops cleanly', async () => {
  const site = await Site.open();
  onTestFinished(() => site.close());
  const port = String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const serve = () => {
    const program = chartwren('scripted', 'serve', {
      ...site.env,
      CHARTWREN_PORT: port,
    });
    onTestFinished(() => program.end('SIGKILL'));
    return program.printed(`Chartwren is at ${url}`);
  };

  const first = await serve();
  const user = await site.signUpAt(url);
  const visit = await user.draft();
  // Its output ends only once its model process has gone too.
  await first.end('SIGKILL');
  expect(first.output).toContain(`The master key is ${site.keyFile}`);

  const second = await serve();
  expect(await user.settled(visit.id)).toEqual(visit);
  expect(await second.end()).toBe(0);
  expect(second.output).not.toContain('master key');
});
