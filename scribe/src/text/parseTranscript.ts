import { ChartwrenError, type Role, type Utterance } from '@chartwren/core';
import { toDigits, withPoints } from './numbers';

const ROLE_NAMES: [Role, RegExp][] = [
  [
    'other',
    /^(?:o|other|guest family|patient guest|(?:patient'?s )?(?:family|family member|relative|mother|mom|mum|father|dad|parent|wife|husband|spouse|partner|son|daughter|sister|brother|friend|companion|caregiver|carer|guardian)|guest|visitor|interpreter)$/,
  ],
  [
    'clinician',
    /^(?:d|md|gp|np|pa|rn|doc|(?:dr|doctor|nurse)(?: \S+){0,2}|(?:guest )?clinician|physician|provider|therapist|resident|attending|surgeon|(?:medical|physician) assistant)$/,
  ],
  ['patient', /^(?:p|pt|patient|client|(?:mr|mrs|ms|miss)(?: \S+){1,2})$/],
  ['unknown', /^(?:unknown|speaker(?: [a-z])?)$/],
];

const TIME = String.raw`[[(]?\d{1,2}(?::\d\d){1,2}(?:[.,]\d+)?(?: ?[AaPp][Mm]\b)?[\])]?`;
/** A list mark or times that stand before the speaker's name. */
const LEAD = new RegExp(
  String.raw`^(?:(?:[-*>•]|#+|\d+[.)])\s)?(?:${TIME}[\s–-]*){0,2}`,
);
/** The number and times of a caption, in a WebVTT or SubRip file. */
const CUE = new RegExp(String.raw`^(?:\d+\r?\n)?${TIME} --> .*`, 'gm');
/** Where a turn starts in text that has lost its line ends. */
const RUN_ON =
  /(?<=\w ?[.?!,]) (?=(?<!, )(?:doctor|patient):|\[(?:doctor|patient)\])(?<!^ *\d+\. )/gim;
const NAME = String.raw`\p{L}(?:[\p{L}\d_.' ]|\b-\b){0,30}?`;
const TAGS = [
  String.raw`^\[ ?(${NAME}) ?\](?: ?:)?`,
  // Prose has these shapes too, so only the plainest names count in them.
  String.raw`^\(?([Dd]octor|[Pp]atient|DOCTOR|PATIENT)(?:\):?|;|,(?=\S)|[-–—] )`,
  String.raw`^(Doctor|Patient|DOCTOR|PATIENT|Speaker \d)(?: ${TIME})?$`,
  String.raw`^[*_]*(${NAME})(?: ?\([^()]{1,30}\)| ${TIME})?\** ?[:：][*_]*`,
  String.raw`^(${NAME})(?:\t| [-–—] )`,
].map((source) => new RegExp(source, 'u'));

/** A spreadsheet puts quotes round a cell that holds a comma. */
const unquoted = (text: string): string =>
  text.replace(/^"((?:[^"]|"")*)"(?=$|[,;\t](?! ))/, (_, cell: string) =>
    cell.replaceAll('""', '"'),
  );

interface Tagged {
  name: string;
  role: Role | undefined;
  text: string;
}

function readTag(line: string): Tagged | undefined {
  const rest = unquoted(line).replace(LEAD, '');
  for (const tag of TAGS) {
    const match = tag.exec(rest);
    if (!match?.[1]) continue;
    const name = match[1]
      .toLowerCase()
      .replace(/[_. ]+/g, ' ')
      .trim();
    const bare = name.replace(/ ?\d+$/, '');
    const [role] = ROLE_NAMES.find(([, names]) => names.test(bare)) ?? [];
    return { name, role, text: unquoted(rest.slice(match[0].length).trim()) };
  }
  return undefined;
}

/**
 * A name we do not know is a speaker when it keeps taking turns. Said once, it
 * is part of the talk ("Plan: rest"), or a title.
 */
function refuseUnknownSpeakers(tags: (Tagged | undefined)[]): void {
  const spoken = tags.filter((tag) => tag?.text) as Tagged[];
  const turns = new Map<string, number>();
  for (const { name, role } of spoken) {
    if (!role) turns.set(name, (turns.get(name) ?? 0) + 1);
  }
  for (const [name, count] of turns) {
    if (count < 3 && (count < 2 || count < spoken.length / 3)) continue;
    throw new ChartwrenError(
      'invalid_input',
      `Cannot tell who "${name}" is. Name each speaker doctor, patient or other.`,
    );
  }
}

/**
 * Reads a typed transcript: a turn per line, as "doctor: text" or "[doctor]
 * text". A line with no speaker continues the turn, or is a title if it comes
 * before the first one.
 */
export function parseTranscript(text: string): Utterance[] {
  const lines = text
    .replace(/[‘’]/g, "'")
    .replaceAll('\u00A0', ' ')
    .replaceAll(" n't", "n't")
    .replace(CUE, '')
    .replace(RUN_ON, '\n')
    .split(/[\n\r\u2028\u2029]/)
    .map((line) => line.trim().replace(/ {2,}/g, ' '))
    .filter(Boolean);
  if (!lines.length) {
    throw new ChartwrenError('empty_file', 'The transcript is empty.');
  }
  const tags = lines.map(readTag);
  refuseUnknownSpeakers(tags);

  const speakers = new Map<string, number>();
  const turns: { speaker: number; role: Role; parts: string[] }[] = [];
  lines.forEach((line, i) => {
    const tag = tags[i];
    if (!tag?.role) return void turns.at(-1)?.parts.push(line);
    const hasOneVoice = tag.role === 'clinician' || tag.role === 'patient';
    const voice = hasOneVoice ? tag.role : tag.name;
    const speaker = speakers.get(voice) ?? speakers.size;
    speakers.set(voice, speaker);
    turns.push({ speaker, role: tag.role, parts: [tag.text] });
  });

  const utterances = turns
    .map(({ parts, ...turn }) => ({
      ...turn,
      start: 0,
      end: 0,
      text: toDigits(withPoints(parts.join(' ').replace(/\s+/g, ' ').trim())),
    }))
    .filter((utterance) => utterance.text);
  if (utterances.length) return utterances;
  throw new ChartwrenError(
    'unsupported_format',
    'No turns were found. Start each turn with its speaker, as "doctor: text" or "[doctor] text".',
  );
}
