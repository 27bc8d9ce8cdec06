import { gzipSync } from 'node:zlib';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  folderOf,
  INDEX_FILE,
  ORDER_FILE,
  orderFile,
  RXNCONSO,
  RXNREL,
  TABULAR_FILE,
} from '../../../../test/support/codeFiles';
import { temporaryFolder } from '../../../../test/support/loopback';
import { survivesMutations } from '../../../../test/support/mutations';
import { codesOf, reviewOf, verbatim } from '../../../../test/support/reviewed';
import { searchCodes } from '../search';
import { openTerminology } from '../terminology';
import { importFolder } from './importFolder';
import { readIndexFile } from './indexFile';
import { readOrderFile } from './orderFile';
import { readRxNormFiles } from './rxNormFiles';
import { readCptFile, readLayTermsFile } from './smallFiles';
import { readTabularFile } from './tabularFile';

const DATE = '2027-01-15';
const ORDER = 'icd10cm_order_2027.txt';
const ZIP = zipSync({
  [`Code Descriptions/${ORDER}`]: [strToU8(ORDER_FILE), { level: 0 }],
});
const PUBLISHED = {
  'cms/order.zip': ZIP,
  'cms/icd10cm_order_addenda_2027.txt': 'Add: 1 A000',
  'cdc/icd10cm-index-2027.xml.gz': gzipSync(INDEX_FILE),
  'cdc/icd10cm-tabular_-2027.xml': TABULAR_FILE,
  'RxNorm_full_prescribe_11022026/rrf/RXNCONSO.RRF': RXNCONSO,
  'RxNorm_full_prescribe_11022026/rrf/RXNREL.RRF': RXNREL,
  'cond_proc_download.json': JSON.stringify([
    { primary_name: 'Moth-eaten hair', icd10cm: [{ code: 'L66.0' }] },
  ]),
  'CPT 2027.csv':
    '\uFEFFCode,Description\r\n99213,"An invented, ""licensed"" label"\r\n',
};

async function tables() {
  const into = await temporaryFolder();
  const terminology = openTerminology(into);
  onTestFinished(() => terminology.close());
  const add = async (files, options = { leastEntries: {} }) =>
    importFolder(await folderOf(files), into, options);
  return { terminology, add };
}

test('known files are found anywhere, and serve a reader that was already open', async () => {
  const { terminology, add } = await tables();
  expect(terminology.tables(DATE).map(({ source }) => source)).toEqual(
    Array(3).fill('starter'),
  );
  const { imported, refused } = await add(PUBLISHED);
  expect([imported.length, refused]).toEqual([6, []]);
  expect(terminology.tables(DATE).map(({ edition }) => edition)).toEqual([
    'FY2027',
    '2027',
    '2026-11-02',
  ]);
  expect(terminology.entry('CPT', '99213', DATE).label).toBe(
    'An invented, "licensed" label',
  );
});

test('titles, the index, inclusion terms and lay terms all name codes', async () => {
  const { terminology, add } = await tables();
  await add(PUBLISHED);
  const coded = (name) =>
    codesOf('diagnosis', verbatim(`diagnosis [${name}]`), { terminology });
  for (const name of [
    "Brocq's baldness",
    'Pelade',
    'Footprint scalp',
    'Moth-eaten hair',
  ]) {
    expect(coded(name), name).toEqual(['L66.0']);
  }
  expect(coded('Left cicatricial lagophthalmos')).toEqual(['H02.216']);
  const both = verbatim('diagnosis [Pseudopelade]', 'diagnosis [Hypertension]');
  expect(reviewOf(both, { terminology }).codes[1].conflict).toContain('L66.0');
  const search = (q) =>
    searchCodes({ system: 'ICD-10-CM', q, date: DATE }, terminology);
  expect(search('"pseudop* (')).toMatchObject([{ code: 'L66.0' }]);
});

test('a brand that only RxNorm knows is coded, and checked by its ingredient', async () => {
  const { terminology, add } = await tables();
  await add(PUBLISHED);
  const script = verbatim(
    'medication Takes Thinnerex 5 mg tablets.',
    'plan Start naproxen.',
  );
  expect(codesOf('medication', script, { terminology })).toEqual(['900003']);
  expect(reviewOf(script, { terminology }).insights[0].text).toMatch(
    /^Thinnerex \(warfarin\) with naproxen/,
  );
});

