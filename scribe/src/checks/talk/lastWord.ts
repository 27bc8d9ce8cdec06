import type { DrugMention } from '../../drugs/lexicon';
import type { Line } from '../../findings/finding';
import { isOnlyPossible } from './spokenDrugs';
import { isSameSubject, remarksIn, threadOf, type Remark } from './threads';

export interface LastWord {
  fate: 'ended' | 'goesOn';
  remark: Remark;
}

export const LONG_AGO = String.raw`(?:(?:in|for) (?:months|years|ages)|since (?:last )?(?:the )?(?:year|spring|summer|fall|winter|christmas|january|february|march|april|may|june|july|august|september|october|november|december|20\d\d))\b`;
const IN_THE_BIN = String.raw`(?:in|into|to|down) the (?:trash|garbage|(?:take-back )?bin|toilet)`;
/** In these patterns "@" stands for the drug, by its name or by a pronoun. */
const ENDS = new RegExp(
  [
    String.raw`\b(?:stop\w*|discontinu\w+|quit\w*|ditch\w*|toss\w*|scrap\w*|cancel\w*|retir\w+|rid of|(?:done|finished|through) with|no more(?: of)?|(?:cross|strike|scratch|c[ao]me|coming|been|went|got|get|you|me|him|her|myself|i'm|s?he's) off(?: of)?|(?:thr[eo]w\w*|cut) (?:out|away)|ga?i?ve up(?: on)?|(?:good)?bye to|the (?:end|last) of|your last)(?: taking| using)? @`,
    String.raw`\b(?:thr[eo]w\w*|put|cross|cut|dump) @ (?:out|away|off|${IN_THE_BIN})\b`,
    String.raw`\b(?:won't|not|never)(?: going to| be)? go(?:ing)? back (?:to|on) @(?=\W*$|,)`,
    String.raw`\b(?:don't|do not|never) (?:ever )?(?:take|give (?:him|her)|use) @ (?:ever )?again(?=\W*$)`,
    String.raw`\bha(?:ve|s)(?:n't| not) (?:taken|given(?: him| her)?|touched) (?:@|any) ${LONG_AGO}`,
    String.raw`\bused to (?:take|be on) @(?=\W*$|,)`,
    String.raw`@(?:'s| is| are| was) (?:history|done|finished|over with|an? no\b|out\b(?! of))`,
    String.raw`@(?:'s| is)?(?: com(?:es|ing))? off (?:the table|(?:the|your) list)|tak(?:e|ing) @ off (?:the|your|his|her) (?:med\w* )?list`,
    String.raw`\bdrop(?:ping)? @ (?:altogether|completely|entirely)`,
    String.raw`(?:don't|do not) want (?:you|him|her) (?:on|taking|to take) @(?= any ?more| again|\W*$)`,
    String.raw`@ (?:(?:has|have|needs?|got) to|can|must|should) (?:stop|retire|go(?=\W*$|,))`,
    String.raw`@ (?:stops|ends|(?:goes|go|can go) ${IN_THE_BIN})`,
    String.raw`(?:n't|\bnot) (?:take|taking|use|using|on|need) @ any ?more`,
  ].join('|'),
  'i',
);
const GOES_ON =
  /\b(?:continu|stay|keep|stick|same|still|unchanged|(?:as|like) (?:it is|is|usual|before|always|ever)|resum|restart|carry on|back on|again|refill|leave)|(?:n't|\bnot|\bno) (?:\w+ )?(?:touch|chang|mess)/i;
const NOT_MEANT =
  /(?:\b(?:not|never|no need|before|when|whenever|once|until|after|want\w*|wish|like|love|tr(?:y|ied)|almost|nearly|about|thought|who|maybe|because you)\b|n't)(?! you)[^,]*$/i;
const FOR_A_TIME =
  /^[^,]*\b(?:if|when|once|until|after|before|for (?:a|\d)|in \d|sometimes|in (?:the|my) (?!trash|garbage|bin|spring|summer|fall|winter|hospital)\w+)\b/i;
/** "Stop taking it at night" changes how it is taken. */
const IN_ONE_WAY =
  /^ (?:at (?:night|bedtime)|on an empty|with(?:out)?|so (?:often|late|early)|every|twice|personally|the (?:morning|night|day))\b/i;
const BLAMES =
  /\b(?:from|since|because of|due to|caused by|effects? of|blame) (?:starting )?@|@(?:'s| is| was| can| could| may)?(?: \w+){0,2} (?:culprit|caus\w+|to blame|behind|doing (?:this|that|it)|does (?:this|that))/i;
const SOME_DRUG =
  /\b(?:(?:that|this|those|these) (?:pill|tablet|capsule|medicine|medication|drug)|(?:that|this|those) bottle)s?\b(?! of)/gi;
const PRONOUN = new RegExp(
  String.raw`${SOME_DRUG.source}|\b(?:(?:that|this|those) (?:ones?|stuff)|(?:it|that)(?!'s (?:done|finished))|those|them)\b`,
  'gi',
);
const TAKING_IT =
  /\b(?:stop(?:ping)?|discontinue|taking|don't take|(?:you|him|her) off(?: of)?) (?:it|that|them|those)\b/i;
const EXPIRED = /\b(?:expire[ds]|out of date|past (?:its|the|their) date)\b/i;
const DISCARDS = /\b(?:thr[eo]w|toss|dump|rid of|trash|garbage|bin\b)/i;
const NEARBY = 3;

function withDrugAsSign({ text, distance, about }: Remark): string {
  const names = about.flatMap(({ drug, described }) =>
    distance ? [] : (described ?? drug?.spoken ?? []),
  );
  return names
    .reduce((words, name) => words.replace(name, '@'), text)
    .replace(/\b(?:the|your|my|his|her|that) (?:\w+ )??@/gi, (named) =>
      /\b(?:last|end)\b/.test(named) ? named : '@',
    );
}

/** The lines before it show an ending to be of one old bottle, or under an "if". */
function isQualified(
  { index, text, distance, byClinician }: Remark,
  all: Remark[],
): boolean {
  const near = all.filter(
    (it) => index - NEARBY <= it.index && it.index <= index,
  );
  if (DISCARDS.test(text) && near.some((it) => EXPIRED.test(it.text)))
    return true;
  const before = near.find((it) => it.index === index - 1);
  return (
    distance > 0 &&
    before?.byClinician === byClinician &&
    /^(?:(?:and|but) )?if\b/i.test(before.text) &&
    !/\b(?:today|tonight|now|but|either way|anyway)\b/i.test(text)
  );
}

function fateIn(
  remark: Remark,
  all: Remark[],
  pronouns = PRONOUN,
): LastWord['fate'] | undefined {
  const named = withDrugAsSign(remark);
  // A pronoun that comes before the name is of something else.
  const words = named.replace(pronouns, (pronoun, at: number) =>
    at > named.indexOf('@') ? '@' : pronoun,
  );
  const ending = ENDS.exec(words);
  if (!ending) return GOES_ON.test(words) ? 'goesOn' : undefined;
  const rest = words.slice(ending.index + ending[0].length);
  const isMeant =
    !NOT_MEANT.test(words.slice(0, ending.index)) &&
    !isOnlyPossible(words, ending.index) &&
    !FOR_A_TIME.test(rest) &&
    !IN_ONE_WAY.test(rest) &&
    // A patient whose drug "is out" has none left.
    (remark.byClinician || !/^@.* out$/.test(ending[0])) &&
    !isQualified(remark, all);
  return isMeant && !GOES_ON.test(rest) ? 'ended' : 'goesOn';
}

/** The clinician ends "that pill", which is a drug however long ago it was named. */
export function takesAway(remark: Remark, _at: number, all: Remark[]): boolean {
  const { byClinician, asked, distance, text } = remark;
  return (
    byClinician &&
    !asked &&
    distance > 0 &&
    (text.search(SOME_DRUG) >= 0 || TAKING_IT.test(text)) &&
    fateIn(remark, all, TAKING_IT.test(text) ? PRONOUN : SOME_DRUG) === 'ended'
  );
}

function statementsOn(drug: DrugMention, lines: Line[]): Remark[] {
  return threadOf(drug, lines).filter(
    ({ asked, strayed, distance, about }) =>
      !asked &&
      !strayed &&
      distance <= NEARBY &&
      about.some((subject) => subject.drug?.name === drug.name),
  );
}

/** Whether the drug goes on, by the last thing that anyone said about that. */
export function lastWordOn(
  drug: DrugMention,
  lines: Line[],
): LastWord | undefined {
  const word = statementsOn(drug, lines)
    .flatMap((remark) => {
      const fate = fateIn(remark, remarksIn(lines));
      return fate ? { fate, remark } : [];
    })
    .at(-1);
  // What is said later of several drugs at once cannot be read, and may undo it.
  const shared = remarksIn(lines).findLast(
    ({ about, distance, asked }) =>
      distance === 0 &&
      !asked &&
      about.some((it) => it.drug?.name === drug.name) &&
      about.some((it) => !isSameSubject(it, { ...drug, drug })),
  );
  return word && word.remark.index > (shared?.index ?? -1) ? word : undefined;
}

/** Where someone puts a trouble down to the drug. */
export function blameOn(drug: DrugMention, lines: Line[]): Remark | undefined {
  return statementsOn(drug, lines).findLast((remark) => {
    const words = withDrugAsSign(remark);
    return (
      BLAMES.test(words) &&
      !/\b(?:not|better|improv\w+|good|great)\b|n't/i.test(words)
    );
  });
}
