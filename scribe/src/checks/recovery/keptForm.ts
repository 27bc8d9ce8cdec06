import { covers } from '../../note/reading/currentDrugs';
import { drugActionsOf } from '../claim';
import { contextAt } from '../context';
import { spokenDrugs } from '../talk/spokenDrugs';
import { whose } from '../talk/whose';
import { clinicianStates, recovered, type Recovery } from './recovered';

const KEEPS_FORM =
  /\b(?:same|(?:continue|keep(?: using| up)?|stay on|stick with) (?:the|your|that)) (cream|ointment|gel|lotion|drops|spray|inhaler|patch|shampoo)\b/i;

/** "Keep using the spray" continues the one drug that was called a spray. */
export const recoverKeptForm: Recovery = (heard) => {
  const { lines, index, text, claims } = heard;
  const kept = clinicianStates(heard) && KEEPS_FORM.exec(text);
  if (!kept) return [];
  const { negated, conditional } = contextAt(
    text,
    kept.index,
    kept.index + kept[0].length,
  );
  const said = spokenDrugs(lines, { first: 0, last: index }).filter(
    ({ drug, index: at }) =>
      lines[at]?.text.startsWith(` ${kept[1]}`, drug.end) &&
      !whose(lines, at, drug.start, drug.end),
  );
  const meant = said.at(-1);
  if (
    negated ||
    conditional ||
    !meant ||
    said.some(({ drug }) => !covers(meant.drug, drug))
  )
    return [];
  const isListed = claims
    .filter(({ kind }) => kind === 'plan' || kind === 'medication')
    .flatMap(drugActionsOf)
    .some(({ drug }) => drug && covers(meant.drug, drug));
  return isListed
    ? []
    : [
        recovered('plan', `Continue ${meant.drug.spoken} ${kept[1]}.`, {
          first: meant.index,
          last: index,
        }),
      ];
};
