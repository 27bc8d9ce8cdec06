import type { Claim } from './claim';
import { contextAt, isStated } from './context';
import { BETWEEN_REACTIONS, ONE_ALLERGY } from './talk/allergyStory';
import { ideasOf, SYMPTOMS, termsIn, type Term } from './terms';

/** A denial of what is so now can stand beside what was so earlier. */
const NOT_NOW =
  /\b(?:had|was|were|initial\w*|resolved|ago|last|once|episode|prior|when|if|worri\w+)\b/i;
const GENERAL = /^(?:diseas|problem|issu|condit)/;

function symptomsIn({ kind, text, doubt }: Claim): Term[] {
  if (doubt || kind !== 'story' || NOT_NOW.test(text)) return [];
  return termsIn(text, ...SYMPTOMS).flatMap(({ term, start, end }) =>
    term.name !== 'pain' && isStated(contextAt(text, start, end)) ? term : [],
  );
}

/** A symptom that is denied outright, with no word of where or when. */
function deniedSymptom(
  { kind, text }: Claim,
  present: Term[],
): string | undefined {
  if (
    kind !== 'negative' ||
    /\b(?:at|in|with|when|while|on|after|since|elsewhere|today|now)\b/.test(
      text,
    )
  )
    return undefined;
  return termsIn(text, ...SYMPTOMS).find(
    ({ term, start, end }) =>
      present.includes(term) &&
      /(?:Denies|,|or) $/.test(text.slice(0, start)) &&
      /^(?:[,.]| or)/.test(text.slice(end)),
  )?.term.name;
}

function deniedInFamily(claim: Claim, claims: Claim[]): string | undefined {
  const denied = /^No family history of ((?!other )[\w ]+)\.$/.exec(
    claim.text,
  )?.[1];
  const ideas = [...ideasOf(denied ?? '')].filter(
    (idea) => !GENERAL.test(idea),
  );
  const isAffirmed =
    ideas.length > 0 &&
    claims.some(
      ({ kind, text }) =>
        kind === 'family' &&
        !/\bno\b/i.test(text) &&
        ideas.every((idea) => text.toLowerCase().includes(idea)),
    );
  return isAffirmed ? denied : undefined;
}

/** A denial of what the note also affirms is marked. */
export function withContradictionsMarked(claims: Claim[]): Claim[] {
  const present = claims.flatMap(symptomsIn);
  return claims.map((claim) => {
    const name = deniedSymptom(claim, present) ?? deniedInFamily(claim, claims);
    return name && !claim.doubt && !claim.corrects
      ? { ...claim, doubt: `The note also has ${name} as present.` }
      : claim;
  });
}

/** An allergy that was written twice is one, with all that each says of its reaction. */
export function withAllergiesJoined(claims: Claim[]): Claim[] {
  const joined: Claim[] = [];
  const places = new Map<string, number>();
  for (const claim of claims) {
    const [, harm, substance, reaction] = ONE_ALLERGY.exec(claim.text) ?? [];
    const name = `${harm} to ${substance}`;
    const place = places.get(name) ?? joined.length;
    const earlier = joined[place];
    if (!substance || claim.doubt) joined.push(claim);
    else if (earlier) {
      const all = [ONE_ALLERGY.exec(earlier.text)?.[3], reaction].flatMap(
        (it) => it?.split(BETWEEN_REACTIONS) ?? [],
      );
      const told = [...new Set(all)]
        .filter((it) => !all.some((fuller) => fuller.startsWith(`${it} `)))
        .join(', ');
      joined[place] = { ...earlier, text: `${name}${told && ` (${told})`}.` };
    } else places.set(name, joined.push(claim) - 1);
  }
  return joined;
}
