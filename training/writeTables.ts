// Writes the two tables that decoding learns from our labels.
//   node --import tsx training/writeTables.ts DATA_FOLDER

import { isPlain } from '@chartwren/scribe/checks/plainWords';
import { drugNamed } from '@chartwren/scribe/drugs/lexicon';
import { sourceText, targetText } from '@chartwren/scribe/findings/format';
import {
  ALWAYS,
  lettersOf,
  type Split,
} from '@chartwren/scribe/findings/grounding';
import { phraseKeys } from '@chartwren/scribe/findings/guessing';
import { loadVocabulary } from '@chartwren/scribe/findings/network';
import { prepareModel } from '@chartwren/scribe/models/prepareModels';
import { MODELS } from '@chartwren/scribe/models/specs';
import { stemmer } from 'stemmer';
import {
  visitsLabelledApart,
  writtenVisits,
  type LabelledVisit,
} from './labelledVisits';
import { writeTable } from './writeTable';

type Counts = Map<string, Map<string, number>>;

function count(counts: Counts, key: string, value: string): void {
  const row = counts.get(key) ?? new Map<string, number>();
  counts.set(key, row.set(value, (row.get(value) ?? 0) + 1));
}

function phraseRows(visits: LabelledVisit[], split: Split): string[] {
  const successors: Counts = new Map();
  const answers = visits.flatMap(({ lines, findings }) =>
    findings.map((finding) => {
      const { first, last, problem } = finding;
      const cited = { lines: lines.slice(first, last + 1), start: 0, problem };
      return targetText([finding], problem, sourceText(cited));
    }),
  );
  for (const answer of answers) {
    // Without the two marks and the end token.
    const pieces = split(answer).slice(2, -1);
    pieces.slice(1).forEach((piece, index) => {
      const keys = new Set(phraseKeys(pieces.slice(0, index + 1)));
      for (const key of keys) count(successors, key, piece);
    });
  }
  return [...successors].flatMap(([key, row]) => {
    const [piece, times] = [...row].reduce((a, b) => (b[1] > a[1] ? b : a));
    const chance = times / [...row.values()].reduce((a, b) => a + b, 1);
    const isUsual = times >= 4 && chance >= 0.25;
    return isUsual ? [`${key}\t${piece}\t${chance.toFixed(2)}`] : [];
  });
}

function wordingRows(visits: LabelledVisit[]): string[] {
  const TOTAL = '';
  const unsaid: Counts = new Map();
  for (const { lines, findings } of visits) {
    for (const { first, last, kind, text } of findings) {
      const talk = lines
        .slice(first, last + 1)
        .flatMap((line) => lettersOf(line.text));
      const said = new Set(talk.map((word) => stemmer(word)));
      const cues = [`[${kind}]`, ...[...said].filter((stem) => !isPlain(stem))];
      for (const cue of cues) count(unsaid, cue, TOTAL);
      for (const word of new Set(lettersOf(text.toLowerCase()))) {
        if (isPlain(stemmer(word))) count(unsaid, ALWAYS, word);
        else if (!said.has(stemmer(word)) && !drugNamed(word)) {
          for (const cue of cues) count(unsaid, cue, word);
        }
      }
    }
  }
  return [...unsaid].flatMap(([cue, row]) => {
    const share = cue.startsWith('[') ? 0.02 : 0.1;
    const least = Math.max(2, share * (row.get(TOTAL) ?? 0));
    const words = [...row].flatMap(([word, times]) =>
      word && times >= least ? [word] : [],
    );
    return words.length > 0 ? [`${cue}\t${words.sort().join(' ')}`] : [];
  });
}

const [dataFolder] = process.argv.slice(2);
if (!dataFolder) throw new Error('Name the data folder.');

const { split } = await loadVocabulary(await prepareModel(MODELS.writer));
const written = writtenVisits();
const labelled = visitsLabelledApart(dataFolder).filter(
  ({ isHeldOut }) => !isHeldOut,
);
await writeTable(
  'writer/phrases.tsv',
  'Made by training/writeTables.ts: tokens of a finding, what follows them, how often.',
  phraseRows([...written, ...labelled], split),
);
// This table holds words of talk, so it takes only the talk that is ours.
await writeTable(
  'writer/wordings.tsv',
  'Made by training/writeTables.ts: a stem of talk or a [kind], and the words it bears out.',
  wordingRows(written),
);
