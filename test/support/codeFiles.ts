import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { temporaryFolder } from './loopback';

// Small files of our own, in the publishers' formats.

export function orderFile(rows: [code: string, title: string, billable?: 0][]) {
  return [...rows, ['U099', 'Post COVID-19 condition, unspecified'] as const]
    .map(([code, title, flag = 1], at) => {
      const order = String(at + 1).padStart(5, '0');
      const short = title.slice(0, 60).padEnd(60);
      return `${order} ${code.padEnd(7)} ${flag} ${short} ${title}\r\n`;
    })
    .join('');
}

export const ORDER_FILE = orderFile([
  ['H0221', 'Cicatricial lagophthalmos', 0],
  ['H02213', 'Cicatricial lagophthalmos right eye, unspecified eyelid'],
  ['H02216', 'Cicatricial lagophthalmos left eye, unspecified eyelid'],
  ['H02219', 'Cicatricial lagophthalmos unspecified eye, unspecified eyelid'],
  ['I10', 'Essential (primary) hypertension'],
  ['L660', 'Pseudopelade'],
  ['R030', 'Elevated blood-pressure reading'],
]);

export const INDEX_FILE = `<?xml version="1.0"?>
<ICD10CM.index><version>2027</version><letter><title>B</title>
<mainTerm><title>Baldness<nemod>(patchy)</nemod></title>
<term level="1"><title>Brocq's</title><code>L66.0</code></term></mainTerm>
<mainTerm><title>Pelade</title><see>Baldness, Brocq's</see></mainTerm>
</letter></ICD10CM.index>`;

export const TABULAR_FILE = `<ICD10CM.tabular><version>2027</version>
<diag><name>L66</name><excludes1><note>invented clash (I10-I16)</note></excludes1>
<diag><name>L66.0</name><inclusionTerm><note>Footprint scalp</note></inclusionTerm></diag>
</diag></ICD10CM.tabular>`;

export const RXNCONSO = [
  ['11289', 'IN', 'warfarin'],
  ['900001', 'BN', 'Thinnerex'],
  ['900002', 'SCDC', 'warfarin sodium 5 MG'],
  ['855332', 'SCD', 'warfarin sodium 5 MG Oral Tablet'],
  ['900003', 'SBD', 'warfarin sodium 5 MG Oral Tablet [Thinnerex]'],
]
  .map(
    ([code, type, name]) =>
      `${code}|ENG||||||1|1|${code}||RXNORM|${type}|${code}|${name}||N|4096|\n`,
  )
  .join('');

export const RXNREL = [
  ['900001', 'tradename_of', '11289'],
  ['900002', 'has_ingredient', '11289'],
  ['855332', 'consists_of', '900002'],
  ['900003', 'tradename_of', '855332'],
]
  .map(
    ([from, how, to]) =>
      `${to}||CUI|RO|${from}||CUI|${how}|1||RXNORM|||||4096|\n`,
  )
  .join('');

export async function folderOf(files: Record<string, string | Uint8Array>) {
  const folder = await temporaryFolder();
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), content);
  }
  return folder;
}
