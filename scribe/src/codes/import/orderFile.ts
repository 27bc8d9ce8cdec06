import { sideOfTitle, spokenPart } from '../diagnoses/titles';
import { withDot } from '../tables/diagnosisTable';
import { eachLine, refusal, type Parsed, type TextFile } from './parsed';

/** Order number, undotted code, billable flag, short title, long title. */
const ROW = /^(\d{5}) ([A-Z][\dA-Z]{2}[\dA-Z ]{4}) ([01]) .{60} (\S.*)$/;
/** Every edition since 2022 ends with this code, or with a later one. */
const LAST_CODE = { since: 2022, code: 'U09.9' };

function editionOf(file: TextFile) {
  const year = Number(file.name.match(/(?<!\d)20\d\d(?!\d)/g)?.at(-1));
  if (!year) throw refusal(file, 'needs its fiscal year in its name');
  const isApril = /april/i.test(file.name);
  return {
    year,
    edition: `FY${year}${isApril ? ', April update' : ''}`,
    valid: {
      from: isApril ? `${year}-04-01` : `${year - 1}-10-01`,
      to: `${year}-09-30`,
    },
  };
}

/** Sides and 7th characters are chosen under the title of the code above. */
function namesCondition(code: string, title: string): boolean {
  return code.length < 8 && !sideOfTitle(title) && !/^[V-Y]/.test(code);
}

export async function readOrderFile(file: TextFile): Promise<Parsed> {
  const { year, edition, valid } = editionOf(file);
  const codes: NonNullable<Parsed['codes']> = [];
  const terms: NonNullable<Parsed['terms']> = [];
  let rows = 0;
  await eachLine(file, (line, number) => {
    const [, order, bare = '', flag, label = ''] = ROW.exec(line) ?? [];
    if (!order) {
      throw refusal(file, `is not an ICD-10-CM order file: see line ${number}`);
    }
    if (Number(order) !== ++rows) {
      throw refusal(file, `has rows missing or out of order at line ${number}`);
    }
    const code = withDot(bare.trim());
    if (flag === '1') codes.push({ code, label });
    if (namesCondition(code, label)) {
      terms.push({ phrase: spokenPart(label), code });
    }
  });
  const last = codes.at(-1)?.code ?? 'nothing';
  const isWhole = last.startsWith('U') && last >= LAST_CODE.code;
  if (year >= LAST_CODE.since && !isWhole) {
    throw refusal(file, `is cut short: it ends with ${last}`);
  }
  const entries = codes.length;
  return { kind: 'icd-order', edition, valid, entries, codes, terms };
}
