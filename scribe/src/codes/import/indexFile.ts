import type { Parsed, TextFile } from './parsed';
import { readXml } from './xml';

const MOST_WORDINGS = 6;
const CODE = /^[A-Z][\dA-Z]{2}(?:\.[\dA-Z]{1,4})?/;

/** "Abdomen, abdominal" and "hip or thigh" offer a choice of words. */
function wordingsOf(title: string): string[] {
  const opening = title.slice(0, 3).toLowerCase();
  const forms = title.split(', ');
  if (forms.every((form) => form.toLowerCase().startsWith(opening))) {
    return forms;
  }
  return /^\S+ or \S+$/.test(title) ? title.split(' or ') : [title];
}

function pathKey(titles: string[]): string {
  return titles.map((title) => title.split(',')[0]?.toLowerCase()).join();
}

/** The alphabetic index: a phrase is the path of titles down to a code. */
export async function readIndexFile(file: TextFile): Promise<Parsed> {
  const path: { title: string; phrases: string[] }[] = [];
  const terms: NonNullable<Parsed['terms']> = [];
  const codeAt = new Map<string, string>();
  const references: { phrases: string[]; target: string }[] = [];
  const add = (phrases: string[], code: string) =>
    terms.push(...phrases.map((phrase) => ({ phrase, code })));
  const isTerm = (tag: string) => tag === 'mainTerm' || tag === 'term';

  const version = await readXml(file, {
    root: 'ICD10CM.index',
    open(tag) {
      if (isTerm(tag)) path.push({ title: '', phrases: [] });
    },
    close(tag, text) {
      const term = path.at(-1);
      if (!term) return;
      const code = tag === 'code' && CODE.exec(text)?.[0];
      if (isTerm(tag)) path.pop();
      else if (tag === 'title') {
        term.title = text;
        term.phrases = (path.at(-2)?.phrases ?? [''])
          .flatMap((above) => wordingsOf(text).map((own) => `${above} ${own}`))
          .slice(0, MOST_WORDINGS);
      } else if (code) {
        codeAt.set(pathKey(path.map(({ title }) => title)), code);
        add(term.phrases, code);
      } else if (tag === 'see') {
        references.push({ ...term, target: pathKey(text.split(', ')) });
      }
    },
  });
  for (const { phrases, target } of references) {
    const code = codeAt.get(target);
    if (code) add(phrases, code);
  }
  const edition = `FY${version}`;
  return { kind: 'icd-index', edition, entries: codeAt.size, terms };
}
