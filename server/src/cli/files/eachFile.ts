import { stripVTControlCharacters } from 'node:util';
import { ChartwrenError } from '@chartwren/core';
import { scribeOnDemand } from '@chartwren/scribe/scribe';
import { readSettings } from '../../settings';
import { scribeOptions } from '../../work/scribeOptions';
import { ProgressBars } from '../progress';

function openWorkbench() {
  const bars = new ProgressBars();
  const models = scribeOnDemand({
    ...scribeOptions(readSettings()),
    onProgress: bars.show.bind(bars),
  });
  return { bars, models };
}
export type Workbench = ReturnType<typeof openWorkbench>;

interface Job<Result> {
  json: boolean | undefined;
  work: (file: string, bench: Workbench) => Promise<Result>;
  asText: (result: Result) => string;
  asJson: (result: Result) => object;
}

/** Prints each file's result in order. One that fails stops no other. */
export async function eachFile<Result>(
  files: string[],
  { json, work, asText, asJson }: Job<Result>,
): Promise<void> {
  const bench = openWorkbench();
  for (const file of files) {
    try {
      const result = await work(file, bench).finally(() => bench.bars.end());
      console.log(
        json
          ? JSON.stringify({ file, ...asJson(result) })
          : stripVTControlCharacters(`${asText(result)}\n`),
      );
    } catch (failure) {
      const code =
        failure instanceof ChartwrenError ? failure.code : 'internal';
      const { message } = failure as Error;
      if (json) console.log(JSON.stringify({ file, error: { code, message } }));
      else console.error(`${file}: ${message} (${code})`);
      process.exitCode = 1;
    }
  }
}

export function stopwatch(): () => number {
  const began = performance.now();
  return () => Math.round(performance.now() - began);
}
