import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { Float16Array } from '@petamoriken/float16';
import { expect, test } from 'vitest';
import {
  listen,
  sendFile,
  sha256,
  temporaryFolder,
} from '../../../test/support/loopback';
import { findPrepared, prepareModel } from './prepareModels';

function safetensors(dtype, tensors) {
  const header = { __metadata__: { format: 'pt' } };
  let data = Buffer.alloc(0);
  for (const [name, rows] of Object.entries(tensors)) {
    const { buffer } = (dtype === 'F16' ? Float16Array : Float32Array).from(
      rows.flat(),
    );
    const data_offsets = [data.length, data.length + buffer.byteLength];
    header[name] = {
      dtype,
      shape: [rows.length, rows[0].length],
      data_offsets,
    };
    data = Buffer.concat([data, Buffer.from(buffer)]);
  }
  const json = Buffer.from(JSON.stringify(header));
  return Buffer.concat([
    Buffer.from(BigUint64Array.of(BigInt(json.length)).buffer),
    json,
    data,
  ]);
}

const FILES = {
  'model.safetensors': safetensors('F32', {
    'q.weight': [
      [1, 2],
      [3, 4],
    ],
  }),
  'tokenizer.json': Buffer.from('{}'),
};

/** At rank 4 it counts six times over, and adds to the top right weight. */
const adapter = (amount) =>
  safetensors('F16', {
    'base_model.model.q.lora_A.weight': [
      [0, 0],
      [0, 0],
      [0, 0],
      [0, 1],
    ],
    'base_model.model.q.lora_B.weight': [
      [0, 0, 0, amount],
      [0, 0, 0, 0],
    ],
  });

async function setUp({ online = true, shape = [2, 2] } = {}) {
  const asked = [];
  const hub = await listen((request, response) => {
    asked.push(request.url);
    if (online) sendFile(request, response, FILES[basename(request.url)]);
    else response.destroy();
  });
  const [graphs, folder] = [await temporaryFolder(), await temporaryFolder()];
  const tensors = [{ source: 'q.weight', shape, offset: 0 }];
  await writeFile(
    join(graphs, 'manifest.json'),
    JSON.stringify({ file: 'weights.bin', bytes: 16, tensors }),
  );
  await writeFile(join(graphs, 'graph.onnx'), 'graph');
  const pinned = (name) => ({
    name,
    bytes: FILES[name].length,
    sha256: sha256(FILES[name]),
  });
  const spec = {
    title: 'toy model',
    repository: 'maker/toy',
    revision: 'abc',
    checkpoint: pinned('model.safetensors'),
    tokenizer: pinned('tokenizer.json'),
    graphs,
  };
  const home = join(folder, 'toy');
  const place = async (files) => {
    await mkdir(home);
    for (const name in files) await writeFile(join(home, name), files[name]);
  };
  const prepare = (onProgress?) =>
    prepareModel(spec, { folder, hub, onProgress });
  return { spec, folder, home, hub, asked, place, prepare };
}

async function weightsIn(prepared) {
  const { buffer } = new Uint8Array(
    await readFile(join(prepared, 'weights.bin')),
  );
  return [...new Float32Array(buffer)];
}

test('downloads the pinned revision and prepares it once, for callers at the same time', async () => {
  const { spec, folder, asked, prepare } = await setUp();
  expect(await findPrepared(spec, folder)).toBeNull();
  const finished = new Set();
  const watch = ({ label, done, total }) =>
    done === total && finished.add(label);
  const [prepared, same] = await Promise.all([prepare(watch), prepare(watch)]);

  expect([same, await prepare(), await findPrepared(spec, folder)]).toEqual(
    Array(3).fill(prepared),
  );
  expect(asked).toEqual([
    '/maker/toy/resolve/abc/tokenizer.json',
    '/maker/toy/resolve/abc/model.safetensors',
  ]);
  expect([...finished]).toEqual([
    'Downloading the toy model',
    'Preparing the toy model',
  ]);
  expect((await readdir(prepared)).sort()).toEqual([
    'graph.onnx',
    'manifest.json',
    'tokenizer.json',
    'weights.bin',
  ]);
  expect(await weightsIn(prepared)).toEqual([1, 2, 3, 4]);
});

test('a new adapter is merged in a new folder, and only the one before is kept', async () => {
  const { spec, asked, prepare } = await setUp();
  const plain = await prepare();
  await utimes(plain, 1, 1);
  await writeFile(join(spec.graphs, 'adapter.safetensors'), adapter(0.5));
  const first = await prepare();
  await writeFile(join(spec.graphs, 'adapter.safetensors'), adapter(1));
  const second = await prepare();

  expect(await weightsIn(first)).toEqual([1, 5, 3, 4]);
  expect(await weightsIn(second)).toEqual([1, 8, 3, 4]);
  expect(existsSync(plain)).toBe(false);
  expect(asked).toHaveLength(2);
});

test('with no network, names the files and the folder to put them in', async () => {
  const { home, hub, prepare } = await setUp({ online: false });
  const from = `${hub}/maker/toy/resolve/abc`;
  await expect(prepare()).rejects.toThrow(
    `put them in ${home}:\n  ${from}/tokenizer.json\n  ${from}/model.safetensors`,
  );
});

test('files that were put in the folder need no network', async () => {
  const { asked, place, prepare } = await setUp({ online: false });
  await place(FILES);
  expect(await weightsIn(await prepare())).toEqual([1, 2, 3, 4]);
  expect(asked).toEqual([]);
});

test('a cut file in the folder is named, and not used', async () => {
  const { spec, folder, home, place, prepare } = await setUp({ online: false });
  await place({
    ...FILES,
    'model.safetensors': FILES['model.safetensors'].subarray(0, -1),
  });
  await expect(prepare()).rejects.toThrow(
    `${join(home, 'model.safetensors')} is cut short or damaged.`,
  );
  expect(await findPrepared(spec, folder)).toBeNull();
});

test('a preparation that fails midway does not count', async () => {
  const { spec, folder, prepare } = await setUp({ shape: [4, 1] });
  await expect(prepare()).rejects.toThrow('has no q.weight of shape 4×1');
  expect(await findPrepared(spec, folder)).toBeNull();
});

test('takes over from a process that died while preparing', async () => {
  const { home, prepare } = await setUp();
  await mkdir(join(home, 'prepared', 'half.partial'), { recursive: true });
  await mkdir(join(home, 'prepared.lock'));
  await utimes(join(home, 'prepared.lock'), 1, 1);
  const prepared = await prepare();
  expect(await readdir(dirname(prepared))).toEqual([basename(prepared)]);
});
