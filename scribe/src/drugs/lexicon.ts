import { lazy } from '../tables';
import { drugNames, type DrugName } from './drugTable';

export interface DrugMention extends DrugName {
  start: number;
  end: number;
  /** The words as they stand in the text. */
  spoken: string;
}

const WORD = /[a-z\d]+/gi;
const WITHIN_NAME = /^(?:[\s\-–/'’#]{1,3}|\. ?)$/;
const WITHIN_COMBINATION = /^(?: ?[-–/] ?| )$/;

/** "Iron studies" and "potassium 5.4" name what is measured, not a drug. */
const MEASURED =
  /^[- ](?:levels?|deficien|insufficien|stud(?:y|ies)|panel|resistan|scor(?:e|ing)|channel|stores|rich|saturation|oxalate|stones?\b|deposit|receptor|diet|foods?\b)/i;
const IN_BLOOD = /^(?:potassium|calcium|magnesium|iron|testosterone|.*B12)$/;
const BARE_VALUE =
  /^ (?:(?:is|was|of) )?(?:low|high|normal|\d+(?:\.\d+)?(?![.,]?\d| ?(?:m?g|mcg|meq|units?|mill|micro)(?!\/d?L)))/i;

function keyOf(name: string): string {
  return (name.toLowerCase().match(WORD) ?? []).join(' ');
}

function partsKey(ingredients: string[]): string {
  return ingredients.toSorted().join('/');
}

const lexicon = lazy(() => {
  const names = new Map<string, DrugName>();
  const combinations = new Map<string, DrugName>();
  const openings = new Set<string>();
  for (const drug of drugNames()) {
    const key = keyOf(drug.name);
    names.set(key, drug);
    if (drug.kind === 'class') names.set(`${key}s`, drug);
    if (drug.name.includes(' / ')) {
      combinations.set(partsKey(drug.ingredients), drug);
    }
    for (const { index } of key.matchAll(/ /g)) {
      openings.add(key.slice(0, index));
    }
  }
  return { names, combinations, openings };
});

/** The drug or class that has exactly this name, in any case. */
export function drugNamed(name: string): DrugName | undefined {
  return lexicon().names.get(keyOf(name));
}

function mention(
  drug: DrugName,
  text: string,
  start: number,
  end: number,
): DrugMention {
  return { ...drug, start, end, spoken: text.slice(start, end) };
}

function longestName(
  text: string,
  words: RegExpExecArray[],
  first: number,
): DrugMention | undefined {
  const { names, openings } = lexicon();
  const start = words[first]?.index ?? 0;
  let found: DrugMention | undefined;
  let key = '';
  let end = start;
  for (let at = first, word = words[at]; word; word = words[++at]) {
    if (key && !WITHIN_NAME.test(text.slice(end, word.index))) break;
    key += (key && ' ') + word[0].toLowerCase();
    end = word.index + word[0].length;
    const drug = names.get(key);
    if (drug) found = mention(drug, text, start, end);
    if (!openings.has(key)) break;
  }
  return found;
}

function isMeasured({ name, end }: DrugMention, text: string): boolean {
  const after = text.slice(end, end + 24);
  return (
    MEASURED.test(after) || (IN_BLOOD.test(name) && BARE_VALUE.test(after))
  );
}

/** "Lisinopril-HCTZ" is one product, whichever part is said first. */
function combined(
  first: DrugMention,
  second: DrugMention,
  text: string,
): DrugMention | undefined {
  if (!WITHIN_COMBINATION.test(text.slice(first.end, second.start))) return;
  const parts = partsKey([...first.ingredients, ...second.ingredients]);
  const product = lexicon().combinations.get(parts);
  return product && mention(product, text, first.start, second.end);
}

/** Every drug and drug class that a text names, in order, never overlapping. */
export function findDrugs(text: string): DrugMention[] {
  const words = [...text.matchAll(WORD)];
  const mentions: DrugMention[] = [];
  for (const [at, word] of words.entries()) {
    const last = mentions.at(-1);
    if (last && word.index < last.end) continue;
    const found = longestName(text, words, at);
    if (!found || isMeasured(found, text)) continue;
    const product = last && combined(last, found, text);
    if (product) mentions.pop();
    mentions.push(product ?? found);
  }
  return mentions;
}
