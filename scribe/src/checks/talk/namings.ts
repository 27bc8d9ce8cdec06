import type { Line } from '../../findings/finding';
import { CONDITIONS, findTerms, otherWords } from '../terms';
import { linesIn, lineWords, type Span } from './passage';
import { occurrences, type Occurrence } from './stance';

const QUALIFIERS =
  /(?:\b(?:mild|moderate|severe|persistent|intermittent|acute|chronic|recurrent|bacterial|viral|allergic|essential|paroxysmal|major|generalized|gestational|diabetic|iron[- ]deficiency|type [12]|stage \d[ab]?) )+$/i;
const NO_DISEASE =
  /^(?:left|right|bilater|acut|chronic|syndrom|diseas|disord|type|pain|health|mainten|induc|relat|well|post$|\d)/i;
/** These make another disease of a name, where most words only narrow it. */
const SETS_APART =
  /\b(?:gestational|insipidus|(?:pulmonary|portal|intracranial|ocular)(?= (?:arterial )?hypertension))\b/;

/** "Diabetes" and "Gestational diabetes", though one name holds the other. */
export function areTwoDiseases(a: string, b: string): boolean {
  const mark = (name: string) => SETS_APART.exec(name.toLowerCase())?.[0];
  return mark(a) !== mark(b);
}

/** "Cancer screening" names a disease that the patient does not have. */
export function isOfPrevention(name: string): boolean {
  return /\b(?:screening|prevention|prophylaxis|risk|vaccin\w+)\b/i.test(name);
}

/** False for the words that any problem's name may have. */
export function namesDisease(word: string): boolean {
  return !NO_DISEASE.test(word);
}

/** "Mild persistent ", from the words before "asthma". */
export function qualifiersIn(lead: string): string {
  return QUALIFIERS.exec(lead)?.[0] ?? '';
}

/** Where the lines name the problem: by its terms, or failing that its rarest word. */
export function namings(name: string, lines: Line[], span: Span): Occurrence[] {
  const terms = findTerms(name).filter(
    ({ term }) => !['site', 'word'].includes(term.group),
  );
  const main = terms.find(
    ({ term }) => CONDITIONS.includes(term.group) && term.name !== 'infection',
  );
  const [word] = otherWords(name)
    .filter(({ stem }) => namesDisease(stem))
    .sort((a, b) => b.stem.length - a.stem.length);
  const term = (main ?? (word ? undefined : terms[0]))?.term;
  if (term) {
    const found = occurrences(term, lines, span);
    return found.some(({ named }) => named)
      ? found.filter(({ named }) => named)
      : found;
  }
  return linesIn(lines, span).flatMap(([index, line]) =>
    lineWords(line)
      .filter(({ stem }) => stem === word?.stem)
      .map(({ start, end }) => ({ index, start, end, named: true })),
  );
}
