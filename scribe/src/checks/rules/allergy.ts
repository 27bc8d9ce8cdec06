import { findDrugs } from '../../drugs/lexicon';
import { readAllergies } from '../../note/reading/allergies';
import { covers } from '../../note/reading/currentDrugs';
import { around, isClinician, linesIn, textIn, widened } from '../talk/passage';
import { spokenDrugs } from '../talk/spokenDrugs';
import { firstFault, type Check } from './fault';

const NOT_AN_ALLERGY =
  /\b(?:not|n't) (?:really |actually |truly )?(?:an? )?(?:true |real |actual )?allerg|\bside effect|\bintoleran/i;
const REACH = 12;

/** An allergy is neither a denied one nor one that the clinician called a side effect. */
export const checkAllergy: Check = (finding, lines) => {
  if (finding.kind !== 'allergy') return undefined;
  const allergies = readAllergies([{ ...finding, evidence: [] }]);
  if (
    !/allerg|intoleran|tolerat|reaction|nkda|fever/i.test(finding.text) &&
    /^No\b/.test(finding.text)
  ) {
    return { doubt: 'This is not about allergies.', mend: [] };
  }
  return firstFault(allergies, ({ status, substance }) => {
    const [drug] = findDrugs(substance);
    if (status !== 'allergy' || !drug) return undefined;
    const said = spokenDrugs(lines, around(finding, 0, REACH));
    const isDenied = said.some(
      ({ drug: it, index }) =>
        index <= finding.last &&
        covers(drug, it) &&
        /\b(?:not|n't|never been) allergic to (?:the )?$/i.test(
          lines[index]?.text.slice(0, it.start) ?? '',
        ),
    );
    if (isDenied)
      return { doubt: `An allergy to ${substance} was heard as denied.` };
    const [verdict] =
      linesIn(lines, around(finding, 0, REACH)).find(([index, { text }]) => {
        const at = text.search(NOT_AN_ALLERGY);
        if (
          at < 0 ||
          !isClinician(lines, index) ||
          /\bnot (?:just )?a side effect|\?$/.test(text)
        )
          return false;
        const subject = said.findLast(
          (it) =>
            it.index < index || (it.index === index && it.drug.start < at),
        );
        const sameLine = said.filter((it) => it.index === subject?.index);
        return subject && sameLine.every((it) => covers(drug, it.drug));
      }) ?? [];
    if (
      verdict === undefined ||
      (/\b(?:real|true) (?:one|allergy)/.test(textIn(lines, finding)) &&
        verdict <= finding.last)
    )
      return undefined;
    const text = finding.text.replace(/^Allergic to/, 'Intolerance to');
    const isPlain = text !== finding.text && allergies.length === 1;
    return {
      doubt: `The clinician called the reaction to ${substance} a side effect.`,
      mend: isPlain ? [widened({ ...finding, text }, verdict)] : undefined,
    };
  });
};
