import { createHash } from 'node:crypto';
import type { Utterance } from '@chartwren/core';
import type { Line } from './finding';
import { problemAfter } from './format';
import { lastDrug } from './lastDrug';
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
import { contextStart, stretchEnd } from './stretches';
import type { Stretch, Writer } from './writer';

/** Keeps a step to a few seconds, so that a finished visit can go ahead. */
const STRETCHES_PER_STEP = 3;
/** How far back the last drug is looked for. */
const REMEMBERED_LINES = 24;

export function stretchKey(writerId: string, stretch: Stretch): string {
  const talk = stretch.lines.map(({ role, text }) => [role, text]);
  return createHash('sha256')
    .update(JSON.stringify([writerId, stretch.problem, stretch.start, talk]))
    .digest('hex');
}

interface Cut {
  /** The lines to chart. */
  start: number;
  end: number;
  /** The lines before them that are still remembered. */
  earlier: Line[];
  lastUtterance: number;
  /** The first utterance that later stretches can need. */
  keepFrom: number;
}

/**
 * The stretches that these utterances settle. A gap ends one as the end of the
 * visit does, and nothing before it is shown with what follows. So does a run
 * of fillers that is longer than a step can see past.
 */
function* cutsOf(
  { checkpoint, utterances, final }: FindingsInput,
  lines: Line[],
): Generator<Cut> {
  let start = checkpoint.unread - checkpoint.line;
  let keepFrom = 0;
  const before = (line: number) =>
    lines
      .slice(Math.max(0, line - REMEMBERED_LINES), line)
      .filter(({ utterance }) => utterance >= keepFrom);

  for (let isLast = false; !isLast;) {
    const inSight = utterances.slice(keepFrom, keepFrom + STEP_UTTERANCES);
    const toGap = inSight.findIndex(({ gap }) => gap);
    const limit = keepFrom + (toGap < 0 ? inSight.length : toGap);
    const heard = lines.filter(({ utterance }) => utterance < limit);
    const end = stretchEnd(heard, start) ?? heard.length;
    const next = heard[end];
    isLast = !next && toGap < 0 && inSight.length < STEP_UTTERANCES;
    if (isLast && !final) return;

    const earlier = before(start);
    if (next) keepFrom = before(end)[0]?.utterance ?? keepFrom;
    else keepFrom = toGap < 0 ? limit : limit + 1;
    yield {
      start,
      end,
      earlier,
      keepFrom,
      lastUtterance: next?.utterance ?? limit,
    };
    start = end;
  }
}

async function readCut(
  writer: Writer,
  { start, end, earlier }: Cut,
  lines: Line[],
  problem: string | null,
  known: Map<string, Reading>,
): Promise<Pick<Reading, 'key' | 'line' | 'findings' | 'fellBack'>> {
  const unseen = contextStart(earlier, earlier.length);
  const line = start - earlier.length + unseen;
  const stretch = {
    lines: lines.slice(line, end),
    start: start - line,
    problem,
  };
  const drug = lastDrug(earlier.slice(0, unseen));
  const key = stretchKey(`${writer.id} ${drug}`, stretch);
  const old = known.get(key);
  const { findings, fellBack } =
    old ?? (await readStretch(writer, stretch, drug));
  return {
    key,
    line,
    findings: shifted(findings, line - (old?.line ?? 0)),
    fellBack,
  };
}

async function step(
  writer: Writer,
  input: FindingsInput,
): Promise<FindingsOutput> {
  const base = input.checkpoint;
  const lines = toLines(input.utterances);
  const readings: Reading[] = [];
  // A stretch that the model server failed on is offered to it again.
  const usable = input.known?.filter(({ fellBack }) => !fellBack);
  const known = new Map(usable?.map((reading) => [reading.key, reading]));
  const isFresh = ({ key }: Reading) => !known.has(key);
  let checkpoint = base;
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
      if (readings.filter(isFresh).length === STRETCHES_PER_STEP) {
        return { checkpoint, readings, more: true };
      }
      const read = await readCut(writer, cut, lines, after.problem, known);
      after.problem = problemAfter(read.findings, after.problem);
      readings.push({
        ...read,
        line: base.line + read.line,
        findings: shifted(read.findings, base.line),
        lastUtterance: base.utterance + cut.lastUtterance,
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
