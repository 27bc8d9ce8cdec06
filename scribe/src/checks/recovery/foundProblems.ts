import { namesProblem } from '../../findings/format';
import { contextAt, isStated } from '../context';
import { affectedSides } from '../sides';
import { around, only, textIn } from '../talk/passage';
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
  /\b(?:biopsy|pathology|ultrasound|scan|x-rays?|mri|ct|films?) (?:show(?:s|ed)?|found|confirm(?:s|ed)|came back as) (?:an? )?((?:[\w-]+ ){0,3}?(?:cyst|stone|nodule|polyp|hernia|fracture|pneumonia|\w+(?:plasia|oma|itis|osis)))\b(?: (?:on|in|of) (?:the|your|his|her) ((?:left |right )?\w+)(?=[,.]))?/i;
const WOUND = /\b(?:laceration|cut|gash|wound)\b/i;
const CLOSED =
  /\b(?:stitch|sutur|staple|glue|dermabond|steri-?strip|clos\w+ .*strips)/i;
const REACH = 12;

/** "Your swab is positive for influenza A", whatever else the visit has named. */
function testedPositive({ text, claims }: Heard): string | undefined {
  const found = termsIn(text, 'condition').find(({ term, start, end }) => {
    const frame = `${text.slice(0, start)}@${text.slice(end)}`;
    return (
      POSITIVE.test(frame) &&
      isStated(contextAt(text, start, end)) &&
      term.name !== 'pregnancy' &&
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
  if (!name || /\b(?:old|healed|incidental|and|or)\b/.test(name)) return;
  if (!isStated(contextAt(text, end - 1, end))) return;
  return place ? `${name} of the ${place}` : name;
}

/** A wound that is closed at this visit, by the place that the clinician gave it. */
function closedWound({ text, claims, lines, index }: Heard) {
  const [place] = affectedSides(text);
  const isClosed = claims.some(
    (it) =>
      it.kind === 'plan' &&
      /^(?:Performed|Closed|Placed|Applied|Sutured)\b/.test(it.text) &&
      CLOSED.test(it.text) &&
      index <= it.last &&
      it.last <= index + REACH * 2,
  );
  if (!place?.site || !isClosed) return undefined;
  const told = claims.flatMap((it) => (it.kind === 'exam' ? it.text : []));
  if (!WOUND.test(textIn(lines, around(only(index), REACH, 2)) + told.join()))
    return undefined;
  const digit = /^ (?:index|middle|ring|little)\b/.exec(text.slice(place.end));
  return `${place.side}${digit?.[0] ?? ''} ${place.site} laceration`;
}

/** A visit that names no problem is about what was found and then dealt with. */
export const recoverFoundProblem: Recovery = (heard) => {
  if (!clinicianStates(heard)) return [];
  const { claims, index } = heard;
  const isOpen =
    !claims.some(({ kind, doubt }) => namesProblem(kind) && !doubt) &&
    claims.some(({ kind, last }) => kind === 'plan' && last >= index);
  const problem =
    testedPositive(heard) ??
    (isOpen ? (seenInStudy(heard) ?? closedWound(heard)) : undefined);
  return problem
    ? [{ ...recovered('diagnosis', '', only(index)), problem }]
    : [];
};
