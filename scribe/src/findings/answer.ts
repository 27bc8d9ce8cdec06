import { capitalised } from '../text/words';
import { beliefIn, Citing, fulfils } from './citing';
import type { Critic } from './critic';
import type { Finding } from './finding';
import {
  END,
  isFiled,
  kindOf,
  markOf,
  NO_PROBLEM,
  problemAfter,
  START,
  type Choice,
} from './format';
import type { Grounding } from './grounding';
import { saidNumbers } from './saidNumbers';
import { signsOf } from './signs';
import type { Tape } from './tape';
import { choosePiece, isEndedBy, type Body } from './wording';
import type { Stretch, Written } from './writer';

const MARKS_IN_HEAD = 2;
const BODY = /^(!?)(?: \[([^\]]+)\])?(.*)$/;

/** Writes a finding from its second mark on. Undefined if it cannot be ended. */
async function writeBody(
  tape: Tape,
  { lines, problem }: Stretch,
  grounding: Grounding,
  last: number,
): Promise<{ body: Body; chances: number[]; following: Choice[] } | undefined> {
  let choice = (await tape.write(markOf(last))).find(({ piece }) =>
    kindOf(piece),
  );
  const kind = kindOf(choice?.piece);
  if (!kind) return undefined;

  const talk = (end?: number) =>
    [problem, ...lines.slice(0, end).map(({ text }) => text)].join(' ');
  // What "it" means lies before the cited lines, or in the one after them.
  const grounds = grounding(talk(last + 2), kind);
  const body = { kind, text: '', numbers: saidNumbers(talk()), grounds };
  for (const chances: number[] = []; choice;) {
    chances.push(choice.chance);
    const following = await tape.write(choice.piece);
    choice = choosePiece(body, following);
    if (choice && isEndedBy(body, choice.piece))
      return { body, chances, following };
    body.text += choice?.piece ?? '';
  }
  return undefined;
}

function readBody({ kind, text }: Body, current: string | null) {
  const [, corrects, named, sentence = ''] = BODY.exec(text) ?? [];
  const heading = named ? capitalised(named.trim()) : current;
  return {
    kind,
    text: capitalised(sentence.trim()),
    problem: isFiled(kind) && heading !== NO_PROBLEM ? heading : null,
    corrects: Boolean(corrects),
  };
}

function isRepeat(
  finding: Finding,
  made: Finding[],
  current: string | null,
): boolean {
  const { kind, text, problem, corrects } = finding;
  if (problemAfter([finding], current) !== current) return false;
  // A correction may go back to what was said before the last finding.
  return made
    .slice(corrects ? -1 : 0)
    .some(
      (old) =>
        old.kind === kind && old.text === text && old.problem === problem,
    );
}

/** Writes a stretch's findings, taking only tokens that fit the format. */
export async function writeAnswer(
  tape: Tape,
  stretch: Stretch,
  grounding: Grounding,
  critic: Critic,
): Promise<Written> {
  const findings: Finding[] = [];
  const citing = new Citing(stretch);
  let choices = await tape.write(START);
  for (;;) {
    const opening = citing.open(choices, findings);
    if (!opening || opening === END)
      return { findings, complete: opening === END };

    const place = tape.length;
    const { first } = opening;
    const last = citing.lastLine(opening, await tape.write(markOf(first)));
    const written = await writeBody(tape, stretch, grounding, last);
    if (!written) return { findings, complete: false };

    const { body, chances, following } = written;
    const current = problemAfter(findings, stretch.problem);
    const finding = {
      ...readBody(body, current),
      first,
      last,
      confidence: Math.min(...chances),
    };
    if (!fulfils(finding, opening)) {
      tape.rewind(place);
    } else if (isRepeat(finding, findings, current)) {
      tape.rewind(place);
      choices = choices.filter(({ piece }) => piece !== markOf(first));
    } else {
      const effort = {
        chances: [beliefIn(finding, choices), ...chances],
        states: (layer: number) => tape.states(layer, place + MARKS_IN_HEAD),
      };
      // One that ends in the earlier lines was charted with them.
      if (last >= stretch.start) {
        const verdicts = critic(signsOf(finding, effort, stretch.lines));
        findings.push({ ...finding, verdicts });
      }
      choices = following;
    }
  }
}
