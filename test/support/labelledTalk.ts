import { factKindSchema, SOAP_TEMPLATE, type Note } from '@chartwren/core';
import type { Finding } from '@chartwren/scribe/findings/finding';
import { toLines } from '@chartwren/scribe/findings/lines';
import { draftNote } from '@chartwren/scribe/note/draftNote';
import { gatherFacts } from '@chartwren/scribe/note/gatherFacts';
import { parseTranscript } from '@chartwren/scribe/text/parseTranscript';

const SPEAKERS: Record<string, string> = {
  D: 'doctor',
  P: 'patient',
  O: 'other',
};
const LABEL = /^> (\d+) (\w+)(!?)(?: \[(.+?)\])? ?(.*?)(?: @([\d.]+))?$/;

/**
 * Talk with a writer's findings among it. A row is a turn ("D Any fever?") or
 * a finding that cites the lines above: "> 2 plan! [Gout] Stop it. @0.2" cites
 * two, corrects something, and has a confidence of 0.2.
 */
export function labelledTalk(script: string) {
  const turns: string[] = [];
  const findings: Finding[] = [];
  for (const row of script.trim().split(/\n\s*/)) {
    const [
      ,
      count,
      kind,
      corrects,
      problem = null,
      text = '',
      confidence = 0.9,
    ] = LABEL.exec(row) ?? [];
    if (!count) {
      turns.push(`${SPEAKERS[row.charAt(0)]}: ${row.slice(2)}`);
      continue;
    }
    const { length } = toLines(parseTranscript(turns.join('\n')));
    findings.push({
      kind: factKindSchema.parse(kind),
      text,
      problem,
      first: length - Number(count),
      last: length - 1,
      corrects: corrects === '!',
      confidence: Number(confidence),
    });
  }
  return { utterances: parseTranscript(turns.join('\n')), findings };
}

/** Each fact's words, after a "?" if it is marked. `verdicts` are the critic's, for every finding. */
export function charted(
  script: string,
  verdicts?: Finding['verdicts'],
): string[] {
  const { utterances, findings } = labelledTalk(script.replaceAll(' | ', '\n'));
  return gatherFacts(
    utterances,
    findings.map((it) => ({ ...it, verdicts })),
  ).facts.map(
    ({ text, problem, doubt }) => `${doubt ? '? ' : ''}${text || problem}`,
  );
}

export function noteFrom(script: string, template = SOAP_TEMPLATE): Note {
  return draftNote({ ...labelledTalk(script), template });
}

export function textOf(note: Note): string {
  return note.sections.map(({ body }) => body).join('\n');
}
