import { spokenPart } from '../diagnoses/titles';
import type { Parsed, TextFile } from './parsed';
import { readXml } from './xml';

const CODE = String.raw`[A-Z]\d[\dA-Z](?:\.[\dA-Z]{1,4})?`;
const TARGET = new RegExp(`(${CODE})(?:\\.?-+ ?(${CODE}))?`, 'g');

/** "(E10.-)" is E10 and all under it; "(A00-A09)" is a range. */
function targetsOf(note: string): string[] {
  const list = /\(([^()]*)\)\s*$/.exec(note)?.[1] ?? '';
  // "E08-E13 with .62" names far less than its range.
  if (/[a-z]{2}/.test(list)) return [];
  return Array.from(list.matchAll(TARGET), ([, from = '', to]) =>
    to ? `${from}-${to}` : from,
  );
}

/** The tabular list: its inclusion terms and its Excludes1 notes. */
export async function readTabularFile(file: TextFile): Promise<Parsed> {
  const terms: NonNullable<Parsed['terms']> = [];
  const exclusions: NonNullable<Parsed['exclusions']> = [];
  const path: string[] = [];
  let entries = 0;
  const version = await readXml(file, {
    root: 'ICD10CM.tabular',
    close(tag, text, parent) {
      if (tag === 'name' && parent === 'diag') {
        path.push(text);
        entries++;
      } else if (tag === 'diag') path.pop();
      const code = path.at(-1);
      if (tag !== 'note' || !code) return;
      if (parent === 'excludes1') {
        exclusions.push(
          ...targetsOf(text).map((excluded) => ({ code, excluded })),
        );
      } else if (parent === 'inclusionTerm' || parent === 'includes') {
        if (!/^[V-Y]/.test(code))
          terms.push({ phrase: spokenPart(text), code });
      }
    },
  });
  const edition = `FY${version}`;
  return { kind: 'icd-tabular', edition, entries, terms, exclusions };
}
