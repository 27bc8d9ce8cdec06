import type { FactKind, Utterance } from '@chartwren/core';
import type { Finding } from '@chartwren/scribe/findings/finding';
import { toLines } from '@chartwren/scribe/findings/lines';
import { createReader } from '@chartwren/scribe/findings/reader';
import type { Writer } from '@chartwren/scribe/findings/writer';
import type { Listener } from '@chartwren/scribe/speech/step';
import { parseTranscript } from '@chartwren/scribe/text/parseTranscript';
import type { Models } from '@chartwren/server/work/runSteps';
import { deserialize, serialize } from 'node:v8';

/** A second of 16 kHz 16-bit PCM. */
export const SECOND = 32_000;

const MARK = 'scripted turn:';
const SHORTEST_SECONDS = 12;

type Cue = Pick<Finding, 'kind' | 'problem' | 'text'> & { lines: number };

/** By the first line of the turn. Another process knows only the sample's. */
const cues = new Map<string, Cue[]>();

/**
 * A turn per line, each followed by any findings that the writer makes of it:
 * `doctor: Stay on it. => plan/Hypertension: Continue lisinopril.`
 */
function readScript(script: string): Utterance[] {
  const lines = script
    .trim()
    .split(/\s*\n\s*/)
    .map((line) => line.split(' => '));
  const turns = parseTranscript(lines.map(([said]) => said).join('\n'));
  turns.forEach((turn, index) => {
    const sentences = toLines([turn]);
    const findings = lines[index]!.slice(1).map((finding) => {
      const [, kind, problem = null, text = ''] =
        /^(\w+)(?:\/([^:]+))?(?:: ?(.*))?$/.exec(finding)!;
      return { kind: kind as FactKind, problem, text, lines: sentences.length };
    });
    if (findings.length > 0) cues.set(sentences[0]!.text, findings);
  });
  return turns;
}

/** What the scripted models hear in any sound that holds no script. */
export const SAMPLE_VISIT = `
  doctor: What brings you in today?
  patient: I have had a cough for 3 days. => reason: Presents with cough for 3 days.
  patient: I take lisinopril 20 mg daily. => medication: Takes lisinopril 20 mg daily.
  patient: I am allergic to penicillin. => allergy: Allergic to penicillin.
  doctor: Your lungs are clear. => exam: Lungs are clear.
  doctor: This is acute bronchitis. => diagnosis/Acute bronchitis
  doctor: Start benzonatate 100 mg 3 times daily. => plan/Acute bronchitis: Start benzonatate 100 mg 3 times daily.`;

const sample = readScript(SAMPLE_VISIT);

/** Sound with no script in it. */
export const hum = (seconds: number): Buffer =>
  Buffer.alloc(seconds * SECOND, 1);

/** PCM that carries a script. By default it is long enough to make a note. */
export function scriptedAudio(script: string, secondsPerTurn?: number): Buffer {
  const turns = readScript(script);
  const seconds = secondsPerTurn ?? Math.ceil(SHORTEST_SECONDS / turns.length);
  const audio = Buffer.alloc(turns.length * seconds * SECOND);
  turns.forEach((turn, index) => {
    for (let second = 0; second < seconds; second += 1) {
      const carried = second === 0 ? { ...turn, end: seconds } : null;
      const at = (index * seconds + second) * SECOND;
      audio.write(MARK + JSON.stringify(carried), at);
    }
  });
  return audio;
}

interface Hearing {
  segment: number;
  /** Bytes of the recording before `pending`. */
  passed: number;
  pending: Buffer;
  speechSeconds: number;
  unscriptedSeconds: number;
}

function hearSecond(state: Hearing, frame: Buffer): Utterance[] {
  const start = state.passed / SECOND;
  state.passed += SECOND;
  if (!frame.some(Boolean)) return [];
  state.speechSeconds += 1;
  if (frame.toString('utf8', 0, MARK.length) !== MARK) {
    const turn = sample[state.unscriptedSeconds++];
    return turn ? [{ ...turn, start, end: start + 1 }] : [];
  }
  const json = frame.toString('utf8', MARK.length, frame.indexOf(0));
  const turn = JSON.parse(json) as Utterance | null;
  return turn ? [{ ...turn, start, end: start + turn.end }] : [];
}

function skip(state: Hearing, bytes: number): void {
  state.passed += state.pending.length + bytes;
  state.pending = Buffer.alloc(0);
}

function gap(state: Hearing, kind: 'call' | 'lost', bytes = 0): Utterance {
  const start = state.passed / SECOND;
  skip(state, bytes);
  const end = state.passed / SECOND;
  const text = kind === 'call' ? 'Paused for a call' : 'Audio was lost';
  return { speaker: 0, role: 'unknown', start, end, text, gap: kind };
}

/** Hears whole seconds, so like the real one it carries audio between steps. */
export const scriptedListener: Listener = {
  async step({ checkpoint, pieces }) {
    const state: Hearing = checkpoint
      ? deserialize(checkpoint)
      : {
          segment: 0,
          passed: 0,
          pending: Buffer.alloc(0),
          speechSeconds: 0,
          unscriptedSeconds: 0,
        };
    const utterances: Utterance[] = [];
    for (const { segment, afterCall, bytes } of pieces) {
      if (segment !== state.segment) {
        state.segment = segment;
        skip(state, 0);
        if (afterCall) utterances.push(gap(state, 'call'));
      }
      if ('lost' in bytes) utterances.push(gap(state, 'lost', bytes.lost));
      else state.pending = Buffer.concat([state.pending, bytes]);
      while (state.pending.length >= SECOND) {
        utterances.push(
          ...hearSecond(state, state.pending.subarray(0, SECOND)),
        );
        state.pending = state.pending.subarray(SECOND);
      }
    }
    return {
      checkpoint: serialize(state),
      utterances,
      relabelled: [],
      audioSeconds: (state.passed + state.pending.length) / SECOND,
      speechSeconds: state.speechSeconds,
      more: false,
    };
  },
};

/** Needs no cue, and so works in any process: "I noticed X." is a finding. */
function noticed(line: string): Cue[] {
  const what = /^I noticed (.*)/.exec(line)?.[1];
  if (!what) return [];
  return [{ kind: 'story', problem: null, text: `Noticed ${what}`, lines: 1 }];
}

export const scriptedWriter: Writer = {
  id: 'scripted',
  async write({ lines, start }) {
    const findings = lines.flatMap(({ text }, first) =>
      first < start
        ? []
        : (cues.get(text) ?? noticed(text)).map(({ lines: count, ...cue }) => ({
            ...cue,
            first,
            last: Math.min(first + count, lines.length) - 1,
            corrects: false,
            confidence: 1,
          })),
    );
    return { findings, complete: true };
  },
};

/** Stand-ins for the two models. All that comes after them is the real thing. */
export const scriptedModels = (writer = scriptedWriter): Models => ({
  listener: scriptedListener,
  reader: createReader(writer),
});
