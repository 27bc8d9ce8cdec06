import type { Fact } from '@chartwren/core';
import { SYMPTOMS, termsIn } from '../../checks/terms';
import { capitalised, withoutStop } from '../../text/words';
import {
  SOMEONE_ELSE,
  withArticle,
  withArticleAfter,
  withIndefinite,
  withOwnBody,
  withPossessives,
} from './determiners';
import {
  hasVerb,
  isOfClass,
  isVerb,
  lowered,
  shapeOf,
  subjectOfVerb,
} from './grammar';
import { withVerdict } from './linkingVerb';
import { owned, PATIENT, possessive, type Pronoun } from './voice';

/** A finding cut after its subject, so that several can share one. */
export interface Clause {
  /** Empty when the finding has to stand as it was written. */
  subject: string;
  predicate: string;
}

const LONGEST_SUBJECT = 4;
const SIDE = /^(?:(?:left|right)(?:-sided)? )?(?:(?:low|lower|upper) )?/;
const TOPIC =
  /(?:^| )(?:pain|cough|rash|headaches?|swelling|numbness|lump|mole|injury|dizziness|discomfort|spot|area|episodes?|fall|wound|runny nose|sore throat|discharge|stiffness|tingling|nausea|ulcer|twitch|cramps|diarrhea|itching|aching|bleeding|lesion|attacks|inhaler|sores?|scar|redness|vomiting|hoarseness|soreness|sting|bite|burning|pressure|tightness|weakness)$/;
const OWN =
  /^(?:symptoms|(?:home |morning )?blood (?:pressure|sugar)s?|diet|appetite|mood|vision|hearing|weight|sleep|energy|breathing|urine|skin|periods|speech|work|last \w+|fasting (?:glucose|sugars?))$/;
const A_CARER =
  /^(?:mother|father|mom|dad|parent|wife|husband|partner|(?:new )?pcp|primary care (?:doctor|physician|provider)|\w+ologist)$/;
const HOW_OFTEN = /^(?:sometimes|usually|often|also|still|now|occasionally)$/;
const HURT_PART =
  /^(?:twisted|rolled|injured|hit|broke|bumped) (?=(?:left |right )?(?:ankle|knee|wrist|shoulder|elbow|foot|hand|head)\b(?!.(?:on|first)\b))/;
const SO_FAR =
  /^[^;,]*\b(?:since|lately|recently|(?:for|over) (?:about |almost )?(?:the (?:last|past)|(?:[\d.-]+|a few|a couple of|several) (?:day|week|month|year)))/i;
const PAST =
  /^(?:previously|initially|then|first) |^(?:\w+ ){1,3}(?:yesterday|last (?:night|week|month))\b|^(?:short of breath|dizzy|lightheaded|nauseated|sick)[^;,]* (?:after|during) [^;,]*\b(?:ago|yesterday|the weekend)$|^(?:short of breath|dizzy|lightheaded) (?:(?!\b(?:and|since|today|than|start\w*|began)\b)[^;,])*\b(?:ago|yesterday|on \w+day)(?:$|;)|^(?:un)?able [^;,]* after the (?:injury|fall|accident)\b/;
const A_PERSON =
  /^(?:(?!no |never )(?:[\w-]+ ){0,2}(?:(?:non-?)?smoker|drinker|student)(?!s)|\d+-\w+-old (?:[\w-]+ ){0,3}(?:(?:fe)?male|(?:wo)?man|boy|girl|twin|student))\b/;
const ABSENT =
  /^no (?!longer|one|better|worse)(?:(?:known |recent )*sick )?(.+)/;
