import type { Layout } from './template';

const pattern = (...parts: string[]) =>
  new RegExp(`\\b(?:${parts.join('|')})\\b`, 'gi');

/** Where several are asked for, the first of these is followed. */
const LAYOUTS: [Layout, RegExp][] = [
  [
    'byProblem',
    pattern(
      '(?:problem[- ])?(?:by|per|(?:for|under) (?:each|every))[- ](?:problem|diagnosis|issue)',
      'problem[- ](?:based|orient(?:at)?ed|wise)',
      'number(?:ed)? (?:the |each )?(?:problem|diagnos[ie]|issue)s?',
    ),
  ],
  [
    'list',
    pattern(
      '(?:as|in) an? (?:\\w+ )?list',
      '(?:bullet|dot)(?:ed|s|[- ]points?)?(?: list)?',
      '(?:one |a )?(?:\\w+ )?(?:per|to a) line',
      '(?:one|a) line (?:each|per|for each)',
      '(?:separate|own|new) lines?',
      'numbered|itemi[sz]ed?|checklist|point form|list form(?:at)?|dashes',
    ),
  ],
  [
    'brief',
    pattern(
      '(?:one|two|1|2|a single|single|a few|a couple of|a)[- ](?:short )?(?:line|sentence|phrase|word)s?(?: or two)?',
    ),
  ],
  [
    'paragraph',
    pattern('paragraphs?|prose|narrative|sentences|(?:free|running) text'),
  ],
  ['list', pattern('(?<!(?:problem|medication|med) )list(?:ed)?')],
  [
    'brief',
    pattern('brief(?:ly)?|short|concise(?:ly)?|succinct(?:ly)?|terse|minimal'),
  ],
];

