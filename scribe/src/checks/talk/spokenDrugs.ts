import { findDrugs, type DrugMention } from '../../drugs/lexicon';
import type { Line } from '../../findings/finding';
import { readDosing } from '../../note/reading/dosing';
import { contextAt } from '../context';
import { spokenDirections } from './directions';
import { linesIn, remembered, runningOn, type Span } from './passage';

export type Intent =
  | 'start'
  | 'continue'
  | 'refill'
  | 'increase'
  | 'decrease'
  | 'stop'
  | 'hold'
  | 'takes'
  | 'past'
  | 'rejected';

/** A drug as it comes up in the talk. */
export interface SpokenDrug {
  drug: DrugMention;
  index: number;
  /** What the words around it do with it, when they are plain. */
  intent: Intent | null;
  /** It is only spoken of as a possibility. */
  conditional: boolean;
  asked: boolean;
  directions: string;
  dose: string | null;
}

/** Words that may stand between a verb and its drug. */
const FILL = String.raw`(?: (?:you|him|her|me|on|with|of|the|that|this|those|your|his|her|my|an?|some|both|any|more|back|taking|using|giving|dose|prescription|for|little|baby|daily|low[- ]dose|[\d.]+|mg|mcg|units))* $`;
const NOT = String.raw`(?:not|never|\w+n't|dont)(?: (?:want|need|going|gonna|wanna|have|you|to|ever|just|be))*`;

function cues(
  rows: [Intent | null, string][],
  shape: (words: string) => string,
) {
  return rows.map(
    ([intent, words]) => [intent, new RegExp(shape(words), 'i')] as const,
  );
}

const BEFORE = cues(
  [
    [
      'continue',
      `${NOT} (?:stop|quit|skip|miss|change|increase|decrease|raise|lower|double|cut|go up|go down)\\w*|(?:no longer|\\w+n't) (?:needs?|have) to (?:hold|stop|skip)`,
    ],
    [
      'past',
      'stopped|(?:i|he|she) quit|used to (?:take|be on|use)|was (?:on|taking)|tried|finished|(?:took|taken) (?:(?:me|you|him|her) off|away)|switched from|never (?:picked up|filled|started|took)|came off|no longer (?:on|tak\\w+)',
    ],
    [
      'stop',
      `no more|stop(?:ping)?|discontinu\\w+|quit|(?<!hold )off|get rid|ditch|toss|throw (?:out|away)|done with|(?:was|is) your last|swap(?: out)?|instead of|in place of|(?<!nothing )(?:takes the place of|replaces)|(?:switch|change)\\w*(?: you)? from|${NOT} need`,
    ],
    [
      'rejected',
      `no|${NOT}(?: (?:take|taking|use|start|starting|give|giving|prescrib\\w+|put|do|doing|recommend|refill\\w*))?|avoid\\w*|stay away from|hold off|forget|scratch|cancel`,
    ],
    ['hold', 'hold|pause|skip'],
    [
      'increase',
      'increas\\w+|rais\\w+|doubl\\w+|bump\\w*(?: up)?|go(?:ing)? up|(?<!pick |follow |keep |keeping |picked |use |used |set |give |gave |end |ended |bring |brought |look )up',
    ],
    [
      'decrease',
      'decreas\\w+|reduc\\w+|lower\\w*|halve|cut(?: back| down)?|go(?:ing)? down|back (?:off|down)',
    ],
    ['refill', 'refill\\w*|renew\\w*'],
    [
      'continue',
      'continu\\w+|stay(?:ing)?|keep\\w*(?: up)?|stick|same|remain|on top of|in addition to',
    ],
    [
      'takes',
      "(?:i|he|she)(?: \\w+)? (?:takes?|uses?)|(?:^|(?<!(?:recommend|suggest|important|ask|sure|prefer|to) )(?:that|see|know|said|says?) )you(?: also| still)? (?:take|use)|(?:i'm|i am|s?he's|you're|you are|been|still|currently)(?: \\w+)? (?:on|taking|using)",
    ],
    [
      'start',
      "(?:re)?start(?:ing)?|begin|add(?:ing)?|prescrib(?:e|ing)|put(?:ting)? (?:you|him|her) on|try|giv(?:e|ing)|send(?:ing)?(?: in| over)?|call in|writ(?:e|ing)|(?:switch|change)\\w*(?: you)?(?: over)? to|take|use|recommend|let's do|we'll do|order",
    ],
  ],
  (words) => `\\b(?:${words})${FILL}`,
);
const AFTER = cues(
  [
    [
      'continue',
      'stays(?! in| off| out| away)|you keep|as is|no change|(?:is )?unchanged|same dose|continues',
    ],
    ['past', '(?:i|he|she) (?:quit|stopped|finished|gave up)'],
    [
      'stop',
      "(?:has|needs|got) to go(?! up| down| back| in| on| with)|(?:is )?(?:done|gone|finished)|is out|off(?=,)|can go(?=[,.])|(?:we|you)(?:'ll| can| will)? stop|stops|goes away|comes off",
    ],
    ['increase', '(?:goes |going |(?:has|needs) to go )?up to'],
    ['decrease', '(?:goes |going |back )?down to|in half'],
  ],
  (words) => `^,? (?:${words})\\b`,
);
const ENDINGS: (Intent | null)[] = ['stop', 'hold', 'rejected'];
const POSSIBILITY =
  /\b(?:(?:we|i) (?:could|might|may)|(?:we|you)(?:'d| would) be|(?:ideally|normally|usually|ordinarily),? (?:i|we)(?:'d| would)|consider\w*|think(?:ing)? about|talk(?:ing)? about|down the (?:road|line)|someday|next step|eventually|hope\w*|goal)\b/i;
