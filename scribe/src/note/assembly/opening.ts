import type { Sentence } from '@chartwren/core';
import {
  CONDITIONS,
  ideasOf,
  shareWithin,
  SYMPTOMS,
  termsIn,
} from '../../checks/terms';
import { capitalised, listed, stemsOf, withoutStop } from '../../text/words';
import { withArticle, withIndefinite } from './determiners';
import { LINK, lowered, shapeOf } from './grammar';
import { ownerOf } from './pairings';
import { asWritten, partition, sentence, type CheckedFact } from './pieces';
import { ofComplaint } from './storyOrder';

/** A reason for the visit, with the findings that its wording takes in. */
interface Telling {
  text: string;
  facts: CheckedFact[];
}

export const MALE = '(?:male|man|gentleman|boy)';
export const FEMALE = '(?:female|woman|lady|girl)';
const WHO = new RegExp(
  String.raw`^(?:\d+-(?:year|month|week|day)-old(?: (?:right|left)-hand(?:ed|[- ]dominant))?(?: (?:${MALE}|${FEMALE}))?|${MALE}|${FEMALE})\.$`,
  'i',
);
const AN_ERRAND =
  /^(?:\S+ ){0,3}?(?:follow-?up|exam|physical|check(?:-?up)?|visit|review|(?:re)?evaluation|recheck|refill|screening|testing|consult|referral|appointment|removal|clearance|opinion|discussion|cessation|management|vaccin)\w*\b(?! (?:pain|injury))/i;

const DATED =
  /^(.+?) (?:((?:began|started|(?<=[Ii]njury )occurred) .*\b(?:ago|yesterday|last|this morning|on \w+day)\b.*)|(?:ha(?:s|ve) been )?(?:present |going on |ongoing )?((?:for|since) .*\b(?:hour|\w*day|night|week|month|year)s?))\.$/;
const AILMENT =
  /\b(?:problems|trouble|difficulty|decline|ringing|sores|blisters)\b/i;
const GLUE =
  'a the is are has in on of for located recently reports here presents';
const HAS_ONSET =
  /^(?:(?! for | after | and ).)+ for (?:about |the \w+ )?[\w-]+ (?:hour|day|week|month|year)s?$/;
/** After "nausea for 9 days", "Symptoms began 9 days ago" adds nothing. */
const ONSET_GLUE = 'symptoms have been present began started about ago';
/** The complaint is told again within this many findings, if at all. */
const RETOLD_WITHIN = 20;

/** The fact that gives only age and sex. */
export function isWho({ kind, text, doubt }: CheckedFact): boolean {
  return kind === 'story' && !doubt && WHO.test(text);
}

/** A reason that can follow "presents with" or "presents for". */
export function isPlainReason({ kind, text, doubt }: CheckedFact): boolean {
  return (
    kind === 'reason' &&
    !doubt &&
    (shapeOf(text) === 'noun' || /^(?:\w+ ){1,2}aches?\.$/.test(text))
  );
}

/** "Back pain" and "Pain began 3 days ago" are "back pain that began 3 days ago". */
function withOnset(name: string, story: CheckedFact[]): Telling | undefined {
  if (
    AN_ERRAND.test(name) ||
    new RegExp(
      `,| (?!in |of |(?:at|on|by|near|under|behind|around) the )${LINK} `,
    ).test(name)
  )
    return undefined;
  const onsets = ofComplaint(story, name).flatMap((fact) => {
    const [, subject = '', began, lasting] = DATED.exec(fact.text) ?? [];
    return subject && !fact.doubt && !/;|, (?!with|after)| and /.test(fact.text)
      ? {
          subject,
          text: `${name} ${lasting ?? `that ${began}`}`,
          facts: [fact],
        }
      : [];
  });
  const words = new Set(stemsOf(name));
  // A disease or an injury may be older than its symptoms.
  const isSymptom =
    (termsIn(name, ...SYMPTOMS).length > 0 || AILMENT.test(name)) &&
    termsIn(name, ...CONDITIONS).length === 0 &&
    !/possible|injur|fall|bite/i.test(name);
  return (
    onsets.find(
      ({ subject }) => shareWithin(new Set(stemsOf(subject)), words) === 1,
    ) ?? onsets.find(({ subject }) => isSymptom && subject === 'Symptoms')
  );
}

