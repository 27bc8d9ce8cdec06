import { join } from 'node:path';
import { expect, test } from 'vitest';
import { chartwren } from '../../../test/support/command';
import { listen, temporaryFolder } from '../../../test/support/loopback';

test('fetched models need no hub, and doctor measures them', async () => {
  const folder = await temporaryFolder();
  const env = {
    CHARTWREN_DATA_DIR: join(folder, 'data'),
    CHARTWREN_KEY_FILE: join(folder, 'master.key'),
    CHARTWREN_MODELS_HUB: await listen((_, reply) =>
      reply.writeHead(404).end(),
    ),
  };
  const fetched = await chartwren(['models', 'fetch'], env);
  expect(fetched.stdout).toContain('The models are ready');

  const { status, stdout } = await chartwren(['doctor'], env);
  expect(stdout).toMatch(/Capacity .* \d+\.\d times the pace of speech/);
  expect(status).toBe(0);
});
