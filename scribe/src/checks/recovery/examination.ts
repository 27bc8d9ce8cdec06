import { stemsOf } from '../../text/words';
import { contextAt } from '../context';
import { asCharted } from '../talk/ownWords';
import { lineTerms, only } from '../talk/passage';
import { isSupported, SYMPTOMS } from '../terms';
import { citing, namesTerm, recovered, type Recovery } from './recovered';

const A_FINDING =
  /^(?:(?:and|so|okay|well),? )*(?:(?:your|the|his|her) )?(?:lungs?|heart|belly|abdomen|throat|ears?|neuro exam|reflexes|strength|pupils|pulses|skin)(?:'s| is| are| sounds?| looks?)? (?:clear|regular|soft|normal|fine|good|intact|equal|red)\b/i;
const NEARBY = 3;

/** What the clinician found, where the writer left out all or part of it. */
export const recoverExamination: Recovery = ({
  lines,
  index,
  text,
  claims,
  byClinician,
}) => {
  const line = lines[index];
  if (!line || !byClinician) return [];
  const cited = citing(claims, index);
  const written = cited.map((claim) => claim.text).join(' ');
  const said = new Set(stemsOf(written));
  const missed = lineTerms(line).filter(
    ({ term }) =>
      [...SYMPTOMS, 'sign'].includes(term.group) && !isSupported(term, said),
  );
  const isWanted = cited.length === 0 && A_FINDING.test(text);
  const words =
    isWanted && /^[A-Z].*\.$/.test(text) ? asCharted(text, true) : undefined;
  if (words) return [recovered('exam', words, only(index))];

  const exams = claims.filter(
    ({ kind, last }) => kind === 'exam' && Math.abs(last - index) <= NEARBY,
  );
  return missed.flatMap(({ term, start, end }) => {
    const lead = text.slice(0, start);
    const isDenied =
      /\b(?:there(?:'s| is| are) no|(?:don't|do not) (?:appreciate|see|hear|feel) any|you have no) $/i.test(
        lead,
      );
    const standsAlone = !/^ (?:in|of|to|over|with|on (?!your \w+ exam))/.test(
      text.slice(end),
    );
    const isNew =
      exams.length > 0 && !exams.some((claim) => namesTerm(claim, term));
    const isFound =
      isDenied &&
      standsAlone &&
      isNew &&
      !contextAt(text, start, end).uncertain;
    return isFound
      ? recovered('exam', `No ${text.slice(start, end)}.`, only(index))
      : [];
  });
};
