import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newResampler, resample } from '@chartwren/scribe/audio/resample';
import { joinSamples, RATE } from '@chartwren/scribe/audio/samples';
import {
  PCM_LAYOUT,
  readWavLayout,
  wavFile,
} from '@chartwren/scribe/audio/wav';
import { download } from '@chartwren/scribe/models/download';
import { cacheFolder } from '@chartwren/scribe/models/prepareModels';
import { lazy } from '@chartwren/scribe/tables';
import { InferenceSession, Tensor } from 'onnxruntime-node';

const FOLDER = join(cacheFolder(), 'test-speech');
const HUB = 'https://huggingface.co/rhasspy/piper-voices/resolve/main/en/en_US';
/** Piper's noise, pace and rhythm. With no noise, a script always sounds alike. */
const SCALES = [0, 1.15, 0];

export interface Turn {
  voice: 'clinician' | 'patient';
  text: string;
  /** Seconds of silence after it. */
  pause?: number;
}

async function loadVoice(name: string, hashes: Record<string, string>) {
  const file = `en_US-${name}-medium`;
  for (const [ending, sha256] of Object.entries(hashes)) {
    const url = `${HUB}/${name}/medium/${file}.${ending}`;
    await download({ url, path: join(FOLDER, `${file}.${ending}`), sha256 });
  }
  const path = join(FOLDER, `${file}.onnx`);
  const config = JSON.parse(await readFile(`${path}.json`, 'utf8')) as {
    audio: { sample_rate: number };
    espeak: { voice: string };
    phoneme_id_map: Record<string, number[]>;
  };
  const model = await InferenceSession.create(path, { intraOpNumThreads: 2 });
  const { phonemize } = await import('phonemizer');

  return async (sentence: string) => {
    let sounds = '';
    // The phonemiser drops punctuation, which the voice needs for its tune.
    for (const [, words = '', mark] of sentence.matchAll(
      /(.+?)([,.?!] |[.?!]?$)/g,
    )) {
      sounds += (await phonemize(words, config.espeak.voice)).join(' ') + mark;
    }
    const ids = [...[...`^${sounds}$`].join('_')].flatMap(
      (sound) => config.phoneme_id_map[sound] ?? [],
    );
    const { output } = await model.run({
      input: new Tensor('int64', ids, [1, ids.length]),
      input_lengths: new Tensor('int64', [ids.length]),
      scales: new Tensor('float32', SCALES),
    });
    const samples = output?.data as Float32Array;
    return resample(newResampler(), {
      samples,
      rate: config.audio.sample_rate,
    });
  };
}

/** Two Piper voices, both trained on public-domain readings. */
const VOICES = {
  clinician: lazy(() =>
    loadVoice('ljspeech', {
      onnx: '6f52a751e2349abe7a76735eb09dc1875298c77ea2342ffd2fef79ff81b87f22',
      'onnx.json':
        '141d612cc0a95ed7efc1ca936b845c2364967f2e9217c5dbfcf69fc4d6c65860',
    }),
  ),
  patient: lazy(() =>
    loadVoice('john', {
      onnx: '789c6c875726e627ddee93d51d8727859abe9c091c3d141591f4b83c2072e988',
      'onnx.json':
        'af60f177b6b550f3d7a302720c0fb89e7f94a82b5dca464775ef63b1c69ba09a',
    }),
  ),
};

export function toPcm(samples: Float32Array): Buffer {
  const clipped = (sample: number) => Math.max(-1, Math.min(1, sample));
  const pcm = Int16Array.from(samples, (sample) => clipped(sample) * 32767);
  return Buffer.from(pcm.buffer);
}

/** The path of a 16 kHz mono WAV of these turns. It is made once, and cached. */
export async function speechFile(turns: Turn[]): Promise<string> {
  const name = createHash('sha256').update(JSON.stringify([SCALES, turns]));
  const path = join(FOLDER, `${name.digest('hex').slice(0, 16)}.wav`);
  if (existsSync(path)) return path;
  await mkdir(FOLDER, { recursive: true });
  const silence = (seconds: number) =>
    new Float32Array(Math.round(seconds * RATE));
  const parts = [];
  for (const { voice, text, pause = 0.3 } of turns) {
    const say = await VOICES[voice]();
    for (const sentence of text.split(/(?<=[.?!]) /)) {
      parts.push(silence(0.15), await say(sentence));
    }
    parts.push(silence(pause));
  }
  const draft = `${path}.${randomUUID()}`;
  await writeFile(draft, wavFile(PCM_LAYOUT, toPcm(joinSamples(parts))));
  await rename(draft, path);
  return path;
}

/** The same speech as headerless PCM, as the browser app uploads it. */
export async function speak(turns: Turn[]): Promise<Buffer> {
  const wav = await readFile(await speechFile(turns));
  return wav.subarray(readWavLayout(wav)?.dataStart);
}
