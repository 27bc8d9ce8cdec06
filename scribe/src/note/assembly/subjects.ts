import type { Claim } from '../../checks/claim';
import { isClinician, lineTerms } from '../../checks/talk/passage';
import { CONDITIONS, ideasOf, shareWithin, termsIn } from '../../checks/terms';
import type { Line } from '../../findings/finding';
import { lowered } from './grammar';

const TURNS_TO =
  /\b(?:how|about|terms of|far as|regarding|for|with)\b.*\b(?:your|the) (?:\w+ )?$/i;
const TURNS_AWAY =
  /\b(?:any other|anything else|review of systems|exam|how about|what about|otherwise)\b/i;
const ABBREVIATION = /^(?:copd|adhd|ptsd|hiv)$/;
const LONGEST_TOPIC = 14;

/** For each line, the chronic problem that the clinician has turned to. */
function topics(lines: Line[], complaint: Set<string>): (string | null)[] {
  let topic: string | null = null;
  let since = 0;
  return lines.map((line, index) => {
    const [named, another] = lineTerms(line).filter(
      ({ term }) => term.group === 'chronic condition',
    );
    const asks = isClinician(lines, index);
    // Once on chronic problems, the patient may move to another unasked.
    if (
      named &&
      !another &&
      (asks ? TURNS_TO.test(line.text.slice(0, named.start)) : topic)
    ) {
      const { name } = named.term;
      topic = complaint.has(name)
        ? null
        : name.replace(ABBREVIATION, (letters) => letters.toUpperCase());
      since = index;
    } else if (
      index - since > LONGEST_TOPIC ||
      (asks && index > since + 1 && TURNS_AWAY.test(line.text))
    ) {
      topic = null;
    }
    return topic;
  });
}

/** Files the story of each chronic problem under it, apart from the complaint's. */
export function withSubjects(claims: Claim[], lines: Line[]): Claim[] {
  const complaint = ideasOf(
    claims.find(({ kind }) => kind === 'reason')?.text ?? '',
  );
  const topicAt = topics(lines, complaint);
  return claims.map((claim) => {
    if (claim.kind !== 'story' || /-old\b/.test(claim.text)) return claim;
    const isOfComplaint = shareWithin(complaint, ideasOf(claim.text)) >= 0.5;
    return {
      ...claim,
      problem: isOfComplaint ? null : (topicAt[claim.last] ?? null),
    };
  });
}

/** A disease that brought the patient in, but that nobody says they have. */
export function withWorriesNamed(claims: Claim[]): Claim[] {
  return claims.map((claim) => {
    const [disease] =
      claim.kind === 'reason' ? termsIn(claim.text, ...CONDITIONS) : [];
    if (
      !disease ||
      /\b(?:of|for|about|possible|screen\w*|follow)\b/i.test(claim.text)
    )
      return claim;
    const kinds = claims
      .filter(
        (other) =>
          other !== claim &&
          ideasOf(
            `${other.kind === 'diagnosis' ? other.problem : ''} ${other.text}`,
          ).has(disease.term.name),
      )
      .map(({ kind, text }) =>
        kind === 'history' && /^(?:No|Never)\b/.test(text) ? 'negative' : kind,
      );
    const isOwn = kinds.includes('diagnosis') || kinds.includes('history');
    const isDoubted = kinds.some((kind) =>
      ['family', 'negative', 'reasoning', 'result', 'suspected'].includes(kind),
    );
    return isDoubted && !isOwn
      ? { ...claim, text: `Concern about ${lowered(claim.text)}` }
      : claim;
  });
}
