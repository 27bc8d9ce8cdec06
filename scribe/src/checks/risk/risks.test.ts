import { expect, test } from 'vitest';
import { labelledTalk } from '../../../../test/support/labelledTalk';
import { gatherFacts } from '../../note/gatherFacts';

/** The facts, after a "?" if marked, when the writer gave every token this chance. */
function written(script, chance) {
  const { utterances, findings } = labelledTalk(script.replaceAll(' | ', '\n'));
  const chances = Array(10).fill(chance);
  return gatherFacts(
    utterances,
    findings.map((it) => ({ ...it, chances })),
  ).facts.map(({ text, doubt }) => `${doubt ? '? ' : ''}${text}`);
}

test.each([
  ['D The biopsy was normal. | > 1 result', 'Biopsy normal.'],
  ['P I take warfarin. | > 1 medication', 'Takes warfarin.'],
])(
  '%s %s passes the checks, and is marked if the writer doubted it all',
  (talk, text) => {
    expect(written(`${talk} ${text}`, 0.95)).toEqual([text]);
    expect(written(`${talk} ${text}`, 0.02)).toEqual([`? ${text}`]);
  },
);