const REFUSED_LIST =
  /\b(?:no|(?<!do )not|without|avoid|(?:do not|don['’]t|never) use|rather than|instead of) (?:as |in )?(?:an? )?(?:bullet\w*(?: points?| lists?)?|lists?|numbering)\b/gi;
const REFUSED_PROSE =
  /\b(?:no|not|never|without|avoid|(?:do not|don['’]t) use|rather than|instead of) (?:as |in )?(?:an? )?(?:paragraphs?|prose|narrative|full sentences)\b/gi;

/** Asks for something that was not said, or for a form that notes lack. */
const BEYOND_US = pattern(
  'calculat\\w+|comput\\w+|estimat\\w+|convert|predict|guess|infer|assum\\w+',
  'suggest|propose|make up|invent|look up|cite|citations?|guidelines?',
  'translat\\w+|spanish|french|german|chinese|arabic|portuguese|vietnamese',
  'tables?|tabular|columns?|graphs?|bold|italics?|underlin\\w+|highlight\\w*',
  'capitals|upper ?case|all caps|emojis?|markdown|html|poem|rhyme|tone',
  '(?:first|second)[- ]person|verbatim|quot(?:e|es|ations?)|(?:own|exact) words',
  '(?:plain|simple|lay|everyday) (?:language|words|english|terms)|reading level',
  'alphabetical\\w*|sort(?:ed)?|rank(?:ed)?|by (?:body |organ )?systems?',
  'icd\\S*|cpt|snomed|billing|e/m',
  'defaults? to|by default|(?:as|are|is) normal|normal (?:if|unless)|wnl',
  '(?:otherwise|if no\\w*(?: \\w+){0,3}),? (?:write|say|state|put|document)',
  '(?:from|with) (?:the )?(?:chart|emr|ehr|(?:last|previous|prior) note)',
  '(?:copy|carry|pull) (?:forward|in|over)|\\d+ (?:words|characters)',
);

/** Asks for what every note does anyway. */
const ALWAYS_SO = pattern(
  "(?:do not|don['’]t|never) (?:invent|guess|infer|assume|make up|add anything).*",
  '(?:only )?(?:include )?(?:only )?(?:if|when|as|what (?:is|was)) (?:\\w+ly )?(?:mentioned|discussed|stated|said|spoken|available|applicable|relevant|present|any)',
  '(?:main|primary|most important) (?:\\w+ )?first|chronological\\w*(?: order)?',
  'third[- ]person|(?:clinical|medical|professional) (?:language|terms|terminology|tone)',
);

const LEAVE_OUT =
  /\b(?:(?:do not|don['’]t|never) (?:include|list|mention|repeat|put|add|record)|exclud\w+|except|omit|leave out|skip|without|other than|apart from|but not|nothing (?:about|on)|(?<=^|[,(–—-] ?)(?:no(?! known)|not))\b/i;
const GOES_ELSEWHERE =
  /\b(?:(?:go|goes|belongs?) (?:in|under|elsewhere)|elsewhere|out of (?:this|here))\b/i;
const EXAMPLES =
  /\b(?:such as|e\.?g\b|for example|based on|supported by|supporting)[^)]*/gi;

const FIXED_TEXT = [
  /^(?:always |just |only )?(?:write|say|print|insert|state|add|put|use|include|reads?)(?: (?:exactly|always|verbatim|this|the|following|text|statement|sentence|line|words|wording))*\s*:?\s*["“'‘]([^]+)["”'’]\.?$/i,
  /^(?:(?:fixed|standard|static|exact)(?: (?:text|wording|statement))?|boilerplate|verbatim)\s*:\s*["“]?([^]+?)["”]?$/i,
  /^(?:always (?:write|say|print|insert|state|reads?)|(?:always )?(?:write|say|print|insert|state|use|add|include) (?=[^:]*(?:exact|verbatim|word for word|text|statement|wording)))[^:\n]{0,40}:\s*["“]?([^]+?)["”]?$/i,
  /^["“]([^"“”]+)["”]$/,
];

/** The text that an instruction asks for word for word, if it does. */
export function fixedTextOf(instruction: string): string | undefined {
  const text = instruction.trim();
  return FIXED_TEXT.map((form) => form.exec(text)?.[1]).find(Boolean);
}

/** One sentence of an instruction, taken apart. */
export interface Clause {
  text: string;
  /** The words that may name what to collect, and what to leave out. */
  wanted: string;
  unwanted: string;
  /** It asks for a layout, or for what every note does. */
  aboutForm: boolean;
  beyondUs: boolean;
}

function withLayoutsAffirmed(text: string): string {
  return text.replace(REFUSED_LIST, 'prose').replace(REFUSED_PROSE, 'bullets');
}

function readClause(text: string): Clause {
  const affirmed = withLayoutsAffirmed(text);
  const content = [ALWAYS_SO, ...LAYOUTS.map(([, asks]) => asks)].reduce(
    (rest, form) =>
      rest.replace(form, (said) => (said === 'list' ? said : ',')),
    affirmed,
  );
  const beyond = content.search(BEYOND_US);
  const followed = (beyond < 0 ? content : content.slice(0, beyond)).replace(
    EXAMPLES,
    '',
  );
  const cut = GOES_ELSEWHERE.test(followed) ? 0 : followed.search(LEAVE_OUT);
  return {
    text,
    wanted: cut < 0 ? followed : followed.slice(0, cut),
    unwanted: cut < 0 ? '' : followed.slice(cut),
    aboutForm: content !== affirmed || layoutAskedFor(text) !== undefined,
    beyondUs: beyond >= 0,
  };
}

export function readClauses(instruction: string): Clause[] {
  return instruction
    .split(/(?<!\b(?:e\.g|i\.e|incl|vs|etc)\.)(?<=[.!?;])\s+|[\r\n]+/)
    .map((sentence) => sentence.trim())
    .filter((sentence) => /[\p{L}\p{N}]/u.test(sentence))
    .map(readClause);
}

export function layoutAskedFor(text: string): Layout | undefined {
  const affirmed = withLayoutsAffirmed(text).replace(LEAVE_OUT, '');
  return LAYOUTS.find(([, asks]) => affirmed.search(asks) >= 0)?.[0];
}
