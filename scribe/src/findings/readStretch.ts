import type { Finding } from './finding';
import { problemAfter } from './format';
import { withLastDrug } from './lastDrug';
import { contextStart } from './stretches';
import type { Stretch, Writer } from './writer';

export function shifted(findings: Finding[], lines: number): Finding[] {
  return findings.map((finding) => ({
    ...finding,
    first: finding.first + lines,
    last: finding.last + lines,
  }));
}

/** An answer that was cut short is thrown away, and each half read alone. */
async function readWhole(writer: Writer, stretch: Stretch): Promise<Finding[]> {
  const { findings, complete } = await writer.write(stretch);
  if (complete) return findings;
  const { lines, start } = stretch;
  if (lines.length - start === 1) {
    const text = `"${lines[start]?.text}"`;
    const quoted = {
      first: start,
      last: start,
      corrects: false,
      confidence: 0,
    };
    return [{ ...quoted, kind: 'story', text, problem: null }];
  }
  const middle = Math.ceil((start + lines.length) / 2);
  const early = await readPart(writer, stretch, start, middle);
  const problem = problemAfter(early, stretch.problem);
  const late = await readPart(
    writer,
    { ...stretch, problem },
    middle,
    lines.length,
  );
  return [...early, ...late];
}

async function readPart(
  writer: Writer,
  { lines, problem }: Stretch,
  start: number,
  end: number,
): Promise<Finding[]> {
  const first = contextStart(lines, start);
  const part = {
    lines: lines.slice(first, end),
    start: start - first,
    problem,
  };
  return shifted(await readWhole(writer, part), first);
}

/** A stretch's findings. `drug` is the last one named before its lines. */
export async function readStretch(
  writer: Writer,
  stretch: Stretch,
  drug: string | null,
): Promise<{ findings: Finding[]; fellBack: boolean }> {
  let fellBack = false;
  const watched: Writer = {
    id: writer.id,
    async write(part) {
      const written = await writer.write(part);
      fellBack ||= Boolean(written.fellBack);
      return written;
    },
  };
  const findings = [];
  for (const finding of await readWhole(watched, stretch)) {
    findings.push(
      drug
        ? await withLastDrug(watched, finding, stretch.lines, drug)
        : finding,
    );
  }
  return { findings, fellBack };
}
