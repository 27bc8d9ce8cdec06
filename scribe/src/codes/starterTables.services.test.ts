import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  sharedRows,
  writePublishersFiles,
} from '../../../bench/codes/fullTables';
import { mendDrugNames } from '../drugs/mender';
import { codingRules } from './diagnoses/codingRules';
import { importFolder } from './import/importFolder';
import { starterDiagnoses } from './tables/starterDiagnoses';
import { starterDrugs } from './tables/starterDrugs';
import { openTerminology } from './terminology';

const DATA = process.env.CHARTWREN_TEST_DATA;

describe.skipIf(!DATA)("against the publishers' tables", () => {
  let full;
  let concepts;
  beforeAll(async () => {
    const folder = mkdtempSync(join(tmpdir(), 'chartwren-'));
    writePublishersFiles(DATA, join(folder, 'files'));
    const { refused } = await importFolder(join(folder, 'files'), folder);
    expect(refused).toEqual([]);
    full = openTerminology(folder);
    concepts = sharedRows(DATA, 'rxnorm/concepts.tsv.gz');
    return () => {
      full.close();
      rmSync(folder, { recursive: true });
    };
  });

  test.each(['2026-01-15', '2027-01-15'])(
    'every starter diagnosis is billable on %s, under its own title',
    (date) => {
      const table = full.diagnosesOn(date);
      const rows = starterDiagnoses(date).rowsUnder('');
      expect(table.info.source).toBe('imported');
      expect(
        rows.filter(({ code, label }) => table.row(code)?.label !== label),
      ).toEqual([]);
    },
  );

  test('every code that a rule adds is in the starter table', () => {
    const rules = codingRules();
    const added = [
      ...rules.combinations.flatMap(({ add }) => add ?? []),
      ...rules.companions.flatMap(({ to }) => to),
      ...Object.values(rules.questions).flatMap(({ choices }) =>
        Object.values(choices),
      ),
      ...[
        ...rules.longTermDrugs,
        ...rules.drugAllergies,
        ...rules.plannedEncounters,
      ].map(({ code }) => code),
    ];
    const table = starterDiagnoses('2027-01-15');
    expect(added.filter((code) => !table.row(code))).toEqual([]);
  });

  test("every starter RxCUI has RxNorm's name", () => {
    const names = new Map(concepts.map(([code, , name]) => [code, name]));
    const wrong = starterDrugs()
      .map(({ code, label }) => ({ code, label, name: names.get(code) }))
      .filter(({ label, name }) => label !== name);
    expect(wrong).toEqual([]);
  });

  test.each(['starter', 'full'])(
    'with the %s tables, no ingredient or brand is mended into another',
    (tables) => {
      const terminology = tables === 'full' ? full : undefined;
      const mended = concepts
        .filter(([, type]) => type === 'IN' || type === 'BN')
        .flatMap(
          ([, , name]) =>
            mendDrugNames(`I take ${name} 10 mg`, { terminology }).mended,
        );
      expect(mended).toEqual([]);
    },
  );
});
