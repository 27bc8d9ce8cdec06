import type { Utterance } from '@chartwren/core';
import { dataFile } from '@chartwren/scribe/dataFile';
import { FINDINGS_START } from '@chartwren/scribe/findings/step';
import type { SpeechOutput } from '@chartwren/scribe/speech/step';
import { readFile } from 'node:fs/promises';
import type { ChildRunner } from '../work/childRunner';

/** A minute of an invented visit, in synthesised voices. */
export const SAMPLE_RECORDING = dataFile('speech/sampleVisit.ogg');

/** One visit alone leaves cores idle between its steps. */
const VISITS_AT_ONCE = 3;

/** The share of the machine that live visits may take, leaving room for Finish. */
const SAFE_LOAD = 0.8;

/** Resolves to the seconds of audio that it took through both models. */
async function runVisit(runner: ChildRunner, bytes: Uint8Array) {
  const utterances: Utterance[] = [];
  let heard: SpeechOutput | undefined;
  do {
    heard = await runner.run('speech', {
      checkpoint: heard?.checkpoint ?? null,
      pieces: [{ segment: 0, format: 'file', bytes }],
      final: true,
      mode: 'visit',
    });
    utterances.push(...heard.utterances);
  } while (heard.more);

  for (let read = { checkpoint: FINDINGS_START, more: true }; read.more;) {
    const { checkpoint } = read;
    read = await runner.run('findings', {
      checkpoint,
      utterances,
      final: true,
    });
  }
  return heard.audioSeconds;
}

/** `pace` is the seconds of a visit that the machine gets through in one. */
export async function measureCapacity(runner: ChildRunner) {
  const bytes = await readFile(SAMPLE_RECORDING);
  const began = performance.now();
  const lengths = await Promise.all(
    Array.from({ length: VISITS_AT_ONCE }, () => runVisit(runner, bytes)),
  );
  const seconds = (performance.now() - began) / 1000;
  const pace = lengths.reduce((sum, length) => sum + length) / seconds;
  return { pace, liveVisits: Math.floor(pace * SAFE_LOAD) };
}