/** One does not "deny" relief, what is not known, or what the sentence goes on to tell. */
const UNDENIABLE =
  /[,;(]|.\b(?:no|not|but|and|with|known|relief|improvement|changes?|more|further|appetite|energy|sleep|control|medic\w+|bowel|periods?)\b/;
const OF_THE_PAST = /^(?:prior|previous|recent|history of) /;
/** After a semicolon, these may still be said of the first half's subject. */
const ANYONES_VERB =
  /^(?:\w+ )??(?:is|was|has|had|does|did|feels|felt|may|can|could|would|hurt|wakes|woke|went|stopped|stays|stayed|works|worked|takes|needs|fell|passed)\b/;

/** After a helping verb, these can only be said of a person. */
const PERSONAL =
  /^(?:(?:has|had|was|is|does|did|not|been|never) )+(?:to |able|unable|unsure|now doing|doing|concerned|worried|told|kept|seen|tak|tried|try|us[ei]|avoid|check|watch|eat|think|know|recall|remember|want)/;
/** "At night, wakes often" has its subject after the comma. */
const SETTING =
  /^((?:At|In|On|Outside|Over|Since|During|After|When) [^,;]+), (.+)/;

/** "Knee pain" is "The knee pain", and "Appetite" is "Her appetite". */
function determined(subject: string, pronoun: Pronoun): string {
  const name = subject.toLowerCase();
  if (OWN.test(name) || A_CARER.test(name))
    return capitalised(owned(pronoun, lowered(subject)));
  const part = name.replace(SIDE, '').replace(TOPIC, '');
  const [site] = termsIn(part, 'site');
  const isPart =
    /^(?:back|joint|)$/.test(part) ||
    (site?.start === 0 && site.end === part.length);
  return isPart ? `The ${lowered(subject)}` : subject;
}

function cutAtVerb(text: string, pronoun: Pronoun): Clause {
  const words = text.split(' ');
  const at = words.findIndex(
    (word, index) =>
      index > 0 &&
      isVerb(HOW_OFTEN.test(word) ? (words[index + 1] ?? '') : word),
  );
  const subject = words.slice(0, at).join(' ');
  if (at < 0 || at > LONGEST_SUBJECT || /[,;:"]|^No/.test(subject))
    return { subject: '', predicate: text };
  const verb = words[at] ?? '';
  const predicate = words.slice(at).join(' ');
  if (isOfClass('done to', verb)) return { subject: '', predicate: text };
  const lacksIs =
    isOfClass('describing', verb) &&
    /^\w+ (?:by|with|in|to|as|at|\d)/.test(predicate) &&
    !words.slice(at + 1).some(isVerb);
  return {
    subject: determined(subject, pronoun),
    predicate: lacksIs ? `is ${predicate}` : predicate,
  };
}

function withBe(state: string): string {
  const [adverb = ''] = /^(?:not|never|also|still) /.exec(state) ?? [];
  return SO_FAR.test(state) || adverb === 'never '
    ? `has ${adverb}been ${state.slice(adverb.length)}`
    : `${PAST.test(state) ? 'was' : 'is'} ${state}`;
}

function firstClause(text: string, pronoun: Pronoun): Clause {
  const rest = lowered(text);
  const ofPatient = (predicate: string) => ({
    subject: PATIENT,
    predicate: withOwnBody(
      withPossessives(predicate, pronoun),
      pronoun,
    ).replace(HURT_PART, `$&${pronoun ? possessive(pronoun) : 'the'} `),
  });
  if (
    A_PERSON.test(rest) &&
    !hasVerb(rest.split(/[;,]/)[0] ?? '') &&
    !SOMEONE_ELSE.test(rest)
  )
    return ofPatient(`is ${withIndefinite(rest)}`);
  const absent = ABSENT.exec(rest)?.[1];
  if (absent && shapeOf(absent) === 'noun') {
    // "No fever" is a denial, but "no strength" is a complaint.
    const isDenial =
      !UNDENIABLE.test(rest) &&
      (OF_THE_PAST.test(absent) ||
        termsIn(absent, ...SYMPTOMS)[0]?.start === 0);
    return ofPatient(
      isDenial ? `denies any ${rest.slice(3)}` : `reports ${rest}`,
    );
  }
  switch (shapeOf(text)) {
    case 'patientVerb':
      return ofPatient(
        withArticleAfter(
          /^(?:has had|has(?! \w+(?:ed|en)\b)|had(?! \w+(?:ed|en)\b)|developed|noticed|reports) /,
          rest,
        ),
      );
    case 'state':
      return ofPatient(withBe(rest));
    case 'passive':
      return ofPatient(`was ${rest}`);
    case 'noun':
      return ofPatient(`reports ${withArticle(rest)}`);
    case 'symptomVerb':
      return { subject: 'It', predicate: rest };
    case 'symptomState':
      return { subject: 'It', predicate: `is ${rest}` };
    case 'whole':
      return cutAtVerb(text, pronoun);
  }
}

/** A social history has no symptom for a verb to be said of. */
function isHabit(text: string): boolean {
  const [first = '', second = ''] = text.toLowerCase().split(' ');
  return (
    subjectOfVerb(first) === 'any' && first.endsWith('s') && !hasVerb(second)
  );
}

/** Gives a finding the subject, verb and articles that it was written without. */
export function toClause({ kind, text }: Fact, pronoun: Pronoun): Clause {
  const finding = withoutStop(kind === 'story' ? withVerdict(text) : text);
  const clause =
    kind === 'social' && isHabit(finding)
      ? { subject: PATIENT, predicate: lowered(finding) }
      : firstClause(finding, pronoun);
  // A trade or a household is not something that one "reports".
  if (kind === 'social' && /^reports (?!no )/.test(clause.predicate))
    return { subject: '', predicate: finding };
  const setting = SETTING.exec(finding);
  const [first = '', second, ...more] =
    setting?.slice(1) ?? clause.predicate.split('; ');
  if (
    !second ||
    more.length > 0 ||
    /["(]/.test(first) ||
    SOMEONE_ELSE.test(`${clause.subject} ${first}`)
  )
    return clause;
  const shape = shapeOf(second);
  const isOfPatient =
    shape === 'state' ||
    (shape === 'patientVerb' &&
      (kind === 'social' ||
        setting !== null ||
        (clause.subject === PATIENT && !/^(?:has been|is|was) /.test(second)) ||
        PERSONAL.test(second) ||
        !ANYONES_VERB.test(second)));
  if (!isOfPatient) return clause;
  const { predicate } = firstClause(second, pronoun);
  const isPlain =
    !/[,;]| (?:and|but|that|which|when) |\b(?:no|not|never)\b/.test(
      `${first} ${second}`,
    );
  if (clause.subject === PATIENT && isPlain)
    return { ...clause, predicate: `${first}, and ${predicate}` };
  const added = pronoun ? `${lowered(pronoun)} ${predicate}` : second;
  return setting
    ? { subject: '', predicate: `${first}, ${added}` }
    : { ...clause, predicate: `${first}; ${added}` };
}
