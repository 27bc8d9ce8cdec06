import { termsIn } from '../../checks/terms';

const LATER_ORDER =
  /^(?:Order|Schedule) .*\b(?:another|again|next|in \d+|repeat .* (?:after|before|in|at|when|once))\b/;
const VISIT_WITH =
  /^(?:(?:Schedule )?follow.up|Return)(?:(?!sooner| if )[^,;])* with (?!me\b|us\b)([^,;]+?)(?: (?:in|for|after|to) |[,;]|$)/i;

/** "With cardiology", as opposed to "with labs". */
function isWithAnother(text: string): boolean {
  const whom = VISIT_WITH.exec(text)?.[1];
  return whom !== undefined && termsIn(whom, 'test').length === 0;
}

/** An order and its repeat are two actions, as are a visit here and one elsewhere. */
export function areTwoOccasions(a: string, b: string): boolean {
  return (
    LATER_ORDER.test(a) !== LATER_ORDER.test(b) ||
    isWithAnother(a) !== isWithAnother(b)
  );
}
