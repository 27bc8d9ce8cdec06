import type { Claim } from '../../checks/claim';
import { isClinician, lineTerms } from '../../checks/talk/passage';
import {
  CONDITIONS,
  ideasOf,
  shareWithin,
  SYMPTOMS,
  termsIn,
} from '../../checks/terms';
import type { Line } from '../../findings/finding';
import { lowered } from './grammar';
import { gaugeOf } from './problemTable';

const TURNS_TO =
  /\b(?:how|about|terms of|far as|regarding|for|with)\b.*\b(?:your|the) (?:\w+ )?$/i;
const TURNS_AWAY =
  /\b(?:any other|anything else|review of systems|exam|how about|what about|otherwise)\b/i;
const LONGEST_TOPIC = 14;
const SAME_GAUGE_WITHIN = 3;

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
      topic = complaint.has(name) ? null : name;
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
  const reason = claims.find(({ kind }) => kind === 'reason')?.text ?? '';
  const complaint = ideasOf(reason);
  const topicAt = topics(lines, complaint);
  const own = new Set(
    claims
      .filter(
        ({ kind, text }) => kind !== 'family' && !/^(?:No|Denies)\b/.test(text),
      )
      .flatMap(({ text, problem }) =>
        termsIn(`${problem ?? ''}. ${text}`, 'chronic condition'),
      )
      .map(({ term }) => term.name),
  );
  const gauges = [...own].flatMap((name) => {
    const gauge = gaugeOf(name);
    return gauge && !complaint.has(name) && !gauge.test(reason)
      ? { name, gauge }
      : [];
  });
  // After a stay in hospital or an odd result, readings may be the story itself.
  const hasAsides =
    termsIn(reason, ...SYMPTOMS, 'sign').length > 0 ||
    /annual|yearly|physical|wellness/i.test(reason);
  let gauged: { name: string; last: number } | undefined;
  return claims.map((claim) => {
    const { kind, text, first, last } = claim;
    if (kind !== 'story' || /-old\b/.test(text)) return claim;
    const topic = topicAt[last] ?? '';
    // "Readings were higher in May" goes on about what was just gauged.
    const goesOn =
      gauged &&
      first - gauged.last <= SAME_GAUGE_WITHIN &&
      /\d|reading/i.test(text);
    const name =
      gauges.find(({ gauge }) => gauge.test(text))?.name ??
      (goesOn ? gauged?.name : undefined);
    const isAside = hasAsides && termsIn(text, ...SYMPTOMS).length === 0;
    gauged = name && isAside ? { name, last } : undefined;
    const isOfComplaint = shareWithin(complaint, ideasOf(text)) >= 0.5;
    const problem = gauged?.name ?? (own.has(topic) ? topic : null);
    return { ...claim, problem: isOfComplaint ? null : problem };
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
