import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { temporaryFolder } from '../../../test/support/loopback';
import { Program } from '../../../test/support/processes';
import { freePort } from '../../../test/support/site';
import { tinyModel } from '../../../test/support/tinyModel';
import { parseTranscript } from '../text/parseTranscript';
import { readAll } from './reader';
import { modelServerFault, serverWriter } from './serverWriter';

const API_KEY = 'key-of-this-test';
const TALK = parseTranscript('doctor: Rest.');
const builtIn = {
  id: 'built-in',
  write: async () => ({ findings: [], complete: true }),
};

async function startLlama(favourites) {
  const file = join(await temporaryFolder(), 'tiny.gguf');
  await writeFile(file, tinyModel(favourites));
  const port = String(await freePort());
  const llama = new Program([
    'llama-server',
    ...['--model', file, '--chat-template', 'chatml', '--offline'],
    ...['--host', '127.0.0.1', '--port', port, '--api-key', API_KEY],
    ...['--threads', '1', '--parallel', '1'],
  ]);
  onTestFinished(() => llama.end('SIGKILL'));
  await llama.printed('listening on', 120);
  const server = {
    url: `http://127.0.0.1:${port}/v1`,
    model: 'tiny',
    timeoutMs: 300_000,
  };
  const read = (apiKey = API_KEY) =>
    readAll(serverWriter({ ...server, apiKey }, builtIn), TALK);
  const fault = (apiKey = API_KEY) => modelServerFault({ ...server, apiKey });
  return { llama, read, fault };
}

test('llama.cpp holds a model to our schema, given the right key', async () => {
  const { read, fault } = await startLlama(['Rest."', 'plan', '{', ']']);
  expect(await fault('wrong')).toBe('It answered with status 401.');
  expect(await fault()).toBeNull();
  expect(await read('wrong')).toMatchObject([{ fellBack: true }]);
  expect(await read()).toMatchObject([
    {
      fellBack: false,
      findings: [{ kind: 'plan', text: 'Rest.', first: 0, last: 0 }],
    },
  ]);
});

test('an answer that llama.cpp stops at the token limit is not used', async () => {
  const { llama, read } = await startLlama(['a', '"', '{', ',']);
  expect(await read()).toMatchObject([{ fellBack: true, findings: [] }]);
  await llama.printed('1500 tokens');
});
