import { createHash } from 'node:crypto';
import type { Utterance } from '@chartwren/core';
import type { Line } from './finding';
import { problemAfter } from './format';
import { toLines } from './lines';
import { readStretch, shifted } from './readStretch';
import {
  FINDINGS_START,
  STEP_UTTERANCES,
  type FindingsCheckpoint,
  type FindingsInput,
  type FindingsOutput,
  type Reader,
  type Reading,
} from './step';
import { contextStart, MAX_CONTEXT_LINES, stretchEnd } from './stretches';
import type { Stretch, Writer } from './writer';

/** Keeps a step to a few seconds, so that a finished visit can go ahead. */
const STRETCHES_PER_STEP = 3;

export function stretchKey(writerId: string, stretch: Stretch): string {
  const talk = stretch.lines.map(({ role, text }) => [role, text]);
  return createHash('sha256')
    .update(JSON.stringify([writerId, stretch.problem, stretch.start, talk]))
    .digest('hex');
}

interface Cut {
  /** The lines shown, of which those from `start` on are to be charted. */
  first: number;
  start: number;
  end: number;
  lastUtterance: number;
  /** The first utterance that later stretches can need. */
  keepFrom: number;
}

/**
 * The stretches that these utterances settle. A gap ends one as the end of the
 * visit does, and nothing before it is shown with what follows.
 */
function* cutsOf(
  { checkpoint, utterances, final }: FindingsInput,
  lines: Line[],
): Generator<Cut> {
  const gaps = utterances.flatMap(({ gap }, index) => (gap ? [index] : []));
  let start = checkpoint.unread - checkpoint.line;
  let floor = 0;
  for (const limit of [...gaps, utterances.length]) {
    const heard = lines.filter(({ utterance }) => utterance < limit);
    for (;;) {
      const first = floor + contextStart(heard.slice(floor), start - floor);
      const end = stretchEnd(heard, start) ?? heard.length;
      const next = heard[end];
      if (!next) {
        if (limit === utterances.length && !final) return;
        const keepFrom = Math.min(limit + 1, utterances.length);
        yield { first, start, end, lastUtterance: limit, keepFrom };
        break;
      }
      const kept = heard[Math.max(floor, end - MAX_CONTEXT_LINES)] ?? next;
      yield {
        first,
        start,
        end,
        lastUtterance: next.utterance,
        keepFrom: kept.utterance,
      };
      start = end;
    }
    start = floor = heard.length;
  }
}

async function step(
  writer: Writer,
  input: FindingsInput,
): Promise<FindingsOutput> {
  const base = input.checkpoint;
  const lines = toLines(input.utterances);
  const readings: Reading[] = [];
  let checkpoint = base;
  let written = 0;
  for (const cut of cutsOf(input, lines)) {
    const after: FindingsCheckpoint = {
      utterance: base.utterance + cut.keepFrom,
      line:
        base.line +
        lines.filter((line) => line.utterance < cut.keepFrom).length,
      unread: base.line + cut.end,
      problem: checkpoint.problem,
    };
    if (cut.end > cut.start) {
      const stretch = {
        lines: lines.slice(cut.first, cut.end),
        start: cut.start - cut.first,
        problem: checkpoint.problem,
      };
      const key = stretchKey(writer.id, stretch);
      const known = input.known?.find(
        (old) => old.key === key && !old.fellBack,
      );
      if (!known && written++ === STRETCHES_PER_STEP) {
        return { checkpoint, readings, more: true };
      }
      const { findings, fellBack } =
        known ?? (await readStretch(writer, stretch));
      const line = base.line + cut.first;
      after.problem = problemAfter(findings, checkpoint.problem);
      readings.push({
        key,
        line,
        lastUtterance: base.utterance + cut.lastUtterance,
        findings: shifted(findings, line - (known?.line ?? 0)),
        fellBack,
        after,
      });
    }
    checkpoint = after;
  }
  return { checkpoint, readings, more: false };
}

export function createReader(writer: Writer): Reader {
  return { step: (input) => step(writer, input) };
}

/** Reads a whole visit. Progress is the share of its lines that were read. */
export async function readAll(
  writer: Writer,
  utterances: Utterance[],
  onProgress?: (share: number) => void,
): Promise<Reading[]> {
  const lineCount = toLines(utterances).length;
  const readings: Reading[] = [];
  for (let checkpoint = FINDINGS_START; checkpoint.unread < lineCount;) {
    const end = checkpoint.utterance + STEP_UTTERANCES;
    const output = await step(writer, {
      checkpoint,
      utterances: utterances.slice(checkpoint.utterance, end),
      final: end >= utterances.length,
    });
    readings.push(...output.readings);
    checkpoint = output.checkpoint;
    onProgress?.(checkpoint.unread / lineCount);
  }
  return readings;
}
