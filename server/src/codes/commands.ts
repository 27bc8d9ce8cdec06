import { codesFolder } from '@chartwren/scribe/codes/folder';
import { importFolder } from '@chartwren/scribe/codes/import/importFolder';
import { openTerminology } from '@chartwren/scribe/codes/terminology';
import { todayIn } from '../timeZones';

const KNOWN_FILES =
  'icd10cm_order_YEAR.txt, icd10cm_index_YEAR.xml, icd10cm_tabular_YEAR.xml, RXNCONSO.RRF with RXNREL.RRF, cond_proc_download.json or cpt.csv';

const count = (figure: number) => figure.toLocaleString('en-US');

export async function importCodes(folder: string): Promise<void> {
  const { imported, refused } = await importFolder(folder, codesFolder(), {
    onImported: ({ name, edition, entries }) =>
      console.log(`Imported ${name}: ${count(entries)} entries (${edition}).`),
  });
  if (refused.length > 0) {
    const reasons = refused.map((reason) => `Refused: ${reason}`);
    const outcome = 'A refused file changes nothing in the tables in use.';
    throw new Error([...reasons, outcome].join('\n'));
  }
  if (imported.length === 0) {
    throw new Error(`${folder} has no code file. Expected ${KNOWN_FILES}.`);
  }
}

export function showTables(): void {
  const terminology = openTerminology();
  for (const table of terminology.tables(todayIn())) {
    const { system, source, edition, codes, current } = table;
    const lapse = current ? '' : '; it does not cover today';
    console.log(
      `${system}: ${source}, ${count(codes)} codes (${edition})${lapse}`,
    );
  }
  console.log(`Imported tables are kept in ${codesFolder()}`);
  terminology.close();
}
