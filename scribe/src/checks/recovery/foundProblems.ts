import { namesProblem } from '../../findings/format';
import { contextAt, isStated } from '../context';
import { only } from '../talk/passage';
import { termsIn } from '../terms';
import {
  clinicianStates,
  namesTerm,
  recovered,
  type Heard,
  type Recovery,
} from './recovered';

const POSITIVE =
  /(?:positive for (?:the )?@|@(?: \w+){0,2}(?:'s| is| was| came back) positive|positive @ (?:test|swab))/i;
const STUDY_SHOWS =
  /\b(?:biopsy|pathology|ultrasound|echo|scan|x-rays?|mri|ct|films?) (?:show(?:s|ed)?|found|confirm(?:s|ed)|came back as) (?:an? )?((?:[\w-]+ ){0,3}?(?:cyst|stone|nodule|polyp|hernia|fracture|pneumonia|\w+(?:plasia|oma|itis|osis)))\b(?: (?:on|in|of) (?:the|your|his|her) ((?:left |right )?\w+)(?=[,.]))?/i;
/** A positive one of these shows immunity or exposure, and no disease. */
const OF_IMMUNITY = /\b(?:antibod|titer|immun|igg)/i;
const NO_PROBLEM =
  /\b(?:the|your|old|healed|resolved|normal|incidental|and|or|\w+gnosis)\b/;

/** "Your swab is positive for influenza A", whatever else the visit has named. */
function testedPositive({ text, claims }: Heard): string | undefined {
  const found = termsIn(text, 'condition').find(({ term, start, end }) => {
    const frame = `${text.slice(0, start)}@${text.slice(end)}`;
    return (
      POSITIVE.test(frame) &&
      isStated(contextAt(text, start, end)) &&
      !['pregnancy', 'infection'].includes(term.name) &&
      !OF_IMMUNITY.test(text) &&
      !claims.some((it) => namesProblem(it.kind) && namesTerm(it, term))
    );
  });
  const type = /^ [AB]\b/.exec(text.slice(found?.end))?.[0] ?? '';
  return found && text.slice(found.start, found.end) + type;
}

/** "The ultrasound shows a simple cyst on the left ovary." */
function seenInStudy({ text }: Heard): string | undefined {
  const [said = '', name = '', place] = STUDY_SHOWS.exec(text) ?? [];
  const end = text.indexOf(said) + said.indexOf(name) + name.length;
  if (!name || NO_PROBLEM.test(name)) return undefined;
  if (!isStated(contextAt(text, end - 1, end))) return undefined;
  return place ? `${name} of the ${place}` : name;
}

/** A visit that names no problem is about what was found and then dealt with. */
export const recoverFoundProblem: Recovery = (heard) => {
  if (!clinicianStates(heard)) return [];
  const { claims, index } = heard;
  const isOpen =
    !claims.some(({ kind, doubt }) => namesProblem(kind) && !doubt) &&
    claims.some(({ kind, last }) => kind === 'plan' && last >= index);
  const problem =
    testedPositive(heard) ?? (isOpen ? seenInStudy(heard) : undefined);
  return problem
    ? [{ ...recovered('diagnosis', '', only(index)), problem }]
    : [];
};