/** "Cough" and "Dry cough at night" open the history as one phrase. */
export function withItsTelling(
  reason: CheckedFact,
  facts: CheckedFact[],
  isOnlyReason: boolean,
): Telling {
  const story = facts
    .filter((fact) => fact.kind === 'story' && !fact.problem && !isWho(fact))
    .slice(0, RETOLD_WITHIN);
  const isItsOnset = (text: string) =>
    text.startsWith(withoutStop(reason.text)) && / (?:for|since) /.test(text);
  const fuller = story.find(
    ({ text, doubt }, at) =>
      (at < 3 ||
        isItsOnset(text) ||
        /^(?:Left|Right)(?: \w+){2}\.$/.test(text)) &&
      !doubt &&
      !text.includes(';') &&
      !ownerOf(text) &&
      text.length > reason.text.length &&
      shapeOf(text) === 'noun' &&
      shareWithin(ideasOf(reason.text), ideasOf(text)) === 1,
  );
  const name = withoutStop((fuller ?? reason).text);
  const dated = isOnlyReason ? withOnset(name, story) : undefined;
  const text = dated?.text ?? name;
  const stated = new Set(
    stemsOf(`${text} ${GLUE} ${HAS_ONSET.test(text) ? ONSET_GLUE : ''}`),
  );
  // "Pain is in the right elbow" adds nothing to "right elbow pain".
  const echoes = story.filter(
    (fact) => !fact.doubt && stemsOf(fact.text).every((it) => stated.has(it)),
  );
  return {
    text,
    facts: [...new Set([reason, ...echoes, ...(dated?.facts ?? [])])],
  };
}

/** The reasons for the visit, the unmarked ones in one sentence. */
export function complaintSentences(reasons: CheckedFact[]): Sentence[] {
  const [plain, others] = partition(reasons, ({ doubt }) => !doubt);
  const names = plain.map(({ text }) => lowered(withoutStop(text)));
  const merged = sentence(`${capitalised(names.join('; '))}.`, plain);
  return [...(plain.length > 0 ? [merged] : []), ...others.map(asWritten)];
}

function phrased(reasons: string[]): string {
  const phrases = reasons.map(withArticle);
  const hasAside = phrases.slice(0, -1).some((phrase) => phrase.includes(','));
  return hasAside ? phrases.join(', and ') : listed(phrases);
}

/** One presents with a cough, but for a checkup or for asthma. */
function isErrand(text: string): boolean {
  const [chronic] = termsIn(text, 'chronic condition');
  return (
    AN_ERRAND.test(text) ||
    (chronic?.start === 0 && chronic.end === text.length)
  );
}

function presenting(reasons: Telling[]): string {
  const texts = [...new Set(reasons.map(({ text }) => lowered(text)))];
  const complaints = texts.filter((text) => !isErrand(text));
  // "Annual exam" and "physical exam" are one errand.
  const errands = texts
    .filter(isErrand)
    .filter(
      (text, at) =>
        at === 0 ||
        !/^(?:(?:annual|yearly|routine|physical|wellness|follow-up) )?(?:exam|physical|visit|follow-up)$/.test(
          text,
        ),
    );
  return [
    complaints.length > 0 ? `with ${phrased(complaints)}` : '',
    errands.length > 0 ? `for ${phrased(errands)}` : '',
  ]
    .filter(Boolean)
    .join(' and ');
}

/** "The patient is a 58-year-old male with a history of … who presents with …". */
export function openingSentence(
  who: CheckedFact | undefined,
  conditions: CheckedFact[],
  reasons: Telling[],
): Sentence[] {
  const told = [...new Set(reasons.flatMap(({ facts }) => facts))];
  if (!who && reasons.length === 0) return [];
  const why = reasons.length > 0 ? `presents ${presenting(reasons)}` : '';
  if (!who) return [sentence(`The patient ${why}.`, told)];
  const names = conditions.map(({ text }) =>
    withoutStop(text).replace(/^History of /, ''),
  );
  const text = [
    `the patient is ${withIndefinite(lowered(withoutStop(who.text)))}`,
    names.length > 0
      ? `with a past medical history significant for ${listed(names)}`
      : '',
    why && `who ${why}`,
  ];
  const whole = `${capitalised(text.filter(Boolean).join(' '))}.`;
  return [sentence(whole, [who, ...conditions, ...told])];
}
