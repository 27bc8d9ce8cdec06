import { clinicianTalk } from './discussed';
import type { Flag } from './insight';
import { findingRules } from './insightRules';
import type { Patient } from './patient';

const CLOSE_RELATIVE =
  /\b(?:mother|father|mom|dad|parents?|brothers?|sisters?|siblings?|son|daughter)\b/i;

export function familyScreening(patient: Patient): Flag[] {
  const { family, facts } = patient.reading;
  const written = facts.map(({ text }) => text).join(' ');
  return findingRules().familyScreening.flatMap((rule): Flag | [] => {
    const found = family.find(
      ({ relative, condition, age }) =>
        rule.words.test(condition) &&
        (rule.anyRelative || CLOSE_RELATIVE.test(relative)) &&
        (age ?? Number.MAX_VALUE) <= (rule.byAge ?? Infinity),
    );
    if (!found) return [];
    if (rule.addressed.test(`${written} ${clinicianTalk(patient)}`)) return [];
    const { relative, condition, age, fact } = found;
    const who = `${relative.toLowerCase()}${age ? `, at age ${age}` : ''}`;
    const what = rule.words.exec(condition)?.[0] ?? condition;
    return {
      kind: 'screening',
      severity: 'info',
      subject: rule.step,
      text: `Family history of ${what} (${who}) may change screening; ${rule.step}.`,
      sources: [fact],
    };
  });
}
