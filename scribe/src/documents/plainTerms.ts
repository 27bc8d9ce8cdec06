import { findDrugs } from '../drugs/lexicon';
import { items, lazy, readTable } from '../tables';

const table = lazy(() => {
  const rows = readTable('documents/plainTerms.tsv', ['terms', 'plain']);
  const plain = new Map(
    rows.flatMap((row) =>
      items(row.terms).map((term) => [term.toLowerCase(), row.plain] as const),
    ),
  );
  const terms = [...plain.keys()]
    .sort((a, b) => b.length - a.length)
    .map((term) => term.replaceAll('.', '\\.'));
  const pattern = new RegExp(
    `(?<![\\w/-])((?:an?|the|your|his|her|their) )?(${terms.join('|')})(?![\\w/-])`,
    'gi',
  );
  return { plain, pattern };
});

function withArticle(article: string, words: string): string {
  if (!article) return words;
  const bare = words.replace(/^(?:an?|the|your) /, '');
  if (!/^an? /i.test(article)) return article + bare;
  return `${/^(?!ur)[aeiou]/i.test(bare) ? 'an' : 'a'} ${bare}`;
}

/** Keeps only the first of each explanation: "echo (a heart scan)". */
export function explainedOnce(document: string): string {
  const known = [...table().plain.values()];
  return document.replace(/ \(an? [^()]+\)/g, (explanation, at: number) =>
    document.indexOf(explanation) < at &&
    known.some((words) => words.endsWith(explanation))
      ? ''
      : explanation,
  );
}

/** Puts everyday words for clinical ones. Drug names and numbers stay as they are. */
export function inPlainTerms(text: string): string {
  const { plain, pattern } = table();
  const drugs = findDrugs(text).filter(({ kind }) => kind !== 'class');
  return text
    .replace(
      pattern,
      (whole, article: string | undefined, term: string, start: number) => {
        const words = plain.get(term.toLowerCase());
        const end = start + whole.length;
        const inDrugName = drugs.some(
          (drug) => drug.start < end && start < drug.end,
        );
        const isOtherWord = /^(?!po|qd|wk)[a-z]{2}$/.test(term);
        return !words || inDrugName || isOtherWord
          ? whole
          : withArticle(article ?? '', words);
      },
    )
    .replace(/\bq\.? ?(\d+(?:-\d+)?) ?h(?:rs?)?\b/gi, 'every $1 hours')
    .replace(/\bx ?(\d+) ?d(?:ays)?\b/gi, 'for $1 days');
}
