import { readFamilyHistory } from '@chartwren/scribe/note/reading/family';

/** HL7's role codes. Anyone else is a "family member". */
const ROLES = new Map([
  ['mother', 'MTH'],
  ['mom', 'MTH'],
  ['father', 'FTH'],
  ['dad', 'FTH'],
  ['parent', 'PRN'],
  ['sister', 'SIS'],
  ['brother', 'BRO'],
  ['sibling', 'SIB'],
  ['daughter', 'DAUC'],
  ['son', 'SONC'],
  ['grandmother', 'GRMTH'],
  ['grandfather', 'GRFTH'],
  ['maternal grandmother', 'MGRMTH'],
  ['maternal grandfather', 'MGRFTH'],
  ['paternal grandmother', 'PGRMTH'],
  ['paternal grandfather', 'PGRFTH'],
  ['aunt', 'AUNT'],
  ['uncle', 'UNCLE'],
  ['maternal aunt', 'MAUNT'],
  ['maternal uncle', 'MUNCLE'],
  ['paternal aunt', 'PAUNT'],
  ['paternal uncle', 'PUNCLE'],
  ['cousin', 'COUSN'],
  ['niece', 'NIECE'],
  ['nephew', 'NEPHEW'],
]);

/** Reads an item of the family history, such as "Father: stroke at age 60". */
export function familyEntry(text: string) {
  const [read] = readFamilyHistory([
    { kind: 'family', text, problem: null, evidence: [] },
  ]);
  // In "Father's brother had gout", the one who is named is not the relative.
  const who = read?.relative.toLowerCase();
  const leads = read && who && text.toLowerCase().startsWith(who);
  return {
    relative: leads ? { text: read.relative, code: ROLES.get(who) } : undefined,
    disease: leads ? read.condition : text,
    /** Every word but a leading "Father: ". */
    condition: leads ? text.replace(/^[^:]*: /, '') : text,
  };
}
