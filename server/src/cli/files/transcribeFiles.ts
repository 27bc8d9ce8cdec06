import { basename } from 'node:path';
import { toTranscript, type Utterance } from '@chartwren/core';
import { inspectFile } from '@chartwren/scribe/audio/decode';
import { transcribeRecording } from '@chartwren/scribe/wholeRecording';
import { eachFile, stopwatch, type Workbench } from './eachFile';
import { readBytes } from './input';

const SPEAKER_NAMES = {
  clinician: 'Clinician',
  patient: 'Patient',
  other: 'Other',
  unknown: 'Speaker',
};

/** Refuses a file that is plainly no recording before any model is loaded. */
export async function openRecording(file: string, bytes: Uint8Array) {
  const { seconds, container } = await inspectFile(bytes);
  const label = `Transcribing ${basename(file)}`;
  return async (bench: Workbench, onHeard?: (talk: Utterance[]) => void) => {
    const show = (done: number, total = seconds || 2 * done + 1) =>
      bench.bars.show({ label, done: (100 * done) / total, total: 100 });
    const listener = await bench.models.listener();
    const result = await transcribeRecording(
      listener,
      { bytes, container },
      (talk) => {
        show(talk.at(-1)?.end ?? 0);
        onHeard?.(talk);
      },
    );
    show(1, 1);
    return result;
  };
}

/** A turn on each line, in a form that `chartwren note` reads. */
function transcriptLines(utterances: Utterance[]): string[] {
  const lines: string[] = [];
  utterances.forEach(({ role, start, text }, i) => {
    const time = new Date(start * 1000).toISOString().slice(11, 19);
    const turn = `[${time.replace(/^00:/, '')}] ${SPEAKER_NAMES[role]}:`;
    const sameTurn = utterances[i - 1]?.role === role;
    lines.push(`${sameTurn ? lines.pop() : turn} ${text}`);
  });
  return lines;
}

export function transcribeFiles(
  files: string[],
  { json }: { json?: true },
): Promise<void> {
  return eachFile(files, {
    json,
    async work(file, bench) {
      const elapsed = stopwatch();
      const hear = await openRecording(file, await readBytes(file));
      return { file, ...(await hear(bench)), totalMs: elapsed() };
    },
    asText: ({ file, utterances }) =>
      [file, '', ...transcriptLines(utterances)].join('\n'),
    asJson: ({ utterances, audioSeconds, totalMs }) => ({
      transcript: toTranscript(utterances),
      timings: { audioSeconds, totalMs },
    }),
  });
}
