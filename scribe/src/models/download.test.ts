import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import {
  listen,
  sendFile,
  sha256,
  temporaryFolder,
} from '../../../test/support/loopback';
import { download } from './download';

const CONTENT = Buffer.from(Array.from({ length: 200_000 }, (_, i) => i % 251));

async function downloadFrom(answer) {
  const ranges = [];
  const address = await listen((request, response) => {
    ranges.push(request.headers.range);
    answer(request, response, ranges.length);
  });
  const path = join(await temporaryFolder(), 'new', 'file.bin');
  return {
    job: { url: `${address}/file.bin`, path, sha256: sha256(CONTENT) },
    path,
    ranges,
  };
}

const whole = (request, response) => sendFile(request, response, CONTENT);

function cutOnce(request, response, count) {
  if (count > 1) return whole(request, response);
  response.writeHead(200, { 'content-length': CONTENT.length });
  response.write(CONTENT.subarray(0, 1000));
  return response;
}

async function expectWhole(path) {
  expect(sha256(await readFile(path))).toBe(sha256(CONTENT));
  expect(existsSync(`${path}.partial`)).toBe(false);
}

async function leaveBehind(job, name, bytes) {
  const path = join(await temporaryFolder(), 'file.bin');
  await writeFile(path.replace('file.bin', name), bytes);
  return { ...job, path };
}

test('reports progress, and asks for nothing once the file is there', async () => {
  const { job, path, ranges } = await downloadFrom(whole);
  const progress = [];
  await download({
    ...job,
    onProgress: (...figures) => progress.push(figures),
  });
  await download(job);
  await expectWhole(path);
  expect(progress.at(-1)).toEqual([CONTENT.length, CONTENT.length]);
  expect(ranges).toHaveLength(1);
});

test.each([
  [
    'goes on where it was cut',
    sha256(CONTENT),
    expect.stringMatching(/^bytes=[1-9]\d*-$/),
  ],
  ['starts over when it has no hash to check the join', undefined, undefined],
])('a transfer %s', async (_, hash, secondRange) => {
  let open;
  const { job, path, ranges } = await downloadFrom((...call) => {
    open = cutOnce(...call);
  });
  await download({ ...job, sha256: hash, onProgress: () => open?.destroy() });
  await expectWhole(path);
  expect(ranges).toEqual([undefined, secondRange]);
});

test.each([
  [
    'part of the file',
    'file.bin.partial',
    CONTENT.subarray(0, 500),
    ['bytes=500-'],
  ],
  [
    'all of the file, unchecked',
    'file.bin.partial',
    CONTENT,
    ['bytes=200000-'],
  ],
  [
    'a damaged part',
    'file.bin.partial',
    Buffer.alloc(500),
    ['bytes=500-', undefined],
  ],
  [
    'a cut file under its own name',
    'file.bin',
    CONTENT.subarray(0, 500),
    [undefined],
  ],
])('recovers when an earlier run left %s', async (_, name, bytes, asked) => {
  const { job, ranges } = await downloadFrom(whole);
  const resumed = await leaveBehind(job, name, bytes);
  await download(resumed);
  await expectWhole(resumed.path);
  expect(ranges).toEqual(asked);
});

test('starts over when the server ignores the range', async () => {
  const { job } = await downloadFrom((_, response) => response.end(CONTENT));
  const resumed = await leaveBehind(
    job,
    'file.bin.partial',
    CONTENT.subarray(0, 500),
  );
  await download(resumed);
  await expectWhole(resumed.path);
});

test('never keeps a file with the wrong hash', async () => {
  const { job, path } = await downloadFrom((_, response) =>
    response.end('<html>Sign in to the guest network'),
  );
  await expect(download(job)).rejects.toThrow('arrived damaged');
  expect([path, `${path}.partial`].some(existsSync)).toBe(false);
});

test('names the address and the reason when it gives up', async () => {
  const { job } = await downloadFrom((_, response) =>
    response.writeHead(404).end(),
  );
  await expect(download(job)).rejects.toThrow(
    `Could not download ${job.url}: the server answered 404.`,
  );
});

test('callers at the same time share one transfer', async () => {
  const { job, path, ranges } = await downloadFrom(whole);
  await Promise.all([download(job), download(job), download(job)]);
  await expectWhole(path);
  expect(ranges).toHaveLength(1);
});
