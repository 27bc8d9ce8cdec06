import { factKindSchema, placeFacts, SOAP_TEMPLATE } from '@chartwren/core';
import { fileByProblem } from '@chartwren/scribe/note/assembly/filing';
import { pronounOf } from '@chartwren/scribe/note/assembly/pronoun';
import { mergeRepeats } from '@chartwren/scribe/note/assembly/repeats';
import { sectionText } from '@chartwren/scribe/note/assembly/sectionText';

/**
 * A SOAP note from findings that skip the checks. Each line is
 * "kind [Problem] Sentence.", with "?" after the kind when it is marked.
 */
export function assembled(...lines: string[]) {
  const checked = lines.map((line, at) => {
    const [, kind, mark, problem = null, text = ''] =
      /^(\w+)(\??) (?:\[(.+?)\] ?)?(.*)$/.exec(line) ?? [];
    return {
      kind: factKindSchema.parse(kind),
      problem,
      text,
      evidence: [at],
      doubt: mark ? 'Not said' : null,
    };
  });
  const facts = mergeRepeats(fileByProblem(checked));
  const sections = placeFacts(SOAP_TEMPLATE, facts).sections.map((placed) =>
    sectionText(placed, facts, pronounOf(facts, [])),
  );
  const sentences = sections.flatMap((section) => section.sentences);
  return {
    sentences,
    texts: sentences.map(({ text }) => text),
    bodies: sections.map(({ body }) => body),
  };
}

export function textsOf(kind: string, findings: string[]): string[] {
  return assembled(...findings.map((it) => `${kind} ${it}`)).texts;
}