/** "No better by Friday, we get a scan." */
const UNSPOKEN_IF =
  /^\W*(?:(?:no|not|any) (?:better|worse|luck|improvement)[^,]*\b(?:by|in|after)\b|(?:no|normal|negative|positive|abnormal)(?: \w+){0,2}, (?:and )?(?:we|you) (?!will|are|can|need|should|have|do|did|ha[sd]|just|were)|should (?:it|that|you|the)|otherwise|failing that|worst case|only then)|\bwould mean\b|\b(?:plan b|fallback|last resort)\b/i;
const POLITE_IF =
  /\b(?:see|out|check|know|wonder\w*|ask\w*) if\b|\bif (?:that's|it's|that is|you're|you are) (?:okay|ok|alright|all right|fine|willing|up for|agreeable)|\bif you(?:'d)? (?:don't mind|want|like|need|can|could|would)\b/gi;

/** True when the words at `start` follow an "if" or a "we could". */
export function isOnlyPossible(text: string, start: number): boolean {
  const lead = text.slice(0, start).replace(POLITE_IF, '');
  const clause =
    lead
      .split(
        /\b(?:but|so|okay|(?:i'm|we're) also|and (?:then |also )?(?:i|we)|for now|in the meantime|meanwhile|today)\b/i,
      )
      .at(-1) ?? '';
  const near = clause.split(' ').slice(-20).join(' ');
  return (
    /\b(?:if|unless)\b/i.test(near) ||
    UNSPOKEN_IF.test(near) ||
    POSSIBILITY.test(near.split(' ').slice(-9).join(' '))
  );
}

/** The words after a drug go straight on to a condition: "if you get dizzy". */
export function waitsOnSomething(after: string): boolean {
  const [clause = ''] = after.replace(POLITE_IF, '').split(/[,;]| and /);
  return /\b(?:if(?! needed)|unless|once (?:you|we|it|the))\b/.test(clause);
}

const readLine = remembered(({ text }: Line) => {
  const drugs = findDrugs(text);
  let intent: Intent | null = null;
  return drugs.map((drug, at) => {
    const lead = text.slice(drugs[at - 1]?.end ?? 0, drug.start);
    const after = text.slice(drug.end, drugs[at + 1]?.start);
    const isListed =
      at > 0 && /^,? (?:(?:and|or) )?(?:the |your |my )?$/.test(lead);
    const [own = null] =
      AFTER.find(([, cue]) => cue.test(after)) ??
      BEFORE.find(([, cue]) => cue.test(lead)) ??
      [];
    const isAddedTo =
      intent === 'start' &&
      /\badd/i.test(text.slice(0, drug.start)) &&
      / to (?:the |your )$/.test(lead);
    // In "no Percocet, ibuprofen 600", the dose starts a new thought.
    const inherits =
      isListed &&
      !(lead === ', ' && /^,? \d/.test(after) && ENDINGS.includes(intent));
    intent = (isAddedTo ? 'continue' : own) ?? (inherits ? intent : null);
    const leadingDose =
      /\d[\d.,]*(?: (?:mg|mcg|g|units|mL))?(?= of (?:the )?$)|\d[\d.,]* (?:mg|mcg)(?= $)/.exec(
        lead,
      );
    const directions =
      `${leadingDose?.[0] ?? ''} ${spokenDirections(after)}`.trim();
    return {
      drug,
      intent,
      conditional: isOnlyPossible(text, drug.start),
      asked: contextAt(text, drug.start, drug.end).asked,
      directions,
      dose: readDosing(
        directions.replace(/^(?:[a-z]+ )(?=\d)(?<!every |for |in |to )/i, ''),
      ).dose,
    };
  });
});

/** A list of drugs that was cut between lines keeps its verb. */
function readOn(lines: Line[], index: number, line: Line) {
  const own = readLine(line);
  const before = lines[index - 1];
  const isCutList =
    /^(?:and|or) (?:the |your )?$/.test(
      line.text.slice(0, own[0]?.drug.start),
    ) && runningOn(lines, index).offset > 0;
  if (!before || !isCutList || own.some(({ intent }) => intent)) return own;
  const intent = readLine(before).at(-1)?.intent ?? null;
  return own.map((spoken) => ({ ...spoken, intent }));
}

export function spokenDrugs(lines: Line[], span: Span): SpokenDrug[] {
  return linesIn(lines, span).flatMap(([index, line]) =>
    readOn(lines, index, line).map((spoken) => ({ ...spoken, index })),
  );
}
