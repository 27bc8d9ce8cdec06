import { OTHER_PERSON } from './people';

/** How a sentence holds a term, after the ConText algorithm. */
export interface Context {
  negated: boolean;
  uncertain: boolean;
  /** It follows an "if", or is something to watch for. */
  conditional: boolean;
  /** It belongs to someone other than the patient. */
  other: boolean;
  past: boolean;
  /** It is part of a question. */
  asked: boolean;
}

const REACH = 240;

function anyOf(alternatives: string): RegExp {
  return new RegExp(`\\b(?:${alternatives})\\b`, 'i');
}

const SENTENCE_END = /[.!?](?=\s|$)|\n/;
const NEW_SUBJECT =
  "i|i'm|i've|it|it's|that's|this is|you|you're|you've|we|he|she|they|there's|my|your|what";
const TURN = new RegExp(
  String.raw`;|\b(?:but|however|although|though|except|aside from|apart from|other than|besides|because|due to|secondary to|which|reports?|endorses|positive for|instead)\b|(?:,|\band|\bso) (?=(?:${NEW_SUBJECT})\b)|, (?=(?:so|just|only|now|all (?:i|s?he)|for(?! example| instance)|has|takes|start|continue)\b)`,
  'i',
);

/** These look like negations and deny nothing that follows them. */
const NOT_A_DENIAL =
  /\b(?:no(?:pe)?,|no (?:better|worse|doubt|question|wonder|idea|matter|(?:\w+ )?(?:relief|improvement))|no change in|without (?:\w+ )?(?:relief|improvement|warning)|not (?:only|just|sure|certain|at goal|been ruled out|ruled out)|(?:not|\w+n'?t) (?:well[- ]|really |much |been |getting )?(?:controlled|improv\w+|better|help\w*|relieved|stop\w*|quit|shake|go away|get rid|tolerate|stand|sleep|take|know|remember|believe how|worry)|can(?:not|'t) (?:rule out|exclude)|if not)(?!\w)/gi;
