import { ChartwrenError } from '@chartwren/core';
import type { Row } from '../tables/diagnosisTable';
import type { SourceKind } from '../tables/schema';

/** A publisher's file, wherever it was found. */
export interface TextFile {
  /** Its path under the folder, for messages. */
  name: string;
  text(): AsyncIterable<string> | Iterable<string>;
}

/** A file that was read to its end, and is ready to be stored. */
export interface Parsed {
  kind: SourceKind;
  edition: string;
  valid?: { from: string; to: string };
  /** How many entries it has, which tells a whole file from a part. */
  entries: number;
  codes?: (Row & { type?: string; parts?: string })[];
  terms?: { phrase: string; code: string }[];
  exclusions?: { code: string; excluded: string }[];
}

export function refusal(
  { name }: { name: string },
  why: string,
  cause?: unknown,
): ChartwrenError {
  return new ChartwrenError('unsupported_format', `${name} ${why}.`, { cause });
}

/** Calls `read` with each line that is not blank, and its number. */
export async function eachLine(
  file: TextFile,
  read: (line: string, number: number) => void,
): Promise<void> {
  const longestLine = 100_000;
  let rest = '';
  let number = 0;
  const take = (line: string) => {
    number++;
    if (line.trim()) read(line.trimEnd(), number);
  };
  for await (const piece of file.text()) {
    const lines = (rest + piece).split('\n');
    rest = lines.pop() ?? '';
    if (rest.length > longestLine) throw refusal(file, 'is not made of lines');
    lines.forEach(take);
  }
  take(rest);
}