test('each edition serves its own dates, and none pretends to cover another', async () => {
  const { terminology, add } = await tables();
  await add({
    [ORDER]: orderFile([['A000', 'October']]),
    'april/icd10cm_order_2027.txt': orderFile([['A000', 'April']]),
  });
  const labelOn = (date) =>
    terminology.entry('ICD-10-CM', 'A00.0', date)?.label;
  expect(['2026-09-30', '2027-03-31', '2027-04-01'].map(labelOn)).toEqual([
    undefined,
    'October',
    'April',
  ]);
  expect(terminology.tables('2031-01-01')[0].current).toBe(false);
});

const withoutLine = (text, at) => text.split('\n').toSpliced(at, 1).join('\n');

test.each([
  ['cut mid-line', ORDER, ORDER_FILE.slice(0, 150)],
  ['cut at a line end', ORDER, withoutLine(ORDER_FILE, -2)],
  ['missing a row', ORDER, withoutLine(ORDER_FILE, 2)],
  ['empty', ORDER, ''],
  ['a web page', ORDER, '<html>Access denied</html>'],
  ['a cut archive', 'codes.zip', ZIP.subarray(0, 200)],
  ['an archive with a changed byte', 'codes.zip', ZIP.with(170, 65)],
  ['a cut gzip', `${ORDER}.gz`, gzipSync(ORDER_FILE).subarray(0, 90)],
  ['cut XML', 'icd10cm_index_2027.xml', INDEX_FILE.slice(0, -20)],
  ['another kind of XML', 'icd10cm_index_2027.xml', TABULAR_FILE],
  ['without its relations', 'RXNCONSO.RRF', RXNCONSO],
  [
    'missing concepts',
    'RXNCONSO.RRF',
    withoutLine(RXNCONSO, -2),
    { 'RXNREL.RRF': RXNREL },
  ],
  [
    'missing relations',
    'RXNREL.RRF',
    withoutLine(RXNREL, -2),
    { 'RXNCONSO.RRF': RXNCONSO },
  ],
  ['not the list', 'cond_proc_download.json', '{"a":1}'],
])(
  'a file that is %s is refused by name, and changes nothing',
  async (_, name, content, beside = {}) => {
    const { terminology, add } = await tables();
    await add(PUBLISHED);
    const before = terminology.tables(DATE);
    expect(await add({ [name]: content, ...beside })).toEqual({
      imported: [],
      refused: [expect.stringContaining(name)],
    });
    expect(terminology.tables(DATE)).toEqual(before);
  },
);

test('a well-formed excerpt is refused as partial', async () => {
  const { add } = await tables();
  const { refused } = await add({ [ORDER]: ORDER_FILE }, {});
  expect(refused).toEqual([
    expect.stringMatching(/is partial: it has 7 entries/),
  ]);
});

describe('a mutated file is read or clearly refused', () => {
  const file = (text) => ({ name: ORDER, text: () => [text] });
  test.each([
    ['order', orderFile([]), readOrderFile],
    ['index', INDEX_FILE, readIndexFile],
    ['tabular', TABULAR_FILE, readTabularFile],
    ['CPT', 'Code\n99213,"A label"\n', readCptFile],
    [
      'lay terms',
      '[{"primary_name":"Gout","synonyms":["podagra"],"icd10cm":[{"code":"M10.9"}]}]',
      readLayTermsFile,
    ],
    [
      'RxNorm concepts',
      RXNCONSO,
      (concepts) => readRxNormFiles(concepts, file(RXNREL), ''),
    ],
    [
      'RxNorm relations',
      RXNREL,
      (relations) => readRxNormFiles(file(RXNCONSO), relations, ''),
    ],
  ])('%s', async (_, sample, read) => {
    const { parsed, refused } = await survivesMutations([sample], (text) =>
      read(file(text)),
    );
    expect(Math.min(parsed, refused)).toBeGreaterThan(0);
  });
});
