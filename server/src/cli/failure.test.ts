import { access, constants, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../../../test/support/loopback';
import { describeFailure } from './failure';

test('a file that the system refuses is named, with whose permission is lacking', async () => {
  const file = join(await temporaryFolder(), 'monday.backup');
  await writeFile(file, '');
  // Running it is the one thing that root is refused too.
  const failure = await access(file, constants.X_OK).catch(describeFailure);
  expect(failure).toContain(`user that Chartwren runs as may not use ${file}`);
});
