import { z } from 'zod';
import { eachLine, refusal, type Parsed, type TextFile } from './parsed';

const conditionsSchema = z.array(
  z.object({
    primary_name: z.string(),
    consumer_name: z.string().nullish(),
    synonyms: z.array(z.string()).nullish(),
    icd10cm: z.array(z.object({ code: z.string() })).nullish(),
  }),
);

/** NLM's "Medical Conditions": everyday names, each with a code. */
export async function readLayTermsFile(file: TextFile): Promise<Parsed> {
  let json = '';
  for await (const piece of file.text()) json += piece;
  let conditions;
  try {
    conditions = conditionsSchema.parse(JSON.parse(json));
  } catch (error) {
    throw refusal(file, "is damaged or not NLM's list of conditions", error);
  }
  const terms = conditions.flatMap((condition) => {
    const { primary_name, consumer_name, synonyms, icd10cm } = condition;
    // Without its 7th character, which depends on the visit.
    const code = icd10cm?.[0]?.code.slice(0, 7);
    const phrases = [primary_name, consumer_name ?? [], synonyms ?? []].flat();
    return code ? phrases.map((phrase) => ({ phrase, code })) : [];
  });
  const edition = /\d{4}-\d\d-\d\d/.exec(file.name)?.[0] ?? 'undated';
  return { kind: 'lay-terms', edition, entries: conditions.length, terms };
}

const CPT_ROW = /^"?(\d{4}[\dA-Z])"?[\t,;| ]\s*(?:"(.+)"|([^"].*))$/;

/** A practice's licensed list: a code and its label on each line. */
export async function readCptFile(file: TextFile): Promise<Parsed> {
  const labels = new Map<string, string>();
  await eachLine(file, (line, number) => {
    const [, code, quoted, plain = ''] = CPT_ROW.exec(line) ?? [];
    if (code) labels.set(code, quoted?.replaceAll('""', '"') ?? plain);
    // Headings and the copyright notice come before the first code.
    else if (labels.size > 0) {
      throw refusal(file, `has no CPT code and label on line ${number}`);
    }
  });
  const codes = Array.from(labels, ([code, label]) => ({ code, label }));
  const edition = /20\d\d/.exec(file.name)?.[0] ?? 'undated';
  return { kind: 'cpt', edition, entries: codes.length, codes };
}