const DENIAL =
  /\b(?:no|not|never|without|neither|nor|none of|den(?:y|ies|ied|ying)|negative for|free of|absence of|absent|rule[sd] out|cannot|nothing|doubt|(?:do|does|did|is|was|are|were|has|have|had|ca|wo|would|could|ai)n'?t)\b/i;
const DENIAL_AFTER =
  /^(?:[ -]free\b|\s*[:,-]?\s*(?:(?:is|are|was|were|has been|have been|seems?|came back) )?(?:(?:very|highly|also) )?(?:ruled out|excluded|off the (?:table|list)|out of the picture|unlikely|absent|denied|doubted|negative\b(?! for)|not (?:present|seen|found|suspected|likely))|\s*[:,] ?(?:no|none|nope|never)\s*$)/i;

const HEDGE = anyOf(
  "(?:un)?likely|probabl[ey]|possibl[ey]|possibility|maybe|perhaps|might|may need|(?:could|may) (?:\\w+ )?(?:be|have)|suspect\\w*|suspicio\\w+|concern(?:ed|ing|s)?|worr(?:y|ied|ies)|consistent with|overlaps? with|(?:fits?|aligns?|in keeping)(?: best)? with|suggest(?:s|ive)|think(?:ing)?|thought|believe|guess|hunch|bet|betting|leaning|money'?s on|wonder\\w*|(?:looks?|looking|sounds?|sounding|seems?|feels?|smells?|acts?|acting) (?:\\w+ ){0,3}like|seems?|appears?|presum\\w+|working diagnosis|differential|questionable|question of|points? (?:to|towards?)|rul(?:e|ing) out|r/o|exclude|versus|vs|whether|(?:check|test|screen|look|evaluat|swab|assess)\\w* (?:\\w+ ){0,2}for|make sure|ensure|not sure|unsure|chance of|risk (?:of|for)",
);
const HEDGE_AFTER =
  /^(?:\s*\?|[^,;]{0,20} until proven|[^,;]{0,30}?\b(?:is|are|remains?|seems?) (?:\w+ ){0,2}(?:likely|possib\w+|probable|suspected|concern|guess|suspicion|hunch|bet)\b|[ ,(]+(?:versus|vs|most likely|probably|possibly|maybe|suspected|i think|i suspect)(?:\s*[,)]|\s*$|(?<=versus|vs)))/i;

const CONDITION =
  /\b(?:if|unless|in case|in the event|otherwise|(?<!\w )had (?:it|that|this)(?= (?:not |been|gone|come))|should (?:you|it|he|she|they|symptoms)|(?:watch|monitor|look out|be alert)\w* (?:out )?for|precautions|warning signs|(?:call|return|seek)\b.{0,40}\b(?:for|with)|(?:can|may|could|might) (?:cause|lead to|give you)|to prevent)\b/i;

const OTHER = new RegExp(
  String.raw`\b(?:family|fhx?|(?<!\b(?:with|to|at|per|by|as an?|since|visiting|for|from) (?:\w+ )?)${OTHER_PERSON}\b(?!(?:'s)? (?:\w+ )?(?:report|say|said|tell|told|think|thought|notic|note|state|found|saw|made|make|want|ask|brought|drove|gave|worr|den[iy])))`,
  'i',
);
const OTHER_AFTER = new RegExp(
  String.raw`^ ${OTHER_PERSON}\b|^[^,;]{0,20}\b(?:runs? in|(?:in|on) (?:\w+ ){0,2}(?:family|${OTHER_PERSON}))\b`,
  'i',
);
const SELF =
  /\b(?:i(?! (?:think|mean|guess|believe|know))|you(?! know)|patient|mine)\b/i;

export const FIGURE_OF_SPEECH =
  /\b(?:i read|(?:i|just) about|nearly|could(?:'ve| have))\b/i;

const PAST = anyOf(
  'history of|h/o|hx of|s/p|status post|used to|prior|previous(?:ly)?|former(?:ly)?|remote|resolved|childhood|years (?:ago|back)|back in',
);
const PAST_AFTER =
  /^[^;]{0,40}?\b(?:years? (?:ago|back)|last year|as an? (?:child|kid|teen\w*|baby)|in (?:childhood|college|the past|remission|(?:19|20)\d\d)|at age|resolved)\b/i;

const QUESTION_OPENING =
  /^\s*(?:(?:and|so|okay|ok|now|well|but|alright|all right|sure|good|great|yeah),? )*(?:any\b|(?:do|did|does|are|is|was|were|have|has|can|could|would) (?:you|he|she|they|it|there|your|anyone|anything)\b|(?:how|what) about\b|how (?:long|much|many|often|are|is)\b|how's\b|ever\b)/i;

/** Talk may have no punctuation, so a question is also known by its opening. */
export function isQuestion(sentence: string): boolean {
  if (/\?\s*$/.test(sentence))
    return !/, (?:okay|ok|all ?right|did you (?:know|hear)|can you believe it)\?\s*$/i.test(
      sentence,
    );
  return !/[.!]\s*$/.test(sentence) && QUESTION_OPENING.test(sentence);
}

/** How the words from `start` to `end` are held in their sentence. */
export function contextAt(text: string, start: number, end: number): Context {
  const plain = (part: string) => part.replaceAll('’', "'");
  const preceding = plain(text.slice(Math.max(0, start - REACH), start));
  const following = plain(text.slice(end, end + REACH));
  const lead = preceding.split(SENTENCE_END).at(-1) ?? '';
  const [rest = ''] = following.split(SENTENCE_END);
  const before = lead.split(TURN).at(-1) ?? '';
  const [after = ''] = rest.split(TURN);
  const sentence =
    lead + text.slice(start, end) + following.slice(0, rest.length + 1);
  return {
    negated:
      DENIAL.test(before.replace(NOT_A_DENIAL, '')) || DENIAL_AFTER.test(after),
    uncertain: HEDGE.test(before) || HEDGE_AFTER.test(rest),
    conditional: CONDITION.test(lead.split(/;|\bbut\b/).at(-1) ?? ''),
    other: OTHER.test(lead.split(SELF).at(-1) ?? '') || OTHER_AFTER.test(after),
    past: PAST.test(before) || PAST_AFTER.test(after),
    asked: isQuestion(sentence),
  };
}

/** The words are stated of the patient as fact: no flag holds but the allowed ones. */
export function isStated(
  held: Context,
  ...allowed: (keyof Context)[]
): boolean {
  return Object.entries(held).every(
    ([flag, isSet]) => !isSet || allowed.some((it) => it === flag),
  );
}
