import { wordsSchema } from '../../rules';
import { lazy, readTable } from '../../tables';
import type { Row } from './diagnosisTable';

export interface Procedure extends Row {
  /** Of one group, only the first row that fits is suggested. */
  group: string;
  /** All must be found. A row with none is only there to be searched for. */
  words: RegExp[];
}

export const starterProcedures = lazy((): Procedure[] =>
  readTable('codes/procedures.tsv', [
    'code',
    'label',
    'group',
    'action',
    'detail',
  ]).map(({ code, label, group, action, detail }) => ({
    code,
    label,
    group: group || code,
    words: [action, detail]
      .filter(Boolean)
      .map((source) => wordsSchema.parse(source)),
  })),
);
