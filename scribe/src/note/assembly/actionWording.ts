import type { Sentence } from '@chartwren/core';
import { findDrugs } from '../../drugs/lexicon';
import { withoutStop } from '../../text/words';
import { withArticle, withArticleAfter, withPossessives } from './determiners';
import { hasVerb, LINK } from './grammar';
import { groupedBy, sentence } from './pieces';
import type { Action } from './sameAction';
import { inEvenParts, series } from './series';
import type { Pronoun } from './voice';

const LONGEST_LIST = 150;
const FIRST_LINK = new RegExp(` ${LINK}\\b(?!-)|$`);
const ENDING = new RegExp(` (?!of |with(?:out)? contrast)${LINK}\\b(?!-)|$`);
/** Openings that actions can share, if they also end alike: "Order A and B today". */
const ORDERING =
  /^(?:Order|Refer to|(?:Continue|Refill)(?! to | \w+ing\b|.*\d)) (?!.*[,;(])/;
/** Openings that short pieces of advice can share. */
const TELLING =
  /^(?:Advised(?= to )|Recommended|Avoid|Discussed(?! that| possible)) (?!.* (?:and|or) )(?=\S+(?: \S+){0,3}$)/;
const WARNING =
  /^(?:Call(?: 911| back| the office)?|Return|Seek \w+ care) (?=(?:if|for) [^;]*$)/;
/** "Limiting salt and walking" would limit both, and "for 2 weeks" time both. */
const REACHES_ON =
  /[,;:]|\b(?:if|until|unless|but|no|not|less|fewer|reduced|instead|rather|without|away|off|caution|avoidance|for (?:\d+|a)|(?:avoid|stopp|limit|reduc|decreas|lower|cutt|quitt|restrict|minimiz|discontinu|hold|paus|skipp|eliminat|wean|taper|delay)ing)\b/;
const NOT_A_THING =
  /^(?:to|that|not|never|against|on|of|about|regarding|if|when|okay|how|what|(?:the )?(?:patient|mother|father|parents?|family)) |^(?:\S+ ){0,3}(?:is|are|may|can|will|should|could|risks?|side effects?)\b|^(?!\w+ing ).* and (?:call|return)\b/;
const NOT_A_VERB = /\b(?:exercises|walks|naps|snacks)$/;
const NEEDS_THE =
  /(?<=^Discussed )(?=(?:most \w+|(?:higher |increased )?(?:risks?|possibility|importance|use|need|options?|goal|benefits?) (?:of|for|to|and benefits))\b)/;

/** One is advised to do a thing, or that it is so; the thing itself is recommended. */
export function inOneVoice(text: string, pronoun: Pronoun): string {
  if (!text.startsWith('Advised ')) return text.replace(NEEDS_THE, 'the ');
  const advice = withPossessives(text.slice('Advised '.length), pronoun);
  const isThing =
    !NOT_A_THING.test(advice) &&
    !hasVerb(
      advice.slice(0, advice.search(FIRST_LINK)).replace(NOT_A_VERB, ''),
    );
  return `${isThing ? 'Recommended' : 'Advised'} ${advice}`;
}

/** An action cut into its own item and the words that others may share. */
function cut({ text, facts }: Action) {
  if (facts.some(({ doubt }) => doubt)) return undefined;
  const ordering = ORDERING.exec(text)?.[0];
  const telling = REACHES_ON.test(text) ? undefined : TELLING.exec(text)?.[0];
  const opening = ordering ?? telling ?? WARNING.exec(text)?.[0];
  if (!opening) return undefined;
  const rest = withoutStop(text).slice(opening.length);
  const item = ordering ? rest.slice(0, rest.search(ENDING)) : rest;
  return { opening, item, ending: rest.slice(item.length) };
}

/** Actions that have the same frame can be one sentence. */
export function frameOf(action: Action): string | Action {
  const parts = cut(action);
  return parts ? `${parts.opening}…${parts.ending}` : action;
}

/** So that no word of one reaches another: "ice at night, rest and light meals". */
function inSafeOrder(items: string[]): string[] {
  const rank = (item: string) =>
    item.search(FIRST_LINK) < item.length || /^(?:to|if|for) /.test(item)
      ? 0
      : item.split(' ').length;
  // In "wearing a brace and crutches", both would be worn.
  const takesObject = (item: string) => Number(/^\w+ing /.test(item));
  // In "topical diclofenac and metoprolol", both would be topical.
  const isQualified = (item: string) =>
    Number(findDrugs(item).some(({ start }) => start > 0));
  return items.toSorted(
    (a, b) =>
      takesObject(a) - takesObject(b) ||
      rank(a) - rank(b) ||
      isQualified(a) - isQualified(b),
  );
}

function shared(actions: [Action, ...Action[]]): string {
  const parts = actions.flatMap((action) => cut(action) ?? []);
  const [first, second] = parts;
  if (!first || !second) {
    return withArticleAfter(
      /(?:^|^If [^,]+, )(?:order|schedule|recommended|declined|consider(?: ordering)?) /i,
      actions[0].text,
    );
  }
  const items = inSafeOrder(parts.map(({ item }) => item)).map(withArticle);
  const joint = /^(?:Call|Return|Seek)/.test(first.opening) ? 'or' : 'and';
  return `${first.opening}${series(items, joint)}${first.ending}.`;
}

/** Actions as sentences, with those that open and end alike in one. */
export function actionSentences(actions: Action[]): Sentence[] {
  return [...groupedBy(actions, frameOf).values()]
    .flatMap((alike) =>
      inEvenParts(alike, (it) => cut(it)?.item ?? '', LONGEST_LIST),
    )
    .map((part) =>
      sentence(
        shared(part),
        part.flatMap(({ facts }) => facts),
      ),
    );
}
