import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ChartwrenError, type FactKind, type Role } from '@chartwren/core';
import type { Finding, Line } from '@chartwren/scribe/findings/finding';
import {
  isFiled,
  namesProblem,
  NO_PROBLEM,
} from '@chartwren/scribe/findings/format';

/** Training commands run from the repository's root. */
const CORPUS = 'training/corpus';
const WRITTEN = join(CORPUS, 'written');
const MAX_CITED_LINES = 8;

const ROLES: Record<string, Role> = {
  D: 'clinician',
  P: 'patient',
  O: 'other',
};
const KINDS = new Map<string, FactKind>([
  ['CC', 'reason'],
  ['HPI', 'story'],
  ['ROS', 'negative'],
  ['PMH', 'history'],
  ['MED', 'medication'],
  ['ALG', 'allergy'],
  ['FH', 'family'],
  ['SH', 'social'],
  ['EXAM', 'exam'],
  ['RES', 'result'],
  ['DX', 'diagnosis'],
  ['DX?', 'suspected'],
  ['WHY', 'reasoning'],
  ['PLAN', 'plan'],
]);
const MISTAKES = ['extra', 'poor', 'wrong'] as const;
const TALK = /^(?:\d+ )?([DPO]) (.*)$/;
const LABEL = new RegExp(
  String.raw`^(?:(?:${MISTAKES.join('|')}) )?(?:> (?<back>\d+)|(?<from>\d+)(?:-(?<to>\d+))?) (?<code>[A-Z]+\??)(?<corrects>!?)(?: \[(?<problem>[^\]]+)\])?(?: (?<text>.*))?$`,
);

export type Judgement = 'good' | (typeof MISTAKES)[number];

export interface Label extends Finding {
  /** Any but `good` makes it a mistake of the writer's, to be unlearned. */
  judged: Judgement;
}

export interface LabelledVisit {
  id: string;
  /** The name of the file that holds its labels, less its number. */
  group: string;
  /** ACI-Bench's validation visits are for measuring, never for learning. */
  isHeldOut: boolean;
  lines: Line[];
  /** The labels that are right. */
  findings: Label[];
  mistakes: Label[];
}

function readLabel(row: string, lineCount: number): Label {
  const refusal = (why: string) =>
    new ChartwrenError('invalid_input', `${why}: ${row}`);
  const parts = LABEL.exec(row)?.groups;
  const kind = KINDS.get(parts?.code ?? '');
  if (!parts || !kind) throw refusal('Not a line or a label');
  const { back, from, to = from, corrects, problem, text = '' } = parts;
  const first = back ? lineCount - Number(back) : Number(from) - 1;
  const last = (back ? lineCount : Number(to)) - 1;
  if (
    first < 0 ||
    last < first ||
    last >= Math.min(lineCount, first + MAX_CITED_LINES)
  ) {
    throw refusal('Cites lines that it cannot');
  }
  if (Boolean(problem) !== isFiled(kind) || !(text || namesProblem(kind))) {
    throw refusal('Its problem or sentence is missing or misplaced');
  }
  return {
    kind,
    text,
    problem: problem && problem !== NO_PROBLEM ? problem : null,
    first,
    last,
    corrects: Boolean(corrects),
    confidence: 1,
    judged: MISTAKES.find((word) => row.startsWith(word)) ?? 'good',
  };
}

function codeOf<Value>(codes: Iterable<[string, Value]>, value: Value) {
  return [...codes].find(([, own]) => own === value)?.[0];
}

export function talkRow({ role, text }: Line, index: number): string {
  return `${index + 1} ${codeOf(Object.entries(ROLES), role)} ${text}`;
}

export function labelRow(finding: Finding): string {
  const { first, last, kind, corrects, problem, text } = finding;
  const heading = isFiled(kind) ? ` [${problem ?? NO_PROBLEM}]` : '';
  const code = `${codeOf(KINDS, kind)}${corrects ? '!' : ''}`;
  return `${first + 1}-${last + 1} ${code}${heading} ${text}`.trim();
}

/** Reads rows of talk and labels, as corpus/GUIDE.md describes them. */
export function parseVisit(
  rows: string[],
): Pick<LabelledVisit, 'lines' | 'findings' | 'mistakes'> {
  const lines: Line[] = [];
  const labels: Label[] = [];
  for (const row of rows) {
    const [, tag = '', text = ''] = TALK.exec(row) ?? [];
    const role = ROLES[tag];
    if (role) lines.push({ role, text, utterance: lines.length });
    else labels.push(readLabel(row, lines.length));
  }
  labels.sort((a, b) => a.last - b.last);
  return {
    lines,
    findings: labels.filter(({ judged }) => judged === 'good'),
    mistakes: labels.filter(({ judged }) => judged !== 'good'),
  };
}

function blocksIn(folder: string) {
  return readdirSync(folder)
    .filter((name) => name.endsWith('.txt'))
    .sort()
    .flatMap((name) =>
      readFileSync(join(folder, name), 'utf8')
        .split(/^## /m)
        .slice(1)
        .map((block) => {
          const [id = '', ...rows] = block.trim().split(/\s*\n\s*/);
          return {
            id,
            group: basename(name, '.txt').replace(/-\d+$/, ''),
            rows,
          };
        }),
    );
}

/** Visits that hold their own talk, as the fictional ones do. */
export function writtenVisits(): LabelledVisit[] {
  return blocksIn(WRITTEN).map(({ rows, ...names }) => ({
    ...names,
    ...parseVisit(rows),
    isHeldOut: false,
  }));
}

/** Labels that lie apart from their talk: public talk in the data folder, or a written visit's. */
export function visitsLabelledApart(dataFolder: string): LabelledVisit[] {
  const talk = new Map(
    [join(dataFolder, 'corpus/talk'), WRITTEN]
      .flatMap(blocksIn)
      .map((block) => [block.id, block]),
  );
  return blocksIn(join(CORPUS, 'labels')).map(({ rows, ...names }) => {
    const spoken = talk.get(names.id);
    if (!spoken) throw new Error(`${dataFolder} has no talk for ${names.id}.`);
    return {
      ...names,
      ...parseVisit([...spoken.rows.filter((row) => TALK.test(row)), ...rows]),
      isHeldOut: spoken.group === 'aci-valid',
    };
  });
}
